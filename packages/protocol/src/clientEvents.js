import { z } from 'zod';
import { roleplaySetupSchema } from './coaching.js';
import { CONSENT_CATEGORIES, SCENARIOS, getMissingConsents } from './consent.js';
import { sharedContactSchema } from './contacts.js';
import { RoadlarkError, parseInput } from './errors.js';
import { LIMITS } from './limits.js';
import { dateTimeSchema, idSchema, languageSchema } from './primitives.js';
import { timeZoneSchema } from './timeZones.js';

/** Each feature owns one key of `context` and validates its value before use. */
export const contextSchema = z.record(z.string(), z.unknown());

const commonFields = {
  id: idSchema,
  sessionId: idSchema,
  scenario: z.enum(SCENARIOS),
  lang: languageSchema,
  consents: z.array(z.enum(CONSENT_CATEGORIES)).max(20).default([]),
  createdAt: dateTimeSchema,
  timeZone: timeZoneSchema,
  context: contextSchema.nullish(),
  roleplay: roleplaySetupSchema.nullish(),
};

const clientEventSchema = z.discriminatedUnion('type', [
  z.object({
    ...commonFields,
    type: z.literal('user_text'),
    text: z.string().trim().min(1),
    inputMode: z.enum(['text', 'voice']),
    contacts: z.array(sharedContactSchema).max(LIMITS.contactsPerTurn).optional(),
  }),
  z.object({
    ...commonFields,
    type: z.literal('audio_chunk'),
    chunkIndex: z.int().min(0),
    sampleRate: z.int().min(8000).max(96_000),
    audioBase64: z.base64(),
    isFinal: z.boolean(),
  }),
  z.object({ ...commonFields, type: z.literal('cancel'), replyTo: idSchema }),
  z.object({ ...commonFields, type: z.literal('session_end') }),
]);

/** Returns the validated event. Throws `LIMIT_EXCEEDED`, `VALIDATION_FAILED` or `CONSENT_REQUIRED`. */
export function parseClientEvent(input) {
  const event = parseInput(clientEventSchema, input);
  if (event.text?.length > LIMITS.turnTextLength) {
    const message = `text must have at most ${LIMITS.turnTextLength} characters; received ${event.text.length}`;
    throw new RoadlarkError('LIMIT_EXCEEDED', message, { limit: 'turnTextLength' });
  }
  const missingConsents = getMissingConsents(event, event.consents);
  if (missingConsents.length > 0) {
    const message = `consents must include ${missingConsents.join(', ')}`;
    throw new RoadlarkError('CONSENT_REQUIRED', message, { missingConsents });
  }
  return event;
}
