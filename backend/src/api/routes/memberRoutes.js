import { memberInvitationSchema, memberUpdateSchema, parseInput } from '@roadlark/protocol';
import { parseUuid } from '../../core/errors.js';
import { changeMember, createPasswordLink, getMembers, inviteMember } from '../../services/memberService.js';

const getTargetMember = ({ auth, params }) => ({ workspaceId: auth.workspaceId, memberId: parseUuid(params.id) });

export function registerMemberRoutes(routes, dependencies) {
  routes.admin.get('/members', async ({ auth }, response) => {
    response.json({ items: await getMembers(dependencies, auth.workspaceId) });
  });

  routes.admin.post('/members', async ({ auth, body }, response) => {
    response
      .status(201)
      .json(await inviteMember(dependencies, auth.workspaceId, parseInput(memberInvitationSchema, body)));
  });

  routes.admin.patch('/members/:id', async (request, response) => {
    response.json(
      await changeMember(dependencies, getTargetMember(request), parseInput(memberUpdateSchema, request.body)),
    );
  });

  routes.admin.post('/members/:id/password-link', async (request, response) => {
    response.status(201).json(await createPasswordLink(dependencies, getTargetMember(request)));
  });
}
