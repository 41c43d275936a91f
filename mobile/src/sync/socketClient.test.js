import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createSocketClient } from './socketClient';

let sockets;
let statuses;
let client;

function acceptSocket() {
  sockets.at(-1).onopen();
  sockets.at(-1).onmessage({ data: '{"type":"pong"}' });
}

beforeEach(async () => {
  vi.useFakeTimers();
  vi.spyOn(Math, 'random').mockReturnValue(1);
  sockets = [];
  statuses = [];
  client = createSocketClient({
    createSocket: () => sockets[sockets.push({ send: vi.fn(), close: vi.fn() }) - 1],
    session: { getSessionToken: async () => 'token', refreshTokens: async () => {} },
    onStatusChange: (status) => statuses.push(status),
  });
  await vi.advanceTimersByTimeAsync(0);
});

afterEach(() => vi.useRealTimers());

it('closes a socket that opens after the disconnect, and sends no frame on it', () => {
  client.close();
  sockets[0].onopen();
  expect(sockets[0].close).toHaveBeenCalledTimes(2);
  expect(sockets[0].send).not.toHaveBeenCalled();
  expect(vi.getTimerCount()).toBe(0);
});

it('goes offline when a heartbeat is not answered', async () => {
  acceptSocket();
  await vi.advanceTimersByTimeAsync(27_999);
  expect(statuses).toEqual(['connecting', 'online']);
  await vi.advanceTimersByTimeAsync(1);
  expect(statuses.at(-1)).toBe('offline');
});

it('doubles the reconnect delay up to 30 s', async () => {
  const delaysMs = [];
  for (let attemptCount = 0; attemptCount < 7; attemptCount += 1) {
    const closeTimeMs = Date.now();
    sockets.at(-1).onclose({ code: 1006 });
    await vi.advanceTimersToNextTimerAsync();
    delaysMs.push(Date.now() - closeTimeMs);
  }
  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

it('backs off when a refreshed token is rejected too', async () => {
  for (const index of [0, 1]) {
    sockets[index].onclose({ code: 4401 });
    await vi.advanceTimersByTimeAsync(0);
  }
  expect(sockets).toHaveLength(2);
  expect(statuses.at(-1)).toBe('offline');
});

it('sends at most ten audio chunks ahead of the last pong', async () => {
  acceptSocket();
  let chunkIndex = 0;
  const readNextChunk = async () => ({ chunkIndex: ++chunkIndex, isFinal: chunkIndex === 100 });
  client.sendTurn({ type: 'audio_chunk', id: 'turn', chunkIndex }, { readNextChunk });
  const sentIndexes = [];
  for (let pongCount = 0; pongCount < 3; pongCount += 1) {
    await vi.advanceTimersByTimeAsync(0);
    sentIndexes.push(JSON.parse(sockets[0].send.mock.calls.at(-2)[0]).chunkIndex);
    sockets[0].onmessage({ data: '{"type":"pong"}' });
  }
  expect(sentIndexes).toEqual([10, 10, 20]);
});
