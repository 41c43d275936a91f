import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flame from 'lucide-react-native/icons/flame';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Store from 'lucide-react-native/icons/store';
import Trash from 'lucide-react-native/icons/trash';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from './AppText';
import ListRow from './ListRow';
import QuickDueDates from './QuickDueDates';
import Section from './Section';
import Sheet from './Sheet';

/** Every action on a task as a button, which also serves users who cannot swipe. */
export default function TaskActionSheet({ task, actions, onClose }) {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const isOpenTask = task.status === 'open';
  const openCustomer = ({ customer }) => navigation.navigate('CustomerSummary', { customer });

  function runAction(action, ...args) {
    onClose();
    action(task, ...args);
  }

  const renderAction = (icon, title, action, tone) => (
    <ListRow icon={icon} title={title} tone={tone} trailing={null} onPress={() => runAction(action)} />
  );

  return (
    <Sheet isOpen title={task.title} onClose={onClose}>
      {isOpenTask && (
        <>
          <AppText variant="label" tone="textSecondary" className="px-1">
            {t('actions.reschedule')}
          </AppText>
          <QuickDueDates onSelect={(dueAt) => runAction(actions.rescheduleTask, dueAt)} />
        </>
      )}
      <Section>
        {renderAction(
          isOpenTask ? CircleCheck : RotateCcw,
          t(isOpenTask ? 'actions.complete' : 'actions.reopen'),
          actions.toggleTask,
        )}
        {isOpenTask &&
          renderAction(Flame, t(task.isTough ? 'actions.unsetTough' : 'actions.setTough'), actions.toggleTough)}
        {task.customer && renderAction(Store, t('actions.openCustomer'), openCustomer)}
        {renderAction(Trash, t('common:delete'), actions.deleteTask, 'danger')}
      </Section>
    </Sheet>
  );
}
