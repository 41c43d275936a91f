import { RECORD_TYPES } from '@roadlark/protocol';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import ErrorState from '../../components/ErrorState';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import SegmentedControl from '../../components/SegmentedControl';
import Skeleton from '../../components/Skeleton';
import { reopenUploadQuestion } from '../../records/syncSummary';
import { useGetSyncSummaryQuery, useListRecordsInfiniteQuery } from '../../redux/endpoints/recordEndpoints';
import { useRuntime } from '../../runtime/RuntimeContext';
import EmptyRecordList from './components/EmptyRecordList';
import RecordRow from './components/RecordRow';
import SyncBanners from './components/SyncBanners';

export default function RecordListScreen({ navigation }) {
  const { t } = useTranslation('records');
  const runtime = useRuntime();
  const [type, setType] = useState(null);
  const [search, setSearch] = useState('');
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { data, error, refetch, hasNextPage, fetchNextPage } = useListRecordsInfiniteQuery({ type, search });
  const { data: summary } = useGetSyncSummaryQuery();
  const hasUnsentRecords = summary?.waitingCount > 0 || summary?.refusedEntries.length > 0;

  async function refreshRecords() {
    setIsRefreshing(true);
    await runtime.recordSync.refreshRecords();
    setIsRefreshing(false);
  }

  function renderEmptyList() {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (!data) return <Skeleton cardCount={4} />;
    return <EmptyRecordList type={type ?? 'report'} search={search.trim()} isRestoring={summary?.isRestoring} />;
  }

  const actions = (
    <>
      {summary?.localCount > 0 && (
        <IconButton
          icon={CloudUpload}
          label={t('upload.open')}
          onPress={() => reopenUploadQuestion(runtime).catch(runtime.reportError)}
        />
      )}
      <IconButton
        icon={Plus}
        tone="brandText"
        size={26}
        label={t('form.newTitle')}
        onPress={() => navigation.navigate('RecordForm', { type: type ?? 'report' })}
      />
    </>
  );

  return (
    <Screen title={t('title')} actions={actions} isScrollable={false}>
      <View className="gap-2 px-4 pb-3">
        <SearchField label={t('list.search')} value={search} onChangeText={setSearch} />
        <SegmentedControl
          label={t('list.filter')}
          options={[null, ...RECORD_TYPES].map((value) => ({ value, label: t(`list.types.${value ?? 'all'}`) }))}
          value={type}
          onChange={setType}
        />
      </View>
      <FlatList
        data={error ? [] : data?.pages.flat()}
        renderItem={({ item }) => <RecordRow record={item} showsStatus={Boolean(summary) && !item.ownerKey} />}
        ListHeaderComponent={hasUnsentRecords ? <SyncBanners summary={summary} /> : null}
        ListEmptyComponent={renderEmptyList()}
        onEndReached={() => hasNextPage && fetchNextPage()}
        onRefresh={summary ? refreshRecords : undefined}
        refreshing={isRefreshing}
        initialNumToRender={8}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow gap-3 px-4 pb-6"
      />
    </Screen>
  );
}
