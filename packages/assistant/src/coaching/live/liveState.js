import { LIMITS, SIGNAL_TYPES, idSchema, taskSuggestionSchema } from '@roadlark/protocol';
import { z } from 'zod';
import { SIGNAL_RULES } from './signalRules.js';

export const MAX_HINT_COUNT = 200;
export const MAX_TASK_COUNT = 12;
export const MAX_EXCERPT_COUNT = 20;
export const MAX_EXCERPT_LENGTH = 240;

const TOPICS = [...new Set(Object.values(SIGNAL_RULES).flatMap((rules) => rules.map(([topic]) => topic)))];

/** `excerpts` holds the utterances with a signal or a task, and only while a language model is to summarise them. */
const liveStateSchema = z.object({
  sessionId: idSchema,
  hasSpeech: z.boolean(),
  hints: z.array(z.object({ text: z.string().max(LIMITS.hintLength), shownAtMs: z.number() })).max(MAX_HINT_COUNT),
  signals: z.array(z.object({ signalType: z.enum(SIGNAL_TYPES), topic: z.enum(TOPICS) })).max(TOPICS.length),
  tasks: z.array(taskSuggestionSchema).max(MAX_TASK_COUNT),
  excerpts: z.array(z.string().max(MAX_EXCERPT_LENGTH)).max(MAX_EXCERPT_COUNT),
});

/** Returns the state in `context`, or a new one if it is invalid or belongs to another session. */
export function readLiveState({ context, event: { sessionId } }) {
  const { data: state } = liveStateSchema.safeParse(context.coaching);
  if (state?.sessionId === sessionId) return state;
  return { sessionId, hasSpeech: false, hints: [], signals: [], tasks: [], excerpts: [] };
}
