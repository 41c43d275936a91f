import { randomUUID } from 'node:crypto';
import { RoadlarkError, newWorkspaceSchema, parseInput } from '@roadlark/protocol';
import { isLoopbackHost } from '../core/config.js';
import { assertFound, isUuid } from '../core/errors.js';
import { getWorkspace, insertWorkspace } from '../repositories/workspaceRepository.js';
import { addMember } from './memberService.js';

/** Creates a workspace with its first admin. Returns `{ workspaceId, memberId, inviteUrl }`. */
export async function createWorkspace(dependencies, input) {
  const { adminEmail, adminName, ...fields } = parseInput(newWorkspaceSchema, input);
  if (!Intl.supportedValuesOf('currency').includes(fields.currency)) {
    throw new RoadlarkError('VALIDATION_FAILED', `currency must be an ISO 4217 code; received ${fields.currency}`);
  }
  const workspaceId = randomUUID();
  return dependencies.database.withWorkspace(workspaceId, async (transaction) => {
    await insertWorkspace(transaction, fields);
    const admin = { email: adminEmail, name: adminName ?? adminEmail.split('@')[0], role: 'admin' };
    const { member, url } = await addMember(dependencies, transaction, admin);
    return { workspaceId, memberId: member.id, inviteUrl: url };
  });
}

export async function requireWorkspace({ database }, workspaceId) {
  const workspace = isUuid(workspaceId) && (await database.withWorkspace(workspaceId, getWorkspace));
  return assertFound(workspace, `workspace ${workspaceId}`);
}

export function buildBranding(config, { id, brandPrimary, logoHash }) {
  return { brandPrimary, brandLogoUrl: logoHash && `${config.apiBase}/logos/${id}/${logoHash}` };
}

function buildCapabilities({ publicUrl, languageModel, transcription }) {
  const hostnames = [languageModel, transcription].filter(Boolean).map(({ baseUrl }) => new URL(baseUrl).hostname);
  const isOtherHost = (hostname) => !isLoopbackHost(hostname) && hostname !== new URL(publicUrl).hostname;
  return {
    languageModel: Boolean(languageModel),
    transcription: Boolean(transcription),
    modelHosts: [...new Set(hostnames.filter(isOtherHost))],
  };
}

/** Returns what the phone of `auth` knows about `workspace`, in the shape of `workspaceProfileSchema`. */
export function buildWorkspaceProfile(config, workspace, auth) {
  return {
    id: workspace.id,
    name: workspace.name,
    currency: workspace.currency,
    branding: buildBranding(config, workspace),
    member: { id: auth.memberId, name: auth.memberName },
    capabilities: buildCapabilities(config),
  };
}
