import {Board, Text, useWording, WaitingScreen} from '../controls';
import {Editor, Fields} from '../controls/form';
import {correctPlan, earlierStart} from '../journal/doses/correcting';
import {isPlanned} from '../journal/doses/planned';
import {planAt} from '../journal/doses/plans';
import {moveOf, withPlanSaved} from '../journal/doses/proposals';
import {addPlan} from '../journal/doses/saving';
import {typeOf} from '../journal/doses/scheduleTypes';
import {slotAt} from '../journal/doses/slots';
import {slotInWords} from '../journal/doses/wording';
import {day} from '../journal/fields';
import {problem} from '../journal/problems';
import {clockOf, dayOf} from '../utilities/moments';
import {PreviewBoard, PreviewLine} from './Partials/DosePreview';
import {useMedication} from './Partials/useMedication';

const save = (writer, {moved}) => (moved.id ? correctPlan(writer, moved) : addPlan(writer, moved));

export function MoveDoseScreen({route}) {
  const {medicationId, slot} = route.params;
  const wording = useWording();
  const {t} = wording;
  const known = useMedication(medicationId);
  const {medication} = known ?? {};
  if (!medication || !planAt(medication, slot)) {
    return <WaitingScreen title={t('plan.move.title')} isDeleted={known === null} />;
  }

  const {isCounted = false} = typeOf(planAt(medication, slot));
  const options = ['stay', 'follow'].map(value => ({value, label: t(`plan.move.${value}`)}));
  const fields = [
    {name: 'to', type: 'day', label: t('plan.move.to')},
    {name: 'others', type: 'choice', label: t('plan.move.others'), options, tileWidth: 136, when: () => isCounted},
  ];

  function read({to, others}) {
    if (!day.safeParse(to).success) return {problems: {to: problem('problem.day')}};
    const target = slotAt(to, clockOf(slot));
    if (isPlanned(medication, target)) return {problems: {to: problem('plan.move.taken')}};
    if (isCounted && !others) return {problems: {others: problem('problem.choose')}};
    const moved = moveOf(medication, slot, to, others === 'follow');
    const after = withPlanSaved(medication, moved);
    if (!isPlanned(after, target)) return {problems: {to: problem('plan.move.beyond')}};
    return {record: {...moved, moved}, after, from: moved.from, startDate: moved.id && earlierStart(medication, moved)};
  }
  const propose = values => ({before: medication, ...read(values)});

  return (
    <Editor
      kind="medicationPlan"
      draftName={`move.${medicationId}.${slot}`}
      title={t('plan.move.title')}
      defaults={{to: dayOf(slot)}}
      dating={null}
      fields={fields}
      toRecord={read}
      save={save}
      summary={<PreviewLine propose={propose} />}
      testID="move">
      <Board>
        <Text bold>{medication.name}</Text>
        <Text tone="muted">{t('dose.plannedFor', {when: slotInWords(slot, wording)})}</Text>
        <Fields fields={fields} />
      </Board>
      <PreviewBoard propose={propose} />
    </Editor>
  );
}
