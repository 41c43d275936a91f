import { RoadlarkError } from '@roadlark/protocol';
import { getSqlState } from '../core/errors.js';

const STATUS_BY_CODE = {
  VALIDATION_FAILED: 400,
  UNAUTHORIZED: 401,
  FORBIDDEN: 403,
  NOT_FOUND: 404,
  CONFLICT: 409,
  GONE: 410,
  LIMIT_EXCEEDED: 413,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
};
const DEFAULT_STATUS = 422;
const UNSTORABLE_TEXT_STATES = ['22021', '22P05'];

/** Returns the error to report when the request caused `error`, else null. */
function toClientError(error) {
  if (error instanceof RoadlarkError) return error;
  if (error.type === 'entity.parse.failed') {
    return new RoadlarkError('VALIDATION_FAILED', 'request body must be a JSON object');
  }
  if (error.expose || (error instanceof URIError && error.status === 400)) {
    return new RoadlarkError('VALIDATION_FAILED', 'request URL or body is malformed');
  }
  if (UNSTORABLE_TEXT_STATES.includes(getSqlState(error))) {
    return new RoadlarkError('VALIDATION_FAILED', 'text must not contain the character U+0000');
  }
  return null;
}

export function createErrorHandler({ logger }) {
  return (error, request, response, _next) => {
    const clientError = toClientError(error);
    if (!clientError) logger.error({ error, requestId: request.id }, 'request failed');
    if (response.headersSent) return response.destroy();
    const { status, code, message, details } =
      clientError ?? new RoadlarkError('INTERNAL_ERROR', 'the request failed unexpectedly');
    if (details?.retryAfterSeconds) response.set('Retry-After', String(details.retryAfterSeconds));
    response.removeHeader('Content-Disposition');
    return response
      .status(status ?? STATUS_BY_CODE[code] ?? DEFAULT_STATUS)
      .type('json')
      .json({ error: { code, message, details, requestId: request.id } });
  };
}
