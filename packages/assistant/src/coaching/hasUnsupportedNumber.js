import { readNumber } from '../language/numbers/index.js';
import { tokenizeText } from '../language/tokens.js';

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
