import {Board, DayInput, Labelled, useWording} from '../../controls';
import {day, futureProblem} from '../../journal/fields';
import {problem} from '../../journal/problems';
import {PeriodTiles} from './PeriodTiles';

const dayProblem = typed => day.safeParse(typed).error?.issues[0].message ?? futureProblem(typed);

export function periodProblems({from, to}) {
  const problems = {from: dayProblem(from), to: dayProblem(to)};
  return problems.from || problems.to || from <= to ? problems : {to: problem('report.builder.endBeforeStart')};
}

/** The usual ranges as tiles, and any other by its dates. */
export function PeriodBoard({period, problems}) {
  const {t} = useWording();
  const {range, choose} = period;
  return (
    <Board title={t('range.label')}>
      <PeriodTiles period={period} testID="report.range" />
      {['from', 'to'].map(end => (
        <Labelled key={end} label={t(`report.builder.${end}`)} problem={problems[end]} testID={`report.${end}`}>
          <DayInput
            label={t(`report.builder.${end}`)}
            value={range[end]}
            onChange={typed => choose({range: {...range, [end]: typed}})}
            invalid={Boolean(problems[end])}
            testID={`report.${end}`}
          />
        </Labelled>
      ))}
    </Board>
  );
}
