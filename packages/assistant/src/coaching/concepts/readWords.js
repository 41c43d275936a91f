import { readNumber } from '../../language/numbers/index.js';
import { tokenizeText } from '../../language/tokens.js';

const SENTENCE_SYMBOLS = new Set(['.', '?', '!', '…']);
const CLAUSE_SYMBOLS = new Set([',', ';', ':', '–', '—']);
/** These multipliers imply a currency: "five grand" reads as "five euro". */
const MONEY_MULTIPLIERS = new Set(['grand', 'k', 'mille']);
const SYMBOL_WORDS = new Map([
  ['€', 'euro'],
  ['$', 'dollar'],
  ['£', 'pound'],
  ['%', 'percent'],
]);

function expandWord(value, { contractions, clitics }) {
  if (contractions.has(value)) return contractions.get(value).split(' ');
  const clitic = clitics.find(([suffix]) => value.length > suffix.length && value.endsWith(suffix));
  return clitic ? [value.slice(0, -clitic[0].length), clitic[1]] : [value];
}

/**
 * Returns the words of `text` as `{ value, start, end, isNumber, isCapitalized, clauseIndex, sentenceIndex }`, folded
 * and with contractions expanded. A number of several tokens is one word.
 */
export function readWords(text, grammar) {
  const tokens = tokenizeText(text);
  const words = [];
  let clauseIndex = 0;
  let sentenceIndex = 0;
  for (let index = 0; index < tokens.length; index += 1) {
    const { type, raw, value, start } = tokens[index];
    if (type === 'symbol' && !SYMBOL_WORDS.has(value)) {
      if (SENTENCE_SYMBOLS.has(value)) sentenceIndex += 1;
      if (SENTENCE_SYMBOLS.has(value) || CLAUSE_SYMBOLS.has(value)) clauseIndex += 1;
      continue;
    }
    if (grammar.contrastWords.has(value)) clauseIndex += 1;
    const number = readNumber(tokens, index, { lang: grammar.lang });
    if (number) index = number.endIndex - 1;
    const fields = { start, end: tokens[index].end, clauseIndex, sentenceIndex, isNumber: Boolean(number) };
    const parts = expandWord(SYMBOL_WORDS.get(value) ?? value, grammar);
    if (number && MONEY_MULTIPLIERS.has(tokens[index].value)) parts.push('euro');
    for (const part of parts) {
      words.push({ ...fields, value: part, isCapitalized: raw[0] !== raw[0].toLowerCase() });
    }
  }
  return words;
}
