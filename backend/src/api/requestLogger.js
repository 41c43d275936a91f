import { randomUUID } from 'node:crypto';

/** Logs the route pattern instead of the URL, which can hold search text, and nothing that identifies a member. */
export function createRequestLogger({ logger }) {
  return (request, response, next) => {
    const startMs = performance.now();
    request.id = randomUUID();
    response.set('X-Request-Id', request.id);
    response.on('finish', () => {
      const { id: requestId, method, route } = request;
      const durationMs = Math.round(performance.now() - startMs);
      logger.info({ requestId, method, route: route?.path, status: response.statusCode, durationMs }, 'request');
    });
    next();
  };
}
