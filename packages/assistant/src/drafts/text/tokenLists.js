// A dictation token is a token of `tokenizeText` with `hasSpaceBefore` and `isLineStart`. A run of tokens that
// names one value is merged into a token of type `customer`, `time`, `money`, `percent` or `number`.
const SENTENCE_END_PATTERN = /^[.!?;]$/;
const PUNCTUATION_PATTERN = /^[.!?;,:–—()•*-]$/;
// A longer run without a comma is a transcript with one final full stop.
const MAX_UNPUNCTUATED_LENGTH = 28;

export const COMMA = { type: 'symbol', value: ',', raw: ',', hasSpaceBefore: false };

export const isSentenceEnd = (token) => SENTENCE_END_PATTERN.test(token?.value ?? '');
export const isPunctuation = (token) => PUNCTUATION_PATTERN.test(token?.value ?? '');
export const isFigure = (token) =>
  token?.type === 'money' || token?.type === 'percent' || token?.value === '<retracted>';
export const isCapitalized = (token) => token?.type === 'word' && token.raw[0] !== token.raw[0].toLowerCase();
/** Like `isCapitalized`, but false for "I", which even an uncased transcript capitalises. */
export const isCapitalizedWord = (token) => isCapitalized(token) && !/^i('|$)/.test(token.value);
/** Capitalises only a Latin letter, so that "µm" keeps its meaning. */
export const capitalizeText = (text) => text.replace(/^[a-zà-öø-þ]/, (letter) => letter.toUpperCase());
export const omitPunctuation = (tokens) => tokens.filter((token) => !isPunctuation(token));
export const filterByType = (tokens, type) => tokens.filter((token) => token.type === type);

export function joinTokens(tokens) {
  return tokens.map(({ raw, hasSpaceBefore }, index) => (index > 0 && hasSpaceBefore ? ` ${raw}` : raw)).join('');
}

/**
 * Returns the text and position of `token` with `fields`. Tokens from one object literal share a hidden class, whereas
 * spread syntax creates many, which makes each property read of the grammar several times slower.
 */
export function createToken(token, fields) {
  const { type, raw, value, start, end, hasSpaceBefore, isLineStart, followsFiller, parts } = token;
  return Object.assign({ type, raw, value, start, end, hasSpaceBefore, isLineStart, followsFiller, parts }, fields);
}

/** Returns one token with `fields` that stands for `parts`. Phrase patterns match it as `<type>`. */
function mergeTokens(parts, fields) {
  const token = createToken(parts[0], {
    end: parts.at(-1).end,
    value: `<${fields.type}>`,
    raw: joinTokens(parts),
    parts,
  });
  return Object.assign(token, fields);
}

/**
 * Replaces runs of `tokens` from left to right. `readSpan(index, outputTokens)` returns
 * `{ type, endIndex, ...fields }` for a run that starts at `index`, or null.
 */
export function mergeSpans(tokens, readSpan) {
  const outputTokens = [];
  for (let index = 0; index < tokens.length;) {
    const span = readSpan(index, outputTokens);
    outputTokens.push(span ? mergeTokens(tokens.slice(index, span.endIndex), span) : tokens[index]);
    index = span ? span.endIndex : index + 1;
  }
  return outputTokens;
}

/** Returns the first index from `index` on that is neither punctuation nor part of an entry of `phraseSets`. */
export function skipPhrases(tokens, index, phraseSets) {
  let nextIndex = index;
  for (;;) {
    const endIndexes = phraseSets.map((phraseSet) => phraseSet.matchAt(tokens, nextIndex));
    const endIndex = isPunctuation(tokens[nextIndex]) ? nextIndex + 1 : Math.max(0, ...endIndexes);
    if (!endIndex) return nextIndex;
    nextIndex = endIndex;
  }
}

/** Removes punctuation and entries of `phraseSets` from both ends of `tokens`. */
export function trimPhrases(tokens, phraseSets) {
  const startIndex = skipPhrases(tokens, 0, phraseSets);
  let endIndex = tokens.length;
  while (endIndex > startIndex) {
    const lengths = phraseSets.map((phraseSet) => phraseSet.measureBefore(tokens, endIndex));
    const length =
      isPunctuation(tokens[endIndex - 1]) && tokens[endIndex - 1].value !== ')' ? 1 : Math.max(0, ...lengths);
    if (!length) break;
    endIndex -= length;
  }
  return tokens.slice(startIndex, endIndex);
}

/** Removes every entry of `phraseSets` from `tokens`. */
export function omitPhrases(tokens, phraseSets) {
  let endIndex = 0;
  return tokens.filter((_, index) => {
    if (index >= endIndex) endIndex = Math.max(...phraseSets.map((phraseSet) => phraseSet.matchAt(tokens, index)));
    return index >= endIndex;
  });
}

/** Returns up to `maxCount` tokens next to `index`, in text order, ending before the first that `isBoundary`. */
export function takeNeighbors(tokens, index, { step, maxCount, isBoundary = isSentenceEnd }) {
  const neighbors = [];
  for (
    let next = index + step;
    tokens[next] && neighbors.length < maxCount && !isBoundary(tokens[next]);
    next += step
  ) {
    neighbors.push(tokens[next]);
  }
  return step < 0 ? neighbors.reverse() : neighbors;
}

/** Shortens `text` to `maxLength` characters at a word boundary. */
export function truncateText(text, maxLength) {
  if (text.length <= maxLength) return text;
  const spaceIndex = text.lastIndexOf(' ', maxLength - 1);
  return `${text.slice(0, spaceIndex > 0 ? spaceIndex : maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

/** Returns whether the speaker or the recogniser has set the pauses of `sentenceTokens`. */
export function isPunctuatedSentence(sentenceTokens) {
  return sentenceTokens.slice(0, MAX_UNPUNCTUATED_LENGTH).some((token) => token.value === ',' || isSentenceEnd(token));
}
