import { FIGURE_PLACEHOLDER } from './findExclusion.js';
import { isContentWord } from './itemWords.js';

/** Recognises a tax, a deposit or a cash discount, but not the next term after a discount: "5% off deposit 30%". */
function isOtherPercent({ before, after, hasPrefix }, vocabulary) {
  const isRelated = (token) => !vocabulary.unrelatedPercentWords.has(token);
  if (!vocabulary.discountSuffixes.matchAt(after, 0)) {
    const nearTokens = [...before.slice(-2), ...after.slice(0, 3)];
    return vocabulary.otherPercentCues.occursIn(
      hasPrefix(vocabulary.discountPrefixes) ? nearTokens.filter(isRelated) : nearTokens,
    );
  }
  const qualifiers = after.slice(1).filter(isRelated);
  return (
    vocabulary.otherPercentCues.occursIn(qualifiers) &&
    [vocabulary.prepositions, vocabulary.conditionWords].some((words) => words.has(qualifiers[0]))
  );
}

function isDeduction({ before, after, clause }, vocabulary) {
  const phrase = [...before.slice(-4), FIGURE_PLACEHOLDER, ...after];
  // "We are 10% cheaper" and "they use 30% less power" compare two things.
  const canBeComparison = clause.verb && vocabulary.comparatives.has(after[0]);
  if (!canBeComparison && vocabulary.deductionCues.occursIn(phrase)) return true;
  const isComparison =
    canBeComparison &&
    isContentWord(after[1], vocabulary) &&
    clause.subject === 'other' &&
    clause.tokens.includes(after[1]);
  return !isComparison && vocabulary.discountCues.occursIn([...before.slice(-4), ...after.slice(0, 4)]);
}

/** The negation of "10% discount delivery not included" belongs to the next term. */
function isNegated({ before, after, clause }, { negations, negativeArticles, serviceWords, forgetVerbs }) {
  const serviceIndex = after.findIndex(serviceWords.has);
  const nearTokens = [...before.slice(-3), ...after.slice(0, serviceIndex < 0 ? 4 : Math.min(4, serviceIndex))];
  const isNegation = (token) => negations.has(token) && !negativeArticles.has(token);
  if (before.slice(-3).some(forgetVerbs.has)) return ![...before.slice(-5), ...nearTokens].some(isNegation);
  return (
    !nearTokens.some(forgetVerbs.has) && nearTokens.some((token) => isNegation(token) && clause.tokens.includes(token))
  );
}

/** Returns `discountPercent`, `surcharge` or null for the percentage with these `surroundings`. */
export function classifyPercent(surroundings, vocabulary) {
  const { before, after } = surroundings;
  if (isOtherPercent(surroundings, vocabulary)) return null;
  if (vocabulary.surchargeCues.occursIn([...before.slice(-2), ...after.slice(0, 2)])) return 'surcharge';
  const isGranted =
    isDeduction(surroundings, vocabulary) ||
    vocabulary.grantCues.occursIn([...before.slice(-4), ...after.slice(0, 4)]) ||
    vocabulary.discountPrepositions.has(after[0]) ||
    (before.slice(-4).some(vocabulary.discountPrepositions.has) &&
      vocabulary.wholeOfferCues.occursIn(before.slice(-3)));
  return isGranted && !isNegated(surroundings, vocabulary) ? 'discountPercent' : null;
}
