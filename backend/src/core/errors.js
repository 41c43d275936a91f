import { RoadlarkError } from '@roadlark/protocol';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

export const isUuid = (value) => typeof value === 'string' && UUID_PATTERN.test(value);

/** Returns a `RoadlarkError` that the HTTP API reports with `status`. */
export function createHttpError(status, code, message, details) {
  return Object.assign(new RoadlarkError(code, message, details), { status });
}

/** Returns `row`, or throws `NOT_FOUND` naming `resourceName`. */
export function assertFound(row, resourceName) {
  if (!row) throw new RoadlarkError('NOT_FOUND', `${resourceName} does not exist`);
  return row;
}

/** Returns `value` in lower case. A malformed id identifies no resource, so it throws `NOT_FOUND`. */
export function parseUuid(value) {
  if (!isUuid(value)) throw new RoadlarkError('NOT_FOUND', 'id must be a UUID');
  return value.toLowerCase();
}

/** Returns the SQLSTATE of a pg error, which Drizzle wraps as `cause`. */
export const getSqlState = (error) => error?.cause?.code ?? error?.code;

export const isUniqueViolation = (error) => getSqlState(error) === '23505';

/** Returns the cause of a failed start or command for the operator, without the parameters of a failed query. */
export function describeFailure(error) {
  if (error instanceof RoadlarkError) return error.message;
  const innerError = error.cause ?? error.errors?.[0];
  if (innerError instanceof Error) return describeFailure(innerError);
  const isConnectionError = ['connect', 'getaddrinfo'].includes(error.syscall) || error.severity === 'FATAL';
  return isConnectionError ? `cannot connect to DATABASE_URL: ${error.message}` : error.message;
}
