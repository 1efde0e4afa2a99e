import {pictureNamesIn} from '../../journal/exchange/format';
import {KINDS} from '../../journal/kinds';
import {mergeInto} from '../../journal/merging/merge';
import {readReturning} from '../../journal/merging/returning';
import {stretch} from '../../utilities/pacing';
import {inLanes} from './inLanes';
import {openArchive} from './readArchive';

/** Reads all of a chosen file, and touches nothing. Rejects with a Refusal if any of it cannot be used. */
export async function checkFile(source, onProgress) {
  const {contents, pictures, unknownLists} = await openArchive(source, stretch(onProgress, 0, 0.5));
  const wanted = [...pictureNamesIn(contents)];
  const names = wanted.filter(name => pictures.has(name));
  // One at a time: this is work for the processor, and several at once would hold up the screen.
  for (const [index, name] of names.entries()) {
    await pictures.get(name)();
    stretch(onProgress, 0.5, 1)((index + 1) / names.length);
  }
  return {contents, pictures, names, unknownLists, missingPictures: wanted.length - names.length};
}

/** Those that return only with their parent are no entries to the user, and are left out. */
export async function listReturning(journal, {contents}) {
  const returning = (await readReturning(journal, contents)).filter(({kind}) => !KINDS[kind].returnsOnlyWithParent);
  const entries = [];
  for (const {kind, record} of returning) {
    const {kinds = [], field, whenGone} = KINDS[kind].parent ?? {};
    let parent = null;
    for (const above of record[field] ? kinds : []) {
      parent ??=
        contents.records[above].find(({id}) => id === record[field]) ?? (await journal.get(above, record[field]));
    }
    if (parent || !record[field] || whenGone) entries.push({kind, record, parent});
  }
  return entries;
}

/**
 * Merges what `checkFile` gave. The pictures are written first, so no record ever lacks its own. Until the merge they
 * belong to nothing, and if the app is killed, the next launch clears them away.
 */
export async function restoreFile(services, {contents, pictures, names}, onProgress) {
  const {files} = services.device;
  const stored = new Set(await files.list());
  const fresh = names.filter(name => !stored.has(name));
  const afterPictures = fresh.length > 0 ? 0.5 : 0;
  try {
    await inLanes(fresh, stretch(onProgress, 0, afterPictures), async name =>
      files.write(name, await pictures.get(name)({isChecked: true})),
    );
    return await mergeInto(services.journal, contents, {onProgress: stretch(onProgress, afterPictures, 1)});
  } finally {
    // Only those that nothing holds go: the pictures of versions that lost or, after a failure, all of them.
    await services.pictures.release(fresh);
  }
}
