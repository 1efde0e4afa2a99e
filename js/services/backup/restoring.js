import {pictureNamesIn} from '../../journal/exchange/format';
import {mergeInto} from '../../journal/exchange/merge';
import {stretch} from '../../utilities/pacing';
import {openArchive} from './archive';
import {inLanes} from './inLanes';

/** Reads all of a chosen file, and touches nothing. Rejects with a Refusal if any of it cannot be used. */
export async function checkFile(source, onProgress) {
  const {contents, pictures, unknownLists} = await openArchive(source, stretch(onProgress, 0, 0.5));
  const wanted = [...pictureNamesIn(contents)];
  const names = wanted.filter(name => pictures.has(name));
  await inLanes(names, stretch(onProgress, 0.5, 1), name => pictures.get(name)());
  return {contents, pictures, names, unknownLists, missingPictures: wanted.length - names.length};
}

/**
 * Merges what `checkFile` gave. The transaction commits only once the pictures are written, so no record ever lacks
 * its own. Until then they belong to nothing, and if the app is killed, the next launch clears them away.
 */
export async function restoreFile(services, {contents, pictures, names}, onProgress) {
  const {files} = services.device;
  const stored = new Set(await files.list());
  const fresh = names.filter(name => !stored.has(name));
  const done = {records: 0, pictures: 0};
  const progressOf = part => fraction => {
    done[part] = fraction;
    onProgress(fresh.length > 0 ? (done.records + done.pictures) / 2 : done.records);
  };

  const writing = inLanes(fresh, progressOf('pictures'), async name =>
    files.write(name, await pictures.get(name)({isChecked: true})),
  );
  const merging = mergeInto(services.journal, contents, {
    onProgress: progressOf('records'),
    beforeCommit: () => writing,
  });
  const [merged] = await Promise.allSettled([merging, writing]);
  // Only those that nothing holds go: the pictures of versions that lost or, after a failure, all the fresh ones.
  await services.pictures.release([...fresh, ...(merged.value?.formerPictures ?? [])]);
  return merging;
}
