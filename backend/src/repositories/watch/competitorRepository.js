import { and, eq, sql } from 'drizzle-orm';
import { competitors } from '../../models/watch.js';

const COLUMNS = { id: competitors.id, name: competitors.name, keywords: competitors.keywords };

const matchCompetitors = (transaction, id) =>
  and(eq(competitors.workspaceId, transaction.workspaceId), id && eq(competitors.id, id));

export function listCompetitors(transaction) {
  const query = transaction.select(COLUMNS).from(competitors).where(matchCompetitors(transaction));
  return query.orderBy(sql`lower(${competitors.name})`);
}

/** Returns the competitor and locks it until the commit, which serializes the changes to its sources and items. */
export async function lockCompetitor(transaction, id) {
  const query = transaction.select(COLUMNS).from(competitors).where(matchCompetitors(transaction, id));
  const [competitor] = await query.for('no key update');
  return competitor;
}

export async function insertCompetitor(transaction, fields) {
  const [competitor] = await transaction.insert(competitors).values(fields).returning(COLUMNS);
  return competitor;
}

export async function updateCompetitor(transaction, id, fields) {
  const query = transaction.update(competitors).set(fields).where(matchCompetitors(transaction, id));
  const [competitor] = await query.returning(COLUMNS);
  return competitor;
}

export async function deleteCompetitor(transaction, id) {
  await transaction.delete(competitors).where(matchCompetitors(transaction, id));
}
