import { sessionResponseSchema } from '@roadlark/protocol';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createToken } from '../../backend/src/core/tokens.js';
import { createPairingCode } from '../../backend/src/services/pairingService.js';
import { createPhoneAgent, createTestWorkspace, pairTestPhone } from '../support/accounts.js';
import { createOffsetClock, startTestBackend } from '../support/backend.js';
import { openSocketClient } from '../support/socketClient.js';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const clock = createOffsetClock();
let backend, admin;

beforeAll(async () => {
  backend = await startTestBackend({ clock });
});
beforeEach(async () => {
  ({ admin } = await createTestWorkspace(backend));
});
afterAll(() => backend.stop());

const createCode = async () => (await createPairingCode(backend.dependencies, admin)).code;
const exchangeCode = (code) => createPhoneAgent(backend).post('/session/exchange').send({ code, deviceName: 'Phone' });
const refreshSession = ({ refreshToken }) => createPhoneAgent(backend).post('/session/refresh').send({ refreshToken });
const requestVocabulary = ({ sessionToken }) => createPhoneAgent(backend, sessionToken).get('/vocabulary');

describe('POST /session/exchange', () => {
  it('returns the workspace profile and working tokens', async () => {
    const { body } = await exchangeCode(await createCode()).expect(200);
    expect(sessionResponseSchema.parse(body)).toMatchObject({
      id: admin.workspaceId,
      name: 'Test Trading',
      member: { id: admin.memberId, name: admin.name },
      capabilities: { languageModel: false, transcription: false, modelHosts: [] },
    });
    await requestVocabulary(body).expect(200);
  });

  it('accepts one of ten concurrent exchanges of a code', async () => {
    const code = await createCode();
    const responses = await Promise.all(Array.from({ length: 10 }, () => exchangeCode(code)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(9).fill(410)]);
  });

  it('accepts a code for 10 minutes', async () => {
    const codes = [await createCode(), await createCode()];
    clock.advance(9 * MINUTE_MS);
    await exchangeCode(codes[0]).expect(200);
    clock.advance(MINUTE_MS);
    await exchangeCode(codes[1]).expect(410);
  });

  it('treats an unknown code as expired', async () => {
    await exchangeCode('unknown').expect(410);
    await exchangeCode(createToken(admin.workspaceId).token).expect(410);
  });
});

describe('POST /session/refresh', () => {
  it('succeeds when repeated 20 minutes after a lost response', async () => {
    const phone = await pairTestPhone(backend, admin);
    await refreshSession(phone).expect(200);
    await requestVocabulary(phone).expect(200);
    clock.advance(20 * MINUTE_MS);
    const { body: session } = await refreshSession(phone).expect(200);
    await requestVocabulary(session).expect(200);
    await refreshSession(session).expect(200);
  });

  it.each([
    ['session token', requestVocabulary],
    ['refresh token', refreshSession],
  ])('refuses a token once the succeeding %s has been used', async (_name, sendRequest) => {
    const phone = await pairTestPhone(backend, admin);
    const { body: successor } = await refreshSession(phone).expect(200);
    await sendRequest(successor).expect(200);
    await refreshSession(phone).expect(401);
    await requestVocabulary(successor).expect(200);
  });

  it.each([0, 1])('keeps the session when the phone stores response %i of two concurrent refreshes', async (index) => {
    const phone = await pairTestPhone(backend, admin);
    const responses = await Promise.all([refreshSession(phone).expect(200), refreshSession(phone).expect(200)]);
    await requestVocabulary(responses[index].body).expect(200);
    await requestVocabulary(phone).expect(200);
    await refreshSession(responses[1 - index].body).expect(401);
    await refreshSession(responses[index].body).expect(200);
  });

  it('renews an expired session until the phone has been idle for 90 days', async () => {
    const phone = await pairTestPhone(backend, admin);
    clock.advance(89 * DAY_MS);
    await requestVocabulary(phone).expect(401);
    const { body: secondSession } = await refreshSession(phone).expect(200);
    clock.advance(89 * DAY_MS);
    const { body: thirdSession } = await refreshSession(secondSession).expect(200);
    clock.advance(90 * DAY_MS);
    await refreshSession(thirdSession).expect(401);
  });
});

it('DELETE /session invalidates both tokens and closes the socket of that phone only', async () => {
  const [phone, otherPhone] = [await pairTestPhone(backend, admin), await pairTestPhone(backend, admin)];
  const [client, otherClient] = [await openSocketClient(backend, phone), await openSocketClient(backend, otherPhone)];
  await phone.api.delete('/session').expect(204);
  expect(await client.closeCode).toBe(4401);
  await requestVocabulary(phone).expect(401);
  await refreshSession(phone).expect(401);
  expect((await otherClient.sendTurn({ text: 'Hello' })).at(-1).type).toBe('assistant_done');
});
