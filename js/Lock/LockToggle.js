import {useState} from 'react';
import {Banner, Toggle, useServices, useWording} from '../controls';
import {useLock} from './useLock';

const REFUSALS = {failed: 'lock.notChanged', noPasscode: 'lock.needsPasscode', unavailable: 'common.needsPhone'};

export function LockToggle() {
  const {t} = useWording();
  const {lock} = useServices();
  const [outcome, setOutcome] = useState(null);
  const change = async on =>
    setOutcome(!lock.isAvailable ? 'unavailable' : await (on ? lock.turnOn() : lock.turnOff()));
  return (
    <>
      <Toggle
        label={t('lock.toggle')}
        hint={t('lock.toggleHint')}
        value={useLock('isOn')}
        onChange={change}
        testID="settings.lock"
      />
      {outcome in REFUSALS && <Banner tone="advice" text={t(REFUSALS[outcome])} testID="settings.lock.message" />}
    </>
  );
}
