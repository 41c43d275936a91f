import { tokenizeText } from '@roadlark/assistant/language';
import { isLegalForm } from '@roadlark/assistant/language/names';

const MAX_PHRASE_COUNT = 100;
const RESERVED_PRODUCT_COUNT = 30;

/** Recognisers work best with one or two words, so a longer name gives its longest pair of adjacent words. */
function shortenName(name) {
  const words = tokenizeText(name)
    .filter(({ type, value }) => type === 'word' && value.length > 1 && !isLegalForm(value))
    .map(({ raw }) => raw);
  return words
    .map((_word, index) => words.slice(index, index + 2).join(' '))
    .reduce((longest, phrase) => (phrase.length > longest.length ? phrase : longest), '');
}

const listPhrases = (names) => [...new Set(names.slice(0, MAX_PHRASE_COUNT).map(shortenName))].filter(Boolean);

/** Returns up to 100 phrases that bias the recogniser. Earlier names take precedence. */
export function buildContextualStrings({ customer, product }) {
  const productPhrases = listPhrases(product);
  const customerCount = MAX_PHRASE_COUNT - Math.min(productPhrases.length, RESERVED_PRODUCT_COUNT);
  return [...listPhrases(customer).slice(0, customerCount), ...productPhrases].slice(0, MAX_PHRASE_COUNT);
}
