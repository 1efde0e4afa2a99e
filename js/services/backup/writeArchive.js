import {concatBytes} from '@noble/hashes/utils.js';
import {strToU8, Zip, ZipDeflate} from 'fflate';
import {exportPieces} from '../../journal/exchange/writeExport';
import {slicesOf} from '../../utilities/bytes';
import {createPacer} from '../../utilities/pacing';
import {createQueue} from '../../utilities/queue';
import {checkSize, JOURNAL, PICTURES} from './archive';

const SLICE_BYTES = 64 * 1024;
const APPENDED_BYTES = 512 * 1024;

/** Writes an export through `append(bytes)`, entry by entry. Add the journal first, and then `end`. */
export function createArchive(append) {
  let packed = [];
  let wholeSize = 0;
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

  const add = (part, entry, pieces, toBytes = bytes => bytes) =>
    enqueue(async () => {
      zip.add(entry);
      for (const piece of pieces) {
        for (const slice of slicesOf(toBytes(piece), SLICE_BYTES)) {
          entry.push(slice);
          checkSize(part, entry.size);
          checkSize('whole', (wholeSize += slice.length));
          if (packed.reduce((sum, {length}) => sum + length, 0) >= APPENDED_BYTES) await flush();
          await pace();
        }
      }
      entry.push(new Uint8Array(0), true);
    });

  return {
    addJournal: contents => add('journal', new ZipDeflate(JOURNAL, {level: 1}), exportPieces(contents), strToU8),
    // A picture is compressed already. Level 0 only frames it, which more programs can read than a stored entry.
    addPicture: (name, bytes) => add('picture', new ZipDeflate(PICTURES + name, {level: 0}), [bytes]),
    end() {
      zip.end();
      return flush();
    },
  };
}
