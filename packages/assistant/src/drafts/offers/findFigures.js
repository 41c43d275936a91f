import { isPunctuation, isSentenceEnd, takeNeighbors } from '../text/tokenLists.js';
import { matchKey } from '../vocabulary/index.js';
import { isContentWord, isSameNoun } from './findItems.js';

const CONDITION_PATTERN = /^(if|unless|wenn|falls|sofern|optional|optionally|alternativ|alternatively)$/;

const MAX_COUNTER_OFFER_DISTANCE = 12;

const isFigure = ({ type, value }) => type === 'money' || type === 'percent' || value === '<retracted>';

/** Reads the "a box", "per hundred" or "das Stück" after a price. */
function readPerPhrase(tokens, index, vocabulary) {
  const startIndex =
    /^(net|netto|,)$/.test(tokens[index]?.value ?? '') && !vocabulary.determiners.has(tokens[index + 1])
      ? index + 1
      : index;
  const eachEndIndex = vocabulary.unitPriceSuffixes.matchAt(tokens, startIndex);
  if (eachEndIndex) return { endIndex: eachEndIndex };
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
    tokens.slice(Math.max(0, index - 12), index).some((token) => token.type === 'word' && isSameNoun(token, noun));
  return noun.type === 'word' && (!isArticle || vocabulary.units.has(noun) || isMentioned())
    ? { noun, endIndex: startIndex + 2 }
    : null;
}

/** Reads the unit that precedes a price: "Literpreis", "pro Liter" or "der Liter zu". */
function readPerPrefix(before, index, vocabulary) {
  const [previous, word] = [
    null,
    ...before.filter(({ value }) => !/^(von|zu|fuer|ist|kostet|is|of|at|:)$/.test(value)),
  ].slice(-2);
  const noun = word && {
    ...word,
    value: word.value.replace(/preis$/, '').replace(/^(tag)essatz$|^(stunde)nsatz$/, '$1$2'),
  };
  const isPerUnit =
    noun &&
    vocabulary.units.has(noun) &&
    (noun.value !== word.value || (vocabulary.perWords.has(previous) && !/^(an?|the)$/.test(previous.value)));
  return isPerUnit ? { noun, endIndex: index + 1 } : null;
}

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

/** Returns whether the figure is a list price, an earlier price, a competitor's or a demand. */
function isReference({ before, after, clause }, vocabulary) {
  if (/^(list|rrp|normally|listenpreis)$/.test(after[0]?.value ?? '') && after.length === 1) return true;
  const findLastEnd = (phraseSet) => Math.max(0, ...before.map((_, offset) => phraseSet.matchAt(before, offset)));
  const cueEndIndex = findLastEnd(vocabulary.referenceCues);
  const isCompetitorClause =
    clause.subject === 'other' &&
    vocabulary.competitorCues.occursIn(clause.tokens) &&
    !vocabulary.ownCompanyCues.occursIn(clause.tokens);
  const startsNewItem = before.slice(cueEndIndex).some(({ type }) => type === 'number');
  const offerEndIndex = Math.max(findLastEnd(vocabulary.offerCues), findLastEnd(vocabulary.discountPrefixes));
  const isHistory =
    clause.isPast &&
    clause.subject === 'other' &&
    ![vocabulary.grantCues, vocabulary.requestVerbs].some((cues) => cues.occursIn(clause.tokens)) &&
    !startsNewItem &&
    before.slice(-4).includes(clause.verb);
  return isCompetitorClause || isHistory ? offerEndIndex === 0 : cueEndIndex > offerEndIndex && !startsNewItem;
}

function classifyPercent(surroundings, vocabulary) {
  const { before, after, clause } = surroundings;
  const nearTokens = [...before.slice(-4), ...after.slice(0, 4)];
  const isNamedDiscount = vocabulary.discountSuffixes.matchAt(after, 0) > 0;
  const qualifiers = isNamedDiscount
    ? after.filter(({ value }) => !/^(vat|tax|margin|mehrwertsteuer|mwst|marge|more|mehr)$/.test(value))
    : [...before.slice(-2), ...after.slice(0, 3)];
  if (vocabulary.otherPercentCues.occursIn(qualifiers)) return null;
  if (vocabulary.surchargeCues.occursIn([...before.slice(-2), ...after.slice(0, 2)])) return 'surcharge';
  const isRefused = vocabulary.negations.occursIn(
    [...before.slice(-3), ...after.slice(0, 4)].filter(
      (token) => clause.tokens.includes(token) && !/^(no|keine?)$/.test(token.value),
    ),
  );
  const isGranted =
    vocabulary.discountCues.occursIn(nearTokens) ||
    vocabulary.grantCues.occursIn(nearTokens) ||
    /^(on|auf|aufs)$/.test(after[0]?.value ?? '');
  return isGranted && !isRefused ? 'discountPercent' : null;
}

