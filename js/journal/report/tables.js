import {joinFilled} from '../../utilities/text';

export const isFilled = ({value, text}) => Boolean(value || text);

/** A table without its empty groups and columns. */
export function tidied(groups) {
  const rows = groups.flatMap(group => group.rows);
  const isUsed = (_, index) => rows.some(({cells}) => isFilled(cells[index]));
  return groups
    .filter(group => group.rows.length > 0 || group.remark)
    .map(group => ({
      ...group,
      columns: group.columns.filter(isUsed),
      rows: group.rows.map(row => ({...row, cells: row.cells.filter(isUsed)})),
    }));
}

/** A row as it is read out. */
export function rowInWords({title, subtitle, cells, mark, remarks}, columns) {
  const said = cells.map(
    (cell, index) => isFilled(cell) && joinFilled([`${columns[index]}:`, cell.value, cell.text], ' '),
  );
  return joinFilled([joinFilled([title, subtitle], ', '), ...said, mark, ...remarks]).replaceAll('\n', ', ');
}
