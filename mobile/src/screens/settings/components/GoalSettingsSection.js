import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import { METRICS } from '../../../domain/weeklyGoals';
import { useDatePicker } from '../../../hooks/useDatePicker';
import { useGetGoalsQuery } from '../../../redux/endpoints/taskEndpoints';
import { selectSettings, updateSettings } from '../../../redux/slices/settingsSlice';
import ReminderNotice from '../../tasks/components/ReminderNotice';

export default function GoalSettingsSection() {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { toughReminderTime } = useSelector(selectSettings);
  const { data: goals } = useGetGoalsQuery();
  const goalSummary = goals && METRICS.map((metric) => t(`counts.${metric}`, { count: goals[metric] })).join(', ');
  const { openPicker, pickerSheet } = useDatePicker({
    label: t('settings.reminderTime'),
    mode: 'time',
    value: toughReminderTime,
    onChange: (time) => dispatch(updateSettings({ toughReminderTime: time })),
  });
  return (
    <>
      <Section title={t('settings.title')}>
        <ListRow
          icon={Target}
          title={t('goals.title')}
          subtitle={goalSummary}
          onPress={() => navigation.navigate('Goals')}
        />
        <ListRow
          icon={Bell}
          title={t('settings.reminderTime')}
          subtitle={t('settings.dailyAt', { time: toughReminderTime })}
          onPress={openPicker}
        />
      </Section>
      <ReminderNotice />
      {pickerSheet}
    </>
  );
}
