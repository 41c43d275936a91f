import { z } from 'zod';
import { LANGUAGE_NAMES, buildDataMessages, createObjectJsonSchema, createProseSchema } from './promptParts.js';

const MAX_ADVICE_LENGTH = 240;
const GOAL_DESCRIPTIONS = {
  bookMeeting: 'book a meeting',
  discoverNeeds: "discover the customer's needs",
  defendPrice: 'defend the price',
  closeDeal: 'close the deal',
};

export const roleplayTipsPrompt = {
  name: 'roleplay_tips',
  maxTokens: 320,
  jsonSchema: createObjectJsonSchema({
    advice: { type: 'array', maxItems: 3, items: { type: 'string', maxLength: MAX_ADVICE_LENGTH } },
  }),
  replySchema: z.object({
    advice: z
      .array(createProseSchema(20, MAX_ADVICE_LENGTH))
      .refine((items) => items.length === 3 && new Set(items).size === 3, 'expected three different items'),
  }),
  buildMessages: ({ lang, goal, tips }) =>
    buildDataMessages(
      [
        `You are a sales coach. A learner practised a conversation with the goal to ${GOAL_DESCRIPTIONS[goal]}.`,
        'Each of the three "tips" has a "quote" of the learner and the standard "advice" for it.',
        'Reply as {"advice": ["...", "...", "..."]}: in the same order, each advice adapted to its quote, in at most two sentences.',
        `Keep its meaning, address the learner and do not repeat the quote. Write in ${LANGUAGE_NAMES[lang]}.`,
      ],
      { tips },
    ),
};
