import {Board, useServices, useWording, WaitingScreen} from '../controls';
import {Editor, Fields} from '../controls/form';
import {firstPlanMoved, haveDosesBegun, withPlanSaved} from '../journal/doses/proposals';
import {readRecordedBefore} from '../journal/doses/stored';
import {day} from '../journal/fields';
import {problem} from '../journal/problems';
import {OPEN_END, today} from '../utilities/days';
import {detailFields} from './Partials/detailFields';
import {PreviewBoard, PreviewLine} from './Partials/DosePreview';
import {useMedication} from './Partials/useMedication';

const readBegun = async (journal, {id}) => ({hasRecorded: (await readRecordedBefore(journal, OPEN_END, id)) !== null});

/** A saved medication's name, dates and reminders. */
export function MedicationDetailsScreen({route, navigation}) {
  const {id} = route.params;
  const {t} = useWording();
  const {reminders} = useServices();
  const known = useMedication(id, 'details', readBegun);
  if (!known) return <WaitingScreen title={t('codes.kind.medication')} isDeleted={known === null} />;

  const {medication, hasRecorded} = known;
  const {name, ...others} = detailFields(t);
  const fields = [{...name, hint: t('medication.renameHint')}, ...Object.values(others)];
  const hasBegun = haveDosesBegun(medication, hasRecorded);
  const movedBy = ({startDate}) => (hasBegun ? null : firstPlanMoved(medication, startDate));

  function startProblem(values) {
    const isPutOff = values.startDate !== medication.startDate && values.startDate > today();
    if (hasBegun && isPutOff) return problem('medication.hasBegun');
    return movedBy(values)?.from >= medication.holding[1]?.from && problem('medication.startAfterChange');
  }
  function propose(values) {
    const ending = {...medication, endDate: day.safeParse(values.endDate).data ?? null};
    const moved = movedBy(values);
    return {before: medication, after: moved ? withPlanSaved(ending, moved) : ending};
  }
  async function save(writer, values) {
    const moved = movedBy(values);
    if (moved) await writer.save('medicationPlan', moved);
    return writer.save('medication', values);
  }
  function close(saved) {
    navigation.goBack();
    if (saved.remindersOn) reminders.requestPermission();
  }

  return (
    <Editor
      kind="medication"
      id={id}
      title={t('codes.kind.medication')}
      fields={fields}
      check={values => ({startDate: startProblem(values)})}
      save={save}
      keepsUp
      onSaved={close}
      deletable={false}
      summary={<PreviewLine propose={propose} />}>
      <Board>
        <Fields fields={fields} />
      </Board>
      <PreviewBoard propose={propose} />
    </Editor>
  );
}
