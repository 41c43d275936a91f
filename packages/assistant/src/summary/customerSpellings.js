import { getCatalogNameIndex } from '../language/names/index.js';
import { isOptionalWord, splitName } from '../language/names/nameWords.js';
import { foldText } from '../language/tokens.js';

const listRequiredWords = (name) => splitName(name).filter((word) => !isOptionalWord(word));
const containsWords = (words, otherWords) => otherWords.every((word) => words.includes(word));

function listNamesWithWords(words, names, catalog) {
  const catalogEntries = getCatalogNameIndex(catalog, 'customer').entriesByTerm.get(words[0]) ?? [];
  return [...names, ...catalogEntries.map(({ value }) => value)]
    .map(listRequiredWords)
    .filter((nameWords) => containsWords(nameWords, words));
}

/**
 * Returns those of `names` that mean `customer`: the same words apart from case and legal form, or a short form that
 * fits no other known name. Two customers of the workspace, which `catalog.customerCities` lists, are never the same.
 */
export function listCustomerSpellings(customer, names, catalog) {
  const words = listRequiredWords(customer);
  const candidates = names.filter((name) => {
    const foldedName = foldText(name).replace(/'/g, '');
    return name === customer || words.some((word) => foldedName.includes(word));
  });
  return candidates.filter((name) => {
    if (name === customer) return true;
    if (catalog.customerCities.has(name) && catalog.customerCities.has(customer)) return false;
    const [shortWords, longWords] = [words, listRequiredWords(name)].sort((left, right) => left.length - right.length);
    if (shortWords.length === 0 || !containsWords(longWords, shortWords)) return false;
    return (
      shortWords.length === longWords.length ||
      listNamesWithWords(shortWords, candidates, catalog).every((nameWords) => containsWords(longWords, nameWords))
    );
  });
}
