import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import { useGetReminderPermissionQuery } from '../../../redux/endpoints/taskEndpoints';
import { useRuntime } from '../../../runtime/RuntimeContext';

/** Explains what can block or delay a reminder, or shows `confirmation` when nothing does. */
export default function ReminderNotice({ confirmation }) {
  const { t } = useTranslation('tasks');
  const {
    services: { linking, exactAlarms },
    tasks,
    reportError,
  } = useRuntime();
  const { data: permission } = useGetReminderPermissionQuery();
  if (!permission) return null;

  if (!permission.isGranted) {
    const [text, actionLabel, onAction] = permission.canAskAgain
      ? [t('permission.required'), t('permission.allow'), tasks.reminders.requestPermission]
      : [t('permission.denied'), t('common:openSettings'), () => linking.openSettings().catch(reportError)];
    return <Banner icon={BellOff} text={text} actionLabel={actionLabel} onAction={onAction} />;
  }
  if (exactAlarms.isRestricted) {
    return (
      <Section>
        <ListRow
          icon={AlarmClock}
          title={t('exactAlarms.title')}
          subtitle={t('exactAlarms.text')}
          onPress={() => exactAlarms.openSettings().catch(reportError)}
        />
      </Section>
    );
  }
  return (
    confirmation && (
      <AppText variant="caption" tone="textSecondary" className="px-1">
        {confirmation}
      </AppText>
    )
  );
}
