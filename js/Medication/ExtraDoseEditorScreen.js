import {Screen, useJournal, useToday, useWording} from '../controls';
import {Editor} from '../controls/form';
import {isAsNeededAt} from '../journal/doses/matching';
import {isCurrent} from '../journal/doses/plans';
import {readMedications} from '../journal/doses/stored';
import {nameInWords} from '../journal/doses/wording';
import {futureProblem} from '../journal/fields';
import {problem} from '../journal/problems';
import {now} from '../utilities/moments';
import {doseTextField} from './Partials/doseTextField';

export function ExtraDoseEditorScreen({route}) {
  const wording = useWording();
  const {t} = wording;
  const day = useToday();
  const medications = useJournal(['medications', day], journal => readMedications(journal, day));
  const title = t(route.params?.id ? 'dose.recorded' : 'dose.outcome.extra');
  if (!medications) return <Screen title={title} />;

  const options = [...medications]
    .sort((one, other) => isCurrent(other) - isCurrent(one))
    .map(medication => ({value: medication.id, label: nameInWords(medication, wording)}));
  function toRecord({medicationId}, dose) {
    const medication = medications.find(({id}) => id === medicationId);
    if (!medication) return {problems: {medicationId: problem('problem.choose')}};
    return {record: {...dose, isAsNeeded: dose.actedAt !== null && isAsNeededAt(medication, dose.actedAt)}};
  }
  return (
    <Editor
      kind="doseEvent"
      id={route.params?.id}
      title={title}
      defaults={{
        status: 'taken',
        actedAt: now(),
        medicationId: options.length === 1 ? options[0].value : null,
      }}
      fields={[
        {name: 'medicationId', type: 'choice', label: t('codes.kind.medication'), options, tileWidth: 150},
        // Never filled in from the schedule: only the user knows how much an extra dose was.
        {...doseTextField(t), hint: undefined},
        {name: 'actedAt', type: 'moment', label: t('dose.takenAt')},
      ]}
      toRecord={toRecord}
      check={({actedAt}) => ({actedAt: futureProblem(actedAt)})}
      testID="extraDose"
    />
  );
}
