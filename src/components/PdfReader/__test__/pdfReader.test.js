import {files} from '../../Files';
import {disk, wipeDisk} from '../../Files/__test__/fileAccessFake';
import {TRANSIT_FOLDER} from '../../Files/folders';
import {decoded} from '../../Pictures/__test__/nitroImageFake';
import {pdfReader} from '../index';
import {openDocuments} from './pdfPageImageFake';

jest.mock('react-native-file-access', () => require('../../Files/__test__/fileAccessFake'));
jest.mock('@dariyd/react-native-pdf-page-image', () => require('./pdfPageImageFake'));

const path = `${TRANSIT_FOLDER}/chosen`;
const LETTER = {width: 595, height: 842, shows: 'letter'};

function open(contents) {
  disk.set(path, Buffer.from(JSON.stringify(contents)));
  return pdfReader.open({path});
}

beforeEach(() => {
  wipeDisk();
  openDocuments.clear();
});

test.each([
  ['A4, at 200 dots an inch', LETTER, 1654],
  ['a scan that is measured in its pixels', {width: 2480, height: 3508, shows: 'scan'}, 1654],
  ['a whole web page', {width: 390, height: 4000, shows: 'portal'}, 1170],
])('a page is drawn at a legible size: %s', async (name, page, leastWidth) => {
  const pdf = await open({pages: [null, page]});
  expect(pdf.pageCount).toBe(2);
  const {width, shows, quality} = decoded(await pdf.draw(1));
  expect({shows, quality}).toEqual({shows: page.shows, quality: 85});
  expect(width).toBeGreaterThanOrEqual(leastWidth);
  expect(width).toBeLessThan(leastWidth * 1.05);
});

test('closing leaves no picture behind, also after a page that failed, and the next file is read afresh', async () => {
  const pdf = await open({pages: [LETTER, null]});
  await pdf.draw(0);
  await expect(pdf.draw(1)).rejects.toThrow('Could not load');
  await pdf.close();
  expect([...disk.keys()]).toEqual([path]);
  expect((await open({pages: [LETTER]})).pageCount).toBe(1);
});

test('what a killed app leaves behind goes at the next launch', async () => {
  await (await open({pages: [LETTER]})).draw(0);
  expect(disk.size).toBe(2);
  await files.clearTransit();
  expect(disk.size).toBe(0);
});

test('a password is told apart from a damaged file', async () => {
  expect(await open({pages: [LETTER], password: 'secret'})).toBeNull();
  await expect(open('broken')).rejects.toThrow('not a valid PDF');
});
