import {useSyncExternalStore} from 'react';
import {Banner, Button, Row, useServices, useWording} from '../../controls';
import {joinFilled} from '../../utilities/text';

// It tells what this phone did and found. Whether the cloud has passed a file on, it cannot know.
function statusInWords(status, {t, format}) {
  const {state, reason, sentAt, otherPhones, hasIncompleteCopy, hasNewerCopy, missingPictures} = status;
  if (state === 'paused') return t('sync.paused', {reason: t(`sync.reason.${reason}`)});
  if (!sentAt) return t('sync.running');
  const sentences = [
    t('sync.sent', {when: format.moment(sentAt)}),
    otherPhones === 0 && !status.hasOtherCode && t('sync.alone'),
    otherPhones > 0 && t('sync.others', {count: otherPhones}),
    status.hasOtherCode && t('sync.otherCode'),
    status.hasOlderPhone && t('sync.older'),
    hasIncompleteCopy && t('sync.incomplete'),
    hasNewerCopy && t('sync.newer'),
    missingPictures > 0 && t('sync.missingPictures', {count: missingPictures}),
  ];
  return joinFilled(sentences, ' ');
}

export function SyncStatus({onShowCode}) {
  const wording = useWording();
  const {t} = wording;
  const {sync} = useServices();
  const status = useSyncExternalStore(sync.subscribe, sync.status);
  const isApart = status.hasNewerCopy || status.hasOlderPhone || (status.hasOtherCode && status.otherPhones === 0);
  const needsAttention = status.state === 'paused' || isApart;
  return (
    <Banner tone={needsAttention ? 'advice' : 'accent'} text={statusInWords(status, wording)} testID="sync.status">
      <Row wrap>
        <Button
          compact
          look="secondary"
          label={t(status.state === 'running' ? 'sync.running' : 'sync.now')}
          onPress={sync.now}
          testID="sync.now"
        />
        <Button compact look="secondary" label={t('sync.showCode')} onPress={onShowCode} testID="sync.showCode" />
      </Row>
    </Banner>
  );
}
