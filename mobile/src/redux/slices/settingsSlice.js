import { createSlice } from '@reduxjs/toolkit';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    // null follows the system language.
    uiLang: null,
    assistantLang: 'en',
    loudMode: false,
    toughReminderTime: '08:30',
    isOfflineDictationEnabled: false,
    hasCompletedOnboarding: false,
  },
  reducers: {
    updateSettings: (state, { payload }) => ({ ...state, ...payload }),
    /** The assistant starts in the language in which the user finished onboarding. */
    completeOnboarding: (state, { payload: language }) =>
      state.hasCompletedOnboarding ? state : { ...state, hasCompletedOnboarding: true, assistantLang: language },
  },
});

export const { updateSettings, completeOnboarding } = settingsSlice.actions;
export const selectSettings = (state) => state.settings;
