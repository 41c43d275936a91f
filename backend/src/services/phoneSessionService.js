import { RoadlarkError } from '@roadlark/protocol';
import { addHours } from 'date-fns/addHours';
import { assertFound, createHttpError } from '../core/errors.js';
import { createToken, withTokenWorkspace } from '../core/tokens.js';
import {
  activateTokenPair,
  deleteDevices,
  getPairByRefreshToken,
  getPairBySessionToken,
  insertDevice,
  insertTokenPair,
  listDevices,
  lockDevice,
  updateDevice,
} from '../repositories/deviceRepository.js';
import { consumePairingCode } from '../repositories/pairingCodeRepository.js';
import { getWorkspace } from '../repositories/workspaceRepository.js';
import { requireActiveMember } from './memberService.js';
import { buildWorkspaceProfile } from './workspaceService.js';

const SESSION_LIFETIME_HOURS = 1;
const REFRESH_LIFETIME_HOURS = 90 * 24;

async function issueSession({ config, clock }, transaction, auth) {
  const [session, refresh] = [createToken(transaction.workspaceId), createToken(transaction.workspaceId)];
  const expiresAt = addHours(clock.now(), SESSION_LIFETIME_HOURS);
  await insertTokenPair(transaction, {
    deviceId: auth.deviceId,
    sessionTokenHash: session.hash,
    refreshTokenHash: refresh.hash,
    expiresAt,
  });
  return {
    ...buildWorkspaceProfile(config, await getWorkspace(transaction), auth),
    sessionToken: session.token,
    refreshToken: refresh.token,
    expiresAt: expiresAt.toISOString(),
  };
}

/**
 * Records that the phone holds `pair`, which invalidates its other refresh tokens. Until then they stay valid, so
 * a lost refresh response can be requested again. Returns the auth, or undefined if the pair was revoked meanwhile.
 */
async function confirmTokenPair(transaction, { pair, reloadPair, now }) {
  const { deviceId } = pair.auth;
  await lockDevice(transaction, deviceId);
  const lockedPair = await reloadPair();
  if (lockedPair && !lockedPair.isUsed) await activateTokenPair(transaction, { pairId: pair.id, deviceId, now });
  return lockedPair?.auth;
}

export async function exchangePairingCode(dependencies, { code, deviceName }) {
  const now = dependencies.clock.now();
  const session = await withTokenWorkspace(dependencies.database, code, async (transaction, codeHash) => {
    const pairingCode = await consumePairingCode(transaction, { codeHash, deviceName, now });
    if (!pairingCode) return null;
    const { id: memberId, name: memberName } = await requireActiveMember(transaction, pairingCode.memberId);
    const refreshExpiresAt = addHours(now, REFRESH_LIFETIME_HOURS);
    const device = await insertDevice(transaction, { memberId, name: deviceName, createdAt: now, refreshExpiresAt });
    return issueSession(dependencies, transaction, { deviceId: device.id, memberId, memberName });
  });
  if (!session) throw createHttpError(410, 'CODE_EXPIRED', 'code is expired, used or unknown');
  return session;
}

export async function refreshSession(dependencies, refreshToken) {
  const now = dependencies.clock.now();
  const session = await withTokenWorkspace(dependencies.database, refreshToken, async (transaction, hash) => {
    const reloadPair = () => getPairByRefreshToken(transaction, hash, now);
    const pair = await reloadPair();
    const auth = pair && (await confirmTokenPair(transaction, { pair, reloadPair, now }));
    if (!auth) return null;
    await updateDevice(transaction, auth.deviceId, { refreshExpiresAt: addHours(now, REFRESH_LIFETIME_HOURS) });
    return issueSession(dependencies, transaction, auth);
  });
  if (!session) throw new RoadlarkError('UNAUTHORIZED', 'refreshToken is expired, revoked or unknown');
  return session;
}

/** Returns `{ workspaceId, memberId, memberName, role, salesScope, deviceId, expiresAt }` for a valid token. */
export function authenticatePhone({ database, clock }, sessionToken) {
  const now = clock.now();
  return withTokenWorkspace(database, sessionToken, async (transaction, hash) => {
    const reloadPair = () => getPairBySessionToken(transaction, hash, now);
    const pair = await reloadPair();
    return !pair || pair.isUsed ? pair?.auth : confirmTokenPair(transaction, { pair, reloadPair, now });
  });
}

/** An admin manages all devices, a rep only their own. */
const getOwnerFilter = ({ role, memberId }) => (role === 'admin' ? {} : { memberId });

export function getDevices({ database, clock }, auth) {
  return database.withWorkspace(auth.workspaceId, (transaction) =>
    listDevices(transaction, { ...getOwnerFilter(auth), now: clock.now() }),
  );
}

/** Invalidates all tokens of the device and closes its sockets in every process. */
export function revokeDevice({ database, eventBus }, auth, deviceId) {
  return database.withWorkspace(auth.workspaceId, async (transaction) => {
    const [device] = await deleteDevices(transaction, { ...getOwnerFilter(auth), deviceId });
    assertFound(device, 'device');
    await eventBus.publish(transaction, 'deviceRevoked', { deviceId });
  });
}
