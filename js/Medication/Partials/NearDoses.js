import {useNavigation} from '@react-navigation/native';
import {Button, Card, useWording} from '../../controls';
import {isMovable} from '../../journal/doses/proposals';
import {slotOf} from '../../journal/doses/slots';
import {timeOfDose} from '../../journal/doses/status';
import {slotInWords} from '../../journal/doses/wording';
import {joinFilled} from '../../utilities/text';
import {withUnitsAttached} from '../../utilities/units';
import {DOSE_ICONS} from './DoseRow';

function NearDose({name, dose, canMove}) {
  const wording = useWording();
  const {t} = wording;
  const navigation = useNavigation();
  const {medicationId, slot, status, doseText} = dose;
  const outcome = name === 'last' && t(`dose.outcome.${status}`);
  return (
    <Card
      icon={DOSE_ICONS[status]}
      title={t(`medication.${name}Dose`, {when: slotInWords(slotOf(timeOfDose(dose)), wording)})}
      detail={withUnitsAttached(joinFilled([doseText, outcome]))}
      testID={`medication.${name}Dose`}>
      {canMove && slot && isMovable(dose) && (
        <Button
          compact
          look="secondary"
          label={t('plan.move.title')}
          onPress={() => navigation.navigate('MoveDose', {medicationId, slot})}
          testID="medication.move"
        />
      )}
    </Card>
  );
}

/** A medication's last and next dose, as rows. While the last is still due, only that one can be moved. */
export const NearDoses = ({last, next}) => (
  <>
    {last && <NearDose name="last" dose={last} canMove={Boolean(next) || last.status === 'due'} />}
    {next && <NearDose name="next" dose={next} canMove={last?.status !== 'due'} />}
  </>
);
