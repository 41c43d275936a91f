// A recording is a user message with empty text and rows in `audioChunks`.
import { and, eq, gte, inArray, ne } from 'drizzle-orm/sql';
import { audioChunks, conversations, messages } from '../tables/conversations';
import { deleteMessages, upsertConversation } from './conversationRepository';

const matchRecordings = (condition) =>
  and(inArray(messages.status, ['queued', 'failed']), eq(messages.text, ''), condition);
const matchRecording = (messageId) => matchRecordings(eq(messages.id, messageId));

export const countRecordings = (database) => database.$count(messages, matchRecordings());

/** Does nothing once the recording has been deleted. */
export function insertAudioChunks(database, messageId, chunks) {
  return database.transaction(async (transaction) => {
    if ((await transaction.$count(messages, matchRecording(messageId))) === 0) return;
    await transaction.insert(audioChunks).values(chunks.map((chunk) => ({ ...chunk, messageId })));
  });
}

export function listAudioChunks(database, messageId, { startIndex, limit }) {
  const { chunkIndex, sampleRate, audioBase64 } = audioChunks;
  return database
    .select({ chunkIndex, sampleRate, audioBase64 })
    .from(audioChunks)
    .where(and(eq(audioChunks.messageId, messageId), gte(chunkIndex, startIndex)))
    .orderBy(chunkIndex)
    .limit(limit);
}

/** Replaces the audio by `text` atomically. Returns the message, or undefined if the recording has been deleted. */
export function storeTranscript(database, messageId, text) {
  return database.transaction(async (transaction) => {
    const [message] = await transaction.update(messages).set({ text }).where(matchRecording(messageId)).returning();
    await transaction.delete(audioChunks).where(eq(audioChunks.messageId, messageId));
    if (message) await upsertConversation(transaction, message);
    return message;
  });
}

export async function setDraftId(database, messageId, draftId) {
  await database.update(messages).set({ draftId }).where(matchRecording(messageId));
}

export async function replaceDraftId(database, previousDraftId, draftId) {
  await database
    .update(messages)
    .set({ draftId })
    .where(matchRecordings(eq(messages.draftId, previousDraftId)));
}

/** Deletes the recording `messageId`, or all except those of `keptOwnerKey`, and any conversation left empty. */
export function deleteRecordings(database, { messageId, keptOwnerKey }) {
  const ownerCondition = keptOwnerKey ? ne(messages.ownerKey, keptOwnerKey) : undefined;
  const condition = messageId ? matchRecording(messageId) : matchRecordings(ownerCondition);
  return database.transaction(async (transaction) => {
    for (const sessionId of await deleteMessages(transaction, condition)) {
      if ((await transaction.$count(messages, eq(messages.sessionId, sessionId))) === 0)
        await transaction.delete(conversations).where(eq(conversations.id, sessionId));
    }
  });
}
