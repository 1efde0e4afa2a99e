import {LISTED_KINDS} from '../../js/journal/exchange/format';
import {readExport} from '../../js/journal/exchange/readExport';
import {KINDS} from '../../js/journal/kinds';
import {sampleJournal, SAMPLES} from '../sample/index.mjs';

const today = '2027-01-06';
const recordsOf = sample => Object.values(sample).filter(Array.isArray).flat();

test('the same seed gives the same journal, and another seed another', () => {
  expect(sampleJournal({seed: 4, today})).toEqual(sampleJournal({seed: 4, today}));
  expect(sampleJournal({seed: 5, today}).checkIns).not.toEqual(sampleJournal({seed: 4, today}).checkIns);
});

const inBothLanguages = Object.keys(SAMPLES).flatMap(name => ['en', 'de'].map(language => [name, language]));

test.each(inBothLanguages)(
  '%s passes as an export, and nothing was entered in the future (%s)',
  async (name, language) => {
    const sample = sampleJournal({name, today, years: 2, clock: '10:00', language});
    const {records} = await readExport(sample);
    for (const kind of LISTED_KINDS.filter(one => sample[KINDS[one].list])) {
      expect(records[kind]).toHaveLength(sample[KINDS[kind].list].length);
    }
    expect(recordsOf(sample).filter(({createdAt}) => Date.parse(createdAt) > Date.now())).toEqual([]);
  },
);

test('a busy year has about 4,500 records', () => {
  expect(Math.abs(recordsOf(sampleJournal({today, busy: true})).length - 4500)).toBeLessThan(200);
});
