import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import Screen from '../../components/Screen';
import Skeleton from '../../components/Skeleton';
import { useGetTaskDetailsQuery } from '../../redux/endpoints/taskEndpoints';
import TaskForm from './components/TaskForm';

function StoredTaskForm({ taskId }) {
  const { t } = useTranslation('tasks');
  const { data, error, isLoading, refetch } = useGetTaskDetailsQuery(taskId);
  // The form keeps the task as first loaded, so that it does not change while the screen closes after an action.
  const [task, setTask] = useState(null);
  if (data && !task) setTask(data);

  if (task) return <TaskForm task={task} />;
  return (
    <Screen title={t('form.screenTitle.open')}>
      {isLoading && <Skeleton />}
      {error && <ErrorState error={error} onRetry={refetch} />}
      {data === null && <EmptyState icon={ListChecks} title={t('errors.NOT_FOUND')} />}
    </Screen>
  );
}

export default function TaskFormScreen({ route: { params: { taskId, ...initialValues } = {} } }) {
  return taskId ? (
    <StoredTaskForm key={taskId} taskId={taskId} />
  ) : (
    <TaskForm task={null} initialValues={initialValues} />
  );
}
