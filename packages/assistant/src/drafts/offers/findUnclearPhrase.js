// Each check recognises a token that probably changes the total although no line or discount expresses it.
import { isFigure, isPunctuation, isSentenceEnd, joinTokens, takeNeighbors, trimPhrases } from '../text/tokenLists.js';
import { isLabel } from './isLabel.js';
import { isImplausibleLine } from './isImplausibleLine.js';
import { isContentWord, isSameNoun } from './itemWords.js';
import { readTerm } from './offerTerms.js';

const MAX_CUE_DISTANCE = 4;
// A smaller number without a noun is usually a pronoun or a position in a list.
const MIN_BARE_AMOUNT = 10;
const MAX_LIKELY_DISCOUNT_PERCENT = 25;
const MAX_CHECKED_TOKEN_COUNT = 600;

const namesLine = (words, { lines, vocabulary }) =>
  words.some(
    (word) =>
      isContentWord(word, vocabulary) &&
      lines.some(({ sourceTokens }) =>
        sourceTokens.some((token) => token.start < word.start && isSameNoun(token, word)),
      ),
  );

/** "With the five percent", "5% spring promotion": no known kind of percentage, and no attribute of an item. */
function isUnassignedPercent({ token, index, figure, before, after, clause }, { lines, vocabulary }) {
  if (token.type !== 'percent' || figure?.isExcluded) return false;
  if (
    [vocabulary.otherPercentCues, vocabulary.statisticCues, vocabulary.negations].some((cues) =>
      cues.occursIn([...before, ...after]),
    )
  )
    return false;
  const followsLine = index > lines.findLast((line) => line.index < index)?.price?.index;
  const isBare =
    clause.subject !== 'other' &&
    !after.slice(0, 3).some((word) => isContentWord(word, vocabulary) && clause.tokens.includes(word));
  return isBare || (followsLine && token.amount <= MAX_LIKELY_DISCOUNT_PERCENT);
}

/** "And a trolley, 150": a number that counts nothing. */
function isUnassignedNumber({ token, index, figure, before, after, clause }, { tokens, lines, vocabulary }) {
  if (token.type !== 'number' || figure || token.duration || isLabel(tokens, index, vocabulary)) return false;
  if (
    isContentWord(after[0], vocabulary) ||
    [before.at(-1), after[0]].some(vocabulary.partitives.has) ||
    tokens[index + 1]?.value === '-'
  )
    return false;
  if (lines.some(({ price }) => price?.token.type === 'number' && price.index === index - 1)) return true;
  return (
    token.amount >= MIN_BARE_AMOUNT &&
    index > lines[0].price?.index &&
    (clause.subject !== 'other' ||
      [vocabulary.discountPrefixes, vocabulary.additionCues].some((cues) => cues.has(before.at(-1)))) &&
    !vocabulary.referenceCues.occursIn([...before, ...after])
  );
}

/** "Actually he said 120 boxes": another figure for a line that is complete. */
function isRevisedFigure({ token, index, figure, before, after }, options) {
  const { tokens, vocabulary } = options;
  if (token.amount === undefined || figure?.isExcluded || figure?.isConditional) return false;
  const precedingTokens = tokens.slice(Math.max(0, index - 2 * MAX_CUE_DISTANCE), index);
  const isRevision = token.type === 'money' || vocabulary.revisionCues.occursIn(precedingTokens);
  return isRevision && namesLine(token.type === 'money' ? before.slice(-2) : after.slice(0, 2), options);
}

/** "Forget the stools". */
function isRemovedLine({ index, before, after }, options) {
  return options.vocabulary.lineRemovalCues.matchAt(options.tokens, index) && namesLine([...before, ...after], options);
}

/** "One of them free", "the second at half price". */
const isPartialDiscount = ({ index }, { tokens, vocabulary }) => vocabulary.partialDiscountCues.matchAt(tokens, index);

/** "And the same again for the depot". */
const isRepeatedOrder = ({ index }, { tokens, lines, vocabulary }) =>
  index > lines[0].index && vocabulary.repetitionCues.matchAt(tokens, index);

