import { isFigure, isPunctuation, isSentenceEnd, skipPhrases, takeNeighbors } from '../text/tokenLists.js';
import { classifyPercent } from './classifyPercent.js';
import { FIGURE_PLACEHOLDER, findExclusion } from './findExclusion.js';
import { isContentWord } from './itemWords.js';
import { readPerPhrase, readPrice } from './readPrice.js';

const MAX_COUNTER_OFFER_DISTANCE = 12;

function describeSurroundings(tokens, index, { vocabulary, clausesByToken }, previousEndIndex) {
  const clause = clausesByToken.get(tokens[index]);
  const isOutside = (token) => isSentenceEnd(token) || isFigure(token);
  let prefixEndIndex = index;
  while (vocabulary.priceHedges.has(tokens[prefixEndIndex - 1]) && index - prefixEndIndex < 3) prefixEndIndex -= 1;
  const endsPhrase = (token) =>
    isPunctuation(token) || token.amount !== undefined || vocabulary.conjunctions.has(token) || token.isLineStart;
  return {
    clause,
    before: takeNeighbors(tokens, index, {
      step: -1,
      maxCount: Math.min(9, index - previousEndIndex),
      isBoundary: isOutside,
    }),
    after: takeNeighbors(tokens, index, { step: 1, maxCount: 7, isBoundary: endsPhrase }),
    hasPrefix: (phraseSet) =>
      [index, prefixEndIndex].some(
        (endIndex) => endIndex > previousEndIndex && phraseSet.measureBefore(tokens, endIndex) > 0,
      ),
  };
}

function readFigure(tokens, index, surroundings, vocabulary) {
  const token = tokens[index];
  if (token.type === 'percent') return { kind: token.amount <= 100 ? classifyPercent(surroundings, vocabulary) : null };
  const isDeducted =
    vocabulary.discountSuffixes.matchAt(tokens, index + 1) ||
    surroundings.hasPrefix(vocabulary.discountPrefixes) ||
    (token.type === 'money' &&
      ([...surroundings.before, surroundings.after[0]].some(
        (word) => word && word === surroundings.clause.verb && /^(zieh|lass|erlass)/.test(word.value),
      ) ||
        vocabulary.deductionCues.occursIn([
          ...surroundings.before.slice(-4),
          FIGURE_PLACEHOLDER,
          ...surroundings.after,
        ])));
  const precedesReason =
    vocabulary.discountCues.has(tokens[index - 1]) && vocabulary.purposePrepositions.has(tokens[index + 1]);
  const isCount =
    token.type === 'number' &&
    (tokens[index + 1]?.value === 'off'
      ? !vocabulary.deductionVerbs.has(tokens[index - 1])
      : !vocabulary.discountSuffixes.has(tokens[index + 1]) && !precedesReason && tokens[index + 1]?.type === 'word');
  // In "600 euros less 3%" the deduction is the next figure.
  const cueEndIndex = Math.max(index + 2, vocabulary.discountSuffixes.matchAt(tokens, index + 1));
  const cue = tokens[cueEndIndex - 1];
  const nextFigure = tokens[skipPhrases(tokens, cueEndIndex, [vocabulary.priceLinks, vocabulary.bareArticles])];
  const precedesDeduction =
    vocabulary.discountCues.has(cue) &&
    nextFigure?.amount !== undefined &&
    (vocabulary.discountPrefixes.has(cue) || (nextFigure.type !== 'number' && !vocabulary.particles.has(cue))) &&
    !isSentenceEnd(tokens[cueEndIndex]) &&
    tokens[cueEndIndex].value !== ',' &&
    !surroundings.hasPrefix(vocabulary.discountPrefixes);
  if (!isDeducted || isCount || precedesDeduction) return readPrice(tokens, index, surroundings, vocabulary);
  const per = [1, 2]
    .map((offset) => readPerPhrase(tokens, index + offset, vocabulary))
    .find((phrase, offset) => phrase && tokens[index + offset + 1].value !== 'the');
  return { kind: 'discountAmount', per };
}

/** After "they wanted 15%" or "normally 120 each", the speaker's own figure is of the same kind. */
function readCounterOffer(tokens, index, figure, previousFigure, vocabulary) {
  const token = tokens[index];
  const ratio = token.amount / previousFigure?.token.amount;
  if (!previousFigure?.isExcluded || index - previousFigure.index > MAX_COUNTER_OFFER_DISTANCE || !(ratio <= 1.5))
    return null;
  if (previousFigure.token.type !== 'percent')
    return figure?.mode === 'ambiguous' && previousFigure.mode !== 'total' ? { mode: 'unit' } : null;
  const between = tokens.slice(previousFigure.index + 1, index);
  const isOwn =
    [vocabulary.offerCues, vocabulary.grantCues].some((cues) => cues.occursIn(between.slice(-4))) &&
    !vocabulary.negations.occursIn(between.slice(-1));
  const isPercent =
    token.type === 'percent'
      ? !vocabulary.otherPercentCues.occursIn(tokens.slice(index - 2, index + 4))
      : !figure && !isContentWord(tokens[index + 1], vocabulary);
  return isOwn && isPercent && ratio <= 1 && token.amount <= 100 && !between.some(vocabulary.conditionWords.has)
    ? { kind: 'discountPercent' }
    : null;
}

/**
 * Returns each amount of money and each percentage with its `kind`: `price`, `discountAmount`, `discountPercent`,
 * `surcharge`, or null if it is not a term of the offer. A price has the `mode` of `readPriceMode`.
 */
export function findFigures(tokens, options) {
  const { vocabulary } = options;
  const figures = [];
  let hasPrice = false;
  tokens.forEach((token, index) => {
    const previousEndIndex = figures.at(-1)?.endIndex ?? 0;
    if (token.amount === undefined || index < previousEndIndex) return;
    const surroundings = describeSurroundings(tokens, index, options, previousEndIndex);
    const figure = readFigure(tokens, index, surroundings, vocabulary);
    const counterOffer = readCounterOffer(tokens, index, figure, figures.at(-1), vocabulary);
    if (!figure && !counterOffer) return;
    const { before, after, clause } = surroundings;
    const isConditional = vocabulary.conditionWords.occursIn([...before, ...after]);
    const fields = { token, index, endIndex: index + 1, before, after, clause, isConditional, ...figure };
    const exclusion = findExclusion(fields, { tokens, hasPrice, vocabulary });
    figures.push({ ...fields, ...(exclusion && { kind: null, isExcluded: true, ...exclusion }), ...counterOffer });
    hasPrice ||= figures.at(-1).kind === 'price';
  });
  // In "they list at 200, less 10%" the list price is the only price.
  const listPrice =
    !hasPrice &&
    figures.find(({ isListPrice }, index) => isListPrice && figures[index + 1]?.kind?.startsWith('discount'));
  return figures.map((figure) => (figure === listPrice ? { ...figure, kind: 'price', isExcluded: false } : figure));
}
