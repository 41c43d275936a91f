import Check from 'lucide-react-native/icons/check';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { readCurrentTime } from '../domain/localCalendar';
import { isTaskOverdue } from '../domain/taskSections';
import { useTaskActions } from '../hooks/useTaskActions';
import { useServices } from '../runtime/RuntimeContext';
import { formatInstant } from '../tasks/dueLabels';
import AppText from './AppText';
import Icon from './Icon';
import IconButton from './IconButton';
import TaskActionSheet from './TaskActionSheet';

/** A task with its checkbox and action menu. Presses are dropped while `shouldIgnorePress()` is true. */
export default function TaskRow({ task, shouldIgnorePress, testID, className = '' }) {
  const { t, i18n } = useTranslation('tasks');
  const time = readCurrentTime(useServices().clock);
  const actions = useTaskActions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isDone = task.status === 'done';
  const instant = isDone ? task.completedAt : task.dueAt;
  const createPressHandler = (action) => () => !shouldIgnorePress?.() && action(task);
  const openCheckboxClasses = task.isTough ? 'border-warning' : 'border-textSecondary';

  return (
    <View testID={testID} className={`flex-row items-center ${className}`}>
      <Pressable
        role="checkbox"
        aria-checked={isDone}
        aria-label={task.title}
        onPress={createPressHandler(actions.toggleTask)}
        className="min-h-14 w-14 items-center justify-center self-stretch active:opacity-60"
      >
        <View
          className={`h-6 w-6 items-center justify-center rounded-full border-2 ${isDone ? 'border-success bg-success' : openCheckboxClasses}`}
        >
          {isDone && <Icon icon={Check} tone="background" size={16} />}
        </View>
      </Pressable>
      <Pressable
        role="button"
        onPress={createPressHandler(actions.openTask)}
        className="min-h-14 flex-1 justify-center gap-0.5 py-2.5 active:opacity-60"
      >
        <AppText
          tone={isDone ? 'textSecondary' : 'textPrimary'}
          numberOfLines={2}
          className={isDone ? 'line-through' : ''}
        >
          {task.title}
        </AppText>
        {Boolean(instant || task.customer) && (
          <AppText variant="caption" tone="textSecondary" numberOfLines={1}>
            {instant && (
              <AppText variant="caption" tone={isTaskOverdue(task, time.now) ? 'danger' : 'textSecondary'}>
                {formatInstant(instant, time, { t, lang: i18n.language })}
              </AppText>
            )}
            {instant && task.customer && ' · '}
            {task.customer}
          </AppText>
        )}
      </Pressable>
      <IconButton
        icon={EllipsisVertical}
        size={18}
        tone="textSecondary"
        label={t('actions.menu', { title: task.title })}
        onPress={createPressHandler(() => setIsMenuOpen(true))}
      />
      {isMenuOpen && <TaskActionSheet task={task} actions={actions} onClose={() => setIsMenuOpen(false)} />}
    </View>
  );
}
