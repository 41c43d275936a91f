import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import TaskRow from '../../../components/TaskRow';

export default function TodayTasks({ tasks: { items, totalCount }, earlierTaskCount }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const openTasks = () => navigation.navigate('Tasks');
  return (
    <Section>
      {items.map((task) => (
        <TaskRow key={task.id} task={task} />
      ))}
      {totalCount === 0 && (
        <ListRow
          icon={Plus}
          title={t('nothingDue')}
          subtitle={t('addTask')}
          onPress={() => navigation.navigate('TaskForm')}
        />
      )}
      {totalCount > items.length && (
        <ListRow icon={ListChecks} title={t('moreToday', { count: totalCount - items.length })} onPress={openTasks} />
      )}
      {earlierTaskCount > 0 && (
        <ListRow
          icon={CircleAlert}
          tone="danger"
          title={t('earlierTasks', { count: earlierTaskCount })}
          onPress={openTasks}
        />
      )}
    </Section>
  );
}
