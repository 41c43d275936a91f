import { and, eq, gt, lte } from 'drizzle-orm';
import { members, passwordLinks, webSessions } from '../models/members.js';
import { AUTH_COLUMNS } from './memberRepository.js';

const isValidToken = (table, tokenHash, now) => and(eq(table.tokenHash, tokenHash), gt(table.expiresAt, now));
const isActiveOwner = (table) => and(eq(members.id, table.memberId), eq(members.isActive, true));

export async function upsertPasswordLink(transaction, link) {
  await transaction
    .insert(passwordLinks)
    .values(link)
    .onConflictDoUpdate({ target: passwordLinks.memberId, set: link });
}

export async function getPasswordLinkMember(transaction, tokenHash, now) {
  const [row] = await transaction
    .select({ member: members })
    .from(passwordLinks)
    .innerJoin(members, isActiveOwner(passwordLinks))
    .where(isValidToken(passwordLinks, tokenHash, now));
  return row?.member;
}

/** Deletes a valid link and returns it. Of concurrent callers, one receives it. */
export async function consumePasswordLink(transaction, tokenHash, now) {
  const [link] = await transaction
    .delete(passwordLinks)
    .where(isValidToken(passwordLinks, tokenHash, now))
    .returning();
  return link;
}

export async function insertWebSession(transaction, session, now) {
  await transaction
    .delete(webSessions)
    .where(and(eq(webSessions.memberId, session.memberId), lte(webSessions.expiresAt, now)));
  await transaction.insert(webSessions).values(session);
}

export async function getWebSessionAuth(transaction, tokenHash, now) {
  const [auth] = await transaction
    .select(AUTH_COLUMNS)
    .from(webSessions)
    .innerJoin(members, isActiveOwner(webSessions))
    .where(isValidToken(webSessions, tokenHash, now));
  return auth;
}

export async function deleteWebSession(transaction, tokenHash) {
  await transaction.delete(webSessions).where(eq(webSessions.tokenHash, tokenHash));
}

/** Deletes the web sessions and the password link of a member. */
export async function deleteWebCredentials(transaction, memberId) {
  await transaction.delete(webSessions).where(eq(webSessions.memberId, memberId));
  await transaction.delete(passwordLinks).where(eq(passwordLinks.memberId, memberId));
}
