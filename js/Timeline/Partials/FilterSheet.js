import {useState} from 'react';
import {Button, ChoiceTiles, DayInput, Labelled, Sheet, useWording} from '../../controls';
import {day, optional} from '../../journal/fields';
import {KINDS} from '../../journal/kinds';
import {problem} from '../../journal/problems';
import {unique} from '../../utilities/lists';

const TYPES = unique(Object.values(KINDS).flatMap(({timeline}) => timeline?.type ?? []));

function problemsOf({from, to}) {
  const ofDay = typed => optional(day).safeParse(typed || null).error?.issues[0].message;
  return {from: ofDay(from), to: ofDay(to) ?? (to && to < from ? problem('timeline.endBeforeStart') : undefined)};
}

export function FilterSheet({filter, onApply, onClose}) {
  const {t} = useWording();
  const [chosen, setChosen] = useState(filter);
  const [problems, setProblems] = useState({});
  function apply() {
    const found = problemsOf(chosen);
    setProblems(found);
    if (!found.from && !found.to) onApply(chosen);
  }
  const dayInput = end => (
    <Labelled label={t(`timeline.${end}`)} problem={problems[end]} testID={`timeline.${end}`}>
      <DayInput
        clearable
        label={t(`timeline.${end}`)}
        value={chosen[end]}
        onChange={typed => setChosen({...chosen, [end]: typed})}
        testID={`timeline.${end}`}
      />
    </Labelled>
  );
  return (
    <Sheet title={t('timeline.filter')} onClose={onClose}>
      <ChoiceTiles
        multiple
        label={t('timeline.typesLabel')}
        options={TYPES.map(value => ({value, label: t(`timeline.types.${value}`)}))}
        value={chosen.types}
        onChange={types => setChosen({...chosen, types})}
        testID="timeline.type"
      />
      {dayInput('from')}
      {dayInput('to')}
      <Button label={t('timeline.apply')} onPress={apply} testID="timeline.apply" />
    </Sheet>
  );
}
