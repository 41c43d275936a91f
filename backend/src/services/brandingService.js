import { LOGO_CONTENT_TYPES } from '@roadlark/protocol';
import { fileTypeFromBuffer } from 'file-type';
import { assertFound, createHttpError } from '../core/errors.js';
import { computeHash } from '../core/tokens.js';
import { deleteLogo, getLogo, getWorkspace, updateWorkspace, upsertLogo } from '../repositories/workspaceRepository.js';

function changeWorkspace({ database, eventBus }, workspaceId, fields, writeLogo) {
  return database.withWorkspace(workspaceId, async (transaction) => {
    await updateWorkspace(transaction, fields);
    await writeLogo?.(transaction);
    await eventBus.publish(transaction, 'workspaceChanged');
  });
}

export function updateBranding(dependencies, workspaceId, { name, brandPrimary }) {
  return changeWorkspace(dependencies, workspaceId, { name, brandPrimary });
}

/** Stores `content` under the type that its bytes have, whatever type the upload declared. */
export async function saveLogo(dependencies, workspaceId, content) {
  const contentType = (await fileTypeFromBuffer(content))?.mime;
  if (!LOGO_CONTENT_TYPES.includes(contentType)) {
    throw createHttpError(415, 'UNSUPPORTED_IMAGE', `logo must be one of ${LOGO_CONTENT_TYPES.join(', ')}`);
  }
  await changeWorkspace(dependencies, workspaceId, { logoHash: computeHash(content) }, (transaction) =>
    upsertLogo(transaction, { content, contentType }),
  );
}

export function removeLogo(dependencies, workspaceId) {
  return changeWorkspace(dependencies, workspaceId, { logoHash: null }, deleteLogo);
}

/** `logoHash` acts as the credential, because an image element cannot send an Authorization header. */
export function getLogoByHash({ database }, workspaceId, logoHash) {
  async function readLogo(transaction) {
    const workspace = await getWorkspace(transaction);
    return assertFound(workspace?.logoHash === logoHash && (await getLogo(transaction)), 'logo');
  }
  return database.withWorkspace(workspaceId, readLogo, { isSnapshot: true });
}
