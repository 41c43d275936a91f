import CloudOff from 'lucide-react-native/icons/cloud-off';
import Radar from 'lucide-react-native/icons/radar';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, View } from 'react-native';
import Banner from '../../../components/Banner';
import Chip from '../../../components/Chip';
import EmptyState from '../../../components/EmptyState';
import ErrorState from '../../../components/ErrorState';
import Skeleton from '../../../components/Skeleton';
import { ALL_COMPETITORS } from '../../../domain/watchState';
import { useWatchList } from '../hooks/useWatchList';
import WatchItemCard from './WatchItemCard';

export default function WatchList() {
  const { t } = useTranslation('watch');
  const list = useWatchList();
  const { competitors, listKey, error } = list;

  function renderEmptyList() {
    if (error) return <ErrorState error={error} onRetry={list.refreshList} />;
    if (list.isLoading) return <Skeleton cardCount={4} />;
    const textKey = competitors.length === 0 ? 'noCompetitors' : 'empty';
    return <EmptyState icon={Radar} title={t(`${textKey}.title`)} text={t(`${textKey}.text`)} />;
  }

  return (
    <>
      {competitors.length > 1 && (
        <View role="radiogroup" aria-label={t('filter')}>
          <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="gap-2 px-4 pb-3">
            {[{ id: ALL_COMPETITORS, name: t('allCompetitors') }, ...competitors].map(({ id, name }) => (
              <Chip key={id} label={name} isSelected={id === listKey} onPress={() => list.selectList(id)} />
            ))}
          </ScrollView>
        </View>
      )}
      <FlatList
        key={listKey}
        data={list.items}
        renderItem={({ item }) => <WatchItemCard item={item} />}
        ListHeaderComponent={list.isOffline && !error ? <Banner icon={CloudOff} text={t('offline')} /> : null}
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={list.isLoadingMore ? <Skeleton cardCount={1} /> : null}
        onEndReached={list.loadNextPage}
        onRefresh={list.refreshList}
        refreshing={list.isRefreshing}
        initialNumToRender={5}
        contentContainerClassName="grow gap-3 px-4 pb-6"
      />
    </>
  );
}
