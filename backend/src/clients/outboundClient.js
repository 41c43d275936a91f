import { lookup } from 'node:dns/promises';
import { connect, isIP } from 'node:net';
import { LIMITS, RoadlarkError } from '@roadlark/protocol';
import { isTlsError } from '../core/errors.js';
import { parseOutboundUrl, resolvePermittedTarget } from './outbound/addressGuard.js';
import { ACCEPTED_ENCODINGS, readResponseBody, sendOverSocket } from './outbound/httpExchange.js';

const MAX_REDIRECT_COUNT = 5;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const BODY_PRESERVING_STATUSES = [307, 308];
const DEFAULT_HEADERS = { 'user-agent': 'Roadlark', 'accept-encoding': ACCEPTED_ENCODINGS };

async function lookUpAddresses(hostname) {
  return (await lookup(hostname, { all: true })).map(({ address }) => address);
}

/** Opens a TCP socket to the first reachable entry of `addresses`, without another DNS query. */
export function openTcpConnection({ hostname, port, addresses }) {
  const entries = addresses.map((address) => ({ address, family: isIP(address) }));
  const supplyAddresses = (_hostname, _options, callback) => setImmediate(callback, null, entries);
  return connect({ host: hostname, port, autoSelectFamily: true, lookup: supplyAddresses });
}

/** A POST follows only a redirect that keeps its body and its encryption; the caller receives any other. */
function getRedirectUrl({ statusCode, headers }, url, method) {
  if (!REDIRECT_STATUSES.includes(statusCode) || !headers.location) return null;
  const redirectUrl = parseOutboundUrl(headers.location, url);
  if (method === 'GET') return redirectUrl;
  const isDowngrade = url.protocol === 'https:' && redirectUrl.protocol === 'http:';
  return BODY_PRESERVING_STATUSES.includes(statusCode) && !isDowngrade ? redirectUrl : null;
}

function toOutboundError(error) {
  if (error instanceof RoadlarkError) return error;
  const code = isTlsError(error) ? 'OUTBOUND_TLS_FAILED' : 'OUTBOUND_CONNECTION_FAILED';
  return new RoadlarkError(code, `request failed with ${error.code ?? error.name}`);
}

/** Runs `operation(signal)` and aborts it when it settles or after `timeoutMs`, whichever comes first. */
async function runWithTimeout(timeoutMs, operation) {
  const controller = new AbortController();
  let timer;
  const timeout = new Promise((_resolve, reject) => {
    const message = `request did not finish within ${timeoutMs} ms`;
    timer = setTimeout(() => reject(new RoadlarkError('OUTBOUND_TIMEOUT', message)), timeoutMs);
  });
  try {
    return await Promise.race([operation(controller.signal), timeout]);
  } catch (error) {
    throw toOutboundError(error);
  } finally {
    clearTimeout(timer);
    controller.abort();
  }
}

/**
 * Creates the client for every address that a user enters. It refuses non-public addresses after DNS resolution
 * and on each redirect, except for hosts (`name` or `name:port`) in the request's `allowedInternalHosts`.
 *
 * `resolveHost(hostname)` resolves with IP addresses; `openConnection({ hostname, port, addresses })` returns a socket.
 */
export function createOutboundClient({ resolveHost = lookUpAddresses, openConnection = openTcpConnection } = {}) {
  async function requestWithRedirects(initialUrl, options, signal) {
    const { method = 'GET', body, allowedInternalHosts = [], maxBodyBytes = LIMITS.fetchedBodyBytes } = options;
    const { shouldFollowRedirects = true, shouldReadBody = true } = options;
    const headers = { ...DEFAULT_HEADERS, ...Object.fromEntries(new Headers(options.headers)) };
    let url = initialUrl;
    for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
      const target = await resolvePermittedTarget(url, { resolveHost, allowedInternalHosts });
      signal.throwIfAborted();
      const socket = openConnection(target);
      try {
        const response = await sendOverSocket(socket, {
          url,
          hostname: target.hostname,
          method,
          headers,
          body,
          signal,
        });
        const redirectUrl = shouldFollowRedirects ? getRedirectUrl(response, url, method) : null;
        if (!redirectUrl) {
          const responseBody = shouldReadBody ? await readResponseBody(response, maxBodyBytes) : null;
          return { status: response.statusCode, headers: response.headers, url: url.href, body: responseBody };
        }
        if (redirectUrl.origin !== url.origin) {
          delete headers.authorization;
          delete headers.cookie;
        }
        url = redirectUrl;
      } finally {
        socket.destroy();
      }
    }
    throw new RoadlarkError('OUTBOUND_TOO_MANY_REDIRECTS', `request exceeds ${MAX_REDIRECT_COUNT} redirects`);
  }

  return {
    /** Resolves with `{ status, headers, url, body }` for any status; rejects with an `OUTBOUND_*` error. */
    sendRequest(url, { timeoutMs = LIMITS.fetchTimeoutMs, ...options } = {}) {
      return runWithTimeout(timeoutMs, (signal) => requestWithRedirects(parseOutboundUrl(url), options, signal));
    },

    /** Applies the address checks of `sendRequest` to `url` without opening a connection. */
    async assertUrlPermitted(url, { allowedInternalHosts = [] } = {}) {
      await runWithTimeout(LIMITS.fetchTimeoutMs, () =>
        resolvePermittedTarget(parseOutboundUrl(url), { resolveHost, allowedInternalHosts }),
      );
    },
  };
}
