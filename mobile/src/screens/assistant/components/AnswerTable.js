import { formatValue } from '@roadlark/assistant';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import AnswerChart from './AnswerChart';
import AnswerTableRow from './AnswerTableRow';
import { getBarTone } from './barTone';

const COLLAPSED_ROW_COUNT = 12;
// Above this product of row count and label length, labels do not fit under columns and each row gets its own bar.
const MAX_AXIS_CHARACTER_COUNT = 36;

const isLabelColumn = ({ format }) => format === 'text' || format === 'period';

export default function AnswerTable({ attachment: { columns, rows, totalRowCount, chartType }, formatOptions }) {
  const { t } = useTranslation('assistant');
  const [isExpanded, setIsExpanded] = useState(false);
  const tableRows = rows.map((row) => {
    const cells = columns.map((column, index) => ({
      column,
      value: row[index],
      text: formatValue(row[index], column.format, formatOptions),
    }));
    return {
      labelCells: cells.filter(({ column }) => isLabelColumn(column)),
      figureCells: cells.filter(({ column }) => !isLabelColumn(column)),
    };
  });
  const figureColumn = columns.find((column) => !isLabelColumn(column));
  const labels = tableRows.map(({ labelCells }) => labelCells.map(({ text }) => text).join(' '));
  const values = tableRows.map(({ figureCells: [cell] }) => (typeof cell?.value === 'number' ? cell.value : null));
  const largestMagnitude = Math.max(0, ...values.map(Math.abs));
  const hasChart = chartType !== null && rows.length > 1 && largestMagnitude > 0;
  const hasRowBars =
    hasChart && chartType === 'bar' && labels.some((label) => label.length * rows.length > MAX_AXIS_CHARACTER_COUNT);
  const visibleRows = isExpanded ? tableRows : tableRows.slice(0, COLLAPSED_ROW_COUNT);
  const describeBar = (value) => ({ fraction: Math.abs(value) / largestMagnitude, tone: getBarTone(value, values) });
  if (rows.length === 0) return null;

  return (
    <View className="gap-2">
      {hasChart && !hasRowBars && (
        <AnswerChart
          chartType={chartType}
          title={figureColumn.label}
          labels={labels}
          values={values}
          lang={formatOptions.lang}
        />
      )}
      <View role="table" className="border-b border-border">
        <View role="row" className="flex-row justify-between gap-3 pb-1.5">
          <AppText role="columnheader" variant="caption" tone="textSecondary">
            {columns
              .filter(isLabelColumn)
              .map(({ label }) => label)
              .join(' · ')}
          </AppText>
          {figureColumn && (
            <AppText role="columnheader" variant="caption" tone="textSecondary" className="shrink text-right">
              {figureColumn.label}
            </AppText>
          )}
        </View>
        {visibleRows.map((row, index) => (
          <AnswerTableRow key={index} {...row} bar={hasRowBars && describeBar(values[index])} />
        ))}
      </View>
      {visibleRows.length < rows.length && (
        <Button
          variant="tonal"
          label={t('table.showMore', { count: rows.length - visibleRows.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {totalRowCount > rows.length && (
        <AppText variant="caption" tone="textSecondary">
          {t('table.partial', { shown: visibleRows.length, total: totalRowCount })}
        </AppText>
      )}
    </View>
  );
}
