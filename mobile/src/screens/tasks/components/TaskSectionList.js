import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SwipeListView } from 'react-native-swipe-list-view';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import TaskRow from '../../../components/TaskRow';
import { useTaskActions } from '../../../hooks/useTaskActions';
import SwipeBackground, { SWIPE_THRESHOLD } from './SwipeBackground';
import { ToughJobHeader, ToughJobPrompt, getTaskCardClasses } from './ToughJob';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 24 };
const ROW_STYLE = { marginBottom: 8 };
const MIN_SWIPE_DISTANCE = 10;

export default function TaskSectionList({ sections, toughJob, onShowMore }) {
  const { t } = useTranslation('tasks');
  const { toggleTask, deleteTask } = useTaskActions();
  const isSwiping = useRef(false);

  function handleSwipeEnd(taskId, { translateX }) {
    const task = sections.flatMap(({ data }) => data).find(({ id }) => id === taskId);
    if (translateX > SWIPE_THRESHOLD) toggleTask(task);
    if (translateX < -SWIPE_THRESHOLD) deleteTask(task);
  }

  function renderSectionHeader({ section: { key, totalCount } }) {
    if (key === 'tough') return <ToughJobHeader streak={toughJob.streak} className="pb-2 pt-1" />;
    return (
      <View className="flex-row items-center gap-2 px-1 pb-2 pt-3">
        <AppText role="heading" variant="strong" tone={key === 'overdue' ? 'danger' : 'textPrimary'}>
          {t(`sections.${key}`)}
        </AppText>
        <AppText variant="label" tone="textSecondary">
          {totalCount}
        </AppText>
      </View>
    );
  }

  function renderSectionFooter({ section: { key, data, totalCount } }) {
    if (key === 'tough' && data.length === 0) return <ToughJobPrompt toughJob={toughJob} className="mb-2" />;
    if (totalCount === data.length) return null;
    return (
      <Button
        variant="tonal"
        label={t('showMore', { count: totalCount - data.length })}
        onPress={() => onShowMore(key)}
      />
    );
  }

  return (
    <SwipeListView
      useSectionList
      sections={sections}
      keyExtractor={({ id }) => id}
      stickySectionHeadersEnabled={false}
      initialNumToRender={14}
      windowSize={5}
      contentContainerStyle={CONTENT_STYLE}
      swipeRowStyle={ROW_STYLE}
      closeOnRowPress={false}
      disableHiddenLayoutCalculation
      directionalDistanceChangeThreshold={MIN_SWIPE_DISTANCE}
      useNativeDriver={false}
      swipeGestureBegan={() => (isSwiping.current = true)}
      swipeGestureEnded={handleSwipeEnd}
      // A pointer's release is followed by a click on the row, which must not count as a press.
      onRowClose={() => setTimeout(() => (isSwiping.current = false))}
      renderSectionHeader={renderSectionHeader}
      renderSectionFooter={renderSectionFooter}
      renderHiddenItem={({ item }) => <SwipeBackground isDone={item.status === 'done'} />}
      renderItem={({ item, section }) => (
        <TaskRow
          task={item}
          testID={`${section.key}-task`}
          shouldIgnorePress={() => isSwiping.current}
          className={getTaskCardClasses(item)}
        />
      )}
    />
  );
}
