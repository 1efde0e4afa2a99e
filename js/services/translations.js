import {LANGUAGES} from '../codes/languages';

const TRANSLATIONS = {en: () => import('../../json/en'), de: () => import('../../json/de')};

const languageOf = locale => locale.split('-')[0];
/** The first of a device's locales that the app speaks. */
export const languageAmong = locales => locales.map(languageOf).find(code => code in LANGUAGES) ?? 'en';

/** In a language that the device does not list, dates and times still follow the device's region. */
export function localeFor(language, locales) {
  const region = /-[A-Z]{2}\b/.exec(locales[0])?.[0] ?? '';
  return locales.find(locale => languageOf(locale) === language) ?? `${language}${region}`;
}

export const loadTranslations = language => TRANSLATIONS[language]();
