import { z } from 'zod';
import { attachmentSchema } from './attachments.js';
import { contextSchema } from './clientEvents.js';
import { SIGNAL_TYPES, sessionResultSchema } from './coaching.js';
import { clientActionSchema, draftRecordSchema, taskSuggestionSchema } from './drafts.js';
import { LIMITS } from './limits.js';
import { currencySchema, dateSchema, idSchema } from './primitives.js';
import { workspaceProfileSchema } from './session.js';
import { watchItemSchema } from './watch.js';

/** What an answer was computed from. `summary` states measure, filters and dates in the answer's language. */
const interpretationSchema = z.object({
  summary: z.string(),
  measures: z.array(z.string()),
  filters: z.array(z.object({ field: z.string(), values: z.array(z.string()), isExcluded: z.boolean() })),
  startDate: dateSchema.nullable(),
  endDate: dateSchema.nullable(),
  newestDataDate: dateSchema.nullable(),
  currency: currencySchema,
});

const defineEvent = (type, fields) => z.object({ type: z.literal(type), replyTo: idSchema.nullable(), ...fields });

export const serverEventSchema = z.discriminatedUnion('type', [
  defineEvent('transcript', { text: z.string() }),
  defineEvent('assistant_delta', { text: z.string() }),
  defineEvent('draft_record', { record: draftRecordSchema }),
  defineEvent('task_suggestion', { task: taskSuggestionSchema }),
  defineEvent('hint', { text: z.string().max(LIMITS.hintLength), signalType: z.enum(SIGNAL_TYPES) }),
  defineEvent('assistant_done', {
    outcome: z.enum(['answered', 'clarify', 'unsupported']),
    text: z.string(),
    speechText: z.string(),
    interpretation: interpretationSchema.nullable(),
    attachments: z.array(attachmentSchema),
    context: contextSchema,
    clientAction: clientActionSchema.optional(),
    sessionResult: sessionResultSchema.optional(),
  }),
  defineEvent('error', { code: z.string(), message: z.string() }),
  defineEvent('watch_item', { item: watchItemSchema }),
  defineEvent('workspace_updated', { workspace: workspaceProfileSchema }),
]);

export const isTerminalEvent = ({ type }) => type === 'assistant_done' || type === 'error';
