import {Board, openTab, useServices, useSettings, useWording} from '../controls';
import {Editor, Fields} from '../controls/form';
import {firstPlanOf, withPlans} from '../journal/doses/plans';
import {hasPassedToday, withPlanSaved} from '../journal/doses/proposals';
import {hasTimes, typeOf} from '../journal/doses/scheduleTypes';
import {firstSlotOf} from '../journal/doses/slots';
import {day} from '../journal/fields';
import {KINDS} from '../journal/kinds';
import {problem, problemsByField} from '../journal/problems';
import {laterDay, today} from '../utilities/days';
import {now} from '../utilities/moments';
import {detailFields} from './Partials/detailFields';
import {PreviewBoard, PreviewLine} from './Partials/DosePreview';
import {doseTextField} from './Partials/doseTextField';
import {scheduleIn, timingFields} from './Partials/scheduleForm';

const UNSAVED = withPlans({id: 'new', endDate: null}, []);

/** The first plan, and whether one of its times has passed today. */
function planIn(values, wording) {
  const {startDate, firstDose, includesToday} = values;
  const schedule = scheduleIn(values, wording);
  const plan = firstPlanOf({...schedule, id: UNSAVED.id, startDate, createdAt: now()});
  if (firstDose && typeOf(plan).isCounted) plan.firstDose = firstDose;
  const allDay = {...plan, from: firstSlotOf(today())};
  const hasPassed = startDate <= today() && hasPassedToday(withPlanSaved(UNSAVED, allDay));
  return {plan: hasPassed && includesToday ? allDay : plan, hasPassed};
}

function problemsOf(plan, {startDate, firstDose}) {
  const {error} = KINDS.medicationPlan.schema.safeParse({...plan, createdAt: now(), updatedAt: now()});
  const found = error ? problemsByField(error) : {};
  const isEarly = typeOf(plan).isCounted && firstDose < laterDay(startDate, today());
  return {...found, firstDose: firstDose && (found.firstDose ?? (isEarly && problem('plan.problem.nextTooEarly')))};
}

async function save(writer, {plan, ...values}) {
  const medication = await writer.save('medication', values);
  const {id, medicationId} = firstPlanOf(medication);
  await writer.save('medicationPlan', {...plan, id, medicationId});
  return {...medication, plan};
}

/** A new medication, with its first plan. */
export function MedicationEditorScreen({navigation}) {
  const wording = useWording();
  const {t} = wording;
  const {reminders} = useServices();
  const {remindByDefault, defaultDoseTime} = useSettings();
  const {name, substance, form, startDate, endDate, remindersOn} = detailFields(t);
  const what = [name, substance, doseTextField(t), form];
  const when = [
    ...timingFields(wording),
    startDate,
    {
      name: 'firstDose',
      type: 'day',
      label: t('medication.firstDose'),
      hint: t('medication.firstDoseHint'),
      clearable: true,
      when: values => Boolean(typeOf(values).isCounted),
    },
    endDate,
    {...remindersOn, when: hasTimes},
    {
      name: 'includesToday',
      type: 'toggle',
      label: t('medication.includesToday'),
      hint: t('medication.includesTodayHint'),
      when: values => planIn(values, wording).hasPassed,
    },
  ];

  function toRecord(values, typed) {
    const {plan} = planIn(values, wording);
    return {record: {...typed, remindersOn: values.remindersOn, plan}, problems: problemsOf(plan, values)};
  }
  function propose(values) {
    const ending = {...UNSAVED, endDate: day.safeParse(values.endDate).data ?? null};
    const after = withPlanSaved(ending, planIn(values, wording).plan);
    return {before: UNSAVED, after};
  }
  function showList(saved) {
    openTab(navigation, 'Medications');
    if (saved.remindersOn && hasTimes(saved.plan)) reminders.requestPermission();
  }

  return (
    <Editor
      kind="medication"
      title={t('codes.kind.medication')}
      defaults={{scheduleType: 'daily', times: [defaultDoseTime], startDate: today(), remindersOn: remindByDefault}}
      fields={[...what, ...when]}
      toRecord={toRecord}
      save={save}
      onSaved={showList}
      summary={<PreviewLine propose={propose} />}>
      <Board>
        <Fields fields={what} />
      </Board>
      <Board title={t('medication.schedule')}>
        <Fields fields={when} />
      </Board>
      <PreviewBoard propose={propose} />
    </Editor>
  );
}
