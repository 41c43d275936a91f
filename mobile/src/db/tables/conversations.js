import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const conversations = sqliteTable(
  'conversations',
  { id: text().primaryKey(), title: text().notNull(), context: text({ mode: 'json' }), updatedAt: text().notNull() },
  (table) => [index('conversations_updated_at').on(table.updatedAt)],
);

export const messages = sqliteTable(
  'messages',
  {
    sequence: integer().primaryKey(),
    id: text().notNull().unique('messages_id'),
    sessionId: text().notNull(),
    role: text({ enum: ['user', 'assistant'] }).notNull(),
    // Empty while the message is a recording that awaits its transcript.
    text: text().notNull(),
    scenario: text().notNull(),
    lang: text().notNull(),
    createdAt: text().notNull(),
    // The workspace and member that the turn belongs to; null in demo mode.
    ownerKey: text(),
    // Columns of a user message.
    status: text({ enum: ['queued', 'answered', 'failed'] }),
    errorCode: text(),
    inputMode: text(),
    timeZone: text(),
    // The draft that a delayed recording continues; empty if none was open. Null for any other message.
    draftId: text(),
    // Columns of an assistant message.
    replyTo: text().unique('messages_reply_to'),
    attachments: text({ mode: 'json' }),
    interpretation: text({ mode: 'json' }),
  },
  (table) => [index('messages_session').on(table.sessionId, table.role), index('messages_status').on(table.status)],
);

/** The audio of a recording, deleted in the transaction that stores its transcript. */
export const audioChunks = sqliteTable(
  'audio_chunks',
  {
    messageId: text().notNull(),
    chunkIndex: integer().notNull(),
    sampleRate: integer().notNull(),
    audioBase64: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.messageId, table.chunkIndex] })],
);
