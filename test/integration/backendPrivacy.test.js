import { afterAll, beforeAll, expect, it } from 'vitest';
import { createTestMember, createTestWorkspace, pairTestPhone, signInTestMember } from '../support/accounts.js';
import { startTestBackend } from '../support/backend.js';
import { querySql } from '../support/database.js';
import { openSocketClient } from '../support/socketClient.js';

const PRIVATE_TEXT = 'Quendelbach';

let backend, workspace, secrets;

beforeAll(async () => {
  backend = await startTestBackend();
  workspace = await createTestWorkspace(backend);
  const { inviteUrl } = await createTestMember(backend, workspace);
  const web = await signInTestMember(backend, workspace.admin);
  const signInResponse = await web.post('/session').send(workspace.admin).expect(200);
  const { code } = (await web.post('/pairing-codes').expect(201)).body;
  const phone = await pairTestPhone(backend, workspace.admin);

  const client = await openSocketClient(backend, {}, { protocols: ['bearer', phone.sessionToken] });
  client.socket.send(`{"text": ${PRIVATE_TEXT}`);
  for (const scenario of ['question', 'report', 'offer', 'roleplay', 'live']) {
    await client.sendTurn({ scenario, text: `${PRIVATE_TEXT} finds the price too high` });
  }
  await web.get(`/dimension-values?field=customer&search=${PRIVATE_TEXT}`).expect(200);
  await phone.api.get(`/${PRIVATE_TEXT}?token=${phone.sessionToken}`).expect(404);
  await phone.api.post('/session/refresh').type('json').send(`{"refreshToken": ${phone.refreshToken}`).expect(400);

  await querySql(backend.databaseUrl, 'ALTER TABLE synonyms ADD CONSTRAINT injected_failure CHECK (false)');
  const term = `${PRIVATE_TEXT}\n    at ${PRIVATE_TEXT} (file.js:1:1)\n.`;
  const failure = await web.post('/synonyms').send({ term, field: 'city', value: PRIVATE_TEXT }).expect(500);
  expect(failure.text).not.toContain(PRIVATE_TEXT);
  backend.dependencies.logger.error(new Error(PRIVATE_TEXT));
  backend.dependencies.logger.error({ err: new Error(PRIVATE_TEXT) });

  const cookieToken = signInResponse.headers['set-cookie'][0].split(/[=;]/)[1];
  const inviteToken = new URL(inviteUrl).hash.slice(1);
  secrets = [
    PRIVATE_TEXT,
    code,
    cookieToken,
    inviteToken,
    phone.sessionToken,
    phone.refreshToken,
    workspace.admin.password,
  ];
});
afterAll(() => backend.stop());

it('logs no token, password, member or text', () => {
  const log = backend.logLines.join('');
  const { email, memberId } = workspace.admin;
  expect([...secrets, email, memberId].filter((secret) => log.includes(secret))).toEqual([]);
});

it('logs the code and location of a failed query', () => {
  const { error } = backend.logLines.map((line) => JSON.parse(line)).find(({ msg }) => msg === 'request failed');
  expect(error.cause).toMatchObject({ code: '23514', table: 'synonyms', constraint: 'injected_failure' });
  expect(error.frames.join()).toContain('synonymRepository.js');
});

it('stores no token, password or conversation text', async () => {
  const { rows } = await backend.dependencies.database.withWorkspace(workspace.workspaceId, ({ $client }) =>
    $client.query("SELECT schema_to_xml('public', false, false, '') AS dump"),
  );
  expect(rows[0].dump).toContain(workspace.admin.email);
  expect(secrets.filter((secret) => rows[0].dump.includes(secret))).toEqual([]);
});
