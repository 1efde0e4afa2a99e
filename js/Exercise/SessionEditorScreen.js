import {Board, useJournal, useWording} from '../controls';
import {Editor, Fields} from '../controls/form';
import {futureProblem} from '../journal/fields';
import {now} from '../utilities/moments';
import {SetsBoard} from './Partials/SetsBoard';
import {readSets, typedSet} from './typedSets';

export function SessionEditorScreen({route}) {
  const {id, exerciseId} = route.params;
  const wording = useWording();
  const {t} = wording;
  const {exercise, session} =
    useJournal(['sessionEditor', id, exerciseId], async journal => ({
      exercise: await journal.get('exercise', exerciseId),
      session: id && (await journal.get('exerciseSession', id)),
    })) ?? {};
  if (exercise === undefined) return null;

  // A stored session keeps its form, even if its exercise has changed category since.
  const hasSets = id ? session?.sets.length > 0 : exercise?.category === 'strength';
  const completion = [
    {value: true, label: t('codes.completion.whole')},
    {value: false, label: t('codes.completion.partly')},
  ];
  const fields = [
    !hasSets && {name: 'completed', type: 'choice', label: t('session.completion'), options: completion},
    (hasSets || (session ?? exercise)?.machine) && {name: 'machine', label: t('session.machine')},
    {name: 'durationMinutes', type: 'wholeNumber', label: t('session.duration')},
    {name: 'date', type: 'moment', label: t('session.date')},
  ].filter(Boolean);

  const withSets = {
    toValues: stored => ({sets: (stored?.sets ?? [{}]).map(set => typedSet(set, wording))}),
    toRecord(values, record) {
      const {sets, problems} = readSets(values.sets, wording);
      return {record: {...record, sets}, problems};
    },
  };

  return (
    <Editor
      kind="exerciseSession"
      id={id}
      draftName={`new.${exerciseId}`}
      title={exercise?.name ?? t('codes.kind.exerciseSession')}
      defaults={{exerciseId, date: now(), completed: true, machine: exercise?.machine}}
      fields={fields}
      check={({date}) => ({date: futureProblem(date)})}
      testID="session"
      {...(hasSets && withSets)}>
      {hasSets && <SetsBoard />}
      <Board>
        <Fields fields={fields} />
      </Board>
    </Editor>
  );
}
