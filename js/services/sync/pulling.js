import {withoutStored} from '../../journal/exchange/contents';
import {Refusal} from '../../journal/exchange/format';
import {mergeArrivals} from '../../journal/merging/arrivals';
import {grouped} from '../../utilities/lists';
import {openArchive} from '../backup/readArchive';
import {readPairing, remember} from './pairing';
import {concernsPictures} from './pictures';
import {newestFirst, SIGNPOST} from './vault';

// What is still left after these is merged by the next run.
const MOST_ROUNDS = 3;

const sourceOf = bytes => ({
  size: bytes.length,
  read: async (offset, length) => bytes.subarray(offset, offset + length),
});

/** `{contents}`, or `{trouble}`: 'incomplete', or 'newer' for a file that is whole but that this version cannot read. */
async function readFile({journal, vault}, file) {
  const bytes = await vault.read(file);
  if (!bytes) return {trouble: 'incomplete'};
  try {
    const {contents} = await openArchive(sourceOf(bytes));
    // Screens wait for the merge, so it is not given the years that this phone has already.
    return {contents: file.type === 'changes' ? contents : await withoutStored(journal, contents)};
  } catch (error) {
    if (error instanceof Refusal) return {trouble: 'newer'};
    throw error;
  }
}

/** One phone's files that are not merged yet, from its newest back to a full copy that can be read. */
async function readNews(session, files) {
  const merged = new Set((await readPairing(session.journal)).merged);
  const news = [];
  for (const file of newestFirst(files)) {
    const read = merged.has(file.label) ? null : {...file, ...(await readFile(session, file))};
    if (read) news.push(read);
    if (file.type === 'full' && !read?.trouble) break;
  }
  return news;
}

/** Resolves to whether a record was added, for which the records of another file may be waiting. */
const mergeFiles = (journal, arrived, listed) =>
  journal.transaction(async writer => {
    const all = arrived.map(({contents}) => contents);
    const {added, waiting, hasReturnedParent} = await mergeArrivals(writer, all);
    // Its children went when it was deleted, and may lie in any file.
    const before = hasReturnedParent ? [] : (await readPairing(writer)).merged.filter(label => listed.has(label));
    const done = arrived.filter(({type, contents}) => type !== 'changes' || !waiting.includes(contents));
    await remember(writer, {
      merged: [...before, ...done.map(({label}) => label)],
      ...(all.some(concernsPictures) && {compared: null}),
    });
    return added > 0;
  });

/** Merges what the other phones have sent, and resolves to what the status line says of them. */
export async function pull(session) {
  const others = (await session.vault.list()).files.filter(({isOwn}) => !isOwn);
  const fitting = others.filter(({fitsCode}) => fitsCode);
  const listed = new Set(fitting.map(({label}) => label));
  const phones = [...grouped(fitting, ({phone}) => phone).values()];
  const troubles = new Map();

  for (let round = 0, hasAdded = true; hasAdded && round < MOST_ROUNDS; round++) {
    hasAdded = false;
    for (const files of phones) {
      const untried = files.filter(({label}) => !troubles.has(label));
      const news = await readNews(session, untried);
      for (const {label, trouble} of news) if (trouble) troubles.set(label, trouble);
      const arrived = news.filter(({contents}) => contents);
      if (arrived.length > 0 && (await mergeFiles(session.journal, arrived, listed))) hasAdded = true;
    }
  }

  return {
    otherPhones: phones.length,
    hasOlderPhone: phones.some(files => files.every(({type, label}) => type === 'copy' && label !== SIGNPOST)),
    hasOtherCode: fitting.length < others.length,
    hasIncompleteCopy: [...troubles.values()].includes('incomplete'),
    hasNewerCopy: [...troubles.values()].includes('newer'),
  };
}
