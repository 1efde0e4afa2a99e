import {screen} from '@testing-library/react-native';
import {addDays} from '../../utilities/days';
import {openApp, press, setNow, textsOf} from '../support';

const withFatigue = (...periods) => ({
  async seed({journal}) {
    for (const [firstDay, values] of periods) {
      for (const [index, fatigue] of values.entries())
        await journal.save('checkIn', {date: addDays(firstDay, index), fatigue});
    }
  },
});
const observations = () => textsOf('history.observation').join(' ');

test('an average states its count, and with nothing earlier there is no comparison', async () => {
  await openApp(withFatigue(['2027-01-01', [4, 6, 8]]));
  await press('tab.more', 'more.history', 'history.fatigue.values');
  expect(observations()).toContain(
    'Fatigue was logged on 3 of 28 days; average 6.0. Lowest 4, highest 8. Mood was not logged',
  );
  expect(
    screen.getByText('3 Jan: 8 of 10\n2 Jan: 6 of 10\n1 Jan: 4 of 10', {normalizer: text => text}),
  ).toBeOnTheScreen();
});

test('a sum of 107 over 20 days is 5.4, and is compared with the 28 days before', async () => {
  await openApp(
    withFatigue(
      ['2026-12-10', [...Array(13).fill(5), ...Array(7).fill(6)]],
      ['2026-12-08', [6, 7]],
      ['2026-11-11', [0]],
    ),
  );
  await press('tab.more', 'more.history');
  expect(observations()).toContain('20 of 28 days; average 5.4.');
  expect(observations()).toContain('it was logged on 2; average 6.5. Change of the average: −1.1.');
});

test('a long series has monthly averages with their counts, and a month with no entry has none', async () => {
  await openApp(withFatigue(['2026-10-22', [...Array(9).fill(4), 9]], ['2026-12-30', [2, 3, 7]]));
  await press('tab.more', 'more.history');
  expect(textsOf('chart.averages')).toEqual([]);
  await press('history.range.3m');
  expect(textsOf('chart.averages')).toEqual(['Oct | 4.5 | 10 days | Dec | 2.5 | 2 days | Jan | 7.0 | 1 day']);
});

test.each([
  ['2027-01-06', '4w', '10 Dec 2026 – 6 Jan'],
  ['2027-05-31', '3m', '1 Mar – 31 May'],
  ['2028-02-29', '12m', '1 Mar 2027 – 29 Feb'],
])('on %s, the range %s is %s', async (day, code, text) => {
  setNow(`${day}T12:00:00Z`);
  await openApp();
  await press('tab.more', 'more.history', `history.range.${code}`);
  expect(textsOf('history.days')).toEqual([text]);
});

test('days are counted once where symptoms overlap, and only up to the last update of an ongoing one', async () => {
  async function seed({journal}) {
    const pain = {type: 'pain', regions: ['head'], intensity: 2};
    const startedAt = '2026-12-01T08:00:00+01:00';
    const {id} = await journal.save('symptom', {...pain, startedAt, createdAt: startedAt});
    await journal.save('symptomUpdate', {...pain, symptomId: id, at: '2026-12-14T08:00:00+01:00', intensity: 5});
    await journal.save('symptom', {...pain, startedAt: '2026-12-14T20:00:00+01:00', durationMinutes: 600});
  }
  await openApp({seed});
  await press('tab.more', 'more.history');
  expect(textsOf('history.regionRow')).toEqual(['Head | 6 of 28 days']);
  expect(textsOf('history.lane')).toEqual([
    'Pain | 2 entries, on 6 of 28 days. 2 ratings from 2 to 5; average 3.5. Ongoing, not updated since 14 Dec 2026.',
  ]);
});

test('a tap on a shaded spot opens that spot, also where it is drawn on another region', async () => {
  const urge = {type: 'bladder', regions: ['bladder'], intensity: 4, startedAt: '2027-01-05T08:00:00+01:00'};
  await openApp({seed: ({journal}) => journal.save('symptom', urge)});
  await press('tab.more', 'more.history', 'history.region.pelvis');
  expect(textsOf('history.entry')).toEqual(['Bladder | Ongoing since 5 Jan, 08:00\nRated once: 4.']);
});
