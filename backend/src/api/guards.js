import { CSRF_HEADER, RoadlarkError } from '@roadlark/protocol';
import { createHttpError } from '../core/errors.js';
import { authenticatePhone } from '../services/phoneSessionService.js';
import { authenticateWebSession } from '../services/webSessionService.js';
import { createSessionCookie } from './sessionCookie.js';

const SAFE_METHODS = ['GET', 'HEAD'];

export const readBearerToken = (request) => request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];

export function requireCsrfHeader(request, _response, next) {
  if (!SAFE_METHODS.includes(request.method) && !request.get(CSRF_HEADER)) {
    throw createHttpError(403, 'CSRF_REJECTED', `header ${CSRF_HEADER} is required`);
  }
  next();
}

export function requireAdmin(request, _response, next) {
  if (request.auth.role !== 'admin') throw new RoadlarkError('FORBIDDEN', 'role must be admin');
  next();
}

const createSessionGuard = (authenticateRequest) => async (request, _response, next) => {
  request.auth = await authenticateRequest(request);
  if (!request.auth) throw new RoadlarkError('UNAUTHORIZED', 'session is missing, expired or revoked');
  next();
};

export function createPhoneGuard(dependencies) {
  return createSessionGuard((request) => authenticatePhone(dependencies, readBearerToken(request)));
}

export function createWebGuard(dependencies) {
  const { readToken } = createSessionCookie(dependencies.config);
  return createSessionGuard((request) => authenticateWebSession(dependencies, readToken(request)));
}
