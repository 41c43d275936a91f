import { and, eq, gt, isNull, lt } from 'drizzle-orm';
import { pairingCodes } from '../models/devices.js';

export async function insertPairingCode(transaction, fields) {
  const [pairingCode] = await transaction.insert(pairingCodes).values(fields).returning();
  return pairingCode;
}

export async function getPairingCode(transaction, id) {
  const [pairingCode] = await transaction.select().from(pairingCodes).where(eq(pairingCodes.id, id));
  return pairingCode;
}

/** Marks a valid code as used by `deviceName` and returns it. Of concurrent callers, one receives it. */
export async function consumePairingCode(transaction, { codeHash, deviceName, now }) {
  const [pairingCode] = await transaction
    .update(pairingCodes)
    .set({ deviceName })
    .where(and(eq(pairingCodes.codeHash, codeHash), isNull(pairingCodes.deviceName), gt(pairingCodes.expiresAt, now)))
    .returning();
  return pairingCode;
}

export async function deletePairingCodes(transaction, { memberId, expiredBefore }) {
  await transaction
    .delete(pairingCodes)
    .where(and(eq(pairingCodes.memberId, memberId), expiredBefore && lt(pairingCodes.expiresAt, expiredBefore)));
}
