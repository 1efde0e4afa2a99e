import {Button, Page, useWording} from '../controls';

export function RecoveryScreen({onRetry}) {
  const {t} = useWording();
  return <Page title={t('common.screenFailed')} footer={<Button label={t('common.retry')} onPress={onRetry} />} />;
}
