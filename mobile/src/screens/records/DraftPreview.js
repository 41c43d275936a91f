import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useGetDraftStateQuery } from '../../redux/endpoints/recordEndpoints';
import DraftCard from './components/DraftCard';
import FollowUpCard from './components/FollowUpCard';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** True just after a card has closed, when the second tap of a double tap would hit the control that took its position. */
function useHasJustClosed(draftCount) {
  const [settledCount, setSettledCount] = useState(draftCount);
  if (draftCount > settledCount) setSettledCount(draftCount);
  useEffect(() => {
    const timer = setTimeout(() => setSettledCount(draftCount), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [draftCount]);
  return draftCount < settledCount;
}

export default function DraftPreview() {
  const { drafts = [], followUp } = useGetDraftStateQuery().data ?? {};
  const hasJustClosed = useHasJustClosed(drafts.length);
  if (drafts.length === 0 && !followUp) return null;
  return (
    <View className="gap-3 py-2" style={{ pointerEvents: hasJustClosed ? 'none' : 'auto' }}>
      {drafts.map((draft) => (
        <DraftCard key={draft.record.id} draft={draft} />
      ))}
      {followUp && <FollowUpCard followUp={followUp} />}
    </View>
  );
}
