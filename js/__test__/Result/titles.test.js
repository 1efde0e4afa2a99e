import {screen} from '@testing-library/react-native';
import {readExport} from '../../journal/exchange/readExport';
import {mergeInto} from '../../journal/merging/merge';
import {openApp, press, quickAdd, relaunch, textsOf, type} from '../support';

const titlesOf = testID => textsOf(testID).map(row => row.split(' | ')[0]);

test('a title that the app filled in follows the language, and a typed one stays', async () => {
  const app = await openApp();
  await quickAdd('result');
  await press('result.kind.mri', 'result.pages.choose', 'result.save');
  await quickAdd('result');
  await press('result.kind.checkup', 'result.pages.choose');
  await type('result.title', 'Check-up');
  await press('result.save');
  await quickAdd('appointment');
  await type('appointment.startsAt.day', '2027-01-05');
  await type('appointment.startsAt.clock', '09:00');
  await press('appointment.pages.choose', 'appointment.save');

  await app.settings.set({language: 'de'});
  await relaunch(app);
  await press('tab.more', 'more.results');
  expect(titlesOf('result.row').sort()).toEqual(['Check-up', 'MRT']);
  await press('screen.back', 'more.documents');
  expect(titlesOf('document.row').sort()).toEqual(['Check-up', 'MRT', 'Termin']);
  expect(screen.getByText('Gehört zu: MRT')).toBeOnTheScreen();
  await press('screen.back', 'more.report');
  expect(screen.getByRole('checkbox', {name: /^MRT/})).toBeOnTheScreen();
});

test('a document keeps that title when its result is deleted, is found by it, and can be renamed', async () => {
  await openApp();
  await quickAdd('result');
  await press('result.kind.mri', 'result.pages.choose', 'result.save');
  await press('tab.more', 'more.results', 'result.row', 'result.delete', 'confirm.delete', 'tab.timeline');
  await type('timeline.search', 'mri');
  await screen.findByText('MRI');
  await press('timeline.row');
  expect(screen.getByPlaceholderText('MRI')).toHaveDisplayValue('');
  await type('document.title', 'MRI letter');
  await press('document.save');
  expect(titlesOf('timeline.row')).toEqual(['MRI letter']);
});

test.each([
  ['de', ['Head', 'Impfung', 'Influenza', 'Kontrolle', 'Lab value', 'MRT'], ['Appointment', 'MRT', 'Termin']],
  ['en', ['Check-up', 'Head', 'Influenza', 'Lab value', 'MRI', 'Vaccination'], ['Appointment', 'Appointment', 'MRI']],
])('the titles that format 1 filled in follow the language too (%s)', async (language, results, documents) => {
  const result = (id, kind, title, more) => ({id, kind, title, date: '2026-12-01', ...more});
  const document = (id, title, linkedType, linkedId) => ({id, title, pageFiles: ['a.jpg'], linkedType, linkedId});
  const file = {
    format: 'ms-journal',
    version: 1,
    appointments: [{id: 'visit', startsAt: '2026-12-01T09:00:00+01:00'}],
    results: [
      result('scan', 'mri', 'MRI'),
      result('typed', 'mri', 'Head'),
      result('german', 'checkup', 'Kontrolle'),
      result('unnamed', 'vaccination', 'Vaccination'),
      result('flu', 'vaccination', 'Influenza', {vaccine: 'Influenza '}),
      result('lab', 'lab', 'Lab value'),
    ],
    documents: [
      document('ofScan', 'MRI', 'result', 'scan'),
      document('ofVisit', 'Termin', 'appointment', 'visit'),
      document('typed', 'Appointment'),
    ],
  };
  await openApp({settings: {language}, seed: async ({journal}) => mergeInto(journal, await readExport(file))});
  await press('tab.more', 'more.results');
  expect(titlesOf('result.row').sort()).toEqual(results);
  await press('screen.back', 'more.documents');
  expect(titlesOf('document.row').sort()).toEqual(documents);
});
