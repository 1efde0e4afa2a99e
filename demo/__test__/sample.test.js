import {countRecords} from '../../js/journal/exchange/format';
import {readExport} from '../../js/journal/exchange/readExport';
import {sampleJournal} from '../sample/index.mjs';

const today = '2027-01-06';
const recordsOf = sample => Object.values(sample).filter(Array.isArray).flat();

test('the same seed gives the same journal, and another seed another', () => {
  expect(sampleJournal({seed: 4, today})).toEqual(sampleJournal({seed: 4, today}));
  expect(sampleJournal({seed: 5, today}).checkIns).not.toEqual(sampleJournal({seed: 4, today}).checkIns);
});

test.each(['en', 'de'])('it passes as an export, and nothing was entered in the future (%s)', async language => {
  const sample = sampleJournal({today, years: 2, clock: '10:00', language});
  // The name, the emergency card and each medication's first plan are records too.
  expect(countRecords(await readExport(sample))).toBe(recordsOf(sample).length + 2 + sample.medications.length);
  expect(recordsOf(sample).filter(({createdAt}) => Date.parse(createdAt) > Date.now())).toEqual([]);
});

test('a busy year has about 4,500 records', () => {
  expect(Math.abs(recordsOf(sampleJournal({today, busy: true})).length - 4500)).toBeLessThan(200);
});
