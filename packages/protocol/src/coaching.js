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

export const roleplaySetupSchema = z.object({ persona: z.enum(ROLEPLAY_PERSONAS), goal: z.enum(ROLEPLAY_GOALS) });

export const sessionResultSchema = z.object({
  score: z.int().min(0).max(100).nullable(),
  tips: z.array(z.string()),
  summary: z.string().nullable(),
});
