import { z } from 'zod';

export const SIGNAL_TYPES = ['price', 'competitor', 'timing', 'authority', 'need', 'trust', 'buyingSignal'];
export const ROLEPLAY_PERSONAS = [
  'scepticalBuyer',
  'priceNegotiator',
  'busyGatekeeper',
  'competitorLoyalist',
  'upsetCustomer',
];
export const ROLEPLAY_GOALS = ['bookMeeting', 'discoverNeeds', 'defendPrice', 'closeDeal'];
export const SCORE_PARTS = ['discovery', 'listening', 'objectionHandling', 'value', 'nextStep'];
export const MAX_ROLEPLAY_TURN_COUNT = 24;

export const roleplaySetupSchema = z.object({ persona: z.enum(ROLEPLAY_PERSONAS), goal: z.enum(ROLEPLAY_GOALS) });

const scoreSchema = z.int().min(0).max(100);

/**
 * A roleplay has `score`, `scoreParts`, `isGoalReached` and three `tips`. A live session has `objections` and
 * `nextSteps`. A session without speech has a null `score` and a null `summary`.
 */
export const sessionResultSchema = z.object({
  score: scoreSchema.nullable(),
  tips: z.array(z.string()),
  summary: z.string().nullable(),
  scoreParts: z.record(z.enum(SCORE_PARTS), scoreSchema).optional(),
  isGoalReached: z.boolean().optional(),
  objections: z.array(z.object({ signalType: z.enum(SIGNAL_TYPES), text: z.string() })).optional(),
  nextSteps: z.array(z.string()).optional(),
});

const modelServerStatusSchema = z.object({
  status: z.enum([
    'notConfigured',
    'available',
    'loading',
    'unauthorized',
    'modelMissing',
    'invalidReply',
    'unreachable',
    'tlsFailed',
  ]),
  host: z.string().nullable(),
  model: z.string().nullable(),
  latencyMs: z.int().nullable(),
});

export const modelStatusSchema = z.object({
  languageModel: modelServerStatusSchema,
  transcription: modelServerStatusSchema,
});
