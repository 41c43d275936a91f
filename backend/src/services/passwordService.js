import { addHours } from 'date-fns/addHours';
import { createHttpError } from '../core/errors.js';
import { hashPassword, verifyPassword } from '../core/passwords.js';
import { createToken, withTokenWorkspace } from '../core/tokens.js';
import {
  consumePasswordLink,
  deleteWebCredentials,
  getPasswordLinkMember,
  upsertPasswordLink,
} from '../repositories/credentialRepository.js';
import { getMember, updateMember } from '../repositories/memberRepository.js';
import { getWorkspace } from '../repositories/workspaceRepository.js';

const INVITATION = { path: '/invitation', lifetimeHours: 7 * 24 };
const PASSWORD_RESET = { path: '/reset-password', lifetimeHours: 24 };

const PASSWORD_ATTEMPT_LIMIT = { name: 'passwordAttempts', points: 10, durationSeconds: 15 * 60 };

function assertValidLink(result) {
  if (!result) throw createHttpError(410, 'LINK_EXPIRED', 'token is expired, used or unknown');
  return result;
}

/** Checks `password` and counts a failure against `passwordHash`, so a password reset also lifts the limit. */
export async function verifyPasswordAttempt({ rateLimiter }, { email, passwordHash }, password) {
  const key = passwordHash ?? email;
  await rateLimiter.consume(PASSWORD_ATTEMPT_LIMIT, key);
  const isValid = await verifyPassword(password, passwordHash);
  if (isValid) await rateLimiter.refund(PASSWORD_ATTEMPT_LIMIT, key);
  return isValid;
}

export async function issuePasswordLink({ config, clock }, transaction, member) {
  const { path, lifetimeHours } = member.passwordHash ? PASSWORD_RESET : INVITATION;
  const { token, hash } = createToken(transaction.workspaceId);
  const expiresAt = addHours(clock.now(), lifetimeHours);
  await upsertPasswordLink(transaction, { memberId: member.id, tokenHash: hash, expiresAt });
  // Browsers do not send the fragment, so the token stays out of proxy logs.
  return { url: `${config.publicUrl}${path}#${token}`, expiresAt };
}

export async function describePasswordLink({ database, clock }, token) {
  const description = await withTokenWorkspace(database, token, async (transaction, hash) => {
    const member = await getPasswordLinkMember(transaction, hash, clock.now());
    if (!member) return null;
    const workspace = await getWorkspace(transaction);
    return {
      isInvitation: !member.passwordHash,
      email: member.email,
      name: member.name,
      workspaceName: workspace.name,
    };
  });
  return assertValidLink(description);
}

/** Stores the password hash and ends every web session of the member. */
async function storePassword(transaction, memberId, fields) {
  await deleteWebCredentials(transaction, memberId);
  return updateMember(transaction, memberId, fields);
}

export async function setMemberPassword({ database }, { workspaceId, memberId }, password) {
  const passwordHash = await hashPassword(password);
  await database.withWorkspace(workspaceId, (transaction) => storePassword(transaction, memberId, { passwordHash }));
}

/** Sets the password through an invitation or reset link. Returns `{ workspaceId, memberId }`. */
export async function redeemPasswordLink(dependencies, { token, password, name }) {
  const { database, clock } = dependencies;
  // Rejects an invalid token before the expensive hash.
  await describePasswordLink(dependencies, token);
  const passwordHash = await hashPassword(password);
  const member = await withTokenWorkspace(database, token, async (transaction, hash) => {
    const { memberId } = assertValidLink(await consumePasswordLink(transaction, hash, clock.now()));
    return storePassword(transaction, memberId, { passwordHash, name });
  });
  return { workspaceId: member.workspaceId, memberId: member.id };
}

export async function changePassword(dependencies, auth, { currentPassword, password }) {
  const { database } = dependencies;
  const member = await database.withWorkspace(auth.workspaceId, (transaction) => getMember(transaction, auth.memberId));
  if (!(await verifyPasswordAttempt(dependencies, member, currentPassword))) {
    throw createHttpError(400, 'WRONG_PASSWORD', 'currentPassword is incorrect');
  }
  await setMemberPassword(dependencies, auth, password);
}
