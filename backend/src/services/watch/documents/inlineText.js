// The characters on both sides of a tag that belong to separate words, with `|` for the tag.
const WORD_BREAKS = { formatting: /[\p{L}\d]\|\d$/u, element: /[\p{L}\d)]\|[\p{L}\d€£$(]$|\d\s?€\|\d$/u };

/** Marks the spaces that group thousands, so that "1 299,00" is one number and "Box 400 129,00" is two. */
function markDigitGroups(text) {
  return text.replace(
    /(?<=(?:^|[€£$]|\bab|\bfrom|:)\s{0,40}\d{1,3})[ \u00a0](?=\d{3}\b)|(?:(?<=\d)\u2009|(?<=\s\d\d?)\u00a0)(?=\d{3}\b)/g,
    '\u202f',
  );
}

/** Returns `previousText` with `data` if that is the cents, the amount or the sign of its price; otherwise null. */
export function completePrice(previousText, data, { isSuperscript, isFraction }) {
  const [start, rest] = [previousText.trimEnd(), data.trim()];
  const ending = start.slice(-20);
  if ((isSuperscript || isFraction) && /^\d\d\b/.test(rest) && /\d[.,]?$/.test(ending) && !/[.,]\d\d$/.test(ending)) {
    const separator = /\.\d{3}$/.test(ending) ? ',' : '.';
    return `${start}${/\d$/.test(ending) ? separator : ''}${data.trimStart()}`;
  }
  if (/^[€£$]$/.test(start) && /^\d/.test(rest)) return start + markDigitGroups(data.trimStart());
  return /^\d[\d.,]*$/.test(ending) && rest === '€' ? `${start} €` : null;
}

/** Returns text node `data` without a footnote mark, and with a space if a tag separates it from `previousText`. */
export function prepareFragment(data, previousText, { boundary, isSuperscript }) {
  const ending = previousText.slice(-8);
  const text = /\d\s\d/.test(data) ? markDigitGroups(data) : data;
  if (isSuperscript) return /^[\d*) ][\d*,) ]*$/.test(text) && !ending.endsWith('m') ? '' : text;
  return WORD_BREAKS[boundary]?.test(`${ending}|${text[0]}`) ? ` ${text}` : text;
}
