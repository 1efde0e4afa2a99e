import {draftKey} from './drafts';
import {KINDS, kindsWhere} from './kinds';

/** Those of `names` that belong to no record and stand in no draft. */
export const unheldFiles = (journal, names) =>
  // In one transaction, so that a save cannot move a picture from its draft to its record unseen.
  journal.transaction(async reader => {
    const held = new Set();
    for (const kind of kindsWhere(({files}) => files)) {
      for (const name of (await reader.list(kind)).flatMap(KINDS[kind].files)) held.add(name);
    }
    const drafts = await reader.query('SELECT data FROM local_value WHERE key GLOB ?', [draftKey('*', '*')]);
    return names.filter(name => !held.has(name) && !drafts.some(({data}) => data.includes(`"${name}"`)));
  });
