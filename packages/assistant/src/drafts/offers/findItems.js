import { readNumber } from '../../language/numbers/index.js';
import { readDuration } from '../time/durations.js';
import { isPunctuation } from '../text/tokenLists.js';
import { isLabel } from './isLabel.js';
import { isContentWord, isSizeWord, readDescriptionTokens } from './itemWords.js';

function readCountedItem(tokens, index, options) {
  const { vocabulary, figureTokens } = options;
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  const isPronoun =
    token.raw.toLowerCase() === 'one' &&
    (!isContentWord(next, vocabulary) || vocabulary.adjectives.has(previous) || vocabulary.determiners.has(previous));
  const followsFigure = figureTokens.has(tokens[index - 2]);
  if (
    token.amount === 0 ||
    isPronoun ||
    vocabulary.spendingVerbs.matchAt(tokens, index + 1) ||
    (!followsFigure && isLabel(tokens, index, vocabulary)) ||
    next?.value === '-'
  )
    return null;
  // In "five pallet jacks" the singular unit word is part of the name.
  const isCompound =
    vocabulary.lang === 'en' &&
    /..[^s]$/.test(next?.value ?? '') &&
    next.value !== 'off' &&
    isContentWord(tokens[index + 2], vocabulary);
  const unit =
    vocabulary.units.has(next) && !isCompound && vocabulary.unitPricePrefixes.matchAt(tokens, index + 1) <= index + 2
      ? next
      : null;
  const isMeasure = vocabulary.measureWords.has(next);
  const isOtherDuration =
    token.duration && vocabulary.otherDurationCues.occursIn(tokens.slice(Math.max(0, index - 2), index + 4));
  if ((isMeasure && !unit && !token.duration) || isOtherDuration) return null;
  const descriptionTokens = readDescriptionTokens(tokens, index + (unit ? 2 : 1), options);
  const isUnnamed = !unit && !isContentWord(next, vocabulary) && !vocabulary.partitives.has(next);
  if (
    isUnnamed &&
    (vocabulary.attributeWords.has(previous) ||
      vocabulary.auxiliaries.has(previous) ||
      vocabulary.referenceCues.has(previous))
  )
    return null;
  const isNested =
    vocabulary.nestingWords.has(previous) ||
    (unit &&
      vocabulary.distributives.has(tokens[index + 2]) &&
      !figureTokens.has(tokens[index + 3]) &&
      !figureTokens.has(tokens[index + 4])) ||
    (previous?.type === 'number' && !figureTokens.has(previous) && !isLabel(tokens, index - 1, vocabulary));
  const isAttribute =
    isNested ||
    isMeasure ||
    (unit && isSizeWord(unit, vocabulary) && vocabulary.dimensionWords.has(tokens[index + 2])) ||
    vocabulary.purposePrepositions.has(previous) ||
    vocabulary.attributeWords.has(previous) ||
    (!unit && !isContentWord(next, vocabulary) && next?.value !== 'of');
  return {
    index,
    quantity: token.amount,
    unit,
    descriptionTokens,
    isCounted: true,
    isRestated: vocabulary.equationWords.has(previous) && descriptionTokens.length === 0,
    isNested,
    isAttribute,
    isMeasure,
    isTerm: isMeasure && !unit,
  };
}

/** Counts the words before a service that say what it is for: "boiler repair", "Kopierer zur Miete". */
function countSubjectWords(tokens, index, { vocabulary, figureTokens }) {
  const wordCount = vocabulary.lang === 'en' ? 1 : 2 * Number(tokens[index - 1]?.value === 'zur');
  const noun = tokens[index - wordCount];
  const isOtherWord =
    figureTokens.has(noun) ||
    [vocabulary.totalCues, vocabulary.priceSuffixes, vocabulary.headingWords].some((words) => words.has(noun));
  return isContentWord(noun, vocabulary) && !isOtherWord && !/s$|^site$/.test(noun.value) ? wordCount : 0;
}

/** Reads "a ladder" or "installation", which are one item each if a price follows. */
function readSingleItem(tokens, index, options) {
  const { vocabulary } = options;
  const [previous, token] = [tokens[index - 1], tokens[index]];
  const hasArticle = vocabulary.itemArticles.has(token);
  const nounIndex = hasArticle
    ? index +
      1 +
      Number(
        /^(new|neues)$/.test(tokens[index + 1]?.value ?? '') && !vocabulary.newCustomerCues.matchAt(tokens, index + 1),
      )
    : index;
  if (
    hasArticle
      ? !isContentWord(tokens[nounIndex], vocabulary) ||
        options.figureTokens.has(previous) ||
        readDuration(tokens, index, options)
      : !vocabulary.serviceWords.has(token) || vocabulary.descriptionNoise.has(token)
  )
    return null;
  const leadToken = !hasArticle && vocabulary.determiners.has(previous) ? tokens[index - 2] : previous;
  const isListed =
    !leadToken ||
    isPunctuation(leadToken) ||
    vocabulary.discourseMarkers.has(leadToken) ||
    (vocabulary.additionCues.has(leadToken) && leadToken.value !== 'with');
  const isCouple = tokens[nounIndex].value === 'couple';
  return {
    index,
    quantity: isCouple ? 2 : 1,
    isHalf: hasArticle && vocabulary.halfWords.has(vocabulary.lang === 'de' ? tokens[nounIndex] : previous),
    unit: null,
    descriptionTokens: readDescriptionTokens(
      tokens,
      nounIndex + Number(isCouple) - (hasArticle ? 0 : countSubjectWords(tokens, index, options)),
      options,
    ),
    isAttribute: !isListed,
  };
}

/** Reads "dreimal Wartung", but not the frequency "dreimal die Woche". */
function readRepeatedItem(tokens, index, options) {
  const { vocabulary } = options;
  const [, numberWord] = /^(.{4,8})mal$/.exec(tokens[index].value) ?? [];
  const number = numberWord && readNumber([{ type: 'word', value: numberWord }], 0);
  const noun = tokens[index + 1 + Number(vocabulary.definiteArticles.has(tokens[index + 1]))];
  if (!number || !isContentWord(noun, vocabulary) || vocabulary.measureWords.has(noun) || /lich$/.test(noun.value))
    return null;
  const descriptionTokens = readDescriptionTokens(tokens, index + 1, options);
  return { index, quantity: number.value, unit: null, descriptionTokens, isCounted: true };
}

/**
 * Returns everything in `tokens` that a price could belong to. An item that `isAttribute` more likely describes
 * an earlier one, as in "boxes of 100" or "for 14 lockers".
 */
export function findItems(tokens, options) {
  return tokens.flatMap((token, index) => {
    if (options.figureTokens.has(token)) return [];
    if (token.type === 'number') return readCountedItem(tokens, index, options) ?? [];
    return readRepeatedItem(tokens, index, options) ?? readSingleItem(tokens, index, options) ?? [];
  });
}
