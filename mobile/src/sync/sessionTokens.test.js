import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createSessionTokens } from './sessionTokens';

const HOUR_MS = 3_600_000;
const createTokens = (name) => ({
  sessionToken: name,
  refreshToken: `refresh-${name}`,
  expiresAt: new Date(Date.now() + HOUR_MS).toISOString(),
});

function setUpTokens(tokenStoreOverrides) {
  const options = {
    tokenStore: { read: async () => createTokens('old'), write: vi.fn(), clear: vi.fn(), ...tokenStoreOverrides },
    clock: { now: () => new Date() },
    requestRefresh: vi.fn(async () => createTokens('new')),
    onRefused: vi.fn(),
  };
  return { ...options, tokens: createSessionTokens(options) };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

it('refreshes five minutes before expiry', async () => {
  const { tokens, requestRefresh } = setUpTokens();
  await tokens.getSessionToken();
  await vi.advanceTimersByTimeAsync(54 * 60_000);
  expect(await tokens.getSessionToken()).toBe('old');
  await vi.advanceTimersByTimeAsync(60_000);
  expect(requestRefresh.mock.calls).toEqual([['refresh-old']]);
  expect(await tokens.getSessionToken()).toBe('new');
});

it('does not end the session when the secure store cannot be read', async () => {
  const { tokens, onRefused } = setUpTokens({ read: () => Promise.reject(new Error('keychain is locked')) });
  await expect(tokens.getSessionToken()).rejects.toMatchObject({ code: 'OFFLINE' });
  expect(onRefused).not.toHaveBeenCalled();
});

it('discards a refresh response that arrives after the disconnect', async () => {
  const { tokens, tokenStore } = setUpTokens();
  const pendingRefresh = tokens.refreshTokens(await tokens.getSessionToken());
  tokens.deleteTokens();
  await expect(pendingRefresh).rejects.toMatchObject({ code: 'NOT_CONNECTED' });
  expect(tokenStore.write).not.toHaveBeenCalled();
});
