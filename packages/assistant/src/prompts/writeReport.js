import { z } from 'zod';
import { LANGUAGE_NAMES, buildDataMessages, createObjectJsonSchema } from './promptParts.js';

const MAX_SECTION_LENGTH = 1000;
const MAX_PHRASE_LENGTH = 140;
const MAX_UNIT_LENGTH = 40;
const MAX_ENTRY_COUNT = 10;

const createStringJsonSchema = (maxLength) => ({ type: 'string', maxLength });
const allowNull = (jsonSchema) => ({ anyOf: [jsonSchema, { type: 'null' }] });
const createListJsonSchema = (properties) => ({
  type: 'array',
  maxItems: MAX_ENTRY_COUNT,
  items: createObjectJsonSchema(properties),
});

const sectionJsonSchema = createStringJsonSchema(MAX_SECTION_LENGTH);
const phraseJsonSchema = createStringJsonSchema(MAX_PHRASE_LENGTH);
// A section that reaches the length limit was cut off by the model server.
const sectionSchema = z
  .string()
  .trim()
  .max(MAX_SECTION_LENGTH - 2);
const phraseSchema = z.string().trim().max(MAX_PHRASE_LENGTH);

export const writeReportPrompt = {
  name: 'write_report',
  maxTokens: 900,
  jsonSchema: createObjectJsonSchema({
    customer: allowNull(phraseJsonSchema),
    discussed: sectionJsonSchema,
    competitors: sectionJsonSchema,
    nextSteps: sectionJsonSchema,
    tasks: createListJsonSchema({ title: phraseJsonSchema, dueText: allowNull(phraseJsonSchema) }),
    lineItems: createListJsonSchema({
      description: phraseJsonSchema,
      quantity: { type: 'number' },
      unit: allowNull(createStringJsonSchema(MAX_UNIT_LENGTH)),
      unitPrice: allowNull({ type: 'number' }),
    }),
  }),
  replySchema: z.object({
    customer: phraseSchema.nullable(),
    discussed: sectionSchema,
    competitors: sectionSchema,
    nextSteps: sectionSchema,
    tasks: z.array(z.object({ title: phraseSchema.min(1), dueText: phraseSchema.nullable() })).max(MAX_ENTRY_COUNT),
    lineItems: z
      .array(
        z.object({
          description: phraseSchema.min(1),
          quantity: z.number().positive(),
          unit: z.string().max(MAX_UNIT_LENGTH).nullable(),
          unitPrice: z.number().min(0).nullable(),
        }),
      )
      .max(MAX_ENTRY_COUNT),
  }),
  buildMessages: ({ type, lang, dictation }) =>
    buildDataMessages(
      [
        `"dictation" is what a field salesperson said for ${type === 'offer' ? 'an offer' : 'a visit report'}. Reply with these fields.`,
        '"customer": the name of the customer company exactly as dictated, or null. A competitor is not the customer.',
        '"discussed", "competitors", "nextSteps": concise business prose, or "" if nothing was said about it.',
        'Keep every fact, name, figure and date. Add none and calculate none. After a self-correction keep only the corrected value.',
        `"tasks": what the salesperson still has to do; not what is finished, negated or the customer's to do.`,
        'Each has a short "title" and "dueText", the dictated words that say when it is due, or null.',
        '"lineItems": for an offer, each item with "description", "quantity", "unit" and the dictated "unitPrice" or null; else [].',
        `Write in ${LANGUAGE_NAMES[lang]}.`,
      ],
      { dictation },
    ),
};
