import {memo} from 'react';
import {Board, Text} from '../../controls';
import {ChartCard, EntryCard} from './EntryCard';

/** A section from `composeReport`. `isLarge` is for doctor mode, where the facts of an entry get a line each. */
export const SectionBoard = memo(function SectionBoard({section, isLarge}) {
  const {code, title, remark, legend, chart, entries} = section;
  return (
    <Board title={title} testID={`section.${code}`}>
      {remark && <Text>{remark}</Text>}
      {chart && <ChartCard chart={chart} />}
      {entries.map((entry, index) => (
        <EntryCard key={index} entry={entry} isLarge={isLarge} />
      ))}
      {legend && (
        <Text size="small" tone="muted">
          {legend}
        </Text>
      )}
    </Board>
  );
});
