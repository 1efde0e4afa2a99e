import {strToU8, zipSync} from 'fflate';
import {refusalInWords} from '../../Backup/Partials/refusalInWords';
import {newDevice, startServices} from '../support';
import {everythingIn, fileWith, jsonBytes, restore} from './support';

const checkIn = {id: 'c1', date: '2027-01-05', fatigue: 6, mood: 3, note: 'Müde, 頭痛'};
const letter = {id: 'd1', title: 'Letter', pageFiles: ['page.jpg']};
const good = fileWith({checkIns: [checkIn], documents: [letter]});
const text = JSON.stringify(good, null, 2);
const inLines = `{"format": "ms-journal", "version": 1, "documents": ${JSON.stringify([letter])},
"checkIns": [\n${Array(3).fill(JSON.stringify(checkIn)).join(',\n')}\n]}`;
const page = Uint8Array.from({length: 300}, (_, index) => index);
const zipOf = (entries, level = 6) => zipSync({'journal.json': strToU8(text), ...entries}, {level});
const whole = zipOf({'files/page.jpg': page}, 0);

function edited(bytes, edit) {
  const copy = Buffer.from(bytes);
  edit(copy, copy.lastIndexOf('PK\x01\x02'));
  return new Uint8Array(copy);
}
const claiming = (size, bytes) => edited(bytes, (zip, listed) => zip.writeUInt32LE(size, listed + 24));

/** The same one-entry zip, with its sizes and offsets where a file past 4 GB has them. */
function asZip64(bytes) {
  const zip = Buffer.from(bytes);
  const [listed, end] = ['PK\x01\x02', 'PK\x05\x06'].map(signature => zip.lastIndexOf(signature));
  const entry = Buffer.concat([zip.subarray(listed, end), Buffer.alloc(28)]);
  const extra = entry.length - 28;
  entry.writeUInt16LE(28, 30);
  entry.writeUInt32LE(0x00180001, extra);
  [24, 20, 42].forEach((field, index) => {
    entry.writeUInt32LE(entry.readUInt32LE(field), extra + 4 + 8 * index);
    entry.writeUInt32LE(0xffffffff, field);
  });
  const tail = Buffer.alloc(56 + 20 + 22);
  const words = {
    0: 0x06064b50,
    40: entry.length,
    48: listed,
    56: 0x07064b50,
    64: listed + entry.length,
    76: 0x06054b50,
  };
  for (const [at, word] of Object.entries(words)) tail.writeUInt32LE(word, Number(at));
  return new Uint8Array(Buffer.concat([zip.subarray(0, listed), entry, tail.fill(0xff, 84, 96)]));
}

async function restored(bytes) {
  const app = await startServices();
  await restore(app, bytes);
  return everythingIn(app);
}

test.each([
  ['a byte-order mark', strToU8(`\ufeff${text}`)],
  ['Windows line ends', strToU8(`${text.replaceAll('\n', '\r\n')}\r\n`)],
  ['sorted keys', strToU8(JSON.stringify(good, [...Object.keys({...good, ...checkIn, ...letter})].sort()))],
  ['keys that this version does not know', jsonBytes({...good, later: 1, checkIns: [checkIn]})],
  ['a page named by its path', jsonBytes({...good, documents: [{...letter, pageFiles: ['files/page.jpg']}]})],
  ['the same record twice', jsonBytes({...good, checkIns: [checkIn, checkIn]})],
  ['one record a line', strToU8(inLines)],
  ['zip64 fields', asZip64(zipOf({}))],
])('a file with %s gives the same records', async (_, bytes) => {
  const {records} = await restored(bytes);
  expect(records.checkIn).toMatchObject([{...checkIn, id: 'checkIn-2027-01-05'}]);
  expect(records).toEqual((await restored(whole)).records);
});

test.each([
  ['Finder', {'copy/journal.json': strToU8(text), 'copy/files/page.jpg': page, '__MACOSX/copy/._journal.json': page}],
  ['PowerShell', {'journal.json': strToU8(text), 'files\\page.jpg': page, 'files\\Thumbs.db': page}],
])('an export that %s has zipped again gives the same records and pages', async (_, entries) => {
  expect(await restored(zipSync(entries))).toEqual(await restored(whole));
});

