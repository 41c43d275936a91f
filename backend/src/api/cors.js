import { WEB_API_PREFIX } from './routeRegistry.js';

/** Opens the phone routes to pages on `allowedOrigins`. The cookie-authenticated web routes stay same-origin. */
export function createPhoneCors(allowedOrigins) {
  return (request, response, next) => {
    const origin = request.get('Origin');
    response.vary('Origin');
    if (!allowedOrigins.includes(origin) || request.path.toLowerCase().startsWith(`${WEB_API_PREFIX}/`)) return next();
    response.set({
      'Access-Control-Allow-Origin': origin,
      'Access-Control-Allow-Methods': 'GET, POST, PUT, PATCH, DELETE',
      'Access-Control-Allow-Headers': 'Authorization, Content-Type',
      'Access-Control-Expose-Headers': 'Content-Disposition, Date, Retry-After',
    });
    return request.method === 'OPTIONS' ? response.sendStatus(204) : next();
  };
}
