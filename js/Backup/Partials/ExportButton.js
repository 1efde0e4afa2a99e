import {useState} from 'react';
import {Banner, Button, useFeedback, useServices, useWording} from '../../controls';
import {ProgressBar} from '../../controls/ProgressBar';
import {useProgress} from '../../controls/useProgress';

export function ExportButton() {
  const {t} = useWording();
  const {backup} = useServices();
  const feedback = useFeedback();
  const [progress, setProgress] = useProgress();
  const [isBusy, setBusy] = useState(false);
  const [missingPictures, setMissingPictures] = useState(0);

  async function exportAll() {
    setProgress(0);
    setBusy(true);
    const outcome = await backup.exportAll(setProgress).finally(() => setBusy(false));
    setMissingPictures(outcome.missingPictures);
    if (outcome.isShared) feedback.say(t('backup.exported'));
  }

  return (
    <>
      <Button
        icon="export-variant"
        label={t('backup.export')}
        onPress={exportAll}
        failure={t('backup.exportFailed')}
        testID="settings.export"
      />
      {isBusy && <ProgressBar label={t('backup.exporting')} value={progress} testID="export.progress" />}
      {missingPictures > 0 && (
        <Banner tone="advice" text={t('backup.missingPictures', {count: missingPictures})} testID="export.missing" />
      )}
    </>
  );
}
