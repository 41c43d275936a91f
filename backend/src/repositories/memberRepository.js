import { and, eq, isNotNull } from 'drizzle-orm';
import { members } from '../models/members.js';

/** The selection that becomes `request.auth`. */
export const AUTH_COLUMNS = {
  workspaceId: members.workspaceId,
  memberId: members.id,
  memberName: members.name,
  role: members.role,
  salesScope: members.salesScope,
};

const selectMembers = (transaction, condition) =>
  transaction
    .select()
    .from(members)
    .where(and(eq(members.workspaceId, transaction.workspaceId), condition));

export const listMembers = (transaction) => selectMembers(transaction).orderBy(members.name, members.id);

/** With `isLocked`, the member cannot be deactivated until `transaction` ends. */
export async function getMember(transaction, memberId, { isLocked = false } = {}) {
  const query = selectMembers(transaction, eq(members.id, memberId));
  const [member] = await (isLocked ? query.for('share') : query);
  return member;
}

export async function getMemberByEmail(transaction, email) {
  const [member] = await selectMembers(transaction, eq(members.email, email));
  return member;
}

/** Returns the active members with `email` and a password, from all workspaces. */
export function listSignInCandidates(database, email) {
  return database.withLookup('sign_in_email', email, (transaction) =>
    transaction
      .select()
      .from(members)
      .where(and(eq(members.email, email), eq(members.isActive, true), isNotNull(members.passwordHash)))
      .orderBy(members.createdAt),
  );
}

/** Returns the new member, or undefined when the workspace already has one with that email. */
export async function insertMember(transaction, fields) {
  const [member] = await transaction.insert(members).values(fields).onConflictDoNothing().returning();
  return member;
}

export async function updateMember(transaction, memberId, fields) {
  const [member] = await transaction.update(members).set(fields).where(eq(members.id, memberId)).returning();
  return member;
}
