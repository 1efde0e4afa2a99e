// A browser on Linux may report a POSIX name such as 'en-US@posix', which Intl refuses.
export const locales = () => navigator.languages.map(tag => tag.replace(/@.*/, ''));
