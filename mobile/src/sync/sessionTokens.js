import { RoadlarkError } from '@roadlark/protocol';
import { createSerialQueue } from '../domain/serialQueue';

const REFRESH_MARGIN_MS = 5 * 60_000;
// Also bounds the refresh rate when the phone's clock runs ahead of the server's.
const MIN_REFRESH_DELAY_MS = 60_000;
const MAX_REFRESH_DELAY_MS = 24 * 3_600_000;

const createEndedError = () => new RoadlarkError('NOT_CONNECTED', 'the workspace session has ended');

/**
 * Keeps the tokens in `tokenStore` and refreshes them before they expire. `requestRefresh(refreshToken)` resolves
 * with new tokens. Only its 401, or an empty store, calls `onRefused`; any other failure means offline.
 */
export function createSessionTokens({ tokenStore, clock, requestRefresh, onRefused }) {
  const enqueueStoreJob = createSerialQueue();
  let tokens = null;
  let generation = 0;
  let pendingRefresh = null;
  let refreshTimer;

  function scheduleRefresh() {
    clearTimeout(refreshTimer);
    const { expiresAt, sessionToken } = tokens;
    const remainingMs = Date.parse(expiresAt) - clock.now().getTime() - REFRESH_MARGIN_MS;
    const delayMs = Math.min(Math.max(remainingMs, MIN_REFRESH_DELAY_MS), MAX_REFRESH_DELAY_MS);
    refreshTimer = setTimeout(() => refreshTokens(sessionToken).catch(() => {}), delayMs);
  }

  async function storeTokens({ sessionToken, refreshToken, expiresAt }) {
    const startGeneration = generation;
    await enqueueStoreJob(() => tokenStore.write({ sessionToken, refreshToken, expiresAt }));
    if (startGeneration !== generation) throw createEndedError();
    tokens = { sessionToken, refreshToken, expiresAt };
    scheduleRefresh();
  }

  async function getSessionToken() {
    if (tokens) return tokens.sessionToken;
    const startGeneration = generation;
    const storedTokens = await enqueueStoreJob(() => tokenStore.read()).catch((error) => {
      throw new RoadlarkError('OFFLINE', `tokenStore.read failed: ${error.name}`);
    });
    if (startGeneration !== generation) throw createEndedError();
    if (!storedTokens) {
      await onRefused();
      throw createEndedError();
    }
    tokens ??= storedTokens;
    scheduleRefresh();
    return tokens.sessionToken;
  }

  async function runRefresh() {
    const startGeneration = generation;
    try {
      const response = await requestRefresh(tokens.refreshToken);
      if (startGeneration !== generation) throw createEndedError();
      await storeTokens(response);
    } catch (error) {
      if (startGeneration !== generation) throw createEndedError();
      if (error.status !== 401) {
        scheduleRefresh();
        throw new RoadlarkError('OFFLINE', `refresh failed: ${error.code ?? error.name}`);
      }
      await onRefused();
      throw createEndedError();
    } finally {
      if (startGeneration === generation) pendingRefresh = null;
    }
  }

  /** Replaces `rejectedToken`. Concurrent callers share one request, and an already replaced token needs none. */
  async function refreshTokens(rejectedToken) {
    if (tokens?.sessionToken === rejectedToken) await (pendingRefresh ??= runRefresh());
  }

  function releaseTokens() {
    generation += 1;
    tokens = null;
    pendingRefresh = null;
    clearTimeout(refreshTimer);
  }

  return {
    getSessionToken,
    refreshTokens,
    releaseTokens,
    replaceTokens(newTokens) {
      releaseTokens();
      return storeTokens(newTokens);
    },
    deleteTokens() {
      releaseTokens();
      return enqueueStoreJob(() => tokenStore.clear());
    },
  };
}
