import { createHash, randomBytes } from 'node:crypto';

const TOKEN_PATTERN = /^[\w-]{64}$/;

export const computeHash = (content) => createHash('sha256').update(content).digest('hex');

/**
 * Returns `{ token, hash }`. A token is its workspace id followed by 256 random bits, so that it can be looked up
 * under row-level security. Only `hash` is stored.
 */
export function createToken(workspaceId) {
  const token = Buffer.concat([Buffer.from(workspaceId.replaceAll('-', ''), 'hex'), randomBytes(32)]).toString(
    'base64url',
  );
  return { token, hash: computeHash(token) };
}

/** Returns `{ workspaceId, hash }`, or null when `token` is malformed. */
export function parseToken(token) {
  if (typeof token !== 'string' || !TOKEN_PATTERN.test(token)) return null;
  const hexId = Buffer.from(token, 'base64url').toString('hex', 0, 16);
  return { workspaceId: hexId.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'), hash: computeHash(token) };
}

/** Runs `callback(transaction, hash)` in the workspace that `token` names. Returns null for a malformed token. */
export async function withTokenWorkspace(database, token, callback) {
  const parsedToken = parseToken(token);
  if (!parsedToken) return null;
  return database.withWorkspace(parsedToken.workspaceId, (transaction) => callback(transaction, parsedToken.hash));
}
