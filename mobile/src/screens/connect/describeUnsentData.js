/** Returns the sentences that say what ending the current connection does to data that has not been sent. */
export async function describeUnsentData({ recordSync, recordings }, t) {
  const [count, recordingCount] = await Promise.all([recordSync.countUnsentRecords(), recordings.countRecordings()]);
  return [
    count > 0 && t('connect:unsentRecords', { count }),
    recordingCount > 0 && t('connect:unsentRecordings'),
  ].filter(Boolean);
}
