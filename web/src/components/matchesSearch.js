import { foldText } from '@roadlark/assistant/language';

/** Returns whether one of `texts` contains `search`, ignoring case and diacritics. */
export function matchesSearch(texts, search) {
  const foldedSearch = foldText(search.trim());
  return !foldedSearch || texts.some((text) => foldText(text).includes(foldedSearch));
}
