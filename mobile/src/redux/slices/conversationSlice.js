import { createSlice } from '@reduxjs/toolkit';

export const conversationSlice = createSlice({
  name: 'conversation',
  // `activeTurn` is `{ messageId, streamedText }` while a reply is being received.
  initialState: { sessionId: null, scenario: 'question', composerText: '', activeTurn: null },
  reducers: {
    setSessionId: (state, { payload }) => ({ ...state, sessionId: payload }),
    setScenario: (state, { payload }) => ({ ...state, scenario: payload }),
    setComposerText: (state, { payload }) => ({ ...state, composerText: payload }),
    setActiveTurn: (state, { payload }) => ({ ...state, activeTurn: payload }),
  },
});

export const { setSessionId, setScenario, setComposerText, setActiveTurn } = conversationSlice.actions;
export const selectSessionId = (state) => state.conversation.sessionId;
export const selectScenario = (state) => state.conversation.scenario;
export const selectComposerText = (state) => state.conversation.composerText;
export const selectActiveTurn = (state) => state.conversation.activeTurn;
