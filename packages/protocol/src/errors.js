import { z } from 'zod';

/** An error whose `code` is stable; screens translate the code and never show `message`. */
export class RoadlarkError extends Error {
  constructor(code, message, details = null) {
    super(message);
    this.name = 'RoadlarkError';
    this.code = code;
    this.details = details;
  }
}

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    details: z.unknown().optional(),
    requestId: z.string().nullish(),
  }),
});

/** Returns `input` parsed by `schema`, or throws `VALIDATION_FAILED` with the path of each issue. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issues = result.error.issues
    .slice(0, 20)
    .map(({ path, code, message }) => ({ path: path.join('.'), code, message }));
  const summary = issues.map(({ path, message }) => `${path || 'input'}: ${message}`).join('; ');
  throw new RoadlarkError('VALIDATION_FAILED', summary, { issues });
}
