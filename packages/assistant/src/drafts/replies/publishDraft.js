import { draftRecordSchema } from '@roadlark/protocol';
import { updateRecord } from '../draftState.js';
import { proposeLastPrice } from '../offers/proposeLastPrice.js';
import { createDraftReply, createReply, describeDraft } from './describeDraft.js';
import { MESSAGES } from './messages.js';

// The context holds the text twice, as dictated and as body, and must fit into one socket frame.
const MAX_DICTATED_LENGTH = 30_000;

/** Emits the record and all tasks of `changedDraft` and returns the reply that summarises it after `notice`. */
export async function publishDraft(changedDraft, turn, { catalog, notice }) {
  const dictatedText = [changedDraft.record.dictatedText, turn.event.text].filter(Boolean).join('\n');
  const activeDraft = { ...updateRecord(changedDraft, { dictatedText }), isSuspended: false };
  if (dictatedText.length > MAX_DICTATED_LENGTH || !draftRecordSchema.safeParse(activeDraft.record).success) {
    return { ...createReply([MESSAGES[turn.event.lang].tooLarge]), outcome: 'unsupported' };
  }
  const draft = await proposeLastPrice(activeDraft, turn, catalog);
  turn.emitEvent({ type: 'draft_record', record: draft.record });
  for (const task of draft.tasks) turn.emitEvent({ type: 'task_suggestion', task });
  return createDraftReply(draft, turn, [notice, ...describeDraft(draft, turn)]);
}
