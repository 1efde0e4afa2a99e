import {Board, DayInput, Labelled, RangeTiles, useToday, useWording} from '../../controls';
import {day, futureProblem} from '../../journal/fields';
import {problem} from '../../journal/problems';
import {RANGE_CODES, rangeEnding} from '../../utilities/days';

const dayProblem = typed => day.safeParse(typed).error?.issues[0].message ?? futureProblem(typed);

export function periodProblems({from, to}) {
  const problems = {from: dayProblem(from), to: dayProblem(to)};
  return problems.from || problems.to || from <= to ? problems : {to: problem('report.builder.endBeforeStart')};
}

/** The usual ranges as tiles, and any other by its dates, such as the time since the last visit. */
export function PeriodBoard({range, onChange, problems}) {
  const {t} = useWording();
  const today = useToday();
  const chosen = RANGE_CODES.find(code => range.to === today && range.from === rangeEnding(code, today).from);
  return (
    <Board title={t('range.label')}>
      <RangeTiles value={chosen} onChange={code => onChange(rangeEnding(code, today))} testID="report.range" />
      {['from', 'to'].map(end => (
        <Labelled key={end} label={t(`report.builder.${end}`)} problem={problems[end]} testID={`report.${end}`}>
          <DayInput
            label={t(`report.builder.${end}`)}
            value={range[end]}
            onChange={typed => onChange({...range, [end]: typed})}
            invalid={Boolean(problems[end])}
            testID={`report.${end}`}
          />
        </Labelled>
      ))}
    </Board>
  );
}
