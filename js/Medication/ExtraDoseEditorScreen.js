import {Screen, useJournal, useToday, useWording} from '../controls';
import {Editor} from '../controls/form';
import {byName} from '../journal/doses/current';
import {isRunning} from '../journal/doses/schedule';
import {futureProblem} from '../journal/fields';
import {problem} from '../journal/problems';
import {now} from '../utilities/moments';
import {doseTextField} from './Partials/doseTextField';

export function ExtraDoseEditorScreen({route}) {
  const {t} = useWording();
  const day = useToday();
  const medications = useJournal(['medications'], journal => journal.list('medication'));
  if (!medications) return <Screen title={t('dose.extra')} />;

  const runningFirst = (one, other) => isRunning(other, day) - isRunning(one, day) || byName(one, other);
  const options = [...medications]
    .sort(runningFirst)
    .map(({id, name, doseText}) => ({value: id, label: name, caption: doseText}));
  const isListed = id => medications.some(medication => medication.id === id);
  return (
    <Editor
      kind="doseEvent"
      id={route.params?.id}
      title={t('dose.extra')}
      defaults={{
        status: 'taken',
        origin: 'user',
        actedAt: now(),
        medicationId: options.length === 1 ? options[0].value : null,
      }}
      fields={[
        {name: 'medicationId', type: 'choice', label: t('codes.kind.medication'), options, tileWidth: 150},
        // Never filled in from the schedule: only the user knows how much an extra dose was.
        {...doseTextField(t), hint: undefined},
        {name: 'actedAt', type: 'moment', label: t('dose.takenAt')},
      ]}
      toRecord={({medicationId}) => ({problems: {medicationId: !isListed(medicationId) && problem('problem.choose')}})}
      check={({actedAt}) => ({actedAt: futureProblem(actedAt)})}
      testID="extraDose"
    />
  );
}
