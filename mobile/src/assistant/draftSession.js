import { RoadlarkError } from '@roadlark/protocol';
import { upsertRecord } from '../db/repositories/recordRepository';
import { readStoredValue, writeStoredValue } from '../db/repositories/storedValueRepository';
import { findTask } from '../db/repositories/taskQueryRepository';
import { insertTasks, updateTask } from '../db/repositories/taskRepository';
import * as draftState from '../domain/draftState';
import { selectSessionId } from '../redux/slices/conversationSlice';
import { selectOwnerKey } from '../redux/slices/workspaceSlice';

const STORAGE_KEY = 'drafts';

export const readDraftState = async (database) =>
  (await readStoredValue(database, STORAGE_KEY)) ?? draftState.EMPTY_DRAFT_STATE;

/** Applies a spoken correction to the tasks that the user had already accepted. Returns the changed rows. */
async function correctAcceptedTasks(transaction, previousSuggestions, tasks) {
  const rows = [];
  for (const { id, ...fields } of tasks) {
    const previousTask = previousSuggestions.find(({ task }) => task.id === id)?.task;
    const changes = Object.entries(fields).filter(([field, value]) => previousTask && previousTask[field] !== value);
    if (changes.length > 0 && (await findTask(transaction, id)))
      rows.push(await updateTask(transaction, id, Object.fromEntries(changes)));
  }
  return rows;
}

async function acceptSuggestions(transaction, suggestions, taskIds, createdAt) {
  const rows = [];
  for (const { task, ...origin } of suggestions.filter((suggestion) => taskIds.includes(suggestion.task.id))) {
    rows.push(...(await insertTasks(transaction, [task], { ...origin, createdAt })));
  }
  return rows;
}

/** Keeps the unsaved drafts in SQLite. Closing a draft commits together with the record and tasks that it yields. */
export function createDraftSession({ database, select, observe, reportError, recordSync, tasks: taskService }) {
  function updateState(computeState) {
    return recordSync.commitChange(async (transaction, change) => {
      const state = await computeState(await readDraftState(transaction), transaction, change);
      await writeStoredValue(transaction, STORAGE_KEY, state);
    });
  }

  async function fileDraft(state, draft, fields, transaction, change) {
    const record = { ...draft.record, ...fields, ownerKey: draft.ownerKey ?? select(selectOwnerKey) };
    if (record.customer !== draft.record.customer) record.contactId = null;
    // The record exists after a double tap, or after Save was tapped during a turn that added to the draft.
    await upsertRecord(transaction, record, record, change);
    return draftState.markDraftSaved(state, draft, record);
  }

  function applyClientAction(state, { actionType, sentDraft }, transaction, change) {
    if (actionType === 'discardDraft') return draftState.markDraftDiscarded(state, sentDraft?.record.id);
    if (actionType !== 'saveDraft') return state;
    if (!sentDraft) throw new RoadlarkError('NOT_FOUND', 'saveDraft requires an open draft');
    const draft = draftState.findDraft(state, sentDraft.record.id);
    return draft ? fileDraft(state, draft, {}, transaction, change) : state;
  }

  /** Applies `events` to `sentDraft`, the draft that the turn carried, even if the user has closed it meanwhile. */
  async function applyTurn({ events, sessionId, ownerKey, sentDraft, isDelayed }) {
    const { replyTo: turnId, context, clientAction, outcome } = events.at(-1);
    const record = events.filter(({ type }) => type === 'draft_record').at(-1)?.record;
    const tasks = events.filter(({ type }) => type === 'task_suggestion').map(({ task }) => task);
    const isDraftTurn = record || tasks.length > 0 || clientAction || sentDraft;
    if (!isDraftTurn && !(await readDraftState(database)).followUp) return;
    const turn = {
      turnId,
      draftId: sentDraft?.record.id,
      record,
      tasks,
      context: context.draft,
      hasOpenQuestion: outcome === 'clarify',
      ownerKey,
      sessionId,
    };
    const changedTasks = [];
    await updateState(async (previousState, transaction, change) => {
      // A turn is sent again when the app stopped before its reply was stored.
      if (previousState.lastTurnId === turnId) return previousState;
      const state = (isDelayed ? draftState.mergeDelayedTurn : draftState.mergeTurn)(previousState, turn);
      const previousSuggestions = draftState.listSuggestions(previousState);
      const suggestions = [...draftState.listSuggestions(state), ...previousSuggestions];
      changedTasks.push(
        ...(await correctAcceptedTasks(transaction, previousSuggestions, tasks)),
        ...(await acceptSuggestions(transaction, suggestions, clientAction?.acceptedTaskIds ?? [], change.now)),
      );
      return applyClientAction(state, { actionType: clientAction?.type, sentDraft }, transaction, change);
    });
    if (changedTasks.length > 0) taskService.notifyChange(changedTasks);
  }

  /** Files `draft` with `fields` applied. Its id becomes the record's id, so a double tap files one record. */
  function saveDraft(draft, fields) {
    return updateState((state, transaction, change) =>
      fileDraft(state, draftState.findDraft(state, draft.record.id) ?? draft, fields, transaction, change),
    );
  }

  const clearFollowUp = () => updateState((state) => ({ ...state, followUp: null })).catch(reportError);

  return {
    startModule: () => observe(selectSessionId, clearFollowUp),
    findCurrentDraft: async (ownerKey) => draftState.findCurrentDraft(await readDraftState(database), ownerKey),
    applyTurn,
    saveDraft,
    discardDraft: (draftId) => updateState((state) => draftState.markDraftDiscarded(state, draftId)),
    undoDiscard: () => updateState(draftState.restoreDiscardedDraft),
  };
}
