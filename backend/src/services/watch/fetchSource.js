import { LIMITS, RoadlarkError } from '@roadlark/protocol';
import parseRobots from 'robots-parser';
import { parseOutboundUrl } from '../../clients/outbound/addressGuard.js';
import { withOwnerClient } from '../../core/connections.js';

const USER_AGENT = 'Roadlark';
const ACCEPTED_TYPES = 'text/html, application/rss+xml, application/atom+xml, application/feed+json, */*;q=0.5';
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const MAX_REDIRECT_COUNT = 5;
const ROBOTS_CACHE_MS = 30 * 60_000;
const MAX_RETRY_AFTER_MS = 7 * 24 * 3600_000;
const LOCK_NOT_AVAILABLE = '55P03';
const ERROR_CODES_BY_STATUS = {
  401: 'WATCH_ACCESS_DENIED',
  403: 'WATCH_ACCESS_DENIED',
  404: 'WATCH_PAGE_MISSING',
  410: 'WATCH_PAGE_MISSING',
  429: 'WATCH_RETRY_LATER',
};

const robotsCaches = new WeakMap();

function createStatusError({ status, headers }, now) {
  const retryAfter = headers['retry-after'] ?? '';
  const delayMs = /^\d+$/.test(retryAfter) ? retryAfter * 1000 : Date.parse(retryAfter) - now.getTime();
  const details = { status, retryAfterMs: delayMs > 0 ? Math.min(delayMs, MAX_RETRY_AFTER_MS) : 0 };
  return new RoadlarkError(
    ERROR_CODES_BY_STATUS[status] ?? 'WATCH_HTTP_ERROR',
    `response has status ${status}`,
    details,
  );
}

/** As RFC 9309 requires, a missing robots.txt allows everything and a failing one nothing. */
async function loadRobotsRules(dependencies, origin) {
  if (!robotsCaches.has(dependencies)) robotsCaches.set(dependencies, new Map());
  const cache = robotsCaches.get(dependencies);
  const now = dependencies.clock.now();
  for (const [key, { loadedAt }] of cache) if (now - loadedAt > ROBOTS_CACHE_MS) cache.delete(key);
  if (cache.has(origin)) return cache.get(origin).rules;
  const robotsUrl = `${origin}/robots.txt`;
  const response = await dependencies.clients.outbound.sendRequest(robotsUrl);
  if (response.status === 429 || response.status >= 500) throw createStatusError(response, now);
  const rules = parseRobots(robotsUrl, response.status === 200 ? response.body.toString('utf8', 0, 512_000) : '');
  cache.set(origin, { rules, loadedAt: now });
  return rules;
}

/** Runs `operation` while no other process requests from `hostname`. The lock has its own connection, not one of the pool. */
function withHostLock({ config }, hostname, lockTimeoutMs, operation) {
  return withOwnerClient(config.databaseUrl, async (client) => {
    await client.query(`SELECT set_config('lock_timeout', $1, false)`, [String(lockTimeoutMs)]);
    await client
      .query('SELECT pg_advisory_lock(hashtextextended($1, 0))', [`watch-host:${hostname}`])
      .catch((error) => {
        throw error.code === LOCK_NOT_AVAILABLE
          ? new RoadlarkError('WATCH_HOST_BUSY', `host ${hostname} is locked`)
          : error;
      });
    return operation();
  });
}

/**
 * Fetches `source.url`, observing robots.txt and the host's lock on each redirect. Resolves with
 * `{ url, body, contentType, etag, lastModified }`, or with null if the source is unmodified.
 */
export async function fetchSource(dependencies, source, { lockTimeoutMs }) {
  const headers = {
    accept: ACCEPTED_TYPES,
    ...(source.etag && { 'if-none-match': source.etag }),
    ...(source.lastModified && { 'if-modified-since': source.lastModified }),
  };
  let url = parseOutboundUrl(source.url);
  let timeoutMs = LIMITS.fetchTimeoutMs;

  async function sendRequest() {
    if ((await loadRobotsRules(dependencies, url.origin)).isDisallowed(url.href, USER_AGENT)) {
      throw new RoadlarkError('WATCH_ROBOTS_DISALLOWED', `robots.txt of ${url.host} disallows the path`);
    }
    const startMs = performance.now();
    const response = await dependencies.clients.outbound.sendRequest(url.href, {
      headers,
      timeoutMs,
      shouldFollowRedirects: false,
    });
    timeoutMs -= performance.now() - startMs;
    return response;
  }

  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
    const response = await withHostLock(dependencies, url.hostname, lockTimeoutMs, sendRequest);
    const {
      location,
      etag = null,
      'last-modified': lastModified = null,
      'content-type': contentType,
    } = response.headers;
    if (response.status === 200) return { url: url.href, body: response.body, contentType, etag, lastModified };
    if (response.status === 304 && (source.etag || source.lastModified)) return null;
    if (!REDIRECT_STATUSES.includes(response.status) || !location)
      throw createStatusError(response, dependencies.clock.now());
    url = parseOutboundUrl(location, url);
  }
  throw new RoadlarkError('OUTBOUND_TOO_MANY_REDIRECTS', `request exceeds ${MAX_REDIRECT_COUNT} redirects`);
}
