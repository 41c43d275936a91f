import { readNumber } from '../../language/numbers/index.js';
import { tokenizeText } from '../../language/tokens.js';
import { readValues } from '../analyzeDictation.js';
import { isSameNoun } from '../offers/itemWords.js';
import { omitPhrases, omitPunctuation } from '../text/tokenLists.js';

/** Result of an edit whose target cannot be determined. */
export const UNCLEAR_EDIT = Symbol('unclearEdit');

/** Separates the old values of "not 300, 350" and "change 300 to 350" from the new ones. */
function splitValues(tokens, vocabulary) {
  const values = tokens.filter(({ type }) => type !== 'word' && type !== 'symbol');
  const retractedValues = values.filter((token) =>
    vocabulary.retractionPrefixes.measureBefore(tokens, tokens.indexOf(token)),
  );
  const [first, second] = values;
  const isChange =
    values.length === 2 &&
    tokens
      .slice(tokens.indexOf(first) + 1, tokens.indexOf(second) + 1)
      .some(({ parts = [], value }) => vocabulary.changeMarkers.has({ value: parts[0]?.value ?? value }));
  const oldValue =
    retractedValues[0] ??
    (isChange && Boolean(first.time) === Boolean(second.time) && first.type !== 'customer' ? first : null);
  return { oldValue, values: values.filter((token) => token !== oldValue) };
}

/**
 * Reads a short turn as a correction: its new `values`, the `oldValue` if one is named, and the `position` of
 * "the second task" or "line two" (-1 for the last).
 */
export function readEdit(text, options) {
  const { tokens: allTokens, vocabulary } = readValues(text, options);
  const words = omitPunctuation(allTokens);
  const isLabeled = (index) =>
    words[index].type === 'number' &&
    [vocabulary.lineWords, vocabulary.taskWords].some((nouns) => nouns.has(words[index - 1]));
  const positions = words.map((word, index) => {
    if (vocabulary.lastWords.has(word)) return -1;
    return isLabeled(index)
      ? word.amount
      : word.type === 'word' && readNumber(words, index)?.isOrdinal && readNumber(words, index).value;
  });
  const tokens = words.filter((_, index) => !positions[index]);
  const { values, oldValue } = splitValues(tokens, vocabulary);
  const isPronoun = (token) =>
    token.raw.toLowerCase() === 'one' &&
    (positions.some(Boolean) || vocabulary.demonstratives.has(tokens[tokens.indexOf(token) - 1]));
  return {
    text,
    tokens,
    vocabulary,
    oldValue,
    values: values.filter((token) => !isPronoun(token)),
    position: positions.find(Boolean),
  };
}

/** Returns the words of `edit` that must name its target, being in none of `phraseSets` and no part of the phrasing. */
export function listTargetWords({ tokens, vocabulary }, phraseSets = []) {
  const { valueEditWords, courtesyWords, changeVerbs, determiners, prepositions, correctionMarkers } = vocabulary;
  const ignoredSets = [
    valueEditWords,
    courtesyWords,
    changeVerbs,
    determiners,
    prepositions,
    correctionMarkers,
    ...phraseSets,
  ];
  return omitPhrases(tokens, ignoredSets).filter(({ type }) => type === 'word');
}

/** Returns the entries that `position` or all of `words` identify; all entries if there is neither. */
export function filterTargets(entries, getText, words, position) {
  if (position) return [entries.at(position > 0 ? position - 1 : -1)].filter(Boolean);
  return entries.filter((entry) => {
    const entryWords = tokenizeText(`${getText(entry)} ${getText(entry).replace(/-/g, '')}`);
    return words.every((word) => entryWords.some((entryWord) => isSameNoun(word, entryWord)));
  });
}

/** Rewrites the values in `body` that are `isOldValue`, unless there are more than `maxCount` of them. */
export function reviseBody(body, { isOldValue, formatValue, maxCount = Infinity }, options) {
  const oldTokens = readValues(body, options).tokens.filter(isOldValue);
  const replaceToken = (text, token) => text.slice(0, token.start) + formatValue(token) + text.slice(token.end);
  return oldTokens.length > maxCount ? body : oldTokens.reduceRight(replaceToken, body);
}
