import { createSlice } from '@reduxjs/toolkit';

export const conversationSlice = createSlice({
  name: 'conversation',
  // `activeTurn` is `{ messageId, streamedText }` while a reply is being received.
  initialState: { sessionId: null, scenario: 'question', composerText: '', activeTurn: null, isDrafting: false },
  reducers: {
    setSessionId: (state, { payload }) => ({ ...state, sessionId: payload }),
    setScenario: (state, { payload }) => ({ ...state, scenario: payload }),
    setComposerText: (state, { payload }) => ({ ...state, composerText: payload }),
    setActiveTurn: (state, { payload }) => ({ ...state, activeTurn: payload }),
    setIsDrafting: (state, { payload }) => ({ ...state, isDrafting: payload }),
  },
});

export const { setSessionId, setScenario, setComposerText, setActiveTurn, setIsDrafting } = conversationSlice.actions;
export const selectSessionId = (state) => state.conversation.sessionId;
export const selectScenario = (state) => state.conversation.scenario;
export const selectComposerText = (state) => state.conversation.composerText;
/** True while a dictated turn is about to change a draft. */
export const selectIsDrafting = (state) => state.conversation.isDrafting;
export const selectActiveTurn = (state) => state.conversation.activeTurn;
