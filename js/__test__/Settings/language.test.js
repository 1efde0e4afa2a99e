import {localeFor} from '../../services/translations';
import {createFormat} from '../../utilities/format';

test.each([
  ['en', ['de-DE'], '12 Jan 2027', '20:00'],
  ['en', ['de-DE', 'en-US'], 'Jan 12, 2027', '8:00 PM'],
  ['de', ['en-GB'], '12. Jan. 2027', '20:00'],
  ['de', [], '12. Jan. 2027', '20:00'],
])('in %s on a device set to %j, a day reads %s and a time %s', (language, locales, day, time) => {
  const format = createFormat(localeFor(language, locales));
  expect([format.dayWithYear('2027-01-12'), format.clock('20:00').replace(/\s/, ' ')]).toEqual([day, time]);
});
