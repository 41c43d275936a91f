import { buildPairingUrl } from '@roadlark/protocol';
import { addSeconds } from 'date-fns/addSeconds';
import { subHours } from 'date-fns/subHours';
import { assertFound } from '../core/errors.js';
import { createToken } from '../core/tokens.js';
import { deletePairingCodes, getPairingCode, insertPairingCode } from '../repositories/pairingCodeRepository.js';
import { requireActiveMember } from './memberService.js';

export const PAIRING_CODE_LIFETIME_SECONDS = 600;

export function createPairingCode({ database, config: { apiBase }, clock }, { workspaceId, memberId }) {
  return database.withWorkspace(workspaceId, async (transaction) => {
    const now = clock.now();
    const expiresAt = addSeconds(now, PAIRING_CODE_LIFETIME_SECONDS);
    const { token: code, hash: codeHash } = createToken(workspaceId);
    await deletePairingCodes(transaction, { memberId, expiredBefore: subHours(now, 24) });
    await requireActiveMember(transaction, memberId);
    const { id } = await insertPairingCode(transaction, { memberId, codeHash, expiresAt });
    return { id, apiBase, code, expiresAt: expiresAt.toISOString(), url: buildPairingUrl({ apiBase, code }) };
  });
}

/** Returns `{ status, deviceName }`, where `status` is `pending`, `used` or `expired`. A rep sees only own codes. */
export async function getPairingStatus({ database, clock }, auth, id) {
  const pairingCode = await database.withWorkspace(auth.workspaceId, (transaction) => getPairingCode(transaction, id));
  const isVisible = auth.role === 'admin' || pairingCode?.memberId === auth.memberId;
  const { deviceName, expiresAt } = assertFound(isVisible && pairingCode, 'pairing code');
  if (deviceName !== null) return { status: 'used', deviceName };
  return { status: expiresAt > clock.now() ? 'pending' : 'expired', deviceName };
}
