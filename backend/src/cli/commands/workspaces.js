import { listWorkspaces } from '../../repositories/workspaceRepository.js';
import { createWorkspace } from '../../services/workspaceService.js';

const TEXT_OPTION = { type: 'string' };

export const createWorkspaceCommand = {
  name: 'create-workspace',
  usage:
    'create-workspace --name NAME --admin-email EMAIL --currency EUR --time-zone Europe/Berlin [--admin-name NAME]',
  options: {
    name: TEXT_OPTION,
    'admin-email': TEXT_OPTION,
    'admin-name': TEXT_OPTION,
    currency: TEXT_OPTION,
    'time-zone': TEXT_OPTION,
  },
  requiredOptions: ['name', 'admin-email', 'currency', 'time-zone'],
  async run({ values }, dependencies) {
    const { name, currency, 'admin-email': adminEmail, 'admin-name': adminName, 'time-zone': timeZone } = values;
    const { workspaceId, inviteUrl } = await createWorkspace(dependencies, {
      name,
      currency,
      adminEmail,
      adminName,
      timeZone,
    });
    return { workspaceId, inviteUrl };
  },
};

export const listWorkspacesCommand = {
  name: 'list-workspaces',
  usage: 'list-workspaces',
  async run(_commandArguments, { database }) {
    const workspaces = await listWorkspaces(database);
    return { workspaces: workspaces.map(({ id, name, currency, timeZone }) => ({ id, name, currency, timeZone })) };
  },
};
