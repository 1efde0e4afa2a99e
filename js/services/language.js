import {createInstance} from 'i18next';
import {createFormat} from '../utilities/format';
import {languageAmong, loadTranslations, localeFor} from './translations';

export function createLanguage({device, settings}) {
  const i18n = createInstance();
  // Screens show text as text, and the report escapes its own. Naming the separator spares each text a guess.
  i18n.init({
    resources: {},
    fallbackLng: false,
    keySeparator: '.',
    initAsync: false,
    interpolation: {escapeValue: false},
  });
  let wording;

  /** Loads the chosen language, or else the device's. */
  async function apply() {
    const language = settings.get().language ?? languageAmong(device.locales());
    if (language === wording?.language) return;
    const {files} = await loadTranslations(language);
    for (const file of files) i18n.addResourceBundle(language, 'translation', file, true);
    const locale = localeFor(language, device.locales());
    wording = {t: i18n.getFixedT(language), format: createFormat(locale), language};
    await i18n.changeLanguage(language);
  }
  settings.subscribe(apply);

  /** `wording()` gives `{t, format, language}`, once `apply` has finished. */
  return {i18n, apply, wording: () => wording};
}