/** Returns whether a number without a currency is a price. */
function isBarePrice(tokens, index, surroundings, per, vocabulary) {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  const { hasPrefix } = surroundings;
  if (
    vocabulary.labelWords.has(previous) ||
    ((vocabulary.units.has(next) || vocabulary.measureWords.has(next)) && !/^(er|mal)$/.test(next.value)) ||
    next?.value === '-'
  )
    return false;
  if (per || matchKey(vocabulary.recurringPeriods, tokens, index + 1)) return true;
  if (/^(x|mal|times)$/.test(previous?.value ?? '')) return !Number.isInteger(token.amount);
  const replacesPrice = tokens
    .slice(Math.max(0, index - 3), index)
    .some(({ retractedToken }) => retractedToken?.type === 'money');
  if (replacesPrice || hasPrefix(vocabulary.unitPricePrefixes)) return true;
  const isIntroduced =
    hasPrefix(vocabulary.pricePrefixes) || hasPrefix(vocabulary.totalCues) || vocabulary.serviceWords.has(previous);
  const isForService =
    /^(for|fuer)$/.test(next?.value ?? '') && vocabulary.serviceWords.occursIn(tokens.slice(index + 2, index + 4));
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

function readPrice(tokens, index, surroundings, vocabulary) {
  const { before, after, hasPrefix } = surroundings;
  const per = readPerPhrase(tokens, index + 1, vocabulary) ?? readPerPrefix(before, index, vocabulary);
  const hasCurrency = tokens[index].type === 'money' && tokens[index].currency !== undefined;
  if (!hasCurrency && !isBarePrice(tokens, index, surroundings, per, vocabulary)) return null;
  const suffixIndex = per?.endIndex ?? index + 1;
  const periodAfter =
    matchKey(vocabulary.recurringPeriods, tokens, suffixIndex) ??
    (per && /^(and|und)$/.test(tokens[suffixIndex]?.value ?? '')
      ? matchKey(vocabulary.timeUnits, tokens, suffixIndex + 1)
      : null);
  const period =
    periodAfter ??
    before
      .map((_, offset) => offset >= before.length - 5 && matchKey(vocabulary.recurringPeriods, before, offset))
      .find(Boolean);
  const cueTokens = before.slice(before.findLastIndex(({ type, duration }) => type === 'number' && !duration) + 1);
  const isTotal =
    vocabulary.totalCues.occursIn(cueTokens.slice(-5)) ||
    [0, 1].some(
      (offset) => vocabulary.totalCues.matchAt(after, offset) && !isContentWord(after[offset - 1], vocabulary),
    );
  const isPerUnit = per || (hasPrefix(vocabulary.unitPricePrefixes) && !isTotal);
  const mode = isPerUnit
    ? 'unit'
    : isTotal
      ? 'total'
      : [before.at(-1), after[0]].some((token) => /^(for|fuer)$/.test(token?.value ?? ''))
        ? 'ambiguous'
        : 'unmarked';
  return { kind: 'price', mode, per, period: period?.key, endIndex: periodAfter?.endIndex ?? suffixIndex };
}

function readFigure(tokens, index, surroundings, vocabulary) {
  const token = tokens[index];
  if (token.type === 'percent') return { kind: token.amount <= 100 ? classifyPercent(surroundings, vocabulary) : null };
  const isDeducted =
    vocabulary.discountSuffixes.matchAt(tokens, index + 1) ||
    surroundings.hasPrefix(vocabulary.discountPrefixes) ||
    (token.type === 'money' &&
      (/^(zieh|lass|erlass)/.test(surroundings.clause.verb?.value ?? '') ||
        vocabulary.deductionCues.occursIn([...surroundings.before.slice(-4), token, ...surroundings.after])));
  const isCount =
    token.type === 'number' &&
    (tokens[index + 1]?.value === 'off'
      ? !/^(knock|take|give|them|with)$/.test(tokens[index - 1]?.value ?? '')
      : !vocabulary.discountSuffixes.has(tokens[index + 1]) && tokens[index + 1]?.type === 'word');
  if (!isDeducted || isCount) return readPrice(tokens, index, surroundings, vocabulary);
  const per = [1, 2]
    .map((offset) => readPerPhrase(tokens, index + offset, vocabulary))
    .find((phrase, offset) => phrase && tokens[index + offset + 1].value !== 'the');
  return { kind: 'discountAmount', per };
}

/** After "they wanted 15%" or "normally 120 each", the speaker's own figure is of the same kind. */
function readCounterOffer(tokens, index, figure, previousFigure, vocabulary) {
  const token = tokens[index];
  const ratio = token.amount / previousFigure?.token.amount;
  if (!previousFigure?.isReference || index - previousFigure.index > MAX_COUNTER_OFFER_DISTANCE || !(ratio <= 1.5))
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
  return isOwn &&
    isPercent &&
    ratio <= 1 &&
    token.amount <= 100 &&
    !between.some(({ value }) => CONDITION_PATTERN.test(value))
    ? { kind: 'discountPercent' }
    : null;
}

/**
 * Returns each amount of money and each percentage with its `kind`: `price`, `discountAmount`, `discountPercent`,
 * `surcharge`, or null if it is not a term of the offer. A price has a `mode`: `unit`, `total`, `ambiguous` or `unmarked`.
 */
export function findFigures(tokens, options) {
  const figures = [];
  tokens.forEach((token, index) => {
    const previousEndIndex = figures.at(-1)?.endIndex ?? 0;
    if (token.amount === undefined || index < previousEndIndex) return;
    const surroundings = describeSurroundings(tokens, index, options, previousEndIndex);
    const figure = readFigure(tokens, index, surroundings, options.vocabulary);
    const counterOffer = readCounterOffer(tokens, index, figure, figures.at(-1), options.vocabulary);
    if (!figure && !counterOffer) return;
    const { before, after, clause } = surroundings;
    const isConditional = [...before, ...after].some(({ value }) => CONDITION_PATTERN.test(value));
    const isIgnored = isReference(surroundings, options.vocabulary) || (isConditional && figure.kind !== 'price');
    figures.push({
      token,
      index,
      endIndex: index + 1,
      before,
      after,
      clause,
      isConditional,
      ...figure,
      ...(isIgnored && { kind: null, isReference: true }),
      ...counterOffer,
    });
  });
  return figures;
}
