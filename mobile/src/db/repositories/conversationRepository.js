import { and, desc, eq, inArray, sql } from 'drizzle-orm/sql';
import { alias } from 'drizzle-orm/sqlite-core';
import { audioChunks, conversations, messages } from '../tables/conversations';

const MAX_TITLE_LENGTH = 120;
const replies = alias(messages, 'replies');

/** Returns the newest `limit` turns of a conversation as `{ message, reply }`, newest first. */
export function listTurns(database, { sessionId, limit }) {
  return database
    .select({ message: messages, reply: replies })
    .from(messages)
    .leftJoin(replies, eq(replies.replyTo, messages.id))
    .where(and(eq(messages.sessionId, sessionId), eq(messages.role, 'user')))
    .orderBy(desc(messages.sequence))
    .limit(limit);
}

export function listQueuedMessages(database) {
  return database.select().from(messages).where(eq(messages.status, 'queued')).orderBy(messages.sequence);
}

export function listConversations(database, { limit }) {
  const { id, title, updatedAt } = conversations;
  return database.select({ id, title, updatedAt }).from(conversations).orderBy(desc(updatedAt)).limit(limit);
}

export async function findConversation(database, sessionId) {
  const [conversation] = await database.select().from(conversations).where(eq(conversations.id, sessionId));
  return conversation ?? null;
}

/** The first message that has text gives the conversation its title. */
export async function upsertConversation(transaction, { sessionId, text, createdAt }) {
  const set = {
    title: sql`coalesce(nullif(${conversations.title}, ''), excluded.title)`,
    updatedAt: sql`max(${conversations.updatedAt}, excluded.updated_at)`,
  };
  await transaction
    .insert(conversations)
    .values({ id: sessionId, title: text.slice(0, MAX_TITLE_LENGTH), updatedAt: createdAt })
    .onConflictDoUpdate({ target: conversations.id, set });
}

async function writeUserMessage(transaction, message, status) {
  await transaction.insert(messages).values({ ...message, role: 'user', status });
  await upsertConversation(transaction, message);
}

export function insertUserMessage(database, message) {
  return database.transaction((transaction) => writeUserMessage(transaction, message, 'queued'));
}

export function insertAnsweredTurn(database, message, reply) {
  return database.transaction(async (transaction) => {
    await writeUserMessage(transaction, message, 'answered');
    await transaction.insert(messages).values({ ...reply, role: 'assistant' });
  });
}

/** Returns false when no message has `messageId`. */
export async function updateMessageStatus(database, messageId, status, errorCode = null) {
  const rows = await database
    .update(messages)
    .set({ status, errorCode })
    .where(eq(messages.id, messageId))
    .returning({ id: messages.id });
  return rows.length > 0;
}

/** Stores `reply`, the status of its question and the new `context` atomically, so a question is answered once. */
export function insertReply(database, reply, context) {
  return database.transaction(async (transaction) => {
    if (!(await updateMessageStatus(transaction, reply.replyTo, 'answered'))) return;
    await transaction.insert(messages).values({ ...reply, role: 'assistant' });
    if (context) await transaction.update(conversations).set({ context }).where(eq(conversations.id, reply.sessionId));
  });
}

export async function clearConversationContexts(database) {
  await database.update(conversations).set({ context: null });
}

/** Deletes the messages that match `condition` with their audio, and returns the `sessionId` of each. */
export async function deleteMessages(transaction, condition) {
  const messageIds = transaction.select({ id: messages.id }).from(messages).where(condition);
  await transaction.delete(audioChunks).where(inArray(audioChunks.messageId, messageIds));
  const rows = await transaction.delete(messages).where(condition).returning({ sessionId: messages.sessionId });
  return rows.map(({ sessionId }) => sessionId);
}

export function deleteConversation(database, sessionId) {
  return database.transaction(async (transaction) => {
    await deleteMessages(transaction, eq(messages.sessionId, sessionId));
    await transaction.delete(conversations).where(eq(conversations.id, sessionId));
  });
}
