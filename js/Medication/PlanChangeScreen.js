import {useFormikContext} from 'formik';
import {Board, Button, ChoiceTiles, useMinute, useWording, WaitingScreen} from '../controls';
import {Editor, Field, Fields} from '../controls/form';
import {scheduleAt} from '../journal/doses/plans';
import {withPlanAdded} from '../journal/doses/proposals';
import {addPlan} from '../journal/doses/saving';
import {scheduleOf} from '../journal/doses/scheduleFields';
import {minutesAfter} from '../journal/doses/slots';
import {readRecorded} from '../journal/doses/stored';
import {today} from '../utilities/days';
import {dayAndTime} from './Partials/dayAndTime';
import {hasSchedule, readChange, startsOffered} from './Partials/changeForm';
import {PreviewBoard, PreviewLine} from './Partials/DosePreview';
import {ownTextsOf, scheduleFormFields} from './Partials/scheduleForm';
import {useMedication} from './Partials/useMedication';

const NO_SCHEDULE = {scheduleType: 'daily', times: [''], doseTextAt: {}};

async function readToday(journal, {id}) {
  const recorded = await readRecorded(journal, {from: today(), to: today()}, id);
  return {hasRecordedToday: recorded.some(({slot}) => slot?.startsWith(today()))};
}

function FromBoard({read, offered}) {
  const {t} = useWording();
  const {values, setFieldValue} = useFormikContext();
  // The usual answer depends on the time.
  useMinute();
  const {starts, asksNextDose} = read(values);
  return (
    <Board title={t('plan.fromWhen')}>
      {offered.length > 1 && (
        <ChoiceTiles
          label={t('plan.fromWhen')}
          options={offered.map(value => ({value, label: t(`plan.starts.${value}`)}))}
          value={starts}
          onChange={choice => void setFieldValue('starts', choice)}
          tileWidth={88}
          testID="plan.starts"
        />
      )}
      {starts === 'date' && <Field field={{name: 'from', type: dayAndTime, label: t('plan.holdsFrom')}} />}
      {asksNextDose && (
        <Field field={{name: 'firstDose', type: 'day', label: t('plan.nextDose'), hint: t('plan.nextDoseHint')}} />
      )}
    </Board>
  );
}

/** Begins just after the new plan's first dose. Any later, the old plan would bring the same two doses again. */
function LaterButton({read, slots: [earlier, slot]}) {
  const {t, format} = useWording();
  const {values, setValues} = useFormikContext();
  const {plan, asksNextDose} = read(values);
  if (asksNextDose || earlier >= plan.from) return null;
  const isOnceDaily = plan.scheduleType === 'daily' && plan.times.length === 1;
  return (
    <Button
      compact
      look="secondary"
      label={isOnceDaily ? t('plan.dayLater') : t('plan.doseLater', {time: format.time(slot)})}
      onPress={() => void setValues({...values, starts: 'date', from: dayAndTime.toTyped(minutesAfter(slot, 1))})}
      testID="plan.later"
    />
  );
}

/** Adds a plan. `action` is 'change', 'resume', 'pause' or 'stop'. */
export function PlanChangeScreen({route}) {
  const {medicationId, action} = route.params;
  const wording = useWording();
  const {t} = wording;
  const known = useMedication(medicationId, 'change', readToday);
  if (!known) return <WaitingScreen title={t(`plan.action.${action}`)} isDeleted={known === null} />;

  const {medication} = known;
  const schedule = scheduleAt(medication) ?? NO_SCHEDULE;
  const fields = hasSchedule(action) ? scheduleFormFields(wording) : [];
  const read = values => readChange(known, action, values, wording);
  const unanswered = {starts: null, from: dayAndTime.toTyped(null), firstDose: ''};

  function toRecord(values) {
    const {plan, problems} = read(values);
    return {record: plan, problems};
  }
  function propose(values) {
    const {plan, problems, starts} = read(values);
    const isWhole = !Object.values(problems).some(Boolean);
    return {before: medication, after: isWhole ? withPlanAdded(medication, plan) : null, from: plan.from, starts};
  }

  return (
    <Editor
      kind="medicationPlan"
      draftName={`${action}.${medicationId}`}
      title={t(`plan.title.${action}`, {name: medication.name})}
      defaults={{...scheduleOf(schedule), active: true, ownTexts: ownTextsOf(schedule)}}
      fields={fields}
      toValues={() => unanswered}
      toRecord={toRecord}
      save={addPlan}
      keepsUp
      addAnother={
        action === 'change' && {label: t('plan.addStep'), keep: values => ({...values, ...unanswered, starts: 'date'})}
      }
      summary={<PreviewLine propose={propose} />}
      testID="plan">
      {fields.length > 0 && (
        <Board>
          <Fields fields={fields} />
        </Board>
      )}
      <FromBoard read={read} offered={startsOffered(medication, action)} />
      <PreviewBoard propose={propose} remedy={slots => <LaterButton read={read} slots={slots} />} />
    </Editor>
  );
}
