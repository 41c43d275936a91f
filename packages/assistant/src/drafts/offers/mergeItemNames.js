import { mergeSpans } from '../text/tokenLists.js';
import { isFunctionWord } from '../vocabulary/index.js';
import { isContentWord } from './itemWords.js';

/** Merges "budget chairs" in "ten budget chairs" into one word, so that no rule reads "budget" as a cue. */
export function mergeItemNames(tokens, vocabulary) {
  const isCountAt = (index) =>
    tokens[index]?.type === 'number' && !vocabulary.unitPricePrefixes.measureBefore(tokens, index);
  const isModifier = (token) =>
    vocabulary.lang === 'en' &&
    !token.value.endsWith('s') &&
    token.type === 'word' &&
    !isFunctionWord(token, vocabulary);
  return mergeSpans(tokens, (index) => {
    const [previous, token, noun] = [tokens[index - 1], tokens[index], tokens[index + 1]];
    const isItemName =
      vocabulary.itemModifiers.has(token) &&
      (isCountAt(index - 1) || (isCountAt(index - 2) && isModifier(previous))) &&
      isContentWord(noun, vocabulary) &&
      !vocabulary.referenceCues.has(noun) &&
      !vocabulary.referenceNouns.has(noun);
    return isItemName ? { type: 'word', value: noun.value, endIndex: index + 2 } : null;
  });
}
