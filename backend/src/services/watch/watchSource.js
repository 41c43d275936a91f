import { listCompetitors } from '../../repositories/watch/competitorRepository.js';
import { listItems } from '../../repositories/watch/itemRepository.js';

/** Returns the assistant's view of the workspace's competitors and their items. */
export function createWatchSource({ database }, { workspaceId, memberId }) {
  return {
    listCompetitors: () => database.withWorkspace(workspaceId, listCompetitors),
    listItems: (filter) =>
      database.withWorkspace(workspaceId, (transaction) => listItems(transaction, memberId, filter)),
  };
}
