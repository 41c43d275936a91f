import { LIMITS, SCENARIOS, isTerminalEvent, serverEventSchema } from '@roadlark/protocol';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { withOwnerClient } from '../../backend/src/core/connections.js';
import { createTestMember, createTestWorkspace, pairTestPhone } from '../support/accounts.js';
import { createTone } from '../support/audio.js';
import { createOffsetClock, startTestBackend } from '../support/backend.js';
import { withHeldLock } from '../support/database.js';
import { openSocketClient } from '../support/socketClient.js';
import { createClientEvent } from '../support/turns.js';

const MESSAGE_RATE_LIMIT = 5;
const env = { MESSAGE_RATE_LIMIT: String(MESSAGE_RATE_LIMIT) };
const clock = createOffsetClock();
let backend, workspace, phone;

beforeAll(async () => {
  backend = await startTestBackend({ clock, env });
});
beforeEach(async () => {
  workspace = await createTestWorkspace(backend);
  phone = await pairTestPhone(backend, workspace.admin);
});
afterAll(() => backend.stop());

const getReply = async (client, fields) => (await client.sendTurn({ text: 'Hello', ...fields })).at(-1);

function sendPing(client) {
  client.socket.send('{"type":"ping"}');
  return client.waitForEvent(({ type }) => type === 'pong');
}

describe('authentication', () => {
  it('sends the profile before a pong when a workspace changes during authentication', async () => {
    const { database, eventBus } = backend.dependencies;
    const client = await withHeldLock(backend, workspace, 'LOCK devices', async (waitForBlockedSessions) => {
      const pendingClient = await openSocketClient(backend, phone);
      pendingClient.socket.send('{"type":"ping"}');
      await waitForBlockedSessions();
      await database.withWorkspace(workspace.workspaceId, (transaction) =>
        eventBus.publish(transaction, 'workspaceChanged'),
      );
      return pendingClient;
    });
    await client.waitForEvent(({ type }) => type === 'pong');
    expect(client.events[0].type).toBe('workspace_updated');
  });

  it('sends the current profile first and answers a turn sent right after the handshake', async () => {
    const client = await openSocketClient(backend, phone);
    expect(serverEventSchema.parse(await getReply(client)).type).toBe('assistant_done');
    expect(serverEventSchema.parse(client.events[0])).toMatchObject({
      type: 'workspace_updated',
      workspace: { id: workspace.workspaceId, member: phone.member },
    });
  });

  it('accepts the token as a subprotocol without echoing it', async () => {
    const client = await openSocketClient(backend, {}, { protocols: ['bearer', phone.sessionToken] });
    expect(client.socket.protocol).toBe('bearer');
    expect(await sendPing(client)).toEqual({ type: 'pong' });
  });

  it('closes with 4401 and answers no event without a session token', async () => {
    for (const sessionToken of [undefined, 'unknown', phone.refreshToken]) {
      const client = await openSocketClient(backend, { sessionToken });
      for (const type of ['ping', 'user_text', 'audio_chunk', 'cancel', 'session_end'])
        client.sendEvent({ type, text: 'Hello' });
      expect(await client.closeCode).toBe(4401);
      expect(client.events).toEqual([]);
    }
  });

  it('closes an idle socket with 4401 when its token expires', async () => {
    clock.advance(new Date(phone.expiresAt) - clock.now() - 1000);
    expect(await (await openSocketClient(backend, phone)).closeCode).toBe(4401);
  });
});

describe('turns', () => {
  it.each([
    { scenario: 'question', consents: ['audio'] },
    { scenario: 'report', inputMode: 'voice', consents: ['salesData'] },
    { scenario: 'offer', contacts: [], consents: ['salesData'] },
    { scenario: 'live', consents: ['audio'] },
    { scenario: 'roleplay', type: 'session_end', consents: [] },
  ])('rejects %j for a missing consent', async (fields) => {
    const client = await openSocketClient(backend, phone);
    expect(await client.sendTurn({ text: 'Hello', ...fields })).toMatchObject([{ code: 'CONSENT_REQUIRED' }]);
  });

  it('rejects an utterance without consent once, however many chunks it has', async () => {
    const client = await openSocketClient(backend, phone);
    const chunk = {
      type: 'audio_chunk',
      id: 'audio-1',
      sampleRate: 16_000,
      audioBase64: 'AAA=',
      consents: ['salesData'],
    };
    for (const chunkIndex of [0, 1, 2]) client.sendEvent({ ...chunk, chunkIndex, isFinal: chunkIndex === 2 });
    await sendPing(client);
    expect(client.events.filter(isTerminalEvent)).toMatchObject([{ replyTo: 'audio-1', code: 'CONSENT_REQUIRED' }]);
  });

  it('ends a cancelled turn at once and sends nothing more for it', async () => {
    const client = await openSocketClient(backend, phone);
    await withOwnerClient(backend.databaseUrl, async (lockingClient) => {
      await lockingClient.query('BEGIN; LOCK rate_limits');
      client.sendEvent({ id: 'turn-1', text: 'Hello' });
      client.sendEvent({ type: 'cancel', replyTo: 'turn-1', consents: [] });
      await client.waitForEvent(isTerminalEvent);
    });
    await getReply(client);
    expect(client.events.filter(({ replyTo }) => replyTo === 'turn-1')).toMatchObject([{ code: 'CANCELLED' }]);
  });

  it('limits messages per member across phones and processes', async () => {
    const secondBackend = await startTestBackend({ databaseUrl: backend.databaseUrl, clock, env });
    onTestFinished(secondBackend.stop);
    const client = await openSocketClient(backend, phone);
    for (let index = 0; index < MESSAGE_RATE_LIMIT; index += 1)
      expect((await getReply(client)).type).toBe('assistant_done');
    const secondClient = await openSocketClient(secondBackend, await pairTestPhone(backend, workspace.admin));
    expect((await getReply(secondClient)).code).toBe('RATE_LIMITED');
    const repPhone = await pairTestPhone(backend, await createTestMember(backend, workspace));
    expect((await getReply(await openSocketClient(backend, repPhone))).type).toBe('assistant_done');
  });
});

