import { assertFound } from '../../core/errors.js';
import { createPasswordLink, findMemberByEmail } from '../../services/memberService.js';
import { createPairingCode } from '../../services/pairingService.js';
import { requireWorkspace } from '../../services/workspaceService.js';

/** Defines a command that calls `runForMember(dependencies, { workspaceId, memberId })`. */
function defineMemberCommand(name, runForMember) {
  return {
    name,
    usage: `${name} --workspace ID --email EMAIL`,
    options: { workspace: { type: 'string' }, email: { type: 'string' } },
    requiredOptions: ['workspace', 'email'],
    async run({ values }, dependencies) {
      const { id: workspaceId } = await requireWorkspace(dependencies, values.workspace);
      const member = assertFound(
        await findMemberByEmail(dependencies, workspaceId, values.email),
        `member ${values.email}`,
      );
      return runForMember(dependencies, { workspaceId, memberId: member.id });
    },
  };
}

export const createPairingCodeCommand = defineMemberCommand('create-pairing-code', async (dependencies, member) => {
  const { apiBase, code, expiresAt, url } = await createPairingCode(dependencies, member);
  return { apiBase, code, expiresAt, url };
});

export const resetPasswordCommand = defineMemberCommand('reset-password', async (dependencies, member) => {
  const { url, expiresAt } = await createPasswordLink(dependencies, member);
  return { resetUrl: url, expiresAt: expiresAt.toISOString() };
});
