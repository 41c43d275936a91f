import {
  canNameProduct,
  findBarePrices,
  findCurrency,
  findPrices,
  isStatusText,
  removeStockPhrases,
} from './priceText.js';

const PRICE_HEADER = /price|preis|cost|kosten|\b(net|netto|gross|brutto|fee|rate|gebühr)\b/i;
const QUANTITY_HEADER = /weight|gewicht|\bkg\b|einheit|gruppe|group|^(menge|qty|quantity|vpe?|ve)$/i;
const IGNORED_HEADER =
  /stock|availab|deliver|lead time|status|\bdate|updated|valid|rating|views|bestand|lager|verfügbar|liefer|datum|^stand\b|gültig|bewertung|\b(rrp|msrp|uvp|old|was|previous|alter?|bisher)\b|^(#|pos\.?|rank|notes?|hinweis|bemerkung)$/i;
const CODE_HEADER = /\b(sku|ean|gtin|code|id|no|nr|ref)\b|number|nummer/i;
const TIER_HEADER = /^(ab|from|bis|up to) \d|^\d+ ?(\+|[-–] ?\d)/i;
const DATE_CELL = /^\d{1,4}[./-]\d{1,2}[./-]\d{2,4}\b/;

function findCellPrices(text, header, { lang, currency }) {
  const prices = findPrices(text, lang);
  if (prices.length > 0) return prices;
  const isPriceColumn =
    findCurrency(header) ||
    (PRICE_HEADER.test(header) && (!QUANTITY_HEADER.test(header) || /\b(per|pro|je)\b|\//.test(header))) ||
    (currency && TIER_HEADER.test(header) && /[.,]\d\d$/.test(text));
  return isPriceColumn ? findBarePrices(text, findCurrency(header) ?? currency, lang) : [];
}

function updateHeaders(state, cells) {
  const upperHeaders = state.isInHeader ? state.headers : [];
  state.headers = cells.map((text, index) => [...new Set([upperHeaders[index], text])].filter(Boolean).join(' '));
  state.isInHeader = true;
}

/**
 * Returns a function that reads table rows in document order, each to `[{ name, details, qualifier, group, price }]`.
 * `page` is `{ lang, currency }`; its currency applies to a price column that names none.
 */
export function createRowReader(page) {
  let state = {};
  return function readRow({ table, cells, isHeader }) {
    if (state.table !== table) state = { table, headers: [] };
    const filledCells = new Set(cells.filter(Boolean));
    const hasPrice = () => cells.some((text) => findPrices(text, page.lang).length > 0 || /^\d+[.,]\d\d$/.test(text));
    if (filledCells.size === 1 && cells[0] && !hasPrice()) {
      state.group = cells[0];
      return [];
    }
    if ((isHeader || (state.headers.length === 0 && !state.hasRecords)) && !hasPrice()) {
      updateHeaders(state, cells);
      return [];
    }
    Object.assign(state, { isInHeader: false, hasRecords: true });
    const columns = cells
      .map((text, index) => ({ text: removeStockPhrases(text), header: state.headers[index] ?? '' }))
      .filter(({ text, header }) => text && !IGNORED_HEADER.test(header))
      .map((column) => ({ ...column, prices: findCellPrices(column.text, column.header, page) }));
    const labels = columns.filter(
      ({ text, header, prices }) =>
        prices.length === 0 && !isStatusText(text) && !DATE_CELL.test(text) && !/price|preis/i.test(header),
    );
    const nameColumn =
      labels.find(({ text, header }) => !CODE_HEADER.test(header) && /\p{L}{3}/u.test(text) && canNameProduct(text)) ??
      labels.find(({ text }) => canNameProduct(text));
    const details = [...new Set(labels.map(({ text }) => text))].filter((text) => text !== nameColumn?.text);
    return columns.flatMap(({ header, prices }) =>
      prices.map((price) => ({
        name: nameColumn?.text ?? (canNameProduct(price.prefix) ? price.prefix : undefined),
        details,
        qualifier: header,
        group: state.group,
        price,
      })),
    );
  };
}