describe('frames', () => {
  it('names the frame limit and keeps the socket open', async () => {
    const client = await openSocketClient(backend, phone);
    const reply = await getReply(client, { context: { padding: 'x'.repeat(LIMITS.socketFrameBytes) } });
    expect(reply).toMatchObject({ code: 'LIMIT_EXCEEDED', message: expect.stringContaining('262144 bytes') });
    expect((await getReply(client)).type).toBe('assistant_done');
  });

  it('closes with 1009 instead of buffering a frame far over the limit', async () => {
    const client = await openSocketClient(backend, phone);
    client.socket.send('x'.repeat(5 * LIMITS.socketFrameBytes));
    expect(await client.closeCode).toBe(1009);
  });

  it('answers each malformed frame with one validation error', async () => {
    const invalidValue = fc.oneof(fc.integer(), fc.boolean(), fc.array(fc.integer(), { minLength: 1 }));
    const invalidEvent = fc
      .tuple(fc.constantFrom(...Object.keys(createClientEvent({ text: '', context: {} }))), invalidValue)
      .map(([key, value]) => JSON.stringify(createClientEvent({ text: 'Hello', [key]: value })));
    const frames = fc.sample(fc.oneof(fc.string(), fc.json(), fc.uint8Array(), invalidEvent), {
      seed: 7,
      numRuns: 400,
    });
    const client = await openSocketClient(backend, phone);
    for (const frame of frames) client.socket.send(frame);
    await sendPing(client);
    expect(client.events.filter(isTerminalEvent).map(({ code }) => code)).toEqual(
      frames.map(() => 'VALIDATION_FAILED'),
    );
  });

  it('survives any order of text, audio, cancellation and end frames', async () => {
    const transcription = { transcribeAudio: async () => 'Hello' };
    const audioBackend = await startTestBackend({
      databaseUrl: backend.databaseUrl,
      clock,
      clients: { transcription },
      env: { MESSAGE_RATE_LIMIT: '1000' },
    });
    onTestFinished(audioBackend.stop);
    const id = fc.constantFrom('a', 'b', '__proto__');
    const audio = fc.oneof(fc.uint8Array(), fc.constant(createTone({ durationMs: 500 }).buffer));
    const event = fc.record({
      type: fc.constantFrom('user_text', 'audio_chunk', 'audio_chunk', 'cancel', 'session_end'),
      scenario: fc.constantFrom(...SCENARIOS),
      id,
      replyTo: id,
      text: fc.string({ unit: 'binary' }),
      chunkIndex: fc.nat(1),
      sampleRate: fc.constantFrom(8000, 16_000, 44_101),
      audioBase64: audio.map((bytes) => Buffer.from(bytes).toString('base64')),
      isFinal: fc.boolean(),
    });
    const client = await openSocketClient(audioBackend, phone);
    for (const events of fc.sample(fc.array(event, { minLength: 1 }), { seed: 7, numRuns: 100 })) {
      events.forEach(client.sendEvent);
      expect((await getReply(client)).type).toBe('assistant_done');
    }
    expect(client.events.filter(({ code }) => code === 'INTERNAL_ERROR')).toEqual([]);
    expect(client.events).toContainEqual(expect.objectContaining({ type: 'transcript' }));
  });

  it('terminates a socket that misses a heartbeat', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const timedBackend = await startTestBackend({ databaseUrl: backend.databaseUrl, clock, env });
    onTestFinished(() => timedBackend.stop().finally(vi.useRealTimers));
    const silentClient = await openSocketClient(timedBackend, phone, { autoPong: false });
    const activeClient = await openSocketClient(timedBackend, phone);
    await Promise.all([sendPing(silentClient), sendPing(activeClient)]);
    vi.advanceTimersByTime(30_000);
    await getReply(activeClient);
    vi.advanceTimersByTime(30_000);
    expect(await silentClient.closeCode).toBe(1006);
    expect((await getReply(activeClient)).type).toBe('assistant_done');
  });
});
