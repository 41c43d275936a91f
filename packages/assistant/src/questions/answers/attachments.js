import { addDays } from '../../language/dates/index.js';
import { getPeriodKey, parsePeriodKey } from '../../language/periods/index.js';
import { isTimeGrain } from '../queryPlan.js';

const MIN_LINE_CHART_ROWS = 4;

const roundCell = (cell) => (typeof cell === 'number' ? Number(cell.toFixed(4)) + 0 : (cell ?? null));

export const createValue = (label, format, value) => ({ type: 'value', label, format, value: roundCell(value) });

export const createChoices = (options) => ({ type: 'choices', options });

/** Each of `columns` is `{ label, format, field?, getCell(row) }`. */
export function createTable(columns, visibleRows, { totalRowCount = visibleRows.length, chartType = null } = {}) {
  return {
    type: 'table',
    columns: columns.map(({ getCell, ...column }) => column),
    rows: visibleRows.map((row) => columns.map(({ getCell }) => roundCell(getCell(row)))),
    totalRowCount,
    chartType: visibleRows.length > 1 ? chartType : null,
  };
}

export function createKeyColumn(writer, field, index = 0) {
  const label = writer.getFieldLabel(field);
  if (isTimeGrain(field)) return { label, format: 'period', getCell: ({ keys }) => keys[index] };
  return { label, format: 'text', field, getCell: ({ keys }) => keys[index] ?? writer.messages.labels.missingKey };
}

export function createMeasureColumn(writer, measure, averagePer) {
  const { label, format } = writer.getMeasure(measure, averagePer);
  return { label, format, getCell: (row) => row[measure] };
}

/** A line suggests evenly spaced points, so a series that skips a period without sales gets bars. */
export function selectChartType({ groupBy, ranking }, rows) {
  if (groupBy.length > 1) return null;
  const [grain] = groupBy;
  if (!isTimeGrain(grain) || ranking || rows.length < MIN_LINE_CHART_ROWS) return 'bar';
  const getNextKey = ({ keys }) => getPeriodKey(addDays(parsePeriodKey(keys[0], grain).endDate, 1), grain);
  return rows.slice(1).every(({ keys }, index) => keys[0] === getNextKey(rows[index])) ? 'line' : 'bar';
}
