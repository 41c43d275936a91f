import { createSlice } from '@reduxjs/toolkit';

export const workspaceSlice = createSlice({
  name: 'workspace',
  initialState: { profile: null, hasSessionExpired: false, connectionStatus: 'connecting' },
  reducers: {
    setWorkspace: (state, { payload }) => ({ ...state, profile: payload, hasSessionExpired: false }),
    clearWorkspace: (state, { payload }) => ({ ...state, profile: null, hasSessionExpired: payload.hasSessionExpired }),
    acknowledgeSessionExpiry: (state) => ({ ...state, hasSessionExpired: false }),
    setConnectionStatus: (state, { payload }) => ({ ...state, connectionStatus: payload }),
  },
});

export const { setWorkspace, clearWorkspace, acknowledgeSessionExpiry, setConnectionStatus } = workspaceSlice.actions;

/** Returns the workspace profile with its `apiBase`, or null in demo mode. */
export const selectWorkspace = (state) => state.workspace.profile;
export const selectHasSessionExpired = (state) => state.workspace.hasSessionExpired;
export const selectIsOnline = ({ workspace }) => workspace.profile !== null && workspace.connectionStatus === 'online';
export const selectIsOffline = ({ workspace }) =>
  workspace.profile !== null && workspace.connectionStatus === 'offline';

/** Identifies the connected workspace and member; null in demo mode. */
export function selectOwnerKey(state) {
  const profile = selectWorkspace(state);
  return profile && `${profile.id}:${profile.member.id}`;
}
