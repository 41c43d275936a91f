import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Banner from '../../../components/Banner';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { SYNC_APPEARANCE } from '../recordAppearance';

export default function SyncBanners({ summary: { waitingCount, refusedEntries } }) {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const { recordSync } = useRuntime();
  return (
    <View className="gap-3">
      {refusedEntries.length > 0 && (
        <Banner
          {...SYNC_APPEARANCE.rejected}
          text={t('list.refusedCount', { count: refusedEntries.length })}
          actionLabel={t('sync.review')}
          onAction={() => navigation.navigate('RecordDetail', { recordId: refusedEntries[0].recordId })}
        />
      )}
      {waitingCount > 0 && (
        <Banner
          {...SYNC_APPEARANCE.waiting}
          text={t('list.waitingCount', { count: waitingCount })}
          actionLabel={t('sync.sendNow')}
          onAction={recordSync.retryNow}
        />
      )}
    </View>
  );
}
