import { and, desc, eq, gt, inArray, lte, ne } from 'drizzle-orm';
import { devices, tokenPairs } from '../models/devices.js';
import { members } from '../models/members.js';
import { AUTH_COLUMNS } from './memberRepository.js';

const DEVICE_AUTH_COLUMNS = { ...AUTH_COLUMNS, deviceId: devices.id };
const isActiveOwner = and(eq(members.id, devices.memberId), eq(members.isActive, true));

const matchDevices = (transaction, { deviceId, memberId }) =>
  and(
    eq(devices.workspaceId, transaction.workspaceId),
    deviceId && eq(devices.id, deviceId),
    memberId && eq(devices.memberId, memberId),
  );

export async function insertDevice(transaction, fields) {
  const [device] = await transaction.insert(devices).values(fields).returning();
  return device;
}

export function listDevices(transaction, { memberId, now }) {
  return transaction
    .select({
      id: devices.id,
      name: devices.name,
      createdAt: devices.createdAt,
      member: { id: members.id, name: members.name, email: members.email },
    })
    .from(devices)
    .innerJoin(members, isActiveOwner)
    .where(and(matchDevices(transaction, { memberId }), gt(devices.refreshExpiresAt, now)))
    .orderBy(desc(devices.createdAt));
}

export async function updateDevice(transaction, deviceId, fields) {
  await transaction.update(devices).set(fields).where(eq(devices.id, deviceId));
}

export async function lockDevice(transaction, deviceId) {
  await transaction.select({ id: devices.id }).from(devices).where(eq(devices.id, deviceId)).for('no key update');
}

/** Deletes the devices that match `{ deviceId?, memberId? }`, with their tokens, and returns them. */
export function deleteDevices(transaction, filter) {
  return transaction.delete(devices).where(matchDevices(transaction, filter)).returning();
}

/** Returns the current identity and scope for those of `deviceIds` that still have access. */
export function listDeviceAuths(transaction, deviceIds) {
  return transaction
    .select(DEVICE_AUTH_COLUMNS)
    .from(devices)
    .innerJoin(members, isActiveOwner)
    .where(inArray(devices.id, deviceIds));
}

async function getTokenPair(transaction, condition) {
  const [row] = await transaction
    .select({ ...DEVICE_AUTH_COLUMNS, expiresAt: tokenPairs.expiresAt, id: tokenPairs.id, isUsed: tokenPairs.isUsed })
    .from(tokenPairs)
    .innerJoin(devices, eq(devices.id, tokenPairs.deviceId))
    .innerJoin(members, isActiveOwner)
    .where(condition);
  if (!row) return undefined;
  const { id, isUsed, ...auth } = row;
  return { id, isUsed, auth };
}

export const getPairBySessionToken = (transaction, hash, now) =>
  getTokenPair(transaction, and(eq(tokenPairs.sessionTokenHash, hash), gt(tokenPairs.expiresAt, now)));

export const getPairByRefreshToken = (transaction, hash, now) =>
  getTokenPair(transaction, and(eq(tokenPairs.refreshTokenHash, hash), gt(devices.refreshExpiresAt, now)));

export async function insertTokenPair(transaction, fields) {
  await transaction.insert(tokenPairs).values(fields);
}

/** Marks `pairId` as used and invalidates the other refresh tokens of the device. Session tokens run to expiry. */
export async function activateTokenPair(transaction, { pairId, deviceId, now }) {
  const isOtherPair = and(eq(tokenPairs.deviceId, deviceId), ne(tokenPairs.id, pairId));
  await transaction.delete(tokenPairs).where(and(isOtherPair, lte(tokenPairs.expiresAt, now)));
  await transaction.update(tokenPairs).set({ refreshTokenHash: null, isUsed: true }).where(isOtherPair);
  await transaction.update(tokenPairs).set({ isUsed: true }).where(eq(tokenPairs.id, pairId));
}
