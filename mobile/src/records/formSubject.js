import { readDraftState } from '../assistant/draftSession';
import { requireRecord } from '../db/repositories/recordQueryRepository';
import { readStoredValue } from '../db/repositories/storedValueRepository';
import { findDraft } from '../domain/draftState';
import { readCurrentTime } from '../domain/localCalendar';
import { selectWorkspace } from '../redux/slices/workspaceSlice';
import { createRecord, updateRecord } from './recordActions';

/** Returns the stored-value key of the unsaved input in the form for `subjectId`. */
export const getRecoveryKey = (subjectId) => `recordForm:${subjectId}`;

async function loadRecord({ database, services, select }, { recordId, draftId, ...fields }) {
  const draft = draftId && findDraft(await readDraftState(database), draftId);
  const currency = select(selectWorkspace)?.currency ?? 'EUR';
  if (recordId || draftId) {
    const record = draft?.record ?? (await requireRecord(database, recordId ?? draftId));
    return { draft, record: { ...record, currency: record.currency ?? currency } };
  }
  const { today } = readCurrentTime(services.clock);
  return { isNew: true, record: { type: 'report', date: today, currency, ...fields, id: services.createId() } };
}

/**
 * Returns what the record form edits: `{ record, recoveryKey, recoveredValues }`, with `draft` for a draft and `isNew`
 * for a new record.
 */
export async function loadFormSubject(runtime, params = {}) {
  const recoveryKey = getRecoveryKey(params.recordId ?? params.draftId ?? params.customer ?? '');
  const recoveredValues = params.body ? null : await readStoredValue(runtime.database, recoveryKey);
  return { ...(await loadRecord(runtime, params)), recoveryKey, recoveredValues };
}

export function saveFormSubject(runtime, { record, draft, isNew }, content) {
  if (draft) return runtime.draft.saveDraft(draft, content);
  if (!isNew) return updateRecord(runtime, record, content);
  return createRecord(runtime, { ...content, id: record.id, contactId: record.contactId });
}
