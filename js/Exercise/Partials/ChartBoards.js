import {Board, Text, useJournal, useToday, useWording} from '../../controls';
import {RecordChart} from '../../controls/charts/RecordChart';
import {kilograms, volumeOf} from '../../journal/kinds/exerciseSession';
import {rangeEnding} from '../../utilities/days';
import {sum} from '../../utilities/numbers';

// A session with no weight has no volume, so its repetitions are charted.
const CHARTS = {
  volume: {measure: ({sets}) => volumeOf(sets) || null, describe: kilograms},
  repetitions: {
    measure: ({sets}) => (sets.length > 0 && volumeOf(sets) === 0 ? sum(sets.map(({reps}) => reps)) : null),
    describe: (count, {t}) => t('session.repCount', {count}),
  },
};

/** Each chart for which the exercise has a session in the last twelve months. */
export function ChartBoards({exerciseId}) {
  const wording = useWording();
  const {t} = wording;
  const filter = {parentId: exerciseId};
  const year = rangeEnding('12m', useToday());
  const names = useJournal(['exerciseCharts', exerciseId, year], async journal => {
    const sessions = await journal.list('exerciseSession', {...filter, ...year});
    return Object.keys(CHARTS).filter(name => sessions.some(CHARTS[name].measure));
  });
  return names?.map(name => (
    <Board key={name} title={t(`exercise.${name}`)}>
      <Text size="small" tone="muted" centered>
        {t(`exercise.${name}Hint`)}
      </Text>
      <RecordChart
        kind="exerciseSession"
        filter={filter}
        measure={CHARTS[name].measure}
        describe={value => CHARTS[name].describe(value, wording)}
        label={t(`exercise.${name}`)}
        testID={`exercise.${name}`}
      />
    </Board>
  ));
}
