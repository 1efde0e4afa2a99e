import {getLocales} from 'react-native-localize';

/** The user's locales, such as 'de-AT', in their order of preference. */
export const locales = () => getLocales().map(({languageTag}) => languageTag);
