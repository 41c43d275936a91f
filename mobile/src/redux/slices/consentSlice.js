import { createSelector, createSlice } from '@reduxjs/toolkit';
import { CONSENT_CATEGORIES } from '@roadlark/protocol';
import { selectWorkspace } from './workspaceSlice';

export const consentSlice = createSlice({
  name: 'consent',
  // `decisions` maps a category to `{ granted, changedAt, hosts }`. The sheet is open while `requestedCategories` is set.
  initialState: { decisions: {}, requestedCategories: null },
  reducers: {
    recordDecision(state, { payload: { category, ...decision } }) {
      state.decisions[category] = decision;
    },
    setRequestedCategories(state, { payload }) {
      state.requestedCategories = payload;
    },
  },
});

export const { recordDecision, setRequestedCategories } = consentSlice.actions;
export const selectConsentDecisions = (state) => state.consent.decisions;
export const selectRequestedCategories = (state) => state.consent.requestedCategories;

/** Returns the hosts that receive assistant data; empty in demo mode, where it stays on the phone. */
export const selectRecipientHosts = createSelector([selectWorkspace], (workspace) =>
  workspace ? [...new Set([new URL(workspace.apiBase).host, ...workspace.capabilities.modelHosts])] : [],
);

/** A consent counts only while it covers every current recipient. */
export const selectGrantedConsents = createSelector(
  [selectConsentDecisions, selectRecipientHosts],
  (decisions, hosts) =>
    CONSENT_CATEGORIES.filter(
      (category) => decisions[category]?.granted && hosts.every((host) => decisions[category].hosts.includes(host)),
    ),
);
