import { estimateNumber } from '../cells/numberCells.js';
import { createImportError } from '../importErrors.js';
import { findBestColumns, hasNumbers } from './columnRanking.js';
import { separateWords } from './headerKeys.js';
import { DOCUMENT_TOTAL_PATTERN, TAX_PATTERN } from './headerVocabulary.js';

const ROUNDING_TOLERANCE = 0.011;
const MAX_TAX_COLUMN_COUNT = 6;
const NET_HEADER_PATTERN = /netto|\bnet\b/i;
const AMOUNT_HEADER_PATTERN =
  /netto|\bnet\b|total|amount|value|revenue|gesamt|summe|betrag|wert\b|umsatz|erlös|endpreis|final/i;
const OTHER_MEASURE_PATTERN =
  /weight|gewicht|(?<!final|total)price|(?<!end|gesamt)preis|cost|kosten|^ek|ek$|margin|marge|days|tage|terms|percent|discount|rabatt|tax|vat|mwst|steuer|freight|fracht|shipping|versand|vorjahr|prior|previous|plan|budget|target/;

/** Detects headers such as `Amount, Price, Total`, in which "amount" is the quantity. */
function findProductColumn({ revenue, quantity, unitPrice }, { columns, sampleRows }) {
  if (revenue?.key !== 'amount' || quantity || !unitPrice) return undefined;
  const isProduct = (cells, { index }) => {
    const [amount, price, total] = [revenue.index, unitPrice.index, index].map((cellIndex) =>
      estimateNumber(cells[cellIndex]),
    );
    return amount > 1 && price > 1 && Math.abs(amount * price - total) < ROUNDING_TOLERANCE;
  };
  return columns.find((column) => sampleRows.some(({ cells }) => isProduct(cells, column)));
}

/** Returns the amount column that gives `revenue` when a tax column is added, whatever their headers suggest. */
function findUntaxedColumn({ revenue }, { columns, sampleRows }, currency) {
  function addsUp(netColumn, taxColumn) {
    const matchingRows = sampleRows.filter(({ cells }) => {
      const [net, tax, total] = [netColumn, taxColumn, revenue].map(({ index }) => estimateNumber(cells[index]));
      return tax > 0 && net > 2 * tax && Math.abs(net + tax - total) < ROUNDING_TOLERANCE;
    });
    return 2 * matchingRows.length > sampleRows.length;
  }
  const taxColumns = revenue ? columns.filter(({ key }) => TAX_PATTERN.test(key)).slice(0, MAX_TAX_COLUMN_COUNT) : [];
  const isAmount = (column) => findBestColumns('revenue', [column], currency).length > 0;
  return columns.find((column) => isAmount(column) && taxColumns.some((taxColumn) => addsUp(column, taxColumn)));
}

/** Returns the fields of `mapping` that the arithmetic between the sample cells shows to be another column. */
export function findRevenueCorrections(mapping, layout, currency) {
  const productColumn = findProductColumn(mapping, layout);
  if (productColumn) return { quantity: mapping.revenue, revenue: productColumn };
  const untaxedColumn = findUntaxedColumn(mapping, layout, currency);
  return untaxedColumn ? { revenue: untaxedColumn } : {};
}

function listAlternativeColumns(mapping, { columns }, currency) {
  const { revenue, quantity, unitPrice } = mapping;
  const listUnmappedColumns = (headerPattern) =>
    columns
      .filter((column) => !Object.values(mapping).includes(column) && hasNumbers(column))
      .filter(({ header, key }) => headerPattern.test(separateWords(header)) && !OTHER_MEASURE_PATTERN.test(key));
  if (!revenue) return quantity && unitPrice ? listUnmappedColumns(AMOUNT_HEADER_PATTERN) : [];

  const bestColumns = findBestColumns('revenue', columns, currency);
  return [
    ...(bestColumns.includes(revenue) ? bestColumns : []),
    ...(revenue.key.includes('net') ? [] : listUnmappedColumns(NET_HEADER_PATTERN)),
    ...(revenue.key.includes('gross') && quantity && unitPrice?.key.includes('net') ? [unitPrice] : []),
  ].filter(({ samples }) => samples.length > 0 && samples.join() !== revenue.samples.join());
}

function repeatsOrderTotal({ revenue, orderId, product, quantity, unitPrice }, { sampleRows }) {
  if (!revenue || !orderId || !DOCUMENT_TOTAL_PATTERN.test(revenue.key)) return false;
  const lineColumns = [product, quantity, unitPrice].filter(Boolean);
  const rowPairs = sampleRows.slice(1).map((row, index) => [sampleRows[index].cells, row.cells]);
  const isRepeated = ([previousCells, cells], { index }) =>
    cells[index] !== '' && cells[index] === previousCells[index];
  const orderPairs = rowPairs.filter(
    (pair) => isRepeated(pair, orderId) && lineColumns.some((column) => !isRepeated(pair, column)),
  );
  return orderPairs.length > 0 && orderPairs.every((pair) => isRepeated(pair, revenue));
}

/** Returns the error to report when the revenue of the proposed `mapping` is doubtful, else null. */
export function findRevenueError(mapping, layout, currency) {
  const { revenue } = mapping;
  if (repeatsOrderTotal(mapping, layout)) return createImportError('repeatedOrderTotal', { column: revenue.header });
  const alternatives = listAlternativeColumns(mapping, layout, currency);
  const choices = [...new Set([revenue, ...alternatives])].flatMap((column) => column?.header ?? []);
  if (alternatives.length === 0) return null;
  return createImportError(revenue ? 'ambiguousColumn' : 'missingColumn', { field: 'revenue', choices });
}
