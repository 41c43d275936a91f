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
  // V8 finds a new substring in a dictionary object about twice as fast as in a Map. Its keys have no type.
  const createCaches = () => ({ text: Object.create(null), other: Object.create(null), size: 0 });
  let caches = createCaches();
  let previousCell = NaN;
  let previousValue;

  function getParsedCell(cell) {
    const cache = typeof cell === 'string' ? caches.text : caches.other;
    const cachedValue = cache[cell];
    if (cachedValue !== undefined) return cachedValue;
    // A V8 substring retains its whole parent chunk; the clone does not.
    const value = parseCell(structuredClone(cell));
    if (String(cell).length <= MAX_CACHED_LENGTH) cache[cell] = value;
    caches.size += 1;
    if (caches.size >= MAX_CACHE_SIZE) caches = createCaches();
    return value;
  }

  // Most cells repeat the row above, since the lines of an order are adjacent.
  return (cell) => {
    if (cell === previousCell) return previousValue;
    previousValue = getParsedCell(cell);
    previousCell = cell;
    return previousValue;
  };
}
