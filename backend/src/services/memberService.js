import { assertFound, createHttpError } from '../core/errors.js';
import { deleteWebCredentials } from '../repositories/credentialRepository.js';
import { deleteDevices } from '../repositories/deviceRepository.js';
import {
  getMember,
  getMemberByEmail,
  insertMember,
  listMembers,
  updateMember,
} from '../repositories/memberRepository.js';
import { deletePairingCodes } from '../repositories/pairingCodeRepository.js';
import { lockWorkspace } from '../repositories/workspaceRepository.js';
import { issuePasswordLink } from './passwordService.js';

const resolveSalesScope = ({ role, salesScope }) => (role === 'admin' ? { type: 'all' } : salesScope);
const isActiveAdmin = ({ role, isActive }) => role === 'admin' && isActive;

export function serializeMember({ id, email, name, role, salesScope, isActive, passwordHash }) {
  return { id, email, name, role, salesScope, isActive, hasPassword: passwordHash !== null };
}

/** Returns the member and keeps it active until `transaction` ends. */
export async function requireActiveMember(transaction, memberId) {
  const member = assertFound(await getMember(transaction, memberId, { isLocked: true }), 'member');
  if (!member.isActive) throw createHttpError(409, 'MEMBER_INACTIVE', `member ${memberId} is deactivated`);
  return member;
}

export async function addMember(dependencies, transaction, fields) {
  const member = await insertMember(transaction, { ...fields, salesScope: resolveSalesScope(fields) });
  if (!member) throw createHttpError(409, 'EMAIL_TAKEN', 'email already belongs to a member of this workspace');
  return { member: serializeMember(member), ...(await issuePasswordLink(dependencies, transaction, member)) };
}

/** Returns `{ member, url, expiresAt }`, where `url` is the single-use invitation link. */
export function inviteMember(dependencies, workspaceId, fields) {
  return dependencies.database.withWorkspace(workspaceId, (transaction) =>
    addMember(dependencies, transaction, fields),
  );
}

/** Replaces the invitation or password reset link of a member. Returns `{ url, expiresAt }`. */
export function createPasswordLink(dependencies, { workspaceId, memberId }) {
  return dependencies.database.withWorkspace(workspaceId, async (transaction) =>
    issuePasswordLink(dependencies, transaction, await requireActiveMember(transaction, memberId)),
  );
}

export async function getMembers({ database }, workspaceId) {
  return (await database.withWorkspace(workspaceId, listMembers)).map(serializeMember);
}

export async function findMemberByEmail({ database }, workspaceId, email) {
  const member = await database.withWorkspace(workspaceId, (transaction) =>
    getMemberByEmail(transaction, email.trim().toLowerCase()),
  );
  return member && serializeMember(member);
}

/** Applies `changes`. Deactivation deletes every credential, so reactivation restores no session. */
export function changeMember({ database, eventBus }, { workspaceId, memberId }, changes) {
  return database.withWorkspace(workspaceId, async (transaction) => {
    await lockWorkspace(transaction);
    const members = await listMembers(transaction);
    const currentMember = assertFound(
      members.find(({ id }) => id === memberId),
      'member',
    );
    const { name, role, isActive, salesScope } = { ...currentMember, ...changes };
    // An admin who has not accepted the invitation cannot sign in, so does not count.
    const hasOtherAdmin = members.some(
      (member) => member !== currentMember && isActiveAdmin(member) && member.passwordHash,
    );
    if (isActiveAdmin(currentMember) && !isActiveAdmin({ role, isActive }) && !hasOtherAdmin) {
      throw createHttpError(409, 'LAST_ADMIN', `member ${memberId} is the last admin who can sign in`);
    }
    if (!isActive) {
      await deletePairingCodes(transaction, { memberId });
      await deleteWebCredentials(transaction, memberId);
    }
    const member = await updateMember(transaction, memberId, {
      name,
      role,
      isActive,
      salesScope: resolveSalesScope({ role, salesScope }),
    });
    if (!isActive) await deleteDevices(transaction, { memberId });
    await eventBus.publish(transaction, 'memberChanged', { memberId });
    return serializeMember(member);
  });
}
