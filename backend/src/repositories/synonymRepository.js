import { eq } from 'drizzle-orm';
import { synonyms } from '../models/synonyms.js';

const SYNONYM_COLUMNS = { id: synonyms.id, term: synonyms.term, field: synonyms.field, value: synonyms.value };

export function listSynonyms(transaction) {
  return transaction
    .select(SYNONYM_COLUMNS)
    .from(synonyms)
    .where(eq(synonyms.workspaceId, transaction.workspaceId))
    .orderBy(synonyms.normalizedTerm);
}

export async function insertSynonym(transaction, fields) {
  const [synonym] = await transaction.insert(synonyms).values(fields).returning(SYNONYM_COLUMNS);
  return synonym;
}

export async function updateSynonym(transaction, id, fields) {
  const [synonym] = await transaction
    .update(synonyms)
    .set(fields)
    .where(eq(synonyms.id, id))
    .returning(SYNONYM_COLUMNS);
  return synonym;
}

export async function deleteSynonym(transaction, id) {
  const [synonym] = await transaction.delete(synonyms).where(eq(synonyms.id, id)).returning(SYNONYM_COLUMNS);
  return synonym;
}
