import {memo} from 'react';
import {Board, List, Text, TimeChart} from '../../controls';
import {LanesChart} from '../../controls/charts/LanesChart';
import {EntryCard, FactRow} from './EntryCard';
import {TableGroup} from './TableGroup';

/** A section from `composeReport`. */
export const SectionBoard = memo(function SectionBoard({section}) {
  const {code, title, remark, legend, picture, tables = [], facts, chart, entries, rest} = section;
  const cards = entries.map((entry, index) => <EntryCard key={index} entry={entry} />);
  return (
    <Board title={title} testID={`section.${code}`}>
      {remark && <Text>{remark}</Text>}
      {picture && <LanesChart {...picture} />}
      {tables.flat().map(group => (
        <TableGroup key={group.heading} group={group} />
      ))}
      {facts && (
        <List>
          {facts.map(fact => (
            <FactRow key={fact.label} {...fact} />
          ))}
        </List>
      )}
      {chart && <TimeChart {...chart} listed={false} />}
      {entries.some(entry => entry.maps)
        ? cards.map(card => <List key={card.key}>{card}</List>)
        : cards.length > 0 && <List>{cards}</List>}
      {rest && <Text>{rest}</Text>}
      {legend && (
        <Text size="small" tone="muted">
          {legend}
        </Text>
      )}
    </Board>
  );
});
