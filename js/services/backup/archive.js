// The export file: a zip of journal.json and files/. docs/export-and-sync.md describes it.
import {concatBytes} from '@noble/hashes/utils.js';
import {strFromU8, strToU8, Zip, ZipDeflate} from 'fflate';
import {refusal} from '../../journal/exchange/format';
import {readExport, unknownListsIn} from '../../journal/exchange/readExport';
import {exportPieces} from '../../journal/exchange/writeExport';
import {createPacer} from '../../utilities/pacing';
import {createQueue} from '../../utilities/queue';
import {isZip, listZip, unpack} from './zipReader';

const JOURNAL = 'journal.json';
const PICTURES = 'files/';
const MB = 1e6;
const LIMITS = {whole: 16000 * MB, journal: 200 * MB, picture: 50 * MB};
const SLICE_BYTES = 256 * 1024;

/** Writes an export through `append(bytes)`, entry by entry. Add the journal first, and then `end`. */
export function createArchive(append) {
  let packed = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    packed.push(chunk);
  });
  const pace = createPacer();
  const enqueue = createQueue();

  async function flush() {
    const bytes = concatBytes(...packed);
    packed = [];
    await append(bytes);
  }

  const add = (path, level, pieces, toBytes) =>
    enqueue(async () => {
      const entry = new ZipDeflate(path, {level});
      zip.add(entry);
      for (const piece of pieces) {
        entry.push(toBytes(piece));
        await pace();
      }
      entry.push(new Uint8Array(0), true);
      await flush();
    });

  return {
    addJournal: contents => add(JOURNAL, 1, exportPieces(contents), strToU8),
    // A picture is compressed already. Level 0 only frames it, which more programs can read than a stored entry.
    addPicture(name, bytes) {
      const starts = Array.from({length: Math.ceil(bytes.length / SLICE_BYTES)}, (_, index) => index * SLICE_BYTES);
      return add(PICTURES + name, 0, starts, start => bytes.subarray(start, start + SLICE_BYTES));
    },
    end() {
      zip.end();
      return flush();
    },
  };
}

function checkSize(part, size) {
  if (size > LIMITS[part]) throw refusal(`tooLarge.${part}`, {most: LIMITS[part] / MB});
}

function parseJournal(bytes) {
  let text;
  try {
    // Unlike fflate's own UTF-8 decoder, this refuses another encoding, and does not garble its umlauts.
    text = strFromU8(bytes, true).replace(/[\x80-\xff]+/g, run => decodeURIComponent(escape(run)));
  } catch {
    throw refusal('notUtf8');
  }
  try {
    // A byte-order mark counts as white space.
    return JSON.parse(text.trim());
  } catch {
    throw refusal(text.includes('"format"') ? 'brokenJson' : 'notAnExport');
  }
}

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
  checkSize('journal', Math.max(journal.size, journal.packedSize));
  for (const {size, packedSize} of pictures) checkSize('picture', Math.max(size, packedSize));
  return {
    bytes: await unpack(source, journal),
    pictures: new Map(
      pictures.map(entry => [entry.path.slice(folder.length), options => unpack(source, entry, options)]),
    ),
  };
}

async function openBareJournal(source) {
  checkSize('journal', source.size);
  return {bytes: await source.read(0, source.size), pictures: new Map()};
}

/**
 * Reads a zip or a bare journal.json from `source`, which is `{size, read(offset, length)}`.
 * Gives its checked `contents`, and `pictures`: a Map from each name to a function that reads it.
 */
export async function openArchive(source, onProgress) {
  const {bytes, pictures} = await ((await isZip(source)) ? openZip(source) : openBareJournal(source));
  const file = parseJournal(bytes);
  return {contents: await readExport(file, onProgress), pictures, unknownLists: unknownListsIn(file)};
}
