import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { setMemberPassword } from '../../backend/src/services/passwordService.js';
import {
  createPhoneAgent,
  createTestMember,
  createTestWorkspace,
  createWebAgent,
  pairTestPhone,
  signInTestMember,
} from '../support/accounts.js';
import { createOffsetClock, startTestBackend } from '../support/backend.js';

const DAY_MS = 86_400_000;
const NEW_PASSWORD = 'grüne Wiese im Mai';

const clock = createOffsetClock();
let backend, workspace, admin, web;

beforeAll(async () => {
  backend = await startTestBackend({ clock });
});
beforeEach(async () => {
  workspace = await createTestWorkspace(backend);
  ({ admin } = workspace);
  web = await signInTestMember(backend, admin);
});
afterAll(() => backend.stop());

const signIn = ({ email, password }, fields) =>
  createWebAgent(backend)
    .post('/session')
    .send({ email, password, ...fields });
const redeemLink = (url, fields) =>
  createWebAgent(backend)
    .post('/password-link/redeem')
    .send({ token: new URL(url).hash.slice(1), password: NEW_PASSWORD, ...fields });

describe('sign-in', () => {
  it('ignores the case of the email address and sets an HttpOnly SameSite cookie', async () => {
    const { headers, body } = await signIn({ ...admin, email: ` ${admin.email.toUpperCase()} ` }).expect(200);
    expect(headers['set-cookie'][0]).toMatch(/HttpOnly; SameSite=Strict/);
    expect(body.member).toEqual({
      id: admin.memberId,
      email: admin.email,
      name: admin.name,
      role: 'admin',
      salesScope: { type: 'all' },
      isActive: true,
      hasPassword: true,
    });
  });

  it('gives the same error for a wrong password and an unknown address', async () => {
    for (const fields of [{ password: 'wrong' }, { email: 'unknown@example.com' }]) {
      expect((await signIn(admin, fields).expect(401)).body.error.code).toBe('INVALID_CREDENTIALS');
    }
  });

  it('blocks an account after ten wrong passwords until its password is reset', async () => {
    const responses = await Promise.all(Array.from({ length: 12 }, () => signIn(admin, { password: 'wrong' })));
    expect(responses.map(({ status }) => status).sort()).toEqual([...Array(10).fill(401), 429, 429]);
    await signIn(admin).expect(429).expect('Retry-After', /^\d+$/);
    const { body: link } = await web.post(`/members/${admin.memberId}/password-link`).expect(201);
    await redeemLink(link.url).expect(200);
    await signIn(admin, { password: NEW_PASSWORD }).expect(200);
    await web.get('/session').expect(401);
  });

  it('asks for the workspace when the credentials are valid in several', async () => {
    const second = await createTestWorkspace(backend, { name: 'Second', adminEmail: admin.email });
    const third = await createTestWorkspace(backend, { name: 'Third', adminEmail: admin.email });
    await setMemberPassword(backend.dependencies, second.admin, admin.password);
    await setMemberPassword(backend.dependencies, third.admin, NEW_PASSWORD);
    const { body } = await signIn(admin).expect(409);
    expect(body.error.details.workspaces.map(({ name }) => name)).toEqual(['Test Trading', 'Second']);
    expect((await signIn(admin, { workspaceId: second.workspaceId })).body.workspace.name).toBe('Second');
    await signIn(admin, { workspaceId: third.workspaceId }).expect(401);
  });

  it('ends a session on sign-out and after seven days', async () => {
    const [cookie] = (await signIn(admin)).headers['set-cookie'][0].split(';');
    await createWebAgent(backend).delete('/session').set('Cookie', cookie).expect(204);
    await createWebAgent(backend).get('/session').set('Cookie', cookie).expect(401);
    await web.get('/session').expect(200);
    clock.advance(7 * DAY_MS);
    await web.get('/session').expect(401);
  });
});

