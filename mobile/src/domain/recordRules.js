const BASE_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 3_600_000;
const METRICS_BY_TYPE = { report: ['reports', 'visits'], offer: ['offers'] };
const REFUSALS_BY_STATUS = {
  400: 'rejected',
  403: 'rejected',
  409: 'conflict',
  410: 'gone',
  413: 'rejected',
  422: 'rejected',
};

/** Returns the delay after `failureCount` consecutive failures, doubling from 5 seconds up to 1 hour. */
export const computeUploadDelayMs = (failureCount) =>
  Math.min(BASE_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);

/** Returns the activities of `record`. They count in the week in which it was saved. */
export function deriveActivities({ id, type, createdAt }) {
  return METRICS_BY_TYPE[type].map((metric) => ({
    id: `${id}:${metric}`,
    metric,
    occurredAt: createdAt,
    recordId: id,
  }));
}

/** Returns `{ refusal, refusalDetails }` when repeating the upload cannot succeed, else null. */
export function classifyUploadError({ status, code, details }) {
  const refusal = REFUSALS_BY_STATUS[status];
  if (!refusal) return null;
  if (refusal === 'conflict') return { refusal, refusalDetails: details.record };
  const fields = [...new Set(details?.issues?.map(({ path }) => path.split('.')[0]))];
  return { refusal, refusalDetails: { code, fields } };
}

/**
 * Returns where `record`, joined with its outbox entry, stands: `local`, `filed`, `disconnected`, `sending`,
 * `waiting`, or the entry's refusal.
 */
export function getSyncState(record, { ownerKey, isOffline }) {
  if (!record.ownerKey) return 'local';
  if (record.status === 'filed') return 'filed';
  if (record.ownerKey !== ownerKey) return 'disconnected';
  return record.refusal ?? (isOffline || record.attemptCount > 0 ? 'waiting' : 'sending');
}