/** "Four branches, one printer each": a count that multiplies a later line. */
function isMultiplier({ token, index, after }, { tokens, lines, vocabulary }) {
  const line = token.type === 'number' && !token.duration && lines.find((other) => other.index > index);
  if (!line?.price || line.index - index > 2 * MAX_CUE_DISTANCE || !isContentWord(after[0], vocabulary)) return false;
  const isResolved = line.quantity !== tokens[line.index].amount && line.isCounted;
  const isRestated = vocabulary.equationWords.occursIn(tokens.slice(line.index - 2, line.index));
  return (
    !isResolved && !isRestated && vocabulary.distributionCues.occursIn(tokens.slice(index + 2, line.price.index + 1))
  );
}

/** "45 euros a week for five months": a term that is no whole number of periods, or a second term. */
function isUnappliedTerm({ index }, { tokens, lines, vocabulary }) {
  const term = readTerm(tokens, index, vocabulary);
  const differsFromTerm = ({ price, periodCount }) =>
    !periodCount || (index > price.index && term.unit === price.period && term.count > 1 && term.count !== periodCount);
  return term && lines.some((line) => line.price?.period && differsFromTerm(line));
}

/** "Or 50 lamps at 36", "that includes 5% discount". A counter-offer resolves the doubt about a demand. */
function isUncertainExclusion({ figure }, { figures, vocabulary }) {
  if (!figure?.isUncertain) return false;
  const next = figures[figures.indexOf(figure) + 1];
  const isAnswered =
    next?.kind &&
    next.token.type === figure.token.type &&
    vocabulary.offerCues.occursIn(next.before) &&
    !next.before.some(({ type }) => type === 'number');
  return figure.isConditional || !isAnswered;
}

/** "Engraving adds 50 euros": a price that is in no line, although it is not said of a person. */
function isUnassignedPrice({ figure, clause }, { vocabulary }) {
  if (figure?.kind !== 'price' || figure.isConditional) return false;
  return (
    !vocabulary.grossPriceWords.occursIn([...figure.before, ...figure.after]) &&
    !vocabulary.personPronouns.occursIn(clause.tokens)
  );
}

const CHECKS = [
  isUncertainExclusion,
  isUnassignedPrice,
  isUnassignedPercent,
  isUnassignedNumber,
  isRevisedFigure,
  isRemovedLine,
  isPartialDiscount,
  isRepeatedOrder,
  isMultiplier,
  isUnappliedTerm,
];

/** Returns the words that put the total of `lines` in doubt, or null. `sourceTokens` are those that it expresses. */
export function findUnclearPhrase(tokens, { lines, figures, sourceTokens }, { vocabulary, clausesByToken }) {
  if (lines.length === 0) return null;
  const options = { tokens, lines, figures, sourceTokens, vocabulary };
  const figuresByToken = new Map(figures.map((figure) => [figure.token, figure]));
  const implausibleIndex = lines.find((line) => isImplausibleLine(line, options))?.index;
  for (const [index, token] of tokens.slice(0, MAX_CHECKED_TOKEN_COUNT).entries()) {
    if (sourceTokens.has(token) && index !== implausibleIndex) continue;
    const [before, after] = [-1, 1].map((step) =>
      takeNeighbors(tokens, index, { step, maxCount: MAX_CUE_DISTANCE, isBoundary: isPunctuation }),
    );
    const candidate = {
      token,
      index,
      before,
      after,
      figure: figuresByToken.get(token),
      clause: clausesByToken.get(token),
    };
    if (index !== implausibleIndex && !CHECKS.some((check) => check(candidate, options))) continue;
    const [leadingTokens, trailingTokens] = [-1, 1].map((step) =>
      takeNeighbors(tokens, index, {
        step,
        maxCount: MAX_CUE_DISTANCE,
        isBoundary: (other) =>
          sourceTokens.has(other) !== sourceTokens.has(token) || isSentenceEnd(other) || other.type === 'customer',
      }),
    );
    return joinTokens(trimPhrases([...leadingTokens, token, ...trailingTokens], [vocabulary.conjunctions]));
  }
  return null;
}

/** Returns the words of a discount or a charge that only a task names, as in "send it on Friday with 10% off". */
export function findTermInTasks(taskClauses, figures, { discountCues, serviceWords, topicCues }) {
  const isTerm = (token, index, tokens) =>
    isFigure(token) &&
    !figures.some((figure) => figure.token.amount === token.amount) &&
    [discountCues, serviceWords].some((cues) => cues.occursIn(tokens.slice(Math.max(0, index - 2), index + 3)));
  const clause = taskClauses.find(({ tokens }) => tokens.some(isTerm) && !topicCues.occursIn(tokens));
  return clause ? joinTokens(trimPhrases(clause.tokens, [])) : null;
}
