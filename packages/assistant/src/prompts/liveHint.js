import { z } from 'zod';
import { LANGUAGE_NAMES, buildDataMessages, createObjectJsonSchema, createProseSchema } from './promptParts.js';

const MAX_ADVICE_LENGTH = 75;
const MAX_UTTERANCE_LENGTH = 600;

export const liveHintPrompt = {
  name: 'live_hint',
  maxTokens: 60,
  jsonSchema: createObjectJsonSchema({ advice: { type: 'string', maxLength: MAX_ADVICE_LENGTH } }),
  replySchema: z.object({ advice: createProseSchema(10, MAX_ADVICE_LENGTH) }),
  buildMessages: ({ lang, utterance, signalType, advice }) =>
    buildDataMessages(
      [
        'You coach a salesperson during a call. They can only glance at the screen.',
        '"customerSaid" is what the customer just said, "signal" is its kind, and "standardAdvice" is the usual response.',
        `Reply as {"advice": "..."}: the standard advice adapted to the customer's words, as one instruction of at most 10 words.`,
        `Invent no figures and never suggest giving a discount. Write in ${LANGUAGE_NAMES[lang]}.`,
      ],
      { customerSaid: utterance.slice(-MAX_UTTERANCE_LENGTH), signal: signalType, standardAdvice: advice },
    ),
};
