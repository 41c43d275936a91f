function findHoldReason({ recognition, isLoudMode, isOffline, allowsOfflineDictation, hasTranscriptionServer }) {
  if (recognition !== 'available' && hasTranscriptionServer) return 'server';
  if (recognition === 'available' && isOffline && allowsOfflineDictation) return 'offline';
  return isLoudMode ? 'loud' : null;
}

/** Returns the Assistant tab's voice `mode`, the `holdReason` for hold-to-talk, and whether the button is greyed. */
export function chooseVoiceInput(facts) {
  const { permission, recognition, isOffline } = facts;
  const holdReason = findHoldReason(facts);
  const isUnavailable =
    permission === 'denied' ||
    (recognition !== 'available' && holdReason !== 'server') ||
    (isOffline && holdReason !== 'offline');
  return { mode: holdReason ? 'holdToTalk' : 'handsFree', holdReason, isUnavailable };
}
