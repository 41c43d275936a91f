import { readDraftState } from '../assistant/draftSession';
import { requireRecord } from '../db/repositories/recordQueryRepository';
import { findDraft } from '../domain/draftState';
import { readCurrentTime } from '../domain/localCalendar';
import { selectWorkspace } from '../redux/slices/workspaceSlice';
import { createRecord, updateRecord } from './recordActions';

/** Returns what the record form edits: `{ record }`, with `draft` for a draft and `isNew` for a new record. */
export async function loadFormSubject({ database, services, select }, { recordId, draftId, ...fields } = {}) {
  const draft = draftId && findDraft(await readDraftState(database), draftId);
  const currency = select(selectWorkspace)?.currency ?? 'EUR';
  if (recordId || draftId) {
    const record = draft?.record ?? (await requireRecord(database, recordId ?? draftId));
    return { draft, record: { ...record, currency: record.currency ?? currency } };
  }
  const { today } = readCurrentTime(services.clock);
  return { isNew: true, record: { type: 'report', date: today, currency, ...fields, id: services.createId() } };
}

export function saveFormSubject(runtime, { record, draft, isNew }, content) {
  if (draft) return runtime.draft.saveDraft(draft, content);
  if (!isNew) return updateRecord(runtime, record.id, content);
  return createRecord(runtime, { ...content, id: record.id, contactId: record.contactId });
}
