import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { readCurrentTime } from '../domain/localCalendar';
import { useListSourceTasksQuery } from '../redux/endpoints/taskEndpoints';
import { useRuntime } from '../runtime/RuntimeContext';
import { formatInstant } from '../tasks/dueLabels';
import AppText from './AppText';
import Icon from './Icon';

function TaskChip({ task, isAccepted, onPress }) {
  const { t, i18n } = useTranslation('tasks');
  const time = readCurrentTime(useRuntime().services.clock);
  return (
    <Pressable
      role="checkbox"
      aria-checked={isAccepted}
      onPress={onPress}
      className={`min-h-12 flex-row items-center gap-3 rounded-3xl border px-4 py-1.5 active:opacity-70 ${isAccepted ? 'border-success/50 bg-success/10' : 'border-border bg-surfaceRaised'}`}
    >
      <Icon icon={isAccepted ? Check : Plus} tone={isAccepted ? 'success' : 'brandText'} size={18} />
      <View className="flex-1">
        <AppText variant="label">{task.title}</AppText>
        {Boolean(task.dueAt) && (
          <AppText variant="caption" tone="textSecondary">
            {formatInstant(task.dueAt, time, { t, lang: i18n.language })}
          </AppText>
        )}
      </View>
    </Pressable>
  );
}

/** Suggested `tasks`. A tap adds one to the task list under `source` and `sourceId`, and another tap removes it. */
export default function TaskChips({ tasks, source, sourceId }) {
  const { t } = useTranslation('records');
  const runtime = useRuntime();
  const { data: acceptedTasks = [] } = useListSourceTasksQuery(sourceId);
  if (tasks.length === 0) return null;

  const findAcceptedTask = (task) => acceptedTasks.find(({ id }) => id === task.id);

  function toggleTask(task) {
    const change = findAcceptedTask(task)
      ? runtime.tasks.deleteTask(task.id)
      : runtime.tasks.createTasks([task], { source, sourceId });
    change.catch(runtime.reportError);
  }

  return (
    <View className="gap-2">
      <AppText variant="caption" tone="textSecondary">
        {t(tasks.every(findAcceptedTask) ? 'taskChips.added' : 'taskChips.suggested')}
      </AppText>
      {tasks.map((task) => (
        <TaskChip
          key={task.id}
          task={findAcceptedTask(task) ?? task}
          isAccepted={Boolean(findAcceptedTask(task))}
          onPress={() => toggleTask(task)}
        />
      ))}
    </View>
  );
}
