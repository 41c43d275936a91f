import { useNavigation } from '@react-navigation/native';
import Drama from 'lucide-react-native/icons/drama';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import AppText from '../../../components/AppText';
import EmptyState from '../../../components/EmptyState';
import ErrorState from '../../../components/ErrorState';
import Screen from '../../../components/Screen';
import Skeleton from '../../../components/Skeleton';
import { useGetCoachingHistoryQuery } from '../../../redux/endpoints/coachingEndpoints';
import { LIVE_APPEARANCE } from '../coachingAppearance';
import ModeCard from './ModeCard';
import ScoreTrend from './ScoreTrend';
import SessionRow from './SessionRow';

const PAGE_SIZE = 30;

export default function CoachingOverview() {
  const { t } = useTranslation('coaching');
  const navigation = useNavigation();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { data, isLoading, error, refetch } = useGetCoachingHistoryQuery({ limit });
  const { sessions = [], scores = [] } = data ?? {};

  function renderEmptyList() {
    if (isLoading) return <Skeleton cardCount={2} />;
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    return (
      <EmptyState
        icon={TrendingUp}
        tone="textSecondary"
        title={t('history.emptyTitle')}
        text={t('history.emptyText')}
      />
    );
  }

  const header = (
    <View className="gap-3">
      <ModeCard
        icon={Drama}
        title={t('roleplay.title')}
        text={t('roleplay.teaser')}
        onPress={() => navigation.navigate('RoleplaySetup')}
      />
      <ModeCard
        {...LIVE_APPEARANCE}
        title={t('live.title')}
        text={t('live.teaser')}
        onPress={() => navigation.navigate('LiveSetup')}
      />
      {sessions.length > 0 && (
        <View className="px-1 pt-2">
          <AppText role="heading" variant="strong">
            {t('history.title')}
          </AppText>
          <AppText variant="caption" tone="textSecondary">
            {t('history.privacy')}
          </AppText>
        </View>
      )}
      {scores.length > 1 && <ScoreTrend scores={scores} />}
    </View>
  );
  return (
    <Screen isTab title={t('common:tabs.Coaching')} isScrollable={false}>
      <FlatList
        data={sessions}
        renderItem={({ item }) => (
          <SessionRow session={item} onPress={() => navigation.navigate('CoachingResult', { sessionId: item.id })} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={renderEmptyList()}
        onEndReached={() => sessions.length === limit && setLimit(limit + PAGE_SIZE)}
        contentContainerClassName="grow gap-3 px-4 pb-6 pt-1"
      />
    </Screen>
  );
}
