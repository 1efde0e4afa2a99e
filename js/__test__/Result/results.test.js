import {screen} from '@testing-library/react-native';
import {newDevice, openApp, press, quickAdd, textsOf, type} from '../support';

async function beginResult(kind, typed, options) {
  const app = await openApp(options);
  await quickAdd('result');
  await press(`result.kind.${kind}`);
  for (const [name, text] of Object.entries(typed)) await type(`result.${name}`, text);
  return app;
}

const openFirst = () => press('tab.timeline', 'timeline.row');

test.each([
  ['en-GB', '0.8', 'Lab value · 0.8 mg/dl · reference 0,7–1,2'],
  ['de-DE', '0,8', 'Laborwert · 0,8 mg/dl · Referenz 0,7–1,2'],
])('the lab value 0,8 is 0.8, also after editing (%s)', async (locale, shown, detail) => {
  const typed = {title: 'Creatinine', labValue: ' 0,8 ', unit: 'mg/dl', referenceRange: '0,7–1,2'};
  const {journal} = await beginResult('lab', typed, {device: newDevice({locales: [locale]})});
  await press('result.save');
  await openFirst();
  expect(screen.getByTestId('result.labValue')).toHaveDisplayValue(shown);
  await type('result.description', 'Fasting');
  await press('result.save');
  expect(await journal.list('result', {topic: 'lab'})).toMatchObject([{labValue: 0.8, date: '2027-01-06'}]);
  expect(textsOf('timeline.row')).toEqual([`Creatinine | ${detail} | Fasting`]);
});

test.each([
  ['', null],
  ['0', 0],
  ['-2,5', -2.5],
])('the lab value "%s" is stored as %s', async (labValue, stored) => {
  const {journal} = await beginResult('lab', {title: 'Score', labValue});
  await press('result.save');
  expect(await journal.list('result')).toMatchObject([{labValue: stored}]);
});

test('a lab value that is no number points to the description, and an ambiguous one asks', async () => {
  const {journal} = await beginResult('lab', {title: 'CRP'});
  for (const typed of ['<0.5', '0x10', '7abc']) {
    await type('result.labValue', typed);
    await press('result.save');
    expect(textsOf('result.labValue.problem')[0]).toContain('use the description field');
    expect(screen.getByTestId('result.labValue')).toHaveDisplayValue(typed);
  }
  await type('result.labValue', '1,234');
  expect(textsOf('result.labValue.problem')[0]).toContain('1234 or 1.234');
  expect(await journal.count('result')).toBe(0);
});

test('a result needs its kind and a date that has come, and a lab value its name', async () => {
  await openApp();
  await quickAdd('result');
  await press('result.save');
  expect(textsOf('result.kind.problem')).toEqual(['Please choose one.']);
  await press('result.kind.lab');
  expect(textsOf('result.title.problem')).toEqual(['Please fill this in.']);
  await press('result.kind.mri');
  await type('result.date', '2027-01-07');
  expect(textsOf('result.date.problem')[0]).toContain('future');
});

test('the batch 007 is kept as typed, and a vaccination is called after its vaccine', async () => {
  const {journal} = await beginResult('vaccination', {vaccine: 'Influenzza', batch: '007'});
  await press('result.save');
  await openFirst();
  await type('result.vaccine', 'Influenza');
  await press('result.save');
  expect(await journal.list('result')).toMatchObject([{title: '', vaccine: 'Influenza', batch: '007'}]);
  expect(textsOf('timeline.row')).toEqual(['Influenza | Vaccination · batch 007']);
});

test('the fields of another kind are neither shown nor saved', async () => {
  const {journal} = await beginResult('lab', {labValue: 'x', unit: 'mg'});
  await press('result.kind.mri');
  expect(screen.queryByTestId('result.labValue')).toBeNull();
  await press('result.save');
  expect(await journal.list('result')).toMatchObject([{kind: 'mri', title: '', labValue: null, unit: ''}]);
});

test('a new result and its attached document are saved together or not at all', async () => {
  const {journal, device} = await beginResult('mri', {title: 'Head'});
  await press('result.pages.choose');
  let writes = 0;
  device.storage.beforeStatement = sql => {
    if (sql.includes('INTO record') && ++writes === 2) throw new Error('database or disk is full');
  };
  await press('result.save');
  expect(screen.getByText(/^Not saved. This device’s storage is full/)).toBeOnTheScreen();
  expect(await journal.count('result')).toBe(0);

  await press('result.save');
  const [{id}] = await journal.list('result');
  const pageFiles = await device.files.list();
  expect(await journal.list('document')).toMatchObject([
    {title: 'Head', linkedType: 'result', linkedId: id, pageFiles},
  ]);
});

test('a stored value stays in view and is kept, whatever the kind', async () => {
  const weight = {kind: 'checkup', date: '2027-01-05', title: 'Weight', labValue: 71.5, unit: 'kg'};
  const {journal} = await openApp({seed: app => app.journal.save('result', weight)});
  await openFirst();
  expect(screen.getByTestId('result.labValue')).toHaveDisplayValue('71.5');
  await press('result.kind.mri', 'result.save');
  expect(await journal.list('result')).toMatchObject([{...weight, kind: 'mri'}]);
});
