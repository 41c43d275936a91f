import { RoadlarkError } from '@roadlark/protocol';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
// Node reports the names that OpenSSL gives to handshake and verification errors.
const TLS_ERROR_CODE = /CERT|TLS|SSL|SIGNATURE|^(EPROTO|INVALID_(CA|PURPOSE)|PATH_LENGTH_EXCEEDED)$/;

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

/** Returns the code of the innermost cause that has one. `fetch` and the SDKs on top of it wrap a socket's error. */
export const getCauseCode = (error) => (error.cause && getCauseCode(error.cause)) ?? error.code;

export const isTlsError = (error) => TLS_ERROR_CODE.test(getCauseCode(error));

/** Returns the cause of a failed start or command for the operator, without the parameters of a failed query. */
export function describeFailure(error) {
  if (error instanceof RoadlarkError) return error.message;
  const innerError = error.cause ?? error.errors?.[0];
  if (innerError instanceof Error) return describeFailure(innerError);
  const isConnectionError =
    ['connect', 'getaddrinfo'].includes(error.syscall) ||
    error.severity === 'FATAL' ||
    isTlsError(error) ||
    /\b(SSL|SASL)\b/.test(error.message);
  return isConnectionError ? `cannot connect to DATABASE_URL: ${error.message}` : error.message;
}
