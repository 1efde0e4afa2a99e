// fflate's own readers will not do. One needs the whole zip in memory. The other finds the end of an entry by searching
// for four bytes that a picture may also hold. Neither compares checksums. So the zip's directory is read here.
import {Inflate, strFromU8, ZipPassThrough} from 'fflate';
import {refusal} from '../../journal/exchange/format';
import {createPacer} from '../../utilities/pacing';
import {createQueue} from '../../utilities/queue';

const SIGNATURE = {entry: 0x04034b50, listed: 0x02014b50, end: 0x06054b50, end64Locator: 0x07064b50};
const END_BYTES = 22;
const LOCATOR_BYTES = 20;
const LONGEST_COMMENT = 0xffff;
const LARGEST_DIRECTORY = 32e6;
const IN_ZIP64 = 0xffffffff;
const [STORED, DEFLATED] = [0, 8];
const READ_BYTES = 512 * 1024;
const SLICE_BYTES = 32 * 1024;
const USUAL_HEADER = 512;

const viewOf = bytes => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
const u16 = (view, at) => view.getUint16(at, true);
const u32 = (view, at) => view.getUint32(at, true);
const u64 = (view, at) => u32(view, at) + u32(view, at + 4) * 2 ** 32;

/** In several reads, since a phone decodes each from text in one go. */
export async function readRange(source, offset, length) {
  if (offset + length > source.size) throw refusal('damaged');
  const bytes = new Uint8Array(length);
  for (let at = 0; at < length; at += READ_BYTES) {
    bytes.set(await source.read(offset + at, Math.min(READ_BYTES, length - at)), at);
  }
  return bytes;
}

/** What `decode` makes of bytes that may be anything. */
function orDamaged(decode) {
  try {
    return decode();
  } catch {
    throw refusal('damaged');
  }
}

async function locateDirectory(source) {
  const length = Math.min(source.size, LOCATOR_BYTES + END_BYTES + LONGEST_COMMENT);
  const tail = viewOf(await source.read(source.size - length, length));
  let end = length - END_BYTES;
  while (end >= 0 && u32(tail, end) !== SIGNATURE.end) end--;
  if (end < 0) throw refusal('damaged');
  const locator = end - LOCATOR_BYTES;
  if (locator < 0 || u32(tail, locator) !== SIGNATURE.end64Locator) {
    return {length: u32(tail, end + 12), offset: u32(tail, end + 16)};
  }
  const end64 = viewOf(await readRange(source, u64(tail, locator + 8), 56));
  return {length: u64(end64, 40), offset: u64(end64, 48)};
}

/** Values past 4 GB stand in an extra field, in this order. */
function widen(entry, view, extra, extraEnd) {
  while (extra < extraEnd && u16(view, extra) !== 1) extra += 4 + u16(view, extra + 2);
  const wide = ['size', 'packedSize', 'offset'].filter(field => entry[field] === IN_ZIP64);
  wide.forEach((field, index) => (entry[field] = u64(view, extra + 4 + 8 * index)));
  return entry;
}

function parseDirectory(bytes) {
  const view = viewOf(bytes);
  const entries = [];
  for (let at = 0; at < bytes.length;) {
    if (u32(view, at) !== SIGNATURE.listed) throw refusal('damaged');
    const extra = at + 46 + u16(view, at + 28);
    const extraEnd = extra + u16(view, at + 30);
    const entry = {
      path: strFromU8(bytes.subarray(at + 46, extra), true).replaceAll('\\', '/'),
      isEncrypted: (u16(view, at + 8) & 1) === 1,
      method: u16(view, at + 10),
      checksum: view.getInt32(at + 16, true),
      packedSize: u32(view, at + 20),
      size: u32(view, at + 24),
      offset: u32(view, at + 42),
    };
    entries.push(widen(entry, view, extra, extraEnd));
    at = extraEnd + u16(view, at + 32);
  }
  return entries;
}

/** `source` is `{size, read(offset, length)}`. */
export const isZip = async source => source.size >= 4 && u32(viewOf(await source.read(0, 4)), 0) === SIGNATURE.entry;

/** Each entry's `path` and unpacked `size`, and what `unpack` needs. */
export async function listZip(source) {
  const {offset, length} = await locateDirectory(source);
  if (length > LARGEST_DIRECTORY) throw refusal('damaged');
  const directory = await readRange(source, offset, length);
  return orDamaged(() => parseDirectory(directory));
}

async function readPacked(source, {offset, packedSize}) {
  // The length of the entry's header stands in the header. Reading a little too much saves a second call.
  const start = await readRange(
    source,
    offset,
    Math.min(USUAL_HEADER + packedSize, Math.max(source.size - offset, 30)),
  );
  const headerSize = 30 + u16(viewOf(start), 26) + u16(viewOf(start), 28);
  if (headerSize + packedSize <= start.length) return start.subarray(headerSize, headerSize + packedSize);
  return readRange(source, offset + headerSize, packedSize);
}

/** Stops as soon as the bytes outgrow the size that the directory states. */
async function inflate(packed, size) {
  const bytes = new Uint8Array(size);
  let filled = 0;
  const inflater = new Inflate(chunk => {
    bytes.set(chunk, filled);
    filled += chunk.length;
  });
  const pace = createPacer();
  for (let at = 0; at < packed.length; at += SLICE_BYTES) {
    orDamaged(() => inflater.push(packed.subarray(at, at + SLICE_BYTES), at + SLICE_BYTES >= packed.length));
    await pace();
  }
  return bytes.subarray(0, filled);
}

// fflate works out a CRC only in this class.
async function checksumOf(bytes) {
  const counter = new ZipPassThrough('');
  counter.ondata = () => {};
  const pace = createPacer();
  for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
    counter.push(bytes.subarray(at, at + SLICE_BYTES));
    await pace();
  }
  counter.push(new Uint8Array(0), true);
  return counter.crc | 0;
}

// Entries that are read at once would otherwise add up their turns on the thread.
const enqueue = createQueue();

/** An entry's bytes. With `isChecked`, for one that was read before, its checksum is not worked out again. */
export async function unpack(source, entry, {isChecked = false} = {}) {
  const {size, method, isEncrypted, checksum} = entry;
  if (isEncrypted || ![STORED, DEFLATED].includes(method)) throw refusal('otherZip');
  const packed = await readPacked(source, entry);
  return enqueue(async () => {
    const bytes = method === DEFLATED ? await inflate(packed, size) : packed;
    if (bytes.length !== size || (!isChecked && (await checksumOf(bytes)) !== checksum)) throw refusal('damaged');
    return bytes;
  });
}
