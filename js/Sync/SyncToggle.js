import {useState} from 'react';
import {Banner, Toggle, useFeedback, useServices, useSettings, useWording} from '../controls';
import {CodeSheet} from './Partials/CodeSheet';
import {SetupSheet} from './Partials/SetupSheet';
import {SyncStatus} from './Partials/SyncStatus';

// By the cloud folder's kind.
const UNAVAILABLE = {needsPhone: 'common.needsPhone', notInBuild: 'sync.notInBuild'};

export function SyncToggle() {
  const {t} = useWording();
  const {device, sync} = useServices();
  const feedback = useFeedback();
  const {syncOn, syncLost} = useSettings();
  const {kind, choose} = device.cloudFolder;
  const [place, setPlace] = useState(null);
  const [code, setCode] = useState(null);
  const showCode = async () => setCode(await sync.code());

  async function change(isOn) {
    feedback.dismiss();
    if (!isOn) await sync.turnOff();
    else if (kind in UNAVAILABLE) feedback.fail(t(UNAVAILABLE[kind]));
    else await choose().then(setPlace, () => feedback.fail(t('sync.folderRefused')));
  }

  async function finishSetup({isFirstPhone}) {
    if (isFirstPhone) await showCode();
    setPlace(null);
  }

  return (
    <>
      <Toggle
        label={t('sync.toggle')}
        hint={t([`sync.hint.${kind}`, 'sync.hint.other'])}
        value={syncOn}
        onChange={change}
        testID="sync.toggle"
      />
      {syncLost && <Banner tone="advice" text={t('safety.syncLost')} testID="sync.lost" />}
      {syncOn && <SyncStatus onShowCode={showCode} />}
      {place && !code && <SetupSheet place={place} onDone={finishSetup} onClose={() => setPlace(null)} />}
      {code && <CodeSheet code={code} onClose={() => setCode(null)} />}
    </>
  );
}
