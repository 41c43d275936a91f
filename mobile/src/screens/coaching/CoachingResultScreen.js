import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { useConfirm } from '../../components/ConfirmProvider';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import Skeleton from '../../components/Skeleton';
import { showErrorToast } from '../../components/toasts';
import { useDeleteCoachingSessionMutation, useGetCoachingSessionQuery } from '../../redux/endpoints/coachingEndpoints';
import CallSummary from './components/CallSummary';
import RoleplayResult from './components/RoleplayResult';

export default function CoachingResultScreen({ navigation, route }) {
  const { t } = useTranslation('coaching');
  const confirm = useConfirm();
  const { data: session, isLoading, error, refetch } = useGetCoachingSessionQuery(route.params.sessionId);
  const [deleteSession] = useDeleteCoachingSessionMutation();

  async function confirmDeletion() {
    if (!(await confirm({ ...t('result.delete', { returnObjects: true }), isDestructive: true }))) return;
    const result = await deleteSession(session.id);
    if (result.error) showErrorToast(t, result.error);
    else navigation.goBack();
  }

  if (!session) {
    return (
      <Screen title={t('common:tabs.Coaching')}>
        {isLoading && <Skeleton />}
        {error && <ErrorState error={error} onRetry={refetch} />}
        {session === null && <EmptyState icon={Trash} tone="textSecondary" title={t('result.deleted')} />}
      </Screen>
    );
  }
  const { kind, persona, goal } = session;
  return (
    <Screen
      title={t(`result.title.${kind}`)}
      actions={<IconButton icon={Trash} size={20} label={t('common:delete')} onPress={confirmDeletion} />}
      footer={
        kind === 'roleplay' && (
          <Button
            icon={RotateCcw}
            label={t('result.repeat')}
            onPress={() => navigation.replace('RoleplaySetup', { persona, goal })}
          />
        )
      }
    >
      {kind === 'roleplay' ? <RoleplayResult session={session} /> : <CallSummary session={session} />}
    </Screen>
  );
}
