import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTaskActions } from '../../hooks/useTaskActions';
import { useServices } from '../../runtime/RuntimeContext';

/** Carries out taps on reminders. A task opens on top of the current screen, which keeps any unsaved text there. */
export default function ReminderRouter() {
  const navigation = useNavigation();
  const { notifier } = useServices();
  const { completeTask, snoozeTask } = useTaskActions();

  const handleResponse = useEffectEvent(({ taskId, action }) => {
    if (action === 'done') completeTask({ id: taskId });
    else if (action === 'snooze') snoozeTask({ id: taskId });
    else if (navigation.getState().routes.at(-1).params?.taskId !== taskId) navigation.push('TaskForm', { taskId });
  });

  useEffect(() => notifier.subscribeToResponses((response) => handleResponse(response)), [notifier]);
  return null;
}
