import { MAX_DEFAULT_TABLE_ROWS } from '@roadlark/protocol';
import { MAX_TABLE_ROWS, isSelection, isTimeGrain } from '../queryPlan.js';
import { compareRowKeys, sortRows } from '../source/rowOrder.js';
import { groupRows } from './fetchRows.js';

const OPERATORS = {
  gt: (left, right) => left > right,
  gte: (left, right) => left >= right,
  lt: (left, right) => left < right,
  lte: (left, right) => left <= right,
  eq: (left, right) => left === right,
};

export function meetsThresholds(row, thresholds) {
  return thresholds.every(
    ({ measure, operator, value }) => row[measure] !== null && OPERATORS[operator](row[measure], value),
  );
}

function rankRows(rows, property, { direction, count, offset }) {
  const sortedRows = sortRows(
    rows.filter((row) => row[property] !== null),
    property,
    direction,
  );
  const endIndex = count === null ? sortedRows.length : offset + count;
  const nextRow = sortedRows[endIndex];
  return {
    rows: sortedRows.slice(offset, endIndex),
    tiedRow: nextRow && nextRow[property] === sortedRows[endIndex - 1][property] ? nextRow : undefined,
  };
}

function orderRows(rows, { groupBy, ranking }, property) {
  if (groupBy.length === 2) {
    const innerPlan = { groupBy: groupBy.slice(1), ranking };
    const groups = groupRows(rows, ({ keys }) => keys.slice(0, 1)).sort(compareRowKeys);
    return { rows: groups.flatMap((group) => orderRows(group.rows, innerPlan, property).rows) };
  }
  if (ranking) return rankRows(rows, property, ranking);
  return { rows: isTimeGrain(groupBy[0]) ? [...rows].sort(compareRowKeys) : sortRows(rows, property, 'desc') };
}

/**
 * Applies the thresholds and the ranking of `plan` to `candidateRows`, ordering by `property`. Returns all selected
 * `rows`, the `visibleRows` of the table, and the `tiedRow` that the ranking cut off, if any.
 */
export function selectRows(candidateRows, plan, property) {
  const { groupBy, ranking, thresholds, periods } = plan;
  const isSelective = isSelection(plan) || plan.operation === 'count';
  const matchingRows = candidateRows.filter(
    (row) => !(isSelective && row.keys.at(-1) === null) && meetsThresholds(row, thresholds),
  );
  const { rows, tiedRow } = orderRows(matchingRows, plan, property);
  const isSeries = !ranking && groupBy.every(isTimeGrain);
  const rowLimit = ranking?.count || (isSeries && periods.length > 0) ? MAX_TABLE_ROWS : MAX_DEFAULT_TABLE_ROWS;
  return { rows, tiedRow, visibleRows: isSeries ? rows.slice(-rowLimit) : rows.slice(0, rowLimit) };
}
