import Big from 'big.js';
import { isContentWord, isSameNoun } from './itemWords.js';

/** Returns the lines to which `discount` is limited, or none if it applies to the whole offer. */
function findDiscountedLines(discount, lines, vocabulary) {
  const precedingLine = lines.findLast(({ index }) => index < discount.index);
  const nearTokens = [...discount.before, ...discount.after];
  const nouns = nearTokens.filter(
    (token, offset) =>
      isContentWord(token, vocabulary) &&
      nearTokens.slice(Math.max(0, offset - 3), offset).some(vocabulary.discountTargetPrepositions.has),
  );
  const namedLines = lines.filter(({ sourceTokens }) =>
    sourceTokens.some(
      (token) => token.type === 'word' && nouns.some((noun) => noun !== token && isSameNoun(noun, token)),
    ),
  );
  if (namedLines.length > 0 && namedLines.length < lines.length) {
    const isException = nearTokens.some(vocabulary.exceptionWords.has);
    return isException ? lines.filter((line) => !namedLines.includes(line)) : namedLines;
  }
  const hasLineReference =
    nearTokens.some(vocabulary.linePronouns.has) && nearTokens.some(vocabulary.restrictionWords.has);
  const isBetweenLines = precedingLine && precedingLine !== lines.at(-1);
  if (vocabulary.wholeOfferCues.occursIn(nearTokens) || !precedingLine) return [];
  return isBetweenLines || (hasLineReference && lines.length > 1) ? [precedingLine] : [];
}

export function applyDiscount(offer, discount, vocabulary) {
  const { amount } = discount.token;
  const discountedLines = findDiscountedLines(discount, offer.lineItems, vocabulary);
  if (discount.kind === 'discountAmount') {
    const line = discountedLines[0] ?? offer.lineItems.findLast(({ index }) => index < discount.index);
    if (discount.per && line?.unitPrice > amount) line.unitPrice = new Big(line.unitPrice).minus(amount).toNumber();
    else offer.discountAmount = new Big(offer.discountAmount ?? 0).plus(amount).toNumber();
    return;
  }
  for (const line of discountedLines) line.discountPercent = amount;
  if (discountedLines.length > 0) return;
  const isSecondDiscount =
    offer.discountPercent !== amount &&
    discount.before.length <= 3 &&
    vocabulary.plainConjunctions.has(discount.before.at(-1));
  const isStacked = isSecondDiscount || [...discount.before, ...discount.after].some(vocabulary.stackingWords.has);
  if (isStacked) for (const line of offer.lineItems) line.discountPercent ??= offer.discountPercent;
  offer.discountPercent = amount;
}
