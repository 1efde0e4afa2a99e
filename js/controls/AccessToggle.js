import {Banner} from './Banner';
import {useFeedback} from './feedback';
import {useServices, useSettings, useWording} from './services';
import {Toggle} from './Toggle';

/**
 * The switch of a feature that needs the phone's permission. Its service's `turnOn()` gives 'on', or the reason to show.
 * Its texts are `<feature>.toggle`, `<feature>.hint` and `<feature>.outcome.<reason>`.
 */
export function AccessToggle({feature}) {
  const service = useServices()[feature];
  const {[`${feature}On`]: value, [`${feature}Lost`]: isLost} = useSettings();
  const {t} = useWording();
  const feedback = useFeedback();

  async function change(on) {
    feedback.dismiss();
    if (!on) return service.turnOff();
    const outcome = await service.turnOn();
    if (outcome !== 'on')
      feedback.fail(t(outcome === 'needsPhone' ? 'common.needsPhone' : `${feature}.outcome.${outcome}`));
  }

  return (
    <>
      <Toggle
        label={t(`${feature}.toggle`)}
        hint={t(`${feature}.hint`)}
        value={value}
        onChange={change}
        failure={t(`${feature}.outcome.failed`)}
        testID={`${feature}.toggle`}
      />
      {isLost && <Banner tone="advice" text={t(`safety.${feature}Lost`)} testID={`${feature}.lost`} />}
    </>
  );
}
