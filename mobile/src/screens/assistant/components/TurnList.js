import { useRef, useState } from 'react';
import { FlatList, ScrollView, View } from 'react-native';
import ErrorState from '../../../components/ErrorState';
import Skeleton from '../../../components/Skeleton';
import { useListTurnsQuery } from '../../../redux/endpoints/conversationEndpoints';
import DraftPreview from '../../records/DraftPreview';
import Turn from './Turn';
import Welcome from './Welcome';

const PAGE_SIZE = 15;

export default function TurnList({ sessionId }) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { data: turns, error, refetch } = useListTurnsQuery({ sessionId, limit });
  const listRef = useRef(null);
  const layout = useRef({ listHeight: 0, draftHeight: 0, revealedId: null });

  /** Scrolls once per new message or reply: to an unanswered message or the start of a long answer, else to the end. */
  function revealNewestTurn({ message, reply }, turnHeight) {
    const { listHeight, draftHeight, revealedId } = layout.current;
    const newestId = (reply ?? message).id;
    if (newestId === revealedId) return;
    layout.current.revealedId = newestId;
    const hiddenHeight = listHeight > 0 ? Math.max(0, turnHeight + draftHeight - listHeight) : 0;
    const replyOffset = reply?.interpretation ? hiddenHeight : 0;
    const offset = reply ? replyOffset : Math.min(hiddenHeight, draftHeight);
    listRef.current?.scrollToOffset({ offset, animated: false });
  }

  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!turns) return <Skeleton cardCount={2} className="flex-1 px-4" />;
  if (turns.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow px-4">
        <DraftPreview />
        <Welcome />
      </ScrollView>
    );
  }
  return (
    <FlatList
      ref={listRef}
      inverted
      data={turns}
      keyExtractor={({ message }) => message.id}
      renderItem={({ item, index }) => (
        <View onLayout={({ nativeEvent }) => index === 0 && revealNewestTurn(item, nativeEvent.layout.height)}>
          <Turn message={item.message} reply={item.reply} isNewest={index === 0} />
        </View>
      )}
      ListHeaderComponent={
        <View onLayout={({ nativeEvent }) => (layout.current.draftHeight = nativeEvent.layout.height)}>
          <DraftPreview />
        </View>
      }
      onLayout={({ nativeEvent }) => (layout.current.listHeight = nativeEvent.layout.height)}
      onEndReached={() => turns.length === limit && setLimit(limit + PAGE_SIZE)}
      initialNumToRender={4}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow justify-end px-4"
    />
  );
}
