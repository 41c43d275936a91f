import { join } from 'node:path';
import { RoadlarkError } from '@roadlark/protocol';
import express from 'express';

/** Serves the built web workspace. Every path without a file extension is a route of the single-page app. */
export function createWebAssetRouter(webDirectory) {
  const router = express.Router();
  router.use('/assets', express.static(join(webDirectory, 'assets'), { immutable: true, maxAge: '1y' }));
  router.use(express.static(webDirectory, { index: false }));
  router.get('/{*path}', (request, response, next) => {
    if (request.path.includes('.')) return next();
    return response.sendFile('index.html', { root: webDirectory }, (error) => {
      if (error) next(new RoadlarkError('NOT_FOUND', 'the web workspace is not built; run npm run build'));
    });
  });
  return router;
}
