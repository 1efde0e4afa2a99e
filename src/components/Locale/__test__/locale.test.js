import {locales} from '../index';
import {locales as browserLocales} from '../index.web';

jest.mock('react-native-localize', () => ({
  getLocales: () => [
    {languageCode: 'de', countryCode: 'AT', languageTag: 'de-AT', isRTL: false},
    {languageCode: 'zh', scriptCode: 'Hant', countryCode: 'TW', languageTag: 'zh-Hant-TW', isRTL: false},
  ],
}));

test("a phone's locales come as tags, in the user's order", () => {
  expect(locales()).toEqual(['de-AT', 'zh-Hant-TW']);
});

test("a browser's POSIX name becomes a tag that Intl takes", () => {
  globalThis.navigator = {...globalThis.navigator, languages: ['en-US@posix', 'de']};
  expect(Intl.getCanonicalLocales(browserLocales())).toEqual(['en-US', 'de']);
});
