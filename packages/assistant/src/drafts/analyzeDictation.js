import { splitClauses } from './clauses/splitClauses.js';
import { markCustomers } from './customers/markCustomers.js';
import { mergeItemNames } from './offers/mergeItemNames.js';
import { findTasks } from './tasks/findTasks.js';
import { applyCorrections } from './text/applyCorrections.js';
import { markAmounts } from './text/markAmounts.js';
import { normalizeDialect } from './text/normalizeDialect.js';
import { restoreCapitals } from './text/restoreCapitals.js';
import { tokenizeDictation } from './text/tokenizeDictation.js';
import { markTimes } from './time/markTimes.js';

/** Returns the `{ tokens, vocabulary }` of `text` with each value merged into one token; customers only with a `catalog`. */
export function readValues(text, { lang, today, type, catalog, isSpoken }) {
  const { tokens: words, vocabulary } = tokenizeDictation(text, lang);
  const namedTokens = catalog ? markCustomers(words, { vocabulary, catalog, isSpoken }) : words;
  const datedTokens = markTimes(normalizeDialect(namedTokens, vocabulary), { vocabulary, today, type });
  return { tokens: mergeItemNames(markAmounts(datedTokens, vocabulary), vocabulary), vocabulary };
}

/** Returns the `{ tokens, clauses, tasks, taskClauses, vocabulary }` of `text` after its self-corrections. */
export function analyzeDictation(text, options) {
  const { tokens: spokenTokens, vocabulary } = readValues(text, options);
  const tokens = applyCorrections(spokenTokens, vocabulary, options.type);
  const clauses = splitClauses(tokens, vocabulary);
  restoreCapitals(clauses, { vocabulary, catalog: options.catalog });
  const tasks = findTasks(clauses, { vocabulary, type: options.type });
  return { tokens, clauses, tasks, taskClauses: new Set(tasks.flatMap((task) => task.clauses)), vocabulary };
}
