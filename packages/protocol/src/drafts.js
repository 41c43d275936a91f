import { z } from 'zod';
import { LIMITS } from './limits.js';
import { dateTimeSchema, idSchema } from './primitives.js';
import { recordContentSchema } from './records.js';

/** `id` is stable across corrections and becomes the record's id, so saving twice files one record. */
export const draftRecordSchema = recordContentSchema.extend({
  id: idSchema,
  customer: recordContentSchema.shape.customer.nullable(),
  contactId: idSchema.nullish(),
  dictatedText: z.string().nullish(),
});

export const taskSuggestionSchema = z.object({
  id: idSchema,
  title: z.string().min(1).max(LIMITS.taskTitleLength),
  dueAt: dateTimeSchema.nullable(),
  customer: z.string().nullable(),
});

export const clientActionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('saveDraft'), acceptedTaskIds: z.array(idSchema) }),
  z.object({ type: z.literal('discardDraft') }),
  z.object({ type: z.literal('acceptTasks'), acceptedTaskIds: z.array(idSchema) }),
  z.object({ type: z.literal('switchScenario'), scenario: z.enum(['question', 'report', 'offer']) }),
]);
