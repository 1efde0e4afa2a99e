import {View} from 'react-native';
import {List, Text} from '../../controls';
import {isFilled} from '../../journal/report/tables';
import {NamedRow} from './EntryCard';

function TableRow({row: {title, subtitle, cells, mark, remarks}, columns}) {
  return (
    <NamedRow title={title} subtitle={subtitle} testID="section.row">
      {mark ? (
        <Text size="small" bold tone="advice">
          {mark}
        </Text>
      ) : null}
      <View>
        {cells.map(
          (cell, index) =>
            isFilled(cell) && (
              <Text key={index} size="small">
                <Text size="small" tone="muted">{`${columns[index]}: `}</Text>
                {cell.value ? (
                  <Text size="small" bold>
                    {cell.value}
                  </Text>
                ) : null}
                {cell.value && cell.text ? ' ' : null}
                {cell.text}
              </Text>
            ),
        )}
      </View>
      {remarks.map((remark, index) => (
        <Text key={index} size="small">
          {remark}
        </Text>
      ))}
    </NamedRow>
  );
}

/** A phone is too narrow for columns, so each cell is a line that begins with its column's name. */
export const TableGroup = ({group: {heading, columns, remark, rows}}) => (
  <>
    <Text role="heading" aria-level={3} bold tone="accent">
      {heading}
    </Text>
    {remark && <Text>{remark}</Text>}
    {rows.length > 0 && (
      <List>
        {rows.map((row, index) => (
          <TableRow key={index} row={row} columns={columns} />
        ))}
      </List>
    )}
  </>
);
