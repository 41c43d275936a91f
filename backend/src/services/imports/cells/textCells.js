const NULL_MARKER_PATTERN = /^(?:-+|null|\\n|#?n\/a|#nv|nan|\((?:blank|leer)\))$/i;
const PLAIN_IDENTIFIER_PATTERN = /^[\w/-]*\d$/;
const MAX_CACHE_SIZE = 100_000;
const MAX_CACHED_LENGTH = 300;

/** Returns `cell` as one line of NFC text without padding, control characters or Excel's `="007"` wrapper. */
export function cleanText(cell) {
  return String(cell ?? '')
    .normalize('NFC')
    .replace(/[\u00AD\u200B\u200E\u200F\uFEFF]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(/^="(.*)"$/, '$1');
}

/** Returns the name or identifier in `cell`, or null when it has none. `NA` is a name (North America). */
export function parseTextCell(cell) {
  if (typeof cell === 'string' && PLAIN_IDENTIFIER_PATTERN.test(cell)) return cell;
  const text = cleanText(cell);
  return text === '' || NULL_MARKER_PATTERN.test(text) ? null : text.replace(/^(\d+)\.0$/, '$1');
}

/** Returns the key under which spellings that differ only in case, character width or typography are one value. */
export function getSpellingKey(text) {
  return text
    .replace(/[‘’‚´`]/g, "'")
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[“”„]/g, '"')
    .replace(/[‐-―]/g, '-')
    .replace(/\.$/, '');
}

/** Caches `parseCell` for a column whose values repeat. A thrown error is not cached. */
export function memoizeCellParser(parseCell) {
  const cache = new Map();
  let lastCell = NaN;
  let lastValue;
  return (cell) => {
    // The lines of an order repeat most cells, and comparing a string costs less than hashing it.
    if (cell === lastCell) return lastValue;
    let value = cache.get(cell);
    if (value === undefined) {
      if (cache.size >= MAX_CACHE_SIZE) cache.clear();
      // A V8 substring retains its whole parent chunk; the clone does not.
      const cellCopy = structuredClone(cell);
      value = parseCell(cellCopy);
      if (String(cell).length <= MAX_CACHED_LENGTH) cache.set(cellCopy, value);
    }
    lastCell = cell;
    lastValue = value;
    return value;
  };
}
