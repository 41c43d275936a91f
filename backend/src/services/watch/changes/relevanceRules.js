import { COMPANY_RULES } from './rules/companyRules.js';
import { PRICE_RULES } from './rules/priceRules.js';
import { DISCONTINUATION_RULES, LAUNCH_RULES } from './rules/productRules.js';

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

/** Company news that borrows the rules' vocabulary: vacancies, awards, charity, training, advice and disclaimers. */
export const OFF_TOPIC_PATTERN = compileTerms(`
  m w d, w m d, m f d, f m d, we re hiring, we are hiring, vacanc*, apprentice*, graduates, charity, donat*, sponsor*, volunteer*
  wins … (award|prize), webinar, how to, # (tips|ways|reasons), subject to change, wir suchen, stellenangebot*, azubi*
  auszubildende*, ausbildung*, absolvent*, lehrling*, spende, spenden*, spendet, gewinnt … (*preis|*preise|*award)
  # (tipps|gruende), ratgeber, vorbehalten`);
