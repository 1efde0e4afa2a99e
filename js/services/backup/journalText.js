// JSON.parse cannot be paused. So the records that stand on a line each, as the app writes them, are parsed one by one,
// and their list's number takes their place. What is left is parsed as a whole, and is valid only if the text was.
import {strFromU8} from 'fflate';
import {refusal} from '../../journal/exchange/format';
import {createPacer} from '../../utilities/pacing';

const SLICE_BYTES = 128 * 1024;
const LIST_OPENING = /^"(\w+)": \[$/;
// In any encoding, with or without a byte-order mark.
const OBJECT_OPENING = /^[\0\s\xef\xbb\xbf\xfe\xff]*(\{|$)/;

/** Whether a file that begins with these bytes can be a JSON object at all. */
export const mayBeJournal = start => OBJECT_OPENING.test(strFromU8(start, true));

function decode(bytes) {
  try {
    // Unlike fflate's own UTF-8 decoder, this refuses another encoding, and does not garble its umlauts.
    return strFromU8(bytes, true).replace(/[\x80-\xff]+/g, run => decodeURIComponent(escape(run)));
  } catch {
    throw refusal('notUtf8');
  }
}

async function forEachLine(bytes, take) {
  const pace = createPacer();
  let begun = '';
  for (let start = 0, end; start < bytes.length; start = end) {
    end = start + SLICE_BYTES;
    // Not in the middle of a character.
    while (bytes[end] >> 6 === 2) end++;
    const lines = decode(bytes.subarray(start, end)).split('\n');
    lines[0] = begun + lines[0];
    begun = lines.pop();
    lines.forEach(take);
    await pace();
  }
  take(begun);
}

function parsedOrUndefined(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export async function parseJournal(bytes) {
  const [rest, lists] = [[], []];
  let list = null;
  await forEachLine(bytes, line => {
    const record = list && line.endsWith('},') && parsedOrUndefined(line.slice(0, -1));
    if (record) {
      if (list.records.push(record) === 1) rest.push(`${lists.push(list)},`);
      return;
    }
    rest.push(line);
    const [, key] = LIST_OPENING.exec(line) ?? [];
    list = key && {key, records: []};
  });

  // A byte-order mark counts as white space.
  const text = rest.join('\n').trim();
  const file = parsedOrUndefined(text);
  if (file === undefined) throw refusal(text.includes('"format"') ? 'brokenJson' : 'notAnExport');
  for (const [index, {key, records}] of lists.entries()) {
    if (file[key]?.[0] !== index + 1) throw refusal('brokenJson');
    file[key] = records.concat(file[key].slice(1));
  }
  return file;
}
