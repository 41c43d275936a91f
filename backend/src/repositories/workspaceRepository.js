import { eq } from 'drizzle-orm';
import { logos, workspaces } from '../models/workspaces.js';

const isCurrentWorkspace = (transaction) => eq(workspaces.id, transaction.workspaceId);

export function listWorkspaces(database) {
  return database.withLookup('list_workspaces', 'on', (transaction) =>
    transaction.select().from(workspaces).orderBy(workspaces.createdAt),
  );
}

export async function getWorkspace(transaction) {
  const [workspace] = await transaction.select().from(workspaces).where(isCurrentWorkspace(transaction));
  return workspace;
}

/** Serializes the transactions that call it, without blocking inserts that reference the workspace. */
export async function lockWorkspace(transaction) {
  await transaction
    .select({ id: workspaces.id })
    .from(workspaces)
    .where(isCurrentWorkspace(transaction))
    .for('no key update');
}

export async function insertWorkspace(transaction, fields) {
  await transaction.insert(workspaces).values({ ...fields, id: transaction.workspaceId });
}

export async function updateWorkspace(transaction, fields) {
  await transaction.update(workspaces).set(fields).where(isCurrentWorkspace(transaction));
}

export async function getLogo(transaction) {
  const [logo] = await transaction.select().from(logos).where(eq(logos.workspaceId, transaction.workspaceId));
  return logo;
}

export async function upsertLogo(transaction, logo) {
  await transaction.insert(logos).values(logo).onConflictDoUpdate({ target: logos.workspaceId, set: logo });
}

export async function deleteLogo(transaction) {
  await transaction.delete(logos).where(eq(logos.workspaceId, transaction.workspaceId));
}
