import { formatDate } from '@roadlark/assistant';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import { useRecordTranslation } from '../hooks/useRecordTranslation';
import OfferFigures from './OfferFigures';
import RecordBody from './RecordBody';

/** The figures, the validity and the text of a record or a draft. */
export default function RecordContent({ record }) {
  const { lang, labels } = useRecordTranslation();
  return (
    <View className="gap-3">
      {record.type === 'offer' && <OfferFigures offer={record} />}
      {Boolean(record.validUntil) && (
        <AppText
          variant="caption"
          tone="textSecondary"
          className="-mt-2"
        >{`${labels.validUntil} ${formatDate(record.validUntil, { lang })}`}</AppText>
      )}
      {Boolean(record.body) && (
        <View className={record.type === 'offer' ? 'border-t border-border pt-3' : ''}>
          <RecordBody body={record.body} selectable />
        </View>
      )}
    </View>
  );
}
