import { COMPANY_RULES } from './rules/companyRules.js';
import { PRICE_RULES } from './rules/priceRules.js';
import { DISCONTINUATION_RULES, LAUNCH_RULES } from './rules/productRules.js';
import { CHANGE_TERMS, EDITORIAL_TERMS, OFF_TOPIC_TERMS, ROUTINE_TERMS } from './rules/topicTerms.js';

/**
 * Compiles regular expressions, separated by commas or line breaks, to one that matches whole words of folded text.
 * `*` continues a word, `#` is a number, and ` … ` skips up to eight words.
 */
function compileTerms(terms) {
  const alternatives = terms.trim().replace(/\s*[,\n]\s*/g, '|');
  const source = alternatives
    .replaceAll('*', '[a-z]{0,30}')
    .replaceAll(' … ', '(?: \\S+){0,8} ')
    .replaceAll('#', '[\\d.]{1,12}');
  return new RegExp(`(?:^| )(?:${source})(?= |$)`);
}

/** A sentence gets the category of the first rule whose `all` patterns match it and whose `unless` pattern does not. */
export const RELEVANCE_RULES = [...COMPANY_RULES, ...DISCONTINUATION_RULES, ...PRICE_RULES, ...LAUNCH_RULES].map(
  ({ category, all, unless }) => ({ category, all: all.map(compileTerms), unless: unless && compileTerms(unless) }),
);

export const OFF_TOPIC_PATTERN = compileTerms(OFF_TOPIC_TERMS);
export const EDITORIAL_PATTERN = compileTerms(EDITORIAL_TERMS);
export const ROUTINE_PATTERN = compileTerms(`${OFF_TOPIC_TERMS}, ${ROUTINE_TERMS}`);
export const CHANGE_PATTERN = compileTerms(CHANGE_TERMS);
