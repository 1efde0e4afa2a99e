import {useNavigation} from '@react-navigation/native';
import {ErrorBoundary} from 'react-error-boundary';
import {Button, EmptyState, Screen, useWording} from '../controls';
import {isDamage} from '../journal/damage';
import {deferred} from '../controls/deferred';

const NewJournalBoard = deferred(() => import('../Backup/Partials/NewJournalBoard'), 'NewJournalBoard');

function FailedScreen({error, resetErrorBoundary}) {
  const {t} = useWording();
  return (
    <Screen title={t('common.appName')} isTab={!useNavigation().canGoBack()}>
      <EmptyState icon="weather-cloudy" title={t('common.screenFailed')} text={t('common.entriesAreSafe')}>
        <Button label={t('common.retry')} onPress={() => resetErrorBoundary()} testID="screen.retry" />
      </EmptyState>
      {isDamage(error) && <NewJournalBoard onDone={() => resetErrorBoundary()} />}
    </Screen>
  );
}

/** One screen's failure leaves the others working. Nothing is sent anywhere. */
export const ScreenBoundary = ({children}) => (
  <ErrorBoundary FallbackComponent={FailedScreen}>{children}</ErrorBoundary>
);
