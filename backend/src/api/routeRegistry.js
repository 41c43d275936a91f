import { LIMITS } from '@roadlark/protocol';
import cookieParser from 'cookie-parser';
import express from 'express';
import { createJsonParser } from './bodyParsers.js';
import { createPhoneGuard, createWebGuard, requireAdmin, requireCsrfHeader } from './guards.js';

export const WEB_API_PREFIX = '/web';

const METHODS = ['get', 'post', 'put', 'patch', 'delete'];

/**
 * Returns `{ router, routes, definitions }`. A route is added as `routes.<access>.<method>(path, ...handlers)`, so
 * it cannot exist without an access level. Guards run before the body is read and set `request.auth`.
 */
export function createRouteRegistry(dependencies) {
  const router = express.Router();
  const definitions = [];
  const parseJsonBody = createJsonParser(LIMITS.jsonBodyBytes);
  const browserGuards = [cookieParser(), requireCsrfHeader];
  const memberGuards = [...browserGuards, createWebGuard(dependencies)];
  const accessLevels = {
    anonymous: { prefix: '', guards: [] },
    phone: { prefix: '', guards: [createPhoneGuard(dependencies)] },
    anonymousWeb: { prefix: WEB_API_PREFIX, guards: browserGuards },
    member: { prefix: WEB_API_PREFIX, guards: memberGuards },
    admin: { prefix: WEB_API_PREFIX, guards: [...memberGuards, requireAdmin] },
  };

  const routes = {};
  for (const [access, { prefix, guards }] of Object.entries(accessLevels)) {
    routes[access] = {};
    for (const method of METHODS) {
      routes[access][method] = (path, ...handlers) => {
        definitions.push({ access, method, path: `${prefix}${path}` });
        router[method](`${prefix}${path}`, ...guards, parseJsonBody, ...handlers);
      };
    }
  }
  return { router, routes, definitions };
}
