import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import TaskChips from '../../../components/TaskChips';
import { useGetRecordQuery } from '../../../redux/endpoints/recordEndpoints';
import { useRuntime } from '../../../runtime/RuntimeContext';
import SyncBadge from './SyncBadge';

function Outcome({ icon, tone, title, customer }) {
  return (
    <View role="status" className="flex-row items-center gap-3">
      <Icon icon={icon} tone={tone} size={24} />
      <View className="flex-1">
        <AppText variant="strong">{title}</AppText>
        {Boolean(customer) && (
          <AppText variant="caption" tone="textSecondary" numberOfLines={1}>
            {customer}
          </AppText>
        )}
      </View>
    </View>
  );
}

function SavedRecordCard({ followUp }) {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const { currentData: record } = useGetRecordQuery(followUp.savedRecordId);
  if (!record) return null;
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Outcome icon={CircleCheck} tone="success" title={t(`saved.${record.type}`)} customer={record.customer} />
        </View>
        <Button
          variant="tonal"
          label={t('draft.open')}
          onPress={() => navigation.navigate('RecordDetail', { recordId: record.id })}
        />
      </View>
      <View className="flex-row">
        <SyncBadge record={record} />
      </View>
      <TaskChips {...followUp} />
    </Card>
  );
}

/** What remains after a draft was saved or discarded, or after a reminder was asked for. */
export default function FollowUpCard({ followUp }) {
  const { t } = useTranslation('records');
  const { draft, reportError } = useRuntime();
  if (followUp.savedRecordId) return <SavedRecordCard followUp={followUp} />;
  if (!followUp.discardedDraft)
    return (
      <Card>
        <TaskChips {...followUp} />
      </Card>
    );
  return (
    <Card className="flex-row items-center gap-2">
      <View className="flex-1">
        <Outcome icon={Trash} title={t('draft.discarded')} customer={followUp.discardedDraft.record.customer} />
      </View>
      <Button variant="tonal" label={t('common:undo')} onPress={() => draft.undoDiscard().catch(reportError)} />
    </Card>
  );
}
