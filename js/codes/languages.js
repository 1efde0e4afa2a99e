/** Each language by its own name, so that it can be found from any other. */
export const LANGUAGES = {en: 'English', de: 'Deutsch'};
