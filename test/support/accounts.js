import { randomUUID } from 'node:crypto';
import { CSRF_HEADER } from '@roadlark/protocol';
import supertest from 'supertest';
import { API_PATH } from '../../backend/src/core/config.js';
import { inviteMember } from '../../backend/src/services/memberService.js';
import { createPairingCode } from '../../backend/src/services/pairingService.js';
import { setMemberPassword } from '../../backend/src/services/passwordService.js';
import { createWorkspace } from '../../backend/src/services/workspaceService.js';

const createEmail = (prefix) => `${prefix}-${randomUUID().slice(0, 8)}@example.com`;

/** Returns `{ workspaceId, admin }`. A member is `{ workspaceId, memberId, email, name, inviteUrl }`. */
export async function createTestWorkspace(backend, fields = {}) {
  const { adminEmail = createEmail('admin'), adminName = 'Alex Winter' } = fields;
  const defaults = { name: 'Test Trading', currency: 'EUR', timeZone: 'Europe/Berlin' };
  const admin = await createWorkspace(backend.dependencies, { ...defaults, ...fields, adminEmail, adminName });
  return { workspaceId: admin.workspaceId, admin: { ...admin, email: adminEmail, name: adminName } };
}

export async function createTestMember(backend, { workspaceId }, fields = {}) {
  const defaults = { email: createEmail('member'), name: 'Robin Falk', role: 'rep', salesScope: { type: 'all' } };
  const { member, url } = await inviteMember(backend.dependencies, workspaceId, { ...defaults, ...fields });
  return { workspaceId, memberId: member.id, email: member.email, name: member.name, inviteUrl: url };
}

/** Gives `member` a random password on the first call and returns it. */
export async function ensureTestPassword(backend, member) {
  if (!member.password) {
    member.password = randomUUID();
    await setMemberPassword(backend.dependencies, member, member.password);
  }
  return member.password;
}

/** Returns a supertest agent for the phone routes. */
export function createPhoneAgent(backend, sessionToken) {
  const agent = supertest.agent(`${backend.origin}${API_PATH}`);
  return sessionToken ? agent.set('Authorization', `Bearer ${sessionToken}`) : agent;
}

/** Returns a supertest agent for the web routes that keeps cookies and sends the CSRF header. */
export const createWebAgent = (backend) => supertest.agent(`${backend.origin}${API_PATH}/web`).set(CSRF_HEADER, '1');

/** Returns the session response with `api`, an agent that sends its session token. */
export async function pairTestPhone(backend, member, { deviceName = 'Test phone' } = {}) {
  const { code } = await createPairingCode(backend.dependencies, member);
  const { body } = await createPhoneAgent(backend).post('/session/exchange').send({ code, deviceName }).expect(200);
  return { ...body, api: createPhoneAgent(backend, body.sessionToken) };
}

export async function signInTestMember(backend, member) {
  const password = await ensureTestPassword(backend, member);
  const agent = createWebAgent(backend);
  await agent.post('/session').send({ email: member.email, password }).expect(200);
  return agent;
}
