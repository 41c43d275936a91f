// The characters on both sides of a tag that belong to separate words, with `|` for the tag.
const WORD_BREAKS = { formatting: /[\p{L}\d]\|\d$/u, element: /[\p{L}\d)]\|[\p{L}\d€£$(]$|\d\s?€\|\d$/u };

/** Marks the spaces that group thousands, so that "1 299,00" is one number and "Box 400 129,00" is two. */
function markDigitGroups(text) {
  return text.replace(
    /(?<=(?:^|[€£$]|\bab|\bfrom|:)\s{0,40}\d{1,3})[ \u00a0](?=\d{3}\b)|(?<=\d)\u2009(?=\d{3}\b)/g,
    '\u202f',
  );
}

/**
 * Returns the text node `data` as it continues `previousText` on the screen: raised cents join their amount, a footnote
 * mark is dropped, and a space separates the texts of adjacent elements.
 */
export function prepareFragment(data, previousText, { boundary, isSuperscript, isFraction }) {
  const ending = previousText.slice(-6);
  const text = /\d\s\d/.test(data) ? markDigitGroups(data) : data;
  const isCents =
    (isSuperscript || isFraction) && /^\d\d\b/.test(text) && /\d[.,]?$/.test(ending) && !/[.,]\d\d$/.test(ending);
  if (isCents) return /\d$/.test(ending) ? `${/\.\d{3}$/.test(ending) ? ',' : '.'}${text}` : text;
  if (isSuperscript) return /^[\d*) ][\d*,) ]*$/.test(text) && !ending.endsWith('m') ? '' : text;
  return WORD_BREAKS[boundary]?.test(`${ending}|${text[0]}`) ? ` ${text}` : text;
}
