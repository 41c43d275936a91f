import { RoadlarkError, sessionResponseSchema, workspaceProfileSchema } from '@roadlark/protocol';
import { clearWorkspace, selectOwnerKey, selectWorkspace, setWorkspace } from '../redux/slices/workspaceSlice';
import { sendRequest } from './sendRequest';
import { createSessionTokens } from './sessionTokens';

/** Connects to and disconnects from a workspace, and sends its authenticated HTTP requests. */
export function createWorkspaceSession({ services, store, persistor, select, reportError }) {
  const { fetch, tokenStore, clock, allowedProtocols, deviceName } = services;
  const postSession = (apiBase, action, body) =>
    sendRequest(fetch, 'POST', `${apiBase}/session/${action}`, { body, schema: sessionResponseSchema });
  const tokens = createSessionTokens({
    tokenStore,
    clock,
    requestRefresh: (refreshToken) => postSession(select(selectWorkspace).apiBase, 'refresh', { refreshToken }),
    onRefused: () => endSession({ hasSessionExpired: true }),
  });

  function applyProfile(response, apiBase = select(selectWorkspace).apiBase) {
    const profile = { ...workspaceProfileSchema.parse(response), apiBase };
    // A logo on another origin would reveal the phone to a third party.
    if (!profile.branding.brandLogoUrl?.startsWith(`${new URL(apiBase).origin}/`)) profile.branding.brandLogoUrl = null;
    if (JSON.stringify(profile) !== JSON.stringify(select(selectWorkspace))) store.dispatch(setWorkspace(profile));
  }

  async function endSession({ hasSessionExpired }) {
    store.dispatch(clearWorkspace({ hasSessionExpired }));
    await Promise.all([tokens.deleteTokens(), persistor.flush()]);
  }

  /** Removes tokens and branding at once. Revocation on the server is attempted but not awaited. */
  async function disconnectWorkspace() {
    const workspace = select(selectWorkspace);
    const token = workspace && (await tokens.getSessionToken().catch(() => null));
    await endSession({ hasSessionExpired: false });
    if (token) sendRequest(fetch, 'DELETE', `${workspace.apiBase}/session`, { token }).catch(() => {});
  }

  async function connectWorkspace({ apiBase, code }) {
    if (!allowedProtocols.includes(new URL(apiBase).protocol)) {
      throw new RoadlarkError('PAIRING_LINK_INSECURE', `apiBase must use ${allowedProtocols}`);
    }
    const response = await postSession(apiBase, 'exchange', { code, deviceName });
    await disconnectWorkspace();
    await tokens.replaceTokens(response);
    applyProfile(response, apiBase);
    await persistor.flush();
  }

  /** Sends a request as `ownerKey`, refreshing once on 401. Rejects with `NOT_CONNECTED` if another owner is connected. */
  async function sendOwnerRequest(
    method,
    path,
    { ownerKey = select(selectOwnerKey), ...options } = {},
    isRetry = false,
  ) {
    function assertOwner() {
      if (!ownerKey || ownerKey !== select(selectOwnerKey)) {
        throw new RoadlarkError('NOT_CONNECTED', `ownerKey ${ownerKey} is not connected`);
      }
    }
    assertOwner();
    const token = await tokens.getSessionToken();
    assertOwner();
    try {
      const data = await sendRequest(fetch, method, select(selectWorkspace).apiBase + path, { ...options, token });
      assertOwner();
      return data;
    } catch (error) {
      if (error.status !== 401 || isRetry) throw error;
      await tokens.refreshTokens(token);
      return sendOwnerRequest(method, path, { ...options, ownerKey }, true);
    }
  }

  function startModule() {
    // iOS keeps the keychain across an uninstall, so tokens without a stored workspace belong to an earlier install.
    if (!select(selectWorkspace)) tokens.deleteTokens().catch(reportError);
    return tokens.releaseTokens;
  }

  const { getSessionToken, refreshTokens } = tokens;
  return {
    startModule,
    connect: connectWorkspace,
    disconnect: disconnectWorkspace,
    request: sendOwnerRequest,
    applyProfile,
    getSessionToken,
    refreshTokens,
  };
}
