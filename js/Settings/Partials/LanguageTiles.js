import {LANGUAGES} from '../../codes/languages';
import {ChoiceTiles, useServices, useWording} from '../../controls';

const OPTIONS = Object.entries(LANGUAGES).map(([value, label]) => ({value, label, lang: value}));

export function LanguageTiles() {
  const {t, language} = useWording();
  const {settings} = useServices();
  return (
    <ChoiceTiles
      label={t('settings.language')}
      options={OPTIONS}
      value={language}
      onChange={chosen => settings.set({language: chosen})}
      testID="settings.language"
    />
  );
}