test.each([
  ['2027-01-05 08:00:00+01:00', 'leftFoot'],
  ['2027-01-05T08:00:00+0100', 'LEFTFOOT'],
  [' 2027-01-05T08:00+01:00 ', ' leftfoot '],
])('the moment %j and the code %j have one meaning, and are read that way', async (startedAt, region) => {
  const symptoms = [{id: 's1', startedAt, type: 'pain', regions: ['head', region], intensity: 3}];
  expect((await restored(jsonBytes(fileWith({symptoms})))).records.symptom).toMatchObject([
    {startedAt: '2027-01-05T08:00:00+01:00', regions: ['head', 'leftFoot']},
  ]);
});

async function refusalOf(bytes, locales) {
  const app = await startServices(newDevice({locales}));
  const before = await everythingIn(app);
  const error = await restore(app, bytes).then(null, refusal => refusal);
  expect(await everythingIn(app)).toEqual(before);
  return refusalInWords(error, app.language.wording());
}

const withCheckIn = changed =>
  jsonBytes({...good, checkIns: [checkIn, {id: 'c2', date: '2027-01-04', mood: 1, ...changed}]});

test.each([
  ['an empty file', new Uint8Array(0), 'not an export'],
  ["another program's JSON", jsonBytes({entries: []}), 'not an export'],
  ['a photo', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, ...page), 'not an export'],
  ['a zip with no journal', zipSync({'a.txt': page}), 'not an export'],
  ['a newer version', jsonBytes({...good, version: 3}), 'newer version'],
  ['a version in quotes', jsonBytes({...good, version: '1'}), 'without quotes'],
  ['a moment with no offset', withCheckIn({updatedAt: '2027-01-05 08:00:00'}), 'Field: Last changed'],
  ['JSON cut short', strToU8(text.slice(0, -20)), 'cut short'],
  ['lines that end after a whole record', strToU8(inLines.slice(0, inLines.lastIndexOf(',\n') + 2)), 'cut short'],
  ['a list that stands twice', strToU8(`${inLines.slice(0, -1)}, "checkIns": []}`), 'not valid JSON'],
  ['a zip cut short', whole.subarray(0, -30), 'cut short'],
  ['a page with one wrong bit', edited(whole, (zip, listed) => (zip[listed - 200] ^= 1)), 'damaged'],
  ['a zip with a password', edited(whole, (zip, listed) => (zip[listed + 8] |= 1)), 'password'],
  ['two exports in one zip', zipOf({'old/journal.json': page}), 'more than one'],
  ['Windows-1252', new Uint8Array(Buffer.from(text, 'latin1')), 'UTF-8'],
  ['UTF-16', new Uint8Array(Buffer.from(`\ufeff${text}`, 'utf16le')), 'UTF-8'],
  ['a path that leaves the folder', zipOf({'files/../../key': page}), 'files/../../key'],
  ['a page outside the folder', jsonBytes({...good, documents: [{...letter, pageFiles: ['../key']}]}), 'pageFiles.0'],
  ['a journal past the limit', claiming(501e6, zipOf({})), '500 MB'],
  ['a page past the limit', claiming(51e6, whole), '50 MB'],
  ['a page that unpacks past its size', claiming(10, zipOf({'files/page.jpg': new Uint8Array(5e6)})), 'damaged'],
  ['too many records', jsonBytes(fileWith({notes: Array(1000001).fill(0)})), 'too many entries'],
  ['a list that is none', jsonBytes({...good, notes: {}}), 'List: Notes (notes)'],
  ['a record that is none', jsonBytes({...good, notes: [null]}), 'Entry: number 1'],
  ['a value out of range', withCheckIn({fatigue: 11}), 'from 0 to 10'],
  ['a missing field', withCheckIn({date: undefined}), 'Value: missing'],
  ['two check-ins for one day', withCheckIn({date: checkIn.date}), 'twice'],
  ['a marker of no known kind', jsonBytes({...good, deletions: [{kind: 'x'}]}), 'Deleted entries'],
])('%s is refused with its cause, and nothing changes', async (_, bytes, cause) => {
  expect(await refusalOf(bytes)).toContain(cause);
});

test("an ambiguous date is never guessed, and its place is named in the user's language", async () => {
  const bytes = withCheckIn({date: '1/2/2027'});
  expect((await refusalOf(bytes)).split('\n')).toEqual([
    'An entry in the file cannot be used. A date must exist, and be written like 2027-02-01.',
    'List: Check-ins (checkIns)',
    'Entry: number 2 (c2)',
    'Field: Date (date)',
    'Value: "1/2/2027"',
  ]);
  expect(await refusalOf(bytes, ['de-DE'])).toContain(
    'Liste: Tagesform (checkIns)\nEintrag: Nummer 2 (c2)\nFeld: Datum',
  );
});
