/**
 * `drafts` holds every unsaved draft as `{ record, tasks, context, hasOpenQuestion, ownerKey }`, oldest first, so that
 * starting an offer never discards an open report. `followUp` is what the last action left on screen until the next
 * turn: `{ tasks, source, sourceId }` with an optional `savedRecordId`, or `{ discardedDraft }`.
 */
export const EMPTY_DRAFT_STATE = { drafts: [], followUp: null, lastTurnId: null };

export const findDraft = (state, draftId) => state.drafts.find(({ record }) => record.id === draftId);

const omitDraft = (state, draftId) => state.drafts.filter(({ record }) => record.id !== draftId);

/** Returns the draft that the next turn continues. A draft of one workspace is never sent to another. */
export function findCurrentDraft(state, ownerKey) {
  return state.drafts.filter((draft) => !ownerKey || !draft.ownerKey || draft.ownerKey === ownerKey).at(-1);
}

/** Returns `state` after a turn on draft `draftId` that produced `record` (if any), `tasks` and `context`. */
export function mergeTurn(state, { turnId, draftId, record, tasks, context, hasOpenQuestion, ownerKey, sessionId }) {
  if (record) {
    const draft = {
      record,
      tasks,
      context,
      hasOpenQuestion,
      ownerKey: findDraft(state, record.id)?.ownerKey ?? ownerKey,
    };
    return { drafts: [...omitDraft(state, record.id), draft], followUp: null, lastTurnId: turnId };
  }
  return {
    drafts: state.drafts.map((draft) => (draft.record.id === draftId && context ? { ...draft, context } : draft)),
    followUp: tasks.length > 0 ? { tasks, source: 'conversation', sourceId: sessionId } : null,
    lastTurnId: turnId,
  };
}

/** As `mergeTurn`, for a turn that later actions have overtaken: their draft stays current and their follow-up stays. */
export function mergeDelayedTurn(state, turn) {
  const mergedState = mergeTurn(state, turn);
  const laterDrafts = state.drafts.slice(-1).filter(({ record }) => record.id !== turn.draftId);
  return {
    ...mergedState,
    drafts: [...omitDraft(mergedState, laterDrafts[0]?.record.id), ...laterDrafts],
    followUp: mergedState.followUp ?? state.followUp,
  };
}

/** Returns each suggested task of `state` as `{ task, source, sourceId }`. */
export function listSuggestions({ drafts, followUp }) {
  const groups = [
    followUp ?? {},
    ...drafts.map(({ record, tasks }) => ({ tasks, source: 'report', sourceId: record.id })),
  ];
  return groups.flatMap(({ tasks = [], source, sourceId }) => tasks.map((task) => ({ task, source, sourceId })));
}

/** Closes `draft`, which was saved as `record`, and keeps its tasks on offer. */
export function markDraftSaved(state, draft, { id, customer }) {
  const tasks = draft.tasks.map((task) => (task.customer === draft.record.customer ? { ...task, customer } : task));
  const followUp = { savedRecordId: id, tasks, source: 'report', sourceId: id };
  return { ...state, drafts: omitDraft(state, id), followUp };
}

export function markDraftDiscarded(state, draftId) {
  const discardedDraft = findDraft(state, draftId);
  return discardedDraft ? { ...state, drafts: omitDraft(state, draftId), followUp: { discardedDraft } } : state;
}

export function restoreDiscardedDraft(state) {
  const discardedDraft = state.followUp?.discardedDraft;
  return discardedDraft ? { ...state, drafts: [...state.drafts, discardedDraft], followUp: null } : state;
}
