import { RoadlarkError } from '@roadlark/protocol';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { API_PATH } from '../core/config.js';
import { createPhoneCors } from './cors.js';
import { createErrorHandler } from './errorHandler.js';
import { createRequestLogger } from './requestLogger.js';
import { createApiRoutes } from './routes/index.js';
import { createWebAssetRouter } from './webAssets.js';

const READINESS_TIMEOUT_MS = 3000;

const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
    imgSrc: ["'self'", 'data:', 'blob:'],
    objectSrc: ["'none'"],
    // antd inserts its style elements at run time.
    styleSrc: ["'self'", "'unsafe-inline'"],
  },
};

function disableCaching(_request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

function rejectUnknownRoute(request) {
  throw new RoadlarkError('NOT_FOUND', `no ${request.method} route matches this path`);
}

export function createApp(dependencies, { allowedOrigins, webDirectory }) {
  const { config, database } = dependencies;
  const app = express();
  app.set('trust proxy', config.trustedProxies);
  app.use(
    helmet({ contentSecurityPolicy: CONTENT_SECURITY_POLICY, strictTransportSecurity: { includeSubDomains: false } }),
  );

  app.get('/health', disableCaching, (_request, response) => response.json({ status: 'ok' }));
  app.get('/ready', disableCaching, (_request, response) =>
    database.pool.query({ text: 'SELECT 1', query_timeout: READINESS_TIMEOUT_MS }).then(
      () => response.json({ status: 'ok' }),
      () => response.status(503).json({ status: 'unavailable' }),
    ),
  );

  app.use(createRequestLogger(dependencies), compression());
  app.use(API_PATH, disableCaching, createPhoneCors(allowedOrigins), createApiRoutes(dependencies).router);
  app.use(['/api', '/ws'], rejectUnknownRoute);
  app.use(createWebAssetRouter(webDirectory), rejectUnknownRoute);
  app.use(createErrorHandler(dependencies));
  return app;
}
