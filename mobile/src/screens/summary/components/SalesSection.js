import { useNavigation } from '@react-navigation/native';
import { formatDate } from '@roadlark/assistant';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Chip from '../../../components/Chip';
import IconTile from '../../../components/IconTile';
import Skeleton from '../../../components/Skeleton';
import { translateError } from '../../../i18n/translateError';
import { useGetSalesSummaryQuery } from '../../../redux/endpoints/contactEndpoints';
import { selectGrantedConsents } from '../../../redux/slices/consentSlice';
import { selectIsOffline, selectOwnerKey } from '../../../redux/slices/workspaceSlice';
import { useRuntime } from '../../../runtime/RuntimeContext';
import SalesFigures from './SalesFigures';

const MAX_SUGGESTION_COUNT = 5;

function SalesNotice({ text, children }) {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={ChartColumn} tone="textSecondary" />
        <AppText variant="label" tone="textSecondary" className="flex-1">
          {text}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

export default function SalesSection({ customer }) {
  const { t, i18n } = useTranslation('contacts');
  const navigation = useNavigation();
  const { consent } = useRuntime();
  const ownerKey = useSelector(selectOwnerKey);
  const isOffline = useSelector(selectIsOffline);
  const hasConsent = useSelector(selectGrantedConsents).includes('salesData');
  // `isOffline` is part of the cache key, so that the figures load when the connection returns.
  const { data, error, refetch } = useGetSalesSummaryQuery({ customer, ownerKey, isOffline }, { skip: !hasConsent });

  if (!hasConsent) {
    return (
      <SalesNotice text={t('summary.needsConsent')}>
        <Button label={t('summary.showSales')} onPress={() => consent.requestConsents(['salesData'])} />
      </SalesNotice>
    );
  }
  if (!data) {
    if (isOffline) return <Banner icon={CloudOff} text={t('summary.offline')} />;
    if (!error) return <Skeleton cardCount={2} />;
    return (
      <Banner icon={TriangleAlert} text={translateError(t, error)} actionLabel={t('common:retry')} onAction={refetch} />
    );
  }
  if (!data.sales) {
    const similarCustomers = data.similarCustomers.slice(0, MAX_SUGGESTION_COUNT);
    const text = [
      t(ownerKey ? 'summary.noSales' : 'summary.noDemoSales'),
      similarCustomers.length > 0 && t('summary.similar'),
    ];
    return (
      <SalesNotice text={text.filter(Boolean).join(' ')}>
        {similarCustomers.map((name) => (
          <Chip key={name} label={name} onPress={() => navigation.push('CustomerSummary', { customer: name })} />
        ))}
      </SalesNotice>
    );
  }
  const formatOptions = { lang: i18n.language, currency: data.interpretation.currency };
  const dataNote = t('assistant:dataUpTo', { date: formatDate(data.interpretation.newestDataDate, formatOptions) });
  return (
    <Card className="gap-3">
      {data.customer !== customer && <AppText variant="strong">{data.customer}</AppText>}
      <SalesFigures sales={data.sales} formatOptions={formatOptions} />
      <View className="flex-row flex-wrap items-center justify-between gap-2 border-t border-border pt-3">
        <AppText variant="caption" tone="textSecondary">
          {dataNote}
        </AppText>
        {!ownerKey && <Badge tone="warning" label={t('assistant:demoData')} />}
      </View>
    </Card>
  );
}