describe('passwords', () => {
  it('accepts an invitation once, and keeps it after a password that is too short', async () => {
    const rep = await createTestMember(backend, workspace);
    await redeemLink(rep.inviteUrl, { password: 'short' }).expect(400);
    const responses = await Promise.all([1, 2, 3].map(() => redeemLink(rep.inviteUrl, { name: 'Robin F.' })));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 410, 410]);
    const { body } = await signIn(rep, { password: NEW_PASSWORD.normalize('NFD') }).expect(200);
    expect(body.member.name).toBe('Robin F.');
  });

  it('refuses a replaced and an expired link', async () => {
    const rep = await createTestMember(backend, workspace);
    const { body: link } = await web.post(`/members/${rep.memberId}/password-link`).expect(201);
    await redeemLink(rep.inviteUrl).expect(410);
    clock.advance(7 * DAY_MS);
    await redeemLink(link.url).expect(410);
  });

  it('requires the current password for a change and ends the other sessions', async () => {
    const otherBrowser = await signInTestMember(backend, admin);
    await web.put('/password').send({ currentPassword: 'wrong', password: NEW_PASSWORD }).expect(400);
    await web.put('/password').send({ currentPassword: admin.password, password: NEW_PASSWORD }).expect(200);
    await web.get('/session').expect(200);
    await otherBrowser.get('/session').expect(401);
    await signIn(admin).expect(401);
    await signIn(admin, { password: NEW_PASSWORD }).expect(200);
  });
});

describe('members', () => {
  const DEMOTION = { role: 'rep', salesScope: { type: 'all' } };

  it('requires an explicit sales scope for a rep and a unique email address', async () => {
    const fields = { name: 'Kim Arndt', email: 'kim@example.com', role: 'rep' };
    await web.post('/members').send(fields).expect(400);
    await web
      .post('/members')
      .send({ ...fields, salesScope: { type: 'region', values: [] } })
      .expect(400);
    const { body } = await web
      .post('/members')
      .send({ ...fields, role: 'admin' })
      .expect(201);
    await web.patch(`/members/${body.member.id}`).send({ role: 'rep' }).expect(400);
    await web
      .post('/members')
      .send({ ...fields, ...DEMOTION, email: 'KIM@example.com' })
      .expect(409);
  });

  it.each([DEMOTION, { isActive: false }])('refuses %j for the last admin who can sign in', async (changes) => {
    await createTestMember(backend, workspace, { role: 'admin' });
    const { body } = await web.patch(`/members/${admin.memberId}`).send(changes).expect(409);
    expect(body.error.code).toBe('LAST_ADMIN');
  });

  it('keeps one admin when two demote themselves concurrently', async () => {
    const secondAdmin = await createTestMember(backend, workspace, { role: 'admin' });
    const secondWeb = await signInTestMember(backend, secondAdmin);
    const responses = await Promise.all([
      web.patch(`/members/${admin.memberId}`).send(DEMOTION),
      secondWeb.patch(`/members/${secondAdmin.memberId}`).send(DEMOTION),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('invalidates all sessions, codes and links on deactivation, also after reactivation', async () => {
    const rep = await createTestMember(backend, workspace);
    const [repWeb, phone] = [await signInTestMember(backend, rep), await pairTestPhone(backend, rep)];
    const { code } = (await repWeb.post('/pairing-codes').expect(201)).body;
    const { url } = (await web.post(`/members/${rep.memberId}/password-link`).expect(201)).body;

    await web.patch(`/members/${rep.memberId}`).send({ isActive: false }).expect(200);
    await signIn(rep).expect(401);
    await web.post('/pairing-codes').send({ memberId: rep.memberId }).expect(409);
    await web.patch(`/members/${rep.memberId}`).send({ isActive: true }).expect(200);

    await repWeb.get('/session').expect(401);
    await phone.api.get('/vocabulary').expect(401);
    await phone.api.post('/session/refresh').send({ refreshToken: phone.refreshToken }).expect(401);
    await createPhoneAgent(backend).post('/session/exchange').send({ code, deviceName: 'Phone' }).expect(410);
    await redeemLink(url).expect(410);
    await signIn(rep).expect(200);
  });
});
