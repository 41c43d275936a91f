import { formatCurrency, formatDate, formatPercent } from '@roadlark/assistant';
import PackageX from 'lucide-react-native/icons/package-x';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import ValueBar from '../../../components/ValueBar';
import Icon from '../../../components/Icon';

function FigureRow({ label, value, detail, tone }) {
  return (
    <View className="flex-row items-center justify-between gap-3">
      <View className="flex-1">
        <AppText variant="label" tone={tone}>
          {label}
        </AppText>
        {detail && (
          <AppText variant="caption" tone="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      {value && (
        <AppText variant="label" tone={tone}>
          {value}
        </AppText>
      )}
    </View>
  );
}

function FigureGroup({ title, icon, children }) {
  return (
    <View className="gap-2.5 border-t border-border pt-3">
      {title && (
        <View className="flex-row items-center gap-1.5">
          {icon && <Icon icon={icon} tone="warning" size={16} />}
          <AppText role="heading" variant="caption" tone={icon ? 'warning' : 'textSecondary'} className="flex-1">
            {title}
          </AppText>
        </View>
      )}
      {children}
    </View>
  );
}

function ChangeBadge({ percent, lang }) {
  const appearance = percent < 0 ? { icon: TrendingDown, tone: 'danger' } : { icon: TrendingUp, tone: 'success' };
  return (
    <Badge
      {...appearance}
      label={`${percent > 0 ? '+' : ''}${formatPercent(percent, { lang, maximumFractionDigits: 0 })}`}
    />
  );
}

export default function SalesFigures({ sales, formatOptions }) {
  const { lang } = formatOptions;
  const { t } = useTranslation('contacts', { lng: lang, keyPrefix: 'summary' });
  const { mainPeriod, lastOrder, topProducts, lapsedProducts } = sales;
  const otherPeriod = mainPeriod === 'recent' ? 'yearToDate' : 'recent';
  const { revenue, previousRevenue, changePercent, endDate } = sales[mainPeriod];
  const formatAmount = (amount) => formatCurrency(amount, { ...formatOptions, fractionDigits: 0 });
  const formatDay = (date) => formatDate(date, { lang });
  const describeBase = (period) =>
    period.previousRevenue === null
      ? t('since', { date: formatDay(period.startDate) })
      : t('previous', { amount: formatAmount(period.previousRevenue) });
  const maxRevenue = Math.max(revenue, previousRevenue);
  const year = endDate.slice(0, 4);
  return (
    <View testID="customer-sales" className="gap-3">
      <View className="gap-1.5">
        <AppText variant="caption" tone="textSecondary">
          {t(mainPeriod, { year })}
        </AppText>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText variant="title" maxFontSizeMultiplier={1.1}>
            {formatAmount(revenue)}
          </AppText>
          {changePercent !== null && <ChangeBadge percent={Math.round(changePercent)} lang={lang} />}
        </View>
        {previousRevenue > 0 && <ValueBar fraction={revenue / maxRevenue} />}
        {previousRevenue > 0 && <ValueBar fraction={previousRevenue / maxRevenue} tone="borderStrong" />}
        <AppText variant="caption" tone="textSecondary">
          {describeBase(sales[mainPeriod])}
        </AppText>
      </View>
      <FigureGroup>
        <FigureRow
          label={t(otherPeriod, { year })}
          detail={describeBase(sales[otherPeriod])}
          value={formatAmount(sales[otherPeriod].revenue)}
        />
        {lastOrder && (
          <FigureRow
            label={t('lastOrder')}
            detail={formatDay(lastOrder.date)}
            value={formatAmount(lastOrder.revenue)}
          />
        )}
      </FigureGroup>
      {topProducts.length > 0 && (
        <FigureGroup title={t('topProducts')}>
          {topProducts.map((product) => (
            <View key={product.name} className="gap-1">
              <FigureRow label={product.name} value={formatAmount(product.revenue)} />
              <ValueBar fraction={product.revenue / topProducts[0].revenue} />
            </View>
          ))}
        </FigureGroup>
      )}
      {lapsedProducts.length > 0 && (
        <FigureGroup title={t('lapsedProducts')} icon={PackageX}>
          {lapsedProducts.map(({ name, lastDate }) => (
            <FigureRow key={name} label={name} detail={t('lastBought', { date: formatDay(lastDate) })} />
          ))}
        </FigureGroup>
      )}
    </View>
  );
}
