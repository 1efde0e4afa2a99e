import {
  Board,
  Column,
  DayInput,
  Labelled,
  Text,
  useAsk,
  useFeedback,
  useServices,
  useWording,
  WaitingScreen,
} from '../controls';
import {Editor, Fields} from '../controls/form';
import {readFields} from '../controls/form/fieldList';
import {correctedDoses, correctPlan, earlierStart, readRecordedUnder} from '../journal/doses/correcting';
import {withPlans} from '../journal/doses/plans';
import {readPreview} from '../journal/doses/preview';
import {withPlanSaved} from '../journal/doses/proposals';
import {haveSameDays, typeOf} from '../journal/doses/scheduleTypes';
import {summaryOf} from '../journal/entries';
import {withUndo} from '../journal/undo';
import {joinFilled} from '../utilities/text';
import {dayAndTime} from './Partials/dayAndTime';
import {nextInWords, PreviewBoard, PreviewLine, warningsInWords} from './Partials/DosePreview';
import {ownTextsOf, scheduleFormFields, scheduleIn} from './Partials/scheduleForm';
import {useMedication} from './Partials/useMedication';

function MovedDaysInput({value, onChange, testID}) {
  const {t, format} = useWording();
  return (
    <Column>
      {Object.entries(value).map(([day, to]) => {
        const label = t('plan.movedTo', {day: format.day(day)});
        return (
          <Labelled key={day} label={label}>
            <DayInput label={label} value={to} onChange={typed => onChange({...value, [day]: typed})} testID={testID} />
          </Labelled>
        );
      })}
    </Column>
  );
}

const movedDays = {
  Input: MovedDaysInput,
  showsOwnLabel: true,
  toTyped: days => days ?? {},
  fromTyped: value => ({value}),
};

function dateFields(plan, t) {
  const from = {name: 'from', type: dayAndTime, label: t('plan.holdsFrom')};
  if (!plan.active) return [from];
  const hasMoves = values => Object.keys(plan.movedDays).length > 0 && haveSameDays(values, plan);
  return [
    from,
    {name: 'firstDose', type: 'day', label: t('plan.firstDose'), when: values => Boolean(typeOf(values).isCounted)},
    {name: 'movedDays', type: movedDays, when: hasMoves},
  ];
}

/** Gives an editor's `onDelete`, which says first what the doses will be without the plan. */
function useDeletePlan() {
  const wording = useWording();
  const {t} = wording;
  const {journal} = useServices();
  const ask = useAsk();
  const feedback = useFeedback();
  return async (before, plan) => {
    const after = withPlans(
      before,
      before.plans.filter(({id}) => id !== plan.id),
    );
    const preview = await readPreview(journal, {before, after});
    const {title, detail} = summaryOf('medicationPlan', {record: plan}, wording);
    const outcome = joinFilled(
      [t('plan.withoutIt'), nextInWords(preview, wording), warningsInWords(preview, wording)],
      '\n',
    );
    const answers = [{value: 'delete', label: t('common.delete'), look: 'danger'}];
    if (!(await ask({title: t('plan.deleteTitle'), text: `${title}: ${detail}\n\n${outcome}`, answers}))) return false;
    const {undo} = await withUndo(journal, writer => writer.remove('medicationPlan', plan.id));
    feedback.say(t('remove.done'), {undo});
    return true;
  };
}

/** Edits a plan itself, as if it had been entered that way. */
export function PlanCorrectionScreen({route}) {
  const {id, medicationId} = route.params;
  const wording = useWording();
  const {t} = wording;
  const deletePlan = useDeletePlan();
  const known = useMedication(medicationId, id, async (journal, medication) => {
    const plan = medication.plans.find(one => one.id === id);
    return {plan, recorded: plan?.active ? await readRecordedUnder(journal, medication, plan) : []};
  });
  if (!known?.plan) return <WaitingScreen title={t('plan.correct')} isDeleted={known !== undefined} />;

  const {medication, plan, recorded} = known;
  const [schedule, dates] = [plan.active ? scheduleFormFields(wording) : [], dateFields(plan, t)];
  const planIn = values => ({
    ...(plan.active && scheduleIn(values, wording)),
    ...readFields(dates, values, wording).record,
    medicationId,
  });
  function propose(values) {
    const corrected = {...plan, ...planIn(values)};
    const after = withPlanSaved(medication, corrected);
    const count = after && correctedDoses(recorded, medication, after, id).length;
    return {
      before: medication,
      after,
      from: corrected.from,
      corrected: count,
      startDate: after && earlierStart(medication, corrected),
    };
  }

  return (
    <Editor
      kind="medicationPlan"
      id={id}
      title={t('plan.correct')}
      fields={[...schedule, ...dates]}
      toValues={stored => ({ownTexts: ownTextsOf(stored)})}
      toRecord={values => ({record: planIn(values)})}
      save={correctPlan}
      keepsUp
      deletable={medication.plans.some(other => other.id !== id && other.active)}
      onDelete={stored => deletePlan(medication, stored)}
      summary={<PreviewLine propose={propose} />}
      testID="plan">
      {plan.active && (
        <Board>
          <Text size="small" tone="muted">
            {t('plan.correctHint')}
          </Text>
          <Fields fields={schedule} />
        </Board>
      )}
      <Board title={t(plan.active ? 'plan.fromWhen' : plan.isStop ? 'plan.stopped' : 'plan.paused')}>
        <Fields fields={dates} />
      </Board>
      <PreviewBoard propose={propose} />
    </Editor>
  );
}
