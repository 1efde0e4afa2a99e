import {useNavigation} from '@react-navigation/native';
import {Board, RecordCard, Text, useWording} from '../../controls';
import {isAfterEnd, planAt, stateAt} from '../../journal/doses/plans';
import {joinFilled} from '../../utilities/text';
import {ShortList} from './ShortList';

const countInWords = ({active, firstDose, movedDays}, {t, format}) =>
  joinFilled(
    active
      ? [
          firstDose && t('plan.countedFrom', {day: format.day(firstDose)}),
          ...Object.entries(movedDays).map(([day, to]) => t('plan.moved', {day: format.day(day), to: format.day(to)})),
        ]
      : [],
    '\n',
  );

function standingOf(medication, plan) {
  if (isAfterEnd(medication, plan.from)) return 'afterEnd';
  if (!medication.holding.some(({id}) => id === plan.id)) {
    return planAt(medication, plan.from).from === plan.from ? 'replaced' : 'overridden';
  }
  return plan.id === planAt(medication)?.id && stateAt(medication) !== 'ended' ? 'inForce' : null;
}

/** Every plan of a medication, newest first. Each opens to be corrected or deleted. */
export function PlansBoard({medication}) {
  const wording = useWording();
  const {t} = wording;
  const navigation = useNavigation();
  function rowOf(plan) {
    const standing = standingOf(medication, plan);
    return (
      <RecordCard
        key={plan.id}
        kind="medicationPlan"
        record={plan}
        text={countInWords(plan, wording)}
        extra={
          standing && (
            <Text size="small" bold tone={standing === 'inForce' ? 'accent' : 'advice'}>
              {t(`plan.standing.${standing}`)}
            </Text>
          )
        }
        onPress={() => navigation.navigate('PlanCorrection', {id: plan.id, medicationId: medication.id})}
        testID="plan.row"
      />
    );
  }
  return (
    <Board title={t('plan.plans')}>
      <ShortList items={[...medication.plans].reverse()} rowOf={rowOf} testID="plan" />
      <Text size="small" tone="muted" centered>
        {t('plan.plansHint')}
      </Text>
    </Board>
  );
}
