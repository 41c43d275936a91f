import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '../components/toasts';
import { readCurrentTime } from '../domain/localCalendar';
import { useRuntime } from '../runtime/RuntimeContext';
import { formatInstant } from '../tasks/dueLabels';
import { readToughJob } from '../tasks/taskViews';

/** The actions on a task, each with its confirmation or undo. An action resolves with whether it succeeded. */
export function useTaskActions() {
  const { t, i18n } = useTranslation('tasks');
  const navigation = useNavigation();
  const { tasks, database, services } = useRuntime();

  const catchErrors =
    (action) =>
    async (...args) => {
      try {
        await action(...args);
        return true;
      } catch (error) {
        showErrorToast(t, error);
        return false;
      }
    };

  const showUndoToast = (text, undo) => showToast(text, { actionLabel: t('common:undo'), onAction: catchErrors(undo) });

  async function completeTask({ id }) {
    const time = readCurrentTime(services.clock);
    const { wasTough } = await tasks.completeTask(id);
    const text = wasTough
      ? t('toast.toughCompleted', { count: (await readToughJob(database, time)).streak.current })
      : t('toast.completed');
    showUndoToast(text, () => tasks.reopenTask(id, { isUndo: true }));
  }

  async function reopenTask({ id }) {
    await tasks.reopenTask(id);
    showToast(t('toast.reopened'));
  }

  async function deleteTask({ id }) {
    const deletedTask = await tasks.deleteTask(id);
    if (deletedTask) showUndoToast(t('toast.deleted'), () => tasks.restoreTask(deletedTask));
  }

  const formatTime = (instant) => formatInstant(instant, readCurrentTime(services.clock), { t, lang: i18n.language });

  async function rescheduleTask({ id }, dueAt) {
    await tasks.updateTask(id, { dueAt });
    showToast(t('toast.rescheduled', { time: formatTime(dueAt) }));
  }

  async function snoozeTask({ id }) {
    const { status, snoozedUntil } = await tasks.snoozeTask(id);
    if (status === 'open') showToast(t('nextReminder', { time: formatTime(snoozedUntil) }));
  }

  return {
    openTask: ({ id }) => navigation.navigate('TaskForm', { taskId: id }),
    completeTask: catchErrors(completeTask),
    toggleTask: catchErrors((task) => (task.status === 'done' ? reopenTask(task) : completeTask(task))),
    toggleTough: catchErrors(({ id, isTough }) => tasks.setTough(id, !isTough)),
    deleteTask: catchErrors(deleteTask),
    rescheduleTask: catchErrors(rescheduleTask),
    snoozeTask: catchErrors(snoozeTask),
  };
}
