import {BackupBoard} from '../Backup/BackupBoard';
import {Board, Labelled, Screen, useFeedback, useWording} from '../controls';
import {ReminderDefaultsBoard} from '../Medication/ReminderDefaultsBoard';
import {BirthDateInput} from './Partials/BirthDateInput';
import {DeleteAllBoard} from './Partials/DeleteAllBoard';
import {LanguageTiles} from './Partials/LanguageTiles';
import {NameInput, useName} from './Partials/NameInput';
import {OptionalFeatures} from './Partials/OptionalFeatures';
import {PrivacySummary} from './Partials/PrivacySummary';

export function SettingsScreen() {
  const {t} = useWording();
  const feedback = useFeedback();
  const name = useName();
  // Like every other setting, the name needs no Save button.
  function rename(typed) {
    name.setTyped(typed);
    name.save(typed).catch(() => feedback.fail(t('common.notSaved')));
  }
  return (
    <Screen title={t('more.settings')}>
      <Board title={t('settings.you')}>
        <NameInput name={name} onChange={rename} testID="settings.name" />
        <BirthDateInput />
        <Labelled label={t('settings.language')}>
          <LanguageTiles />
        </Labelled>
      </Board>
      <Board title={t('settings.features')}>
        <OptionalFeatures />
      </Board>
      <ReminderDefaultsBoard />
      <BackupBoard />
      <PrivacySummary />
      <DeleteAllBoard />
    </Screen>
  );
}
