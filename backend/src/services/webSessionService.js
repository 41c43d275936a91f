import { addHours } from 'date-fns/addHours';
import { createHttpError } from '../core/errors.js';
import { createToken, withTokenWorkspace } from '../core/tokens.js';
import { deleteWebSession, getWebSessionAuth, insertWebSession } from '../repositories/credentialRepository.js';
import { getMember, listSignInCandidates } from '../repositories/memberRepository.js';
import { getWorkspace } from '../repositories/workspaceRepository.js';
import { requireActiveMember, serializeMember } from './memberService.js';
import { verifyPasswordAttempt } from './passwordService.js';
import { buildBranding, requireWorkspace } from './workspaceService.js';

const SESSION_LIFETIME_HOURS = 7 * 24;
const ADDRESS_ATTEMPT_LIMIT = { name: 'signInAttempts', points: 100, durationSeconds: 15 * 60 };

/** Returns those `members` whose password is `password`. Throws when there is none. */
async function filterByPassword(dependencies, members, password) {
  const results = await Promise.allSettled(
    members.map((member) => verifyPasswordAttempt(dependencies, member, password)),
  );
  const matches = members.filter((_member, index) => results[index].value);
  if (matches.length > 0) return matches;
  const rejection = results.find(({ status }) => status === 'rejected');
  throw rejection?.reason ?? createHttpError(401, 'INVALID_CREDENTIALS', 'email or password is incorrect');
}

/**
 * Returns `{ workspaceId, memberId }` for valid credentials. When they are valid in several workspaces and
 * `workspaceId` is absent, throws `WORKSPACE_REQUIRED` with the choices.
 */
export async function verifyCredentials(dependencies, { email, password, workspaceId }, clientAddress) {
  const { database, rateLimiter } = dependencies;
  await rateLimiter.consume(ADDRESS_ATTEMPT_LIMIT, clientAddress);
  const allCandidates = await listSignInCandidates(database, email);
  const candidates = allCandidates.filter((member) => !workspaceId || member.workspaceId === workspaceId);
  // An unknown email takes as long and is throttled like a known one.
  const matches = await filterByPassword(dependencies, candidates.length > 0 ? candidates : [{ email }], password);
  await rateLimiter.refund(ADDRESS_ATTEMPT_LIMIT, clientAddress);
  if (matches.length === 1) return { workspaceId: matches[0].workspaceId, memberId: matches[0].id };
  const workspaces = await Promise.all(matches.map((member) => requireWorkspace(dependencies, member.workspaceId)));
  throw createHttpError(409, 'WORKSPACE_REQUIRED', 'workspaceId is required for a member of several workspaces', {
    workspaces: workspaces.map(({ id, name }) => ({ id, name })),
  });
}

/** Returns `{ token, lifetimeMs }`. */
export async function startWebSession({ database, clock }, { workspaceId, memberId }) {
  const { token, hash } = createToken(workspaceId);
  const now = clock.now();
  const expiresAt = addHours(now, SESSION_LIFETIME_HOURS);
  await database.withWorkspace(workspaceId, async (transaction) => {
    await requireActiveMember(transaction, memberId);
    await insertWebSession(transaction, { tokenHash: hash, memberId, expiresAt }, now);
  });
  return { token, lifetimeMs: expiresAt - now };
}

export function authenticateWebSession({ database, clock }, token) {
  return withTokenWorkspace(database, token, (transaction, hash) => getWebSessionAuth(transaction, hash, clock.now()));
}

export function endWebSession({ database }, token) {
  return withTokenWorkspace(database, token, deleteWebSession);
}

/** Returns the signed-in member and their workspace. */
export function getAccount({ database, config }, { workspaceId, memberId }) {
  return database.withWorkspace(workspaceId, async (transaction) => {
    const workspace = await getWorkspace(transaction);
    const { id, name, currency, timeZone } = workspace;
    return {
      member: serializeMember(await getMember(transaction, memberId)),
      workspace: { id, name, currency, timeZone, branding: buildBranding(config, workspace) },
    };
  });
}
