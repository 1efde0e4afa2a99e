import {sampleJournal} from '../../../demo/sample/index.mjs';
import {readExport} from '../../journal/exchange/readExport';
import {mergeInto} from '../../journal/merging/merge';
import {createReader} from '../../journal/reading';
import {PARTS, readSummary} from '../../journal/report/summary';
import {rangeEnding, today} from '../../utilities/days';
import {startServices} from '../support';

async function rowsReadOf(years) {
  const {journal} = await startServices();
  await mergeInto(journal, await readExport(sampleJournal({name: 'twentiethYear', years, today: today()})));
  let count = 0;
  const counting = createReader(async (...query) => {
    const rows = await journal.query(...query);
    count += rows.length;
    return rows;
  });
  await readSummary(counting, rangeEnding('4w', today()), PARTS);
  return count;
}

test('4 weeks of a journal take no more records to read when it is twice as long', async () => {
  expect((await rowsReadOf(2)) / (await rowsReadOf(1))).toBeLessThan(1.05);
}, 120000);
