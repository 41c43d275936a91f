import { MAX_ROLEPLAY_TURN_COUNT, idSchema, roleplaySetupSchema } from '@roadlark/protocol';
import { z } from 'zod';
import { MAX_QUOTE_LENGTH, MAX_TURN_TEXT_LENGTH } from './analyzeTurn.js';
import { FAULTS, SKILLS } from './moves.js';
import { MAX_STEM_COUNT, STEM_LENGTH } from './turnForm.js';

const MAX_REPLY_LENGTH = 900;

const DEFAULT_SETUP = { persona: 'scepticalBuyer', goal: 'bookMeeting' };
const listIndexSchema = z.int().min(0).max(2);

const turnSchema = z.object({
  text: z.string().max(MAX_TURN_TEXT_LENGTH),
  stems: z.array(z.string().max(STEM_LENGTH)).max(MAX_STEM_COUNT),
  moves: z.partialRecord(z.enum([...SKILLS, ...FAULTS]), z.string().max(MAX_QUOTE_LENGTH)),
  reply: z.string().max(MAX_REPLY_LENGTH),
});

const roleplayStateSchema = roleplaySetupSchema.extend({
  sessionId: idSchema,
  turns: z.array(turnSchema).max(MAX_ROLEPLAY_TURN_COUNT),
  concernIndexes: z.array(listIndexSchema).max(3),
  handledObjectionCount: z.int().min(0).max(3),
  isObjectionOpen: z.boolean(),
});

/** Returns the state in `context`, or a new one if it is invalid or belongs to another session or set-up. */
export function readRoleplayState({ context, event }) {
  const { data: state } = roleplayStateSchema.safeParse(context.coaching);
  const { persona, goal } = event.roleplay ?? state ?? DEFAULT_SETUP;
  if (state?.sessionId === event.sessionId && state.persona === persona && state.goal === goal) return state;
  return {
    persona,
    goal,
    sessionId: event.sessionId,
    turns: [],
    concernIndexes: [],
    handledObjectionCount: 0,
    // With this goal the opening line is already the price objection.
    isObjectionOpen: goal === 'defendPrice',
  };
}
