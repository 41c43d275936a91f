import { z } from 'zod';

export const customerSummarySchema = z.object({ type: z.literal('customerSummary'), customer: z.string() });
