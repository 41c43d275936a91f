import { mentionsCompetitor } from '../text/reportBody.js';
import { isFigure, omitPunctuation, takeNeighbors } from '../text/tokenLists.js';
import { isContentWord } from './itemWords.js';

const MAX_REFUSAL_DISTANCE = 8;

/** Stands for the figure in the tokens that a phrase with `<figure>` is matched against. */
export const FIGURE_PLACEHOLDER = { value: '<figure>' };

/** Recognises "he wanted a trolley at 150" and "they pay 50 delivery", where the cue of a reference can be accidental. */
function namesOtherItem({ before, after, clause }, vocabulary) {
  const { itemArticles, referenceCues, listPriceCues, serviceWords, measureWords } = vocabulary;
  const articleIndex = before.findLastIndex(itemArticles.has);
  const isItemWord = (token) =>
    isContentWord(token, vocabulary) && !referenceCues.has(token) && !measureWords.has(token);
  const hasItem =
    articleIndex >= 0 &&
    !before.slice(articleIndex).includes(clause.verb) &&
    before.slice(articleIndex).some(isItemWord);
  const nearTokens = [...before.slice(-3), ...after.slice(0, 1)];
  return hasItem || (!clause.isPast && serviceWords.occursIn(nearTokens) && !listPriceCues.occursIn(before));
}

/** Recognises a list price, an earlier price, a competitor's price and a demand. */
function findReference(figure, vocabulary) {
  const { kind, before, after, clause } = figure;
  const reference = {
    isListPrice: kind === 'price' && vocabulary.listPriceCues.occursIn([...before, ...after.slice(0, 1)]),
  };
  if (vocabulary.referenceSuffixes.has(after[0]) && after.length === 1) return reference;
  const findLastEnd = (phraseSet) => Math.max(0, ...before.map((_, offset) => phraseSet.matchAt(before, offset)));
  const cueEndIndex = findLastEnd(vocabulary.referenceCues);
  const offerEndIndex = Math.max(findLastEnd(vocabulary.offerCues), findLastEnd(vocabulary.discountPrefixes));
  if (clause.subject === 'other' && mentionsCompetitor(clause, vocabulary)) return offerEndIndex === 0 ? {} : null;
  const startsNewItem = before.slice(cueEndIndex).some(({ type }) => type === 'number');
  const isHistory =
    clause.isPast &&
    clause.subject === 'other' &&
    !clause.isCoordinated &&
    ![vocabulary.priceSuffixes, vocabulary.productParticiples].some((words) => words.has(clause.verb)) &&
    ![vocabulary.grantCues, vocabulary.requestVerbs].some((cues) => cues.occursIn(before)) &&
    !startsNewItem &&
    before.slice(-4).includes(clause.verb);
  const isUncertain = kind === 'price' && namesOtherItem(figure, vocabulary);
  if (!isHistory) return cueEndIndex > offerEndIndex && !startsNewItem ? { ...reference, isUncertain } : null;
  // In "frame welded 900 euros" the past form can describe an item.
  const canBeItem =
    cueEndIndex === 0 &&
    /ed$/.test(clause.verb.value) &&
    !clause.tokens.some(vocabulary.otherPronouns.has) &&
    !vocabulary.reportingVerbs?.has(clause.verb);
  return offerEndIndex === 0 ? { ...reference, isUncertain: isUncertain || canBeItem } : null;
}

/** Returns the words around a figure since the last "and" or "but". A unit price ends its phrase. */
function readFigurePhrase({ index, mode, before, after }, tokens, vocabulary) {
  const isJoiner = (token) =>
    [vocabulary.additionCues, vocabulary.clauseOpeners].some((words) => words.has(token)) &&
    !vocabulary.accessoryPrepositions.has(token);
  return [
    ...omitPunctuation(before.slice(before.findLastIndex(isJoiner) + 1)),
    FIGURE_PLACEHOLDER,
    ...(mode === 'unit' ? [] : tokens.slice(index + 1, index + after.length + 2)),
  ];
}

/** Recognises an option, a part payment, a volume tier, and a figure that is waived, refused or already included. */
function findUncountedTerm(figure, { tokens, vocabulary }) {
  const isPrice = figure.kind === 'price';
  const followingTokens = takeNeighbors(tokens, figure.index, {
    step: 1,
    maxCount: MAX_REFUSAL_DISTANCE,
    isBoundary: isFigure,
  });
  const isRefused =
    vocabulary.refusalCues.occursIn(followingTokens) && !vocabulary.limitWords.occursIn(followingTokens);
  if (!isPrice && isRefused) return { isUncertain: true };
  const phrase = readFigurePhrase(figure, tokens, vocabulary);
  const explicitCue = isPrice && vocabulary.exclusionCues.findIn(phrase);
  const cue = explicitCue || vocabulary.probableExclusionCues.findIn(phrase);
  const leadTokens = phrase.slice(0, cue?.startIndex);
  // In "ten stools with optional arms" the cue is part of the item.
  if (!cue || leadTokens.some(({ type }) => type === 'number')) return null;
  const isUncertain = !explicitCue || leadTokens.some((token) => isContentWord(token, vocabulary));
  return { isConditional: true, coversItem: isPrice, isUncertain };
}

/**
 * Returns null if `figure` counts towards the total, else the fields of the excluded figure: `isUncertain` if the speaker
 * has to confirm the total without it, `coversItem` if the item before it is excluded too, and `isListPrice`.
 * `hasPrice` says whether a counted price precedes it.
 */
export function findExclusion(figure, { tokens, hasPrice, vocabulary }) {
  const reference = findReference(figure, vocabulary);
  if (reference) return { ...reference, isUncertain: hasPrice && reference.isUncertain };
  if (figure.isConditional && figure.kind !== 'price') return {};
  const isFirstPrice = figure.kind === 'price' && !hasPrice;
  return figure.kind && !isFirstPrice ? findUncountedTerm(figure, { tokens, vocabulary }) : null;
}
