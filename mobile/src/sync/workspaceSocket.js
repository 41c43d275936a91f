import { SOCKET_PATH } from '@roadlark/protocol';
import { createListenerSet } from '../domain/listenerSet';
import { selectOwnerKey, selectWorkspace, setConnectionStatus } from '../redux/slices/workspaceSlice';
import { createSocketClient } from './socketClient';

/** Holds a socket client while a workspace is connected. */
export function createWorkspaceSocket({ services, store, select, observe, session }) {
  const pushListeners = createListenerSet();
  let client = null;

  function handlePush(event) {
    if (event.type === 'workspace_updated') session.applyProfile(event.workspace);
    pushListeners.notifyListeners(event);
  }

  function replaceClient() {
    client?.close();
    const workspace = select(selectWorkspace);
    client =
      workspace &&
      createSocketClient({
        createSocket: services.createSocket,
        url: new URL(workspace.apiBase).origin.replace(/^http/, 'ws') + SOCKET_PATH,
        session,
        onStatusChange: (status) => store.dispatch(setConnectionStatus(status)),
        onPush: handlePush,
      });
  }

  function startModule() {
    replaceClient();
    return [
      observe(selectOwnerKey, replaceClient),
      services.network.subscribe(() => client?.retryNow()),
      services.appState.subscribe((state) => state === 'active' && client?.retryNow()),
      () => client?.close(),
    ];
  }

  return { startModule, subscribeToPush: pushListeners.subscribe, getClient: () => client };
}
