import { z } from 'zod';
import { buildDataMessages, createObjectJsonSchema, createProseSchema } from './promptParts.js';

const MAX_HEADLINE_LENGTH = 120;
const MAX_SUMMARY_LENGTH = 320;

export const watchSummaryPrompt = {
  name: 'watch_summary',
  maxTokens: 200,
  jsonSchema: createObjectJsonSchema({
    headline: { type: 'string', maxLength: MAX_HEADLINE_LENGTH },
    summary: { type: 'string', maxLength: MAX_SUMMARY_LENGTH },
  }),
  replySchema: z.object({
    headline: z
      .string()
      .trim()
      .min(10)
      // A headline of the maximum length was cut by the server.
      .max(MAX_HEADLINE_LENGTH - 1)
      .regex(/^(?!.*(:\/\/|www\.))[^\n<>{}[\]*]+$/i),
    summary: createProseSchema(20, MAX_SUMMARY_LENGTH),
  }),
  buildMessages: ({ competitor, title, text }) =>
    buildDataMessages(
      [
        'You brief a salesperson on an announcement by "competitor". "title" and "text" are the announcement.',
        'Reply as {"headline": "...", "summary": "..."}. The headline says what changed in at most 12 words, in sentence case.',
        'The summary is one or two short sentences with the facts: what, where, from when, at what price.',
        'Use only what the announcement says. Copy nouns, names and numbers exactly. Calculate nothing and give no opinion.',
        'Write in the language of the announcement.',
      ],
      { competitor, title, text },
    ),
};
