import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import DateField from '../../../components/DateField';
import QuickDueDates from '../../../components/QuickDueDates';
import { useServices } from '../../../runtime/RuntimeContext';
import ReminderNotice from './ReminderNotice';

export default function DueDateField({ control, isDone }) {
  const { t } = useTranslation('tasks');
  const { clock } = useServices();
  const { value, onChange } = useController({ control, name: 'dueAt' }).field;

  function renderNotice() {
    if (value > clock.now().toISOString()) return <ReminderNotice confirmation={t('form.reminderHint')} />;
    return (
      <AppText variant="caption" tone="warning" className="px-1">
        {t('form.pastHint')}
      </AppText>
    );
  }

  return (
    <View className="gap-2">
      <DateField isClearable mode="datetime" label={t('form.dueAt')} value={value} onChange={onChange} />
      {!isDone && <QuickDueDates onSelect={onChange} />}
      {!isDone && value && renderNotice()}
    </View>
  );
}
