import { pickRecordContent, recordReceiptSchema } from '@roadlark/protocol';
import { z } from 'zod';
import {
  acknowledgeEntry,
  findPendingChange,
  listDueEntries,
  postponeEntry,
  refuseEntry,
} from '../db/repositories/outboxRepository';
import { classifyUploadError } from '../domain/recordRules';

const OVERLOAD_STATUSES = [429, 503];

const readNow = ({ services }) => services.clock.now().toISOString();

function sendChange({ session }, { entry, record }) {
  const { ownerKey, recordId, revision, baseRevision, changeId } = entry;
  // Only a 204 acknowledges a deletion; a 200 with a body comes from a captive portal.
  if (entry.operation === 'delete')
    return session.request('DELETE', `/records/${recordId}`, { ownerKey, schema: z.never() });
  const { contactId, createdAt, updatedAt } = record;
  const body = {
    ...pickRecordContent(record),
    id: recordId,
    contactId,
    createdAt,
    updatedAt,
    revision,
    baseRevision,
    changeId,
  };
  return session.request('POST', '/records', { ownerKey, body, schema: recordReceiptSchema });
}

async function storeFailure(transaction, entry, error, now) {
  const refusal = entry.operation === 'upsert' && classifyUploadError(error);
  if (refusal) await refuseEntry(transaction, entry, refusal);
  else await postponeEntry(transaction, entry, { now, wasAttempted: true });
}

/**
 * Sends the due changes of `ownerKey`, one at a time. An entry leaves the outbox only with the workspace's
 * acknowledgement. A timeout or an overloaded workspace ends the pass, since each further request would fail too.
 */
export async function flushOutbox(runtime, ownerKey) {
  const { database, invalidateTags } = runtime;
  const dueEntries = await listDueEntries(database, ownerKey, readNow(runtime));
  for (const [index, { recordId }] of dueEntries.entries()) {
    const change = await findPendingChange(database, recordId);
    const { receipt, error } = await sendChange(runtime, change).then(
      (response) => ({ receipt: response }),
      (cause) => ({ error: cause }),
    );
    const isUnreachable = error && (!error.status || OVERLOAD_STATUSES.includes(error.status));
    const now = readNow(runtime);
    await database.transaction(async (transaction) => {
      if (error) await storeFailure(transaction, change.entry, error, now);
      else await acknowledgeEntry(transaction, change.entry, receipt?.remoteId);
      const skippedEntries = isUnreachable ? dueEntries.slice(index + 1) : [];
      for (const entry of skippedEntries) await postponeEntry(transaction, entry, { now, wasAttempted: false });
    });
    invalidateTags(['Record']);
    if (isUnreachable) return;
  }
}
