import {generatePDF} from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import {printer} from '../../../src/components/Printer';
import {addDays} from '../../utilities/days';
import {openPreview, readable, shown} from '../Report/support';
import {newDevice, openApp, press} from '../support';

jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn(async () => ({filePath: '/cache/made.pdf'}))}));
jest.mock('react-native-share', () => ({open: jest.fn(async () => ({success: true}))}));
jest.mock('react-native-file-access', () => ({
  Dirs: {CacheDir: '/cache', DocumentDir: '/files'},
  FileSystem: {mkdir: async () => {}, mv: async () => {}},
}));

test('acceptance check 8: the preview of 4 weeks matches the PDF, and the share sheet opens with the file', async () => {
  async function seed({journal}) {
    for (let ago = 0; ago < 30; ago++) {
      await journal.save('checkIn', {
        date: addDays('2027-01-06', -ago),
        fatigue: ago < 28 ? 4 + (ago % 2) : 10,
        mood: 3,
      });
    }
  }
  await openApp({device: {...newDevice(), printer}, seed});
  await openPreview('report.range.4w');
  const [preview] = shown('report.preview');
  expect(preview).toContain('10 Dec 2026 – 6 Jan 2027');
  expect(preview).toContain('Fatigue was logged on 28 of 28 days; average 4.5. Lowest 4, highest 5.');
  expect(Share.open).not.toHaveBeenCalled();

  await press('report.share');
  const [[{html}]] = generatePDF.mock.calls;
  const words = text =>
    text
      .split(/[\s|]+/)
      .filter(Boolean)
      .sort();
  expect(words(readable(html))).toEqual(words(preview));
  expect(Share.open.mock.calls).toEqual([
    [expect.objectContaining({url: 'file:///cache/transit/report-2027-01-06.pdf', type: 'application/pdf'})],
  ]);
});
