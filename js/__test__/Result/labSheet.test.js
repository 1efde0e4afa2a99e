import {screen} from '@testing-library/react-native';
import {openApp, press, quickAdd, setNow, textsOf, type} from '../support';

const SHEET = [
  ['Leukocytes', 'G/l', '4–10'],
  ['Lymphocytes', 'G/l', '1.1–4.0'],
  ['Lymphocytes', '%', '20–44'],
  ['Haemoglobin', 'g/dl', '12–16'],
  ['Platelets', 'G/l', '150–400'],
  ['ALT', 'U/l', '<35'],
  ['AST', 'U/l', '<35'],
  ['Creatinine', 'mg/dl', '0.5–0.9'],
  ['CRP', 'mg/l', '<5'],
  ['IgG', 'g/l', '7–16'],
  ['Vitamin D', 'ng/ml', '30–100'],
  ['JCV antibodies', '', ''],
].map(([title, unit, referenceRange]) => ({title, unit, referenceRange}));

const withLabs = labs => ({
  async seed({journal}) {
    for (const [index, lab] of labs.entries()) {
      setNow(`2027-01-06T09:${10 + index}:00+01:00`);
      await journal.save('result', {kind: 'lab', date: '2026-10-01', ...lab});
    }
  },
});

test('a second sheet of twelve takes two taps a value, and keeps its date', async () => {
  const {journal} = await openApp(withLabs(SHEET.map(lab => ({...lab, labValue: 1}))));
  await quickAdd('result');
  await press('result.kind.lab');
  await type('result.date', '2027-01-04');
  expect(textsOf('result.earlier.0')).toEqual(['Leukocytes | G/l · 4–10']);
  for (let line = 0; line < 11; line++) {
    await press('result.earlier.0');
    await type('result.labValue', `${line},5`);
    await press('result.saveAndAdd');
  }
  expect(textsOf('result.entered')).toEqual(['11 values are saved for this day.']);
  await press('result.earlier.0');
  await type('result.description', 'negative');
  await press('result.save');

  const saved = await journal.list('result', {from: '2027-01-04', to: '2027-01-04'});
  const said = line =>
    line < 11 ? {labValue: line + 0.5, description: ''} : {labValue: null, description: 'negative'};
  expect(saved).toMatchObject(SHEET.map((lab, line) => ({...lab, ...said(line)})));
});

test('every earlier name can be shown, the latest sheet first, with the range that was last given', async () => {
  const latest = {date: '2026-12-01', title: 'igg', unit: 'g/L', labValue: 9};
  await openApp(withLabs([...SHEET, latest]));
  await quickAdd('result');
  await press('result.kind.lab', 'result.earlier.all');
  expect(textsOf(/^result\.earlier\.\d+$/)).toHaveLength(12);
  expect(textsOf('result.earlier.0')).toEqual(['igg | g/L · 7–16']);
});

test('other kinds have neither tiles nor a second Save, and the empty next value is left without a question', async () => {
  const {journal} = await openApp(withLabs(SHEET.slice(0, 1)));
  await quickAdd('result');
  await press('result.kind.mri');
  expect(screen.queryAllByTestId(/^result\.(earlier|saveAndAdd)/)).toEqual([]);
  await press('result.kind.lab', 'result.earlier.0', 'result.pages.choose', 'result.saveAndAdd');
  expect(screen.queryByTestId('result.pages.picture')).toBeNull();
  await press('screen.back');
  expect(screen.getByTestId('today.quickAdd')).toBeOnTheScreen();
  expect([await journal.count('result'), await journal.count('document')]).toEqual([2, 1]);
});

test('G/l and g/l are two series, each with its own unit and range, and g/L is g/l', async () => {
  const counted = {title: 'Leukocytes', referenceRange: '4–10'};
  await openApp(
    withLabs([
      {...counted, date: '2026-12-15', labValue: 5, unit: 'G/l'},
      {...counted, date: '2026-12-16', labValue: 6, unit: 'G/L'},
      {...counted, date: '2026-12-17', labValue: 7, unit: 'G/l'},
      {title: 'Leukocytes', date: '2027-01-04', labValue: 8, unit: 'g/l'},
    ]),
  );
  await press('tab.more', 'more.history');
  const [weighed, others] = textsOf('history.lab');
  expect(weighed).toMatch(/^Leukocytes \(g\/l\) \| Leukocytes: one value, 8 g\/l/);
  expect(weighed).not.toContain('reference');
  expect(others).toMatch(/^Leukocytes \(G\/l\) \| Leukocytes: 3 values, from 5 G\/l to 7 G\/l.*reference 4–10/);
  await press('screen.back', 'more.doctorMode');
  expect(textsOf('section.results')[0]).toMatch(/4 Jan \| 8 g\/l.*reference 4–10.*5 G\/l.*6 G\/L.*7 G\/l/s);
});

test('a result in words stands in the table of its series, and is in no chart', async () => {
  const crp = {title: 'CRP', unit: 'mg/l'};
  await openApp(
    withLabs([
      {...crp, date: '2027-01-02', labValue: 12, referenceRange: '<5'},
      {...crp, date: '2027-01-04', description: '<0.5\r\nAfter the cold'},
      {title: 'JCV antibodies', date: '2027-01-04', description: 'negative'},
    ]),
  );
  await press('tab.more', 'more.history');
  expect(textsOf('history.observation')).toContain('CRP: one value as a number, 12 mg/l on 2 Jan.');
  expect(textsOf('history.lab.chart')).toHaveLength(1);
  expect(textsOf('history.lab.row')).toEqual([
    '2 Jan: 12 mg/l | reference <5',
    '4 Jan: <0.5 mg/l | After the cold',
    '4 Jan: negative',
  ]);
  await press('screen.back', 'more.doctorMode');
  expect(textsOf('section.results')[0]).toContain(
    'CRP | 2 Jan | 12 mg/l | reference <5 | 4 Jan | <0.5 mg/l | After the cold | JCV antibodies | 4 Jan | negative',
  );
});
