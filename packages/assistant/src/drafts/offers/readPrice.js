import { matchKey } from '../vocabulary/index.js';
import { isContentWord, isSameNoun } from './itemWords.js';
import { readPriceMode } from './readPriceMode.js';

/** Reads the "a box", "per hundred" or "das Stück" after a price. */
export function readPerPhrase(tokens, index, vocabulary) {
  const startIndex =
    vocabulary.netMarkers.has(tokens[index]) && !vocabulary.determiners.has(tokens[index + 1]) ? index + 1 : index;
  const eachEndIndex = vocabulary.unitPriceSuffixes.matchAt(tokens, startIndex);
  if (eachEndIndex) return { endIndex: eachEndIndex };
  const scaleIndex = startIndex + Number(vocabulary.perWords.has(tokens[startIndex]));
  const isPerScale =
    tokens[scaleIndex]?.amount >= 12 &&
    vocabulary.priceScales.matchesAll(
      tokens.slice(startIndex, scaleIndex + 1).flatMap((token) => token.parts ?? token),
    ) &&
    !isContentWord(tokens[scaleIndex + 1], vocabulary);
  if (isPerScale) return { divisor: tokens[scaleIndex].amount, endIndex: scaleIndex + 1 };
  const noun = tokens[startIndex + 1];
  if (
    !vocabulary.perWords.has(tokens[startIndex]) ||
    !noun ||
    matchKey(vocabulary.recurringPeriods, tokens, startIndex)
  )
    return null;
  const isArticle = vocabulary.determiners.has(tokens[startIndex]);
  if (noun.type === 'number')
    return isArticle || !noun.amount ? null : { divisor: noun.amount, endIndex: startIndex + 2 };
  const isMentioned = () =>
    tokens.slice(Math.max(0, index - 12), index).some((token) => token.type === 'word' && isSameNoun(token, noun)) ||
    [2, 3].some(
      (offset) =>
        tokens[startIndex + offset]?.type === 'number' &&
        tokens[startIndex + offset + 1] &&
        isSameNoun(tokens[startIndex + offset + 1], noun),
    );
  return noun.type === 'word' && (!isArticle || vocabulary.units.has(noun) || isMentioned())
    ? { noun, endIndex: startIndex + 2 }
    : null;
}

/** Reads the unit that precedes a price: "Literpreis", "pro Liter" or "der Liter zu". */
function readPerPrefix(before, index, vocabulary) {
  const [previous, word] = [null, ...before.filter((token) => !vocabulary.priceLinks.has(token))].slice(-2);
  const noun = word && {
    ...word,
    value: word.value.replace(/preis$/, '').replace(/^(tag)essatz$|^(stunde)nsatz$/, '$1$2'),
  };
  const isPerUnit =
    noun &&
    vocabulary.units.has(noun) &&
    (noun.value !== word.value || (vocabulary.perWords.has(previous) && !vocabulary.bareArticles.has(previous)));
  return isPerUnit ? { noun, endIndex: index + 1 } : null;
}

/** Reads the unit that follows the purpose of a price: "8 euros fitting per chair". */
function readPerAfterService(tokens, index, { hasPrefix }, vocabulary) {
  const isForService = vocabulary.serviceWords.has(tokens[index + 1]) && hasPrefix(vocabulary.additionCues);
  const per =
    isForService && !vocabulary.determiners.has(tokens[index + 2]) && readPerPhrase(tokens, index + 2, vocabulary);
  return per ? { ...per, endIndex: index + 1 } : null;
}

/** Returns whether a number without a currency is a price. */
function isBarePrice(tokens, index, surroundings, per, vocabulary) {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  const { hasPrefix } = surroundings;
  if (
    vocabulary.labelWords.has(previous) ||
    ((vocabulary.units.has(next) || vocabulary.measureWords.has(next)) && !vocabulary.unitHomonyms.has(next)) ||
    vocabulary.countPartitives.matchAt(tokens, index + 1) ||
    next?.value === '-'
  )
    return false;
  if (per || matchKey(vocabulary.recurringPeriods, tokens, index + 1)) return true;
  if (vocabulary.multiplicationSigns.has(previous)) return !Number.isInteger(token.amount);
  const replacesPrice = tokens
    .slice(Math.max(0, index - 3), index)
    .some(({ retractedToken }) => retractedToken?.type === 'money');
  if (replacesPrice || hasPrefix(vocabulary.unitPricePrefixes)) return true;
  const precedesUnitPrice = tokens[vocabulary.unitPricePrefixes.matchAt(tokens, index + 1) || -1]?.type === 'money';
  if (precedesUnitPrice && token.type === 'number') return false;
  const followsService =
    vocabulary.serviceWords.has(previous) ||
    (token.amount > 9 &&
      vocabulary.serviceWords.has(surroundings.before.slice(-4).findLast((word) => isContentWord(word, vocabulary))) &&
      !vocabulary.conjunctions.has(previous) &&
      !vocabulary.partitives.has(next));
  const isIntroduced = hasPrefix(vocabulary.pricePrefixes) || hasPrefix(vocabulary.totalCues) || followsService;
  const isForService =
    vocabulary.purposePrepositions.has(next) && vocabulary.serviceWords.occursIn(tokens.slice(index + 2, index + 4));
  const isAddedService =
    vocabulary.additionCues.has(previous) &&
    vocabulary.serviceWords.has(next) &&
    !isContentWord(tokens[index + 2], vocabulary) &&
    token.amount > 9;
  const hasCents = !Number.isInteger(token.amount) && (token.type === 'money' || /[.,]\d\d$/.test(token.raw));
  return (
    hasCents ||
    isForService ||
    isAddedService ||
    previous?.value === 'pauschal' ||
    (isIntroduced &&
      token.raw !== 'one' &&
      (!isContentWord(next, vocabulary) ||
        vocabulary.priceSuffixes.has(next) ||
        surroundings.clause.tokens.at(-1) === token))
  );
}

export function readPrice(tokens, index, surroundings, vocabulary) {
  const { before } = surroundings;
  const per =
    readPerPhrase(tokens, index + 1, vocabulary) ??
    readPerPrefix(before, index, vocabulary) ??
    readPerAfterService(tokens, index, surroundings, vocabulary);
  const hasCurrency = tokens[index].type === 'money' && tokens[index].currency !== undefined;
  if (!hasCurrency && !isBarePrice(tokens, index, surroundings, per, vocabulary)) return null;
  const suffixIndex = per?.endIndex ?? index + 1;
  const periodAfter =
    matchKey(vocabulary.recurringPeriods, tokens, suffixIndex) ??
    (per && vocabulary.plainConjunctions.has(tokens[suffixIndex])
      ? matchKey(vocabulary.timeUnits, tokens, suffixIndex + 1)
      : null);
  const period =
    periodAfter ??
    before
      .map((_, offset) => offset >= before.length - 5 && matchKey(vocabulary.recurringPeriods, before, offset))
      .find(Boolean);
  const mode = per ? 'unit' : readPriceMode(tokens, index, surroundings, vocabulary);
  return { kind: 'price', mode, per, period: period?.key, endIndex: periodAfter?.endIndex ?? suffixIndex };
}
