import {useState} from 'react';
import {Banner, Board, Button, Page, Text, useServices, useWording} from '../controls';
import {isStorageFull} from '../journal/problems';
import {NewJournalBoard} from './Partials/NewJournalBoard';

function NewSettingsBoard({onDone}) {
  const {t} = useWording();
  const {settings} = useServices();
  return (
    <Board title={t('recovery.otherWays')}>
      <Text>{t('recovery.resetText')}</Text>
      <Button
        look="secondary"
        label={t('recovery.reset')}
        onPress={() => settings.reset().then(onDone)}
        testID="recovery.reset"
      />
    </Board>
  );
}

// By the error's code: what else helps, if trying again does not.
const WAYS_OUT = {
  unreadable: NewJournalBoard,
  newerVersion: NewJournalBoard,
  settingsUnreadable: NewSettingsBoard,
  openElsewhere: null,
  eraseUnfinished: null,
  storageFull: null,
};
const causeOf = error => (error.code in WAYS_OUT ? error.code : isStorageFull(error) ? 'storageFull' : 'unreadable');

/** Shown in place of the app when it cannot start. Nothing is changed until the user chooses it. */
export function RecoveryScreen({error, onRetry}) {
  const {t} = useWording();
  const [retries, setRetries] = useState(0);
  // If it works, this screen is gone.
  const retry = () => onRetry().then(() => setRetries(retries + 1));
  const cause = causeOf(error);
  const WayOut = WAYS_OUT[cause];
  return (
    <Page
      title={t('common.appName')}
      footer={<Button icon="refresh" label={t('common.retry')} onPress={retry} testID="recovery.retry" />}
      testID="recovery.screen">
      <Board title={t(`recovery.${cause}.title`)}>
        <Text testID="recovery.cause">{t(`recovery.${cause}.text`)}</Text>
        {retries > 0 && (
          <Banner key={retries} tone="advice" text={t('recovery.stillFailing')} testID="recovery.again" />
        )}
      </Board>
      {WayOut && <WayOut onDone={onRetry} />}
    </Page>
  );
}
