import { readNumber } from '../language/numbers/index.js';
import { foldText, tokenizeText } from '../language/tokens.js';
import { extractStems } from './roleplay/turnForm.js';
import { readUtterance } from './vocabulary/index.js';

function listNumbers(text, lang) {
  const tokens = tokenizeText(text);
  const numbers = [];
  for (let index = 0; index < tokens.length; index += 1) {
    const number = readNumber(tokens, index, { lang });
    if (!number) continue;
    // "One" and "first" are ordinary words more often than figures.
    if (number.value !== 1) numbers.push(number.value);
    index = number.endIndex - 1;
  }
  return numbers;
}

/** Tests whether `generatedText` contains a number, in digits or words, that `sourceText` does not. */
export function hasUnsupportedNumber(generatedText, sourceText, lang) {
  const sourceNumbers = new Set(listNumbers(sourceText, lang));
  return listNumbers(generatedText, lang).some((value) => !sourceNumbers.has(value));
}

/** Returns the share, from 0 to 1, of the content words of `text` that also occur in `sourceText`. */
export function computeWordCoverage(text, sourceText, lang) {
  const { words, vocabulary } = readUtterance(text, lang);
  const stems = extractStems(words, vocabulary.grammar);
  const foldedSource = foldText(sourceText);
  return stems.length === 0 ? 1 : stems.filter((stem) => foldedSource.includes(stem)).length / stems.length;
}
