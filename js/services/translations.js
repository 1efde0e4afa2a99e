import {LANGUAGES} from '../codes/languages';

const TRANSLATIONS = {en: () => import('../../json/en'), de: () => import('../../json/de')};

export const languageOf = locale => locale.split('-')[0];
/** The first of a device's locales that the app speaks. */
export const languageAmong = locales => locales.map(languageOf).find(code => code in LANGUAGES) ?? 'en';
export const loadTranslations = language => TRANSLATIONS[language]();
