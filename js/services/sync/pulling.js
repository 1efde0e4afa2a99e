import {readPictureNames} from '../../journal/exchange/contents';
import {Refusal} from '../../journal/exchange/format';
import {mergeInto} from '../../journal/merging/merge';
import {grouped, unique} from '../../utilities/lists';
import {openArchive} from '../backup/archive';
import {remember} from './pairing';

const sourceOf = bytes => ({
  size: bytes.length,
  read: async (offset, length) => bytes.subarray(offset, offset + length),
});

/** Resolves to 'merged', 'incomplete', or 'newer' for a copy that is whole but that this version cannot read. */
async function mergeCopy({journal}, vault, file) {
  const bytes = await vault.read(file);
  if (!bytes) return 'incomplete';
  try {
    const {contents} = await openArchive(sourceOf(bytes));
    await mergeInto(journal, contents, {as: 'sync'});
    return 'merged';
  } catch (error) {
    if (error instanceof Refusal) return 'newer';
    throw error;
  }
}

/** Resolves to how many pictures are still missing. */
async function fetchPictures({device: {files}, journal}, {vault, isOn}, listed) {
  const byLabel = grouped(listed, ({label}) => label);
  const onPhone = new Set(await files.list());
  let missing = 0;
  for (const name of await readPictureNames(journal)) {
    if (onPhone.has(name) || !isOn()) continue;
    let bytes = null;
    for (const file of byLabel.get(vault.labelOfPicture(name)) ?? []) bytes ??= await vault.read(file);
    if (bytes) await files.write(name, bytes);
    else missing++;
  }
  return missing;
}

/** Merges each copy of another phone that has not been merged yet, and fetches the pictures that this phone lacks. */
export async function pull(services, session) {
  const {vault, pairing, isOn} = session;
  const listed = (await vault.list()).filter(file => file.fitsCode);
  const copies = listed.filter(file => file.type === 'copy' && !file.isOwn);
  const outcomes = [];
  for (const file of copies) {
    if (isOn()) outcomes.push(pairing.merged.includes(file.label) ? 'merged' : await mergeCopy(services, vault, file));
  }
  const merged = copies.filter((_, index) => outcomes[index] === 'merged').map(({label}) => label);
  await remember(services.journal, {merged});

  await services.pictures.tidy();
  return {
    otherPhones: unique(copies.map(({phone}) => phone)).length,
    hasIncompleteCopy: outcomes.includes('incomplete'),
    hasNewerCopy: outcomes.includes('newer'),
    missingPictures: await fetchPictures(services, session, listed),
  };
}
