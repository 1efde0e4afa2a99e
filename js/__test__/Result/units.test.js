import {screen} from '@testing-library/react-native';
import {withUnitsAttached} from '../../utilities/units';
import {openApp, press} from '../support';

const attached = text => text.replaceAll('~', '\u00a0');

test.each([
  '44~µg in 0,5~ml',
  '44~μg, or 44~mcg',
  '20.000~I.E. or 1000~IU',
  '½~Tablette, 2~puffs',
  '4–10~G/l and 1.2~/nl',
  '38.5~°C for 30~min',
  '5 of 10 on 6 May, 2 hours and 3 glasses, 2 mäßig',
])('in "%s" a line cannot break at the ~', text => {
  expect(withUnitsAttached(text.replaceAll('~', ' '))).toBe(attached(text));
});

test('a card keeps numbers with their units, and the stored text stays as typed', async () => {
  const course = {kind: 'corticosteroid', substance: 'Prednisolone', doseText: '80 mg', startDate: '2027-01-02'};
  const lab = {kind: 'lab', date: '2027-01-04', title: 'B cells', labValue: 3, unit: 'per field'};
  const {journal} = await openApp({
    async seed(services) {
      await services.journal.save('therapyCourse', {...course, route: 'oral', durationDays: 3});
      await services.journal.save('result', {...lab, description: 'Under 44 µg'});
    },
  });
  await press('tab.timeline');
  for (const text of ['80~mg', '3~per field', 'Under 44~µg']) {
    expect(screen.getByText(new RegExp(attached(text)), {normalizer: shown => shown})).toBeOnTheScreen();
  }
  await press('timeline.row', 'result.save');
  expect(await journal.list('result')).toMatchObject([{description: 'Under 44 µg'}]);
});
