import Big from 'big.js';
import { isSameNoun } from './itemWords.js';
import { MAX_SMALL_PRICE } from './readPriceMode.js';

const MIN_LARGE_PRICE = 2000;

/** Returns `total` ÷ `quantity` if that is a whole number of cents, else null. */
function divideExactly(total, quantity) {
  const unitPrice = new Big(total).div(quantity).round(2);
  return unitPrice.times(quantity).eq(total) ? unitPrice.toNumber() : null;
}

/** Returns the fields that give `line` the total `amount`: a unit price if it is exact, else a lump sum. */
export function priceAsTotal(line, amount) {
  const unitPrice = divideExactly(amount, line.quantity);
  if (unitPrice !== null) return { unitPrice };
  return {
    description: [line.quantity, line.unit, line.description].filter(Boolean).join(' '),
    quantity: 1,
    unit: null,
    unitPrice: amount,
  };
}

/** Returns whether "the pair" or "das Set" after the price stands for all items of `line`. */
function isGroupPrice({ quantity, sourceTokens }, { per, before }, vocabulary) {
  if (!per?.noun || sourceTokens.some((token) => isSameNoun(token, per.noun) || token.value.includes(per.noun.value)))
    return false;
  if (vocabulary.pairWords.has(per.noun)) return quantity === 2;
  return vocabulary.setWords.has(per.noun) && vocabulary.purposePrepositions.has(before.at(-1));
}

/** Returns the price fields of `line`. `priceOptions` replaces the price if two readings are plausible. */
export function readPriceFields(line, price, vocabulary) {
  const { amount, alternativeAmount, currency } = price.token;
  if (alternativeAmount && (currency || (line.quantity ?? 1) < 10 || price.mode === 'total'))
    return { priceOptions: [amount, alternativeAmount] };
  const isSmallPrice = amount < MAX_SMALL_PRICE && (!Number.isInteger(amount) || amount <= line.quantity);
  const isAmbiguous = price.mode === 'ambiguous' && line.quantity > 1 && !isSmallPrice;
  const isLargeOrder = amount >= MIN_LARGE_PRICE && line.quantity >= 10;
  const isConflicting = price.mode === 'conflicting' && line.quantity > 1;
  if (isConflicting || (isAmbiguous && vocabulary.lang === 'de' && !isLargeOrder))
    return { priceOptions: [amount, divideExactly(amount, line.quantity)].filter(Boolean) };
  if (line.quantity && (price.mode === 'total' || isAmbiguous || isGroupPrice(line, price, vocabulary)))
    return priceAsTotal(line, amount);
  return { unitPrice: new Big(amount).div(price.per?.divisor ?? 1).toNumber() };
}
