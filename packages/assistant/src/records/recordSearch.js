import { foldText } from '../language/tokens.js';

const MAX_SEARCH_TERMS = 10;

/** Returns `texts` in the form that record searches compare, in which "Müller", "Mueller" and "MULLER" are equal. */
export const buildSearchText = (texts) => foldText(texts.join('\n')).replace(/([aou])e+/g, '$1');

/** Returns the substrings that the search text of a matching record must all contain. */
export const parseSearchTerms = (query) =>
  buildSearchText([query]).split(/\s+/).filter(Boolean).slice(0, MAX_SEARCH_TERMS);
