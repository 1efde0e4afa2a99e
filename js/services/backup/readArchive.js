import {refusal} from '../../journal/exchange/format';
import {readExport, unknownListsIn} from '../../journal/exchange/readExport';
import {checkSize, JOURNAL, PICTURES} from './archive';
import {mayBeJournal, parseJournal} from './journalText';
import {isZip, listZip, readRange, unpack} from './zipReader';

// Packing makes what is packed already a little larger.
const sizeOf = ({size, packedSize}) => Math.max(size, packedSize / 1.01);

async function openZip(source) {
  const entries = await listZip(source);
  const escaping = entries.find(({path}) => /^\/|^\w:|(^|\/)\.\.(\/|$)/.test(path));
  if (escaping) throw refusal('outside', {path: escaping.path.slice(0, 100)});
  checkSize(
    'whole',
    entries.reduce((sum, {size}) => sum + size, 0),
  );

  // Unpacked and zipped again, an export often lies inside one more folder.
  const journals = entries.filter(({path}) => `/${path}`.endsWith(`/${JOURNAL}`));
  if (journals.length !== 1) throw refusal(journals.length > 1 ? 'severalJournals' : 'notAnExport');
  const [journal] = journals;
  const folder = journal.path.slice(0, -JOURNAL.length) + PICTURES;
  const pictures = entries.filter(({path}) => path.startsWith(folder));
  checkSize('journal', sizeOf(journal));
  for (const picture of pictures) checkSize('picture', sizeOf(picture));
  return {
    bytes: await unpack(source, journal),
    pictures: new Map(
      pictures.map(entry => [entry.path.slice(folder.length), options => unpack(source, entry, options)]),
    ),
  };
}

async function openBareJournal(source) {
  if (source.size === 0 || !mayBeJournal(await source.read(0, Math.min(source.size, 64)))) throw refusal('notAnExport');
  checkSize('journal', source.size);
  return {bytes: await readRange(source, 0, source.size), pictures: new Map()};
}

/**
 * Reads a zip or a bare journal.json from `source`, which is `{size, read(offset, length)}`.
 * Gives its checked `contents`, and `pictures`: a Map from each name to a function that reads it.
 */
export async function openArchive(source, onProgress) {
  const {bytes, pictures} = await ((await isZip(source)) ? openZip(source) : openBareJournal(source));
  const file = await parseJournal(bytes);
  return {contents: await readExport(file, onProgress), pictures, unknownLists: unknownListsIn(file)};
}
