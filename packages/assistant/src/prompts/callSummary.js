import { z } from 'zod';
import { LANGUAGE_NAMES, buildDataMessages, createObjectJsonSchema, createProseSchema } from './promptParts.js';

const MAX_SUMMARY_LENGTH = 600;

export const callSummaryPrompt = {
  name: 'call_summary',
  maxTokens: 260,
  jsonSchema: createObjectJsonSchema({ summary: { type: 'string', maxLength: MAX_SUMMARY_LENGTH } }),
  replySchema: z.object({ summary: createProseSchema(20, MAX_SUMMARY_LENGTH) }),
  buildMessages: ({ lang, excerpts }) =>
    buildDataMessages(
      [
        'You summarise a sales call for the salesperson. "excerpts" are its important sentences, from either speaker.',
        `Reply as {"summary": "..."}: two or three sentences on the customer's objections and the agreed next steps.`,
        `Use only what the excerpts say, keep their terms and quote nobody. Write in ${LANGUAGE_NAMES[lang]}.`,
      ],
      { excerpts },
    ),
};
