import { formatDate } from '@roadlark/assistant';
import { getCustomTitle } from '@roadlark/assistant/records';
import FileX from 'lucide-react-native/icons/file-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { useConfirm } from '../../components/ConfirmProvider';
import CustomerLink from '../../components/CustomerLink';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import IconButton from '../../components/IconButton';
import { selectNameVariant } from '../../components/nameVariant';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import Skeleton from '../../components/Skeleton';
import TaskRow from '../../components/TaskRow';
import { showToast } from '../../components/toasts';
import { deleteRecord } from '../../records/recordActions';
import { useGetRecordQuery } from '../../redux/endpoints/recordEndpoints';
import { useListSourceTasksQuery } from '../../redux/endpoints/taskEndpoints';
import { useRuntime } from '../../runtime/RuntimeContext';
import DictationSection from './components/DictationSection';
import RecordContent from './components/RecordContent';
import ShareSection from './components/ShareSection';
import SyncBadge from './components/SyncBadge';
import SyncNotice from './components/SyncNotice';
import { useRecordTranslation } from './hooks/useRecordTranslation';

export default function RecordDetailScreen({ navigation, route }) {
  const { recordId } = route.params;
  const { t, lang, labels } = useRecordTranslation();
  const runtime = useRuntime();
  const confirm = useConfirm();
  const { currentData: record, error, refetch } = useGetRecordQuery(recordId);
  const { data: tasks = [] } = useListSourceTasksQuery(recordId);

  async function confirmDeletion() {
    const question = {
      title: t(`delete.${record.type}`),
      text: t(record.ownerKey ? 'delete.workspaceText' : 'delete.localText'),
    };
    if (!(await confirm({ ...question, confirmLabel: t('common:delete'), isDestructive: true }))) return;
    await deleteRecord(runtime, recordId);
    navigation.goBack();
    showToast(t('delete.done'));
  }

  if (!record) {
    return (
      <Screen title={t('detail.title')}>
        {error && <ErrorState error={error} onRetry={refetch} />}
        {!error && (record === null ? <EmptyState icon={FileX} title={t('errors.NOT_FOUND')} /> : <Skeleton />)}
      </Screen>
    );
  }

  const actions = (
    <>
      <IconButton
        icon={Pencil}
        size={20}
        label={t('common:edit')}
        onPress={() => navigation.navigate('RecordForm', { recordId })}
      />
      <IconButton
        icon={Trash}
        size={20}
        label={t('common:delete')}
        onPress={() => confirmDeletion().catch(runtime.reportError)}
      />
    </>
  );

  return (
    <Screen title={labels[record.type]} actions={actions}>
      <View className="gap-1 px-1 pb-1">
        <CustomerLink customer={record.customer} variant={selectNameVariant(record.customer)} />
        {getCustomTitle(record) !== '' && <AppText variant="strong">{record.title}</AppText>}
        <View testID="record-status" className="mt-1 flex-row flex-wrap items-center justify-between gap-2">
          <AppText variant="label" tone="textSecondary">
            {formatDate(record.date, { lang, isLong: true })}
          </AppText>
          <SyncBadge record={record} />
        </View>
      </View>
      <SyncNotice record={record} />
      {(record.type === 'offer' || record.body !== '') && (
        <Card>
          <RecordContent record={record} />
        </Card>
      )}
      {tasks.length > 0 && (
        <Section title={t('detail.tasks')}>
          {tasks.map((task) => (
            <TaskRow key={task.id} task={task} />
          ))}
        </Section>
      )}
      <ShareSection record={record} />
      {Boolean(record.dictatedText) && <DictationSection text={record.dictatedText} />}
    </Screen>
  );
}
