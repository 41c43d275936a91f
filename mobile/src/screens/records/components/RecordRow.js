import { useNavigation } from '@react-navigation/native';
import { formatDate } from '@roadlark/assistant';
import { formatRecordAmount, summarizeRecord } from '@roadlark/assistant/records';
import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import { useRecordTranslation } from '../hooks/useRecordTranslation';
import { TYPE_APPEARANCE } from '../recordAppearance';
import SyncBadge from './SyncBadge';

/** The sync state is shown for an unsent record, and with `showsStatus` for any. */
function RecordRow({ record, showsStatus = false }) {
  const { lang, labels } = useRecordTranslation();
  const navigation = useNavigation();
  const summary = summarizeRecord(record);
  return (
    <Card
      testID="record-row"
      className="flex-row gap-3"
      onPress={() => navigation.navigate('RecordDetail', { recordId: record.id })}
    >
      <IconTile {...TYPE_APPEARANCE[record.type]} />
      <View className="flex-1 gap-0.5">
        <AppText variant="strong" numberOfLines={1}>
          {record.customer}
        </AppText>
        {summary !== '' && (
          <AppText variant="label" tone="textSecondary" numberOfLines={1}>
            {summary}
          </AppText>
        )}
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText
            variant="caption"
            tone="textSecondary"
          >{`${labels[record.type]} · ${formatDate(record.date, { lang })}`}</AppText>
          {record.amount !== null && (
            <AppText variant="label">{formatRecordAmount(record.amount, { lang, currency: record.currency })}</AppText>
          )}
        </View>
        {(showsStatus || record.status !== 'filed') && (
          <View className="mt-1.5 flex-row">
            <SyncBadge record={record} />
          </View>
        )}
      </View>
    </Card>
  );
}

export default memo(RecordRow);
