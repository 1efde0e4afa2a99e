import {MEDICATION_FORMS} from '../codes/medicationForms';
import {Board, openTab, useServices, useSettings, useWording} from '../controls';
import {Editor, Fields} from '../controls/form';
import {saveMedication} from '../journal/doses/editing';
import {wantsReminders} from '../journal/doses/reminderPlan';
import {weekdayInWords} from '../journal/doses/wording';
import {SCHEDULE_TYPES} from '../journal/kinds/medication';
import {reminderSettings} from '../services/reminders';
import {today} from '../utilities/days';
import {countUpTo} from '../utilities/numbers';
import {doseTextField} from './Partials/doseTextField';
import {EditPreview} from './Partials/EditPreview';
import {listedOrOwn} from './Partials/listedOrOwn';
import {timesOfDay} from './Partials/timesOfDay';
import {useStopOrDelete} from './Partials/useStopOrDelete';

const whatFields = ({t}, isSaved) => [
  {
    name: 'name',
    label: t('medication.name'),
    hint: isSaved ? t('medication.renameHint') : undefined,
    autoCorrect: false,
  },
  {name: 'substance', label: t('medication.substance'), autoCorrect: false},
  doseTextField(t),
  {name: 'form', type: listedOrOwn('medicationForm', MEDICATION_FORMS, t), label: t('medication.form')},
];

function whenFields(wording, isSaved) {
  const {t} = wording;
  return [
    {
      name: 'scheduleType',
      type: 'choice',
      label: t('medication.scheduleType'),
      options: SCHEDULE_TYPES.map(value => ({value, label: t(`medication.scheduleTypes.${value}`)})),
    },
    {
      name: 'weekdays',
      type: 'choices',
      label: t('medication.weekdays'),
      options: countUpTo(1, 7).map(value => ({
        value,
        label: weekdayInWords(value, wording),
        'aria-label': weekdayInWords(value, wording, 'long'),
      })),
      tileWidth: 64,
      when: ({scheduleType}) => scheduleType === 'weekdays',
    },
    {
      name: 'intervalDays',
      type: 'wholeNumber',
      label: t('medication.intervalDays'),
      hint: t(isSaved ? 'medication.changedIntervalHint' : 'medication.intervalHint'),
      when: ({scheduleType}) => scheduleType === 'interval',
    },
    {name: 'times', type: timesOfDay, label: t('medication.times')},
    {name: 'startDate', type: 'day', label: t('medication.startDate')},
    {name: 'endDate', type: 'day', label: t('medication.endDate'), clearable: true},
    {name: 'remindersOn', type: 'toggle', label: t('medication.remindersOn')},
  ];
}

export function MedicationEditorScreen({route, navigation}) {
  const wording = useWording();
  const {t} = wording;
  const {reminders} = useServices();
  const {remindByDefault, defaultDoseTime} = reminderSettings(useSettings());
  const stopOrDelete = useStopOrDelete();
  const id = route.params?.id;
  const what = whatFields(wording, Boolean(id));
  const when = whenFields(wording, Boolean(id));
  if (id) when.push({name: 'active', type: 'toggle', label: t('medication.active'), hint: t('medication.activeHint')});
  const fields = [...what, ...when];

  function showList(saved) {
    openTab(navigation, 'Medications');
    if (wantsReminders(saved)) reminders.requestPermission();
  }

  return (
    <Editor
      kind="medication"
      id={id}
      title={t('codes.kind.medication')}
      defaults={{scheduleType: 'daily', times: [defaultDoseTime], startDate: today(), remindersOn: remindByDefault}}
      fields={fields}
      save={saveMedication}
      onSaved={showList}
      onDelete={stopOrDelete}
      summary={<EditPreview id={id} fields={fields} />}>
      <Board>
        <Fields fields={what} />
      </Board>
      <Board title={t('medication.schedule')}>
        <Fields fields={when} />
      </Board>
    </Editor>
  );
}
