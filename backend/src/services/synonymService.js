import { tokenizeText } from '@roadlark/assistant';
import { assertFound, createHttpError, isUniqueViolation } from '../core/errors.js';
import { deleteSynonym, insertSynonym, listSynonyms, updateSynonym } from '../repositories/synonymRepository.js';

/** Terms that the assistant reads as the same words, such as "Süßwaren" and "suesswaren", are equal. */
function normalizeTerm(term) {
  const words = tokenizeText(term).filter(({ type }) => type !== 'symbol');
  if (words.length === 0) throw createHttpError(400, 'TERM_EMPTY', 'term must contain a letter or a digit');
  return words.map(({ value }) => value).join(' ');
}

async function changeSynonyms({ database, eventBus }, workspaceId, writeSynonym) {
  try {
    return await database.withWorkspace(workspaceId, async (transaction) => {
      const synonym = assertFound(await writeSynonym(transaction), 'synonym');
      await eventBus.publish(transaction, 'synonymsChanged');
      return synonym;
    });
  } catch (error) {
    throw isUniqueViolation(error) ? createHttpError(409, 'TERM_TAKEN', 'term already has a synonym') : error;
  }
}

export const getSynonyms = ({ database }, workspaceId) => database.withWorkspace(workspaceId, listSynonyms);

/** Updates the synonym `id`, or creates one without `id`. */
export function saveSynonym(dependencies, workspaceId, { id, ...fields }) {
  return changeSynonyms(dependencies, workspaceId, (transaction) => {
    const row = { ...fields, normalizedTerm: normalizeTerm(fields.term) };
    return id ? updateSynonym(transaction, id, row) : insertSynonym(transaction, row);
  });
}

export function removeSynonym(dependencies, workspaceId, id) {
  return changeSynonyms(dependencies, workspaceId, (transaction) => deleteSynonym(transaction, id));
}
