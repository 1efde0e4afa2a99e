import {pictureNamesIn} from '../../journal/exchange/format';
import {mergeInto} from '../../journal/exchange/merge';
import {stretch} from '../../utilities/pacing';
import {openArchive} from './archive';
import {inLanes} from './inLanes';

/** Reads all of a chosen file, and touches nothing. Rejects with a Refusal if any of it cannot be used. */
export async function checkFile(source, onProgress) {
  const {contents, pictures} = await openArchive(source, stretch(onProgress, 0, 0.5));
  const wanted = [...pictureNamesIn(contents)];
  const names = wanted.filter(name => pictures.has(name));
  await inLanes(names, stretch(onProgress, 0.5, 1), name => pictures.get(name)());
  return {contents, pictures, names, missingPictures: wanted.length - names.length};
}

/**
 * Merges what `checkFile` gave. Pictures go first, so that no record ever lacks its own. Until the one transaction
 * commits they belong to nothing, and if the app is killed before that, the next launch clears them away.
 */
export async function restoreFile(services, {contents, pictures, names}, onProgress) {
  const {files} = services.device;
  await services.pictures.tidy();
  const stored = new Set(await files.list());
  const fresh = names.filter(name => !stored.has(name));
  try {
    await inLanes(fresh, stretch(onProgress, 0, 0.4), async name =>
      files.write(name, await pictures.get(name)({isChecked: true})),
    );
    const outcome = await mergeInto(services.journal, contents, {onProgress: stretch(onProgress, 0.4, 1)});
    await services.pictures.release(outcome.formerPictures);
    return outcome;
  } finally {
    // Those of records that lost the merge or, after a failure, all of them.
    await services.pictures.release(fresh);
  }
}
