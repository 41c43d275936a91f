import { formatDate } from '@roadlark/assistant';
import { toLocalDateTime } from '@roadlark/protocol';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import { useServices } from '../../../runtime/RuntimeContext';
import AnswerChart from '../../assistant/components/AnswerChart';

/** `scores` holds at least two `{ startedAt, score }`, oldest first. */
export default function ScoreTrend({ scores }) {
  const { t, i18n } = useTranslation('coaching');
  const timeZone = useServices().clock.getTimeZone();
  const lang = i18n.language;
  const values = scores.map(({ score }) => score);
  const change = values.at(-1) - values.at(-2);
  return (
    <Card testID="score-trend" className="gap-3">
      <View className="flex-row flex-wrap items-end justify-between gap-2">
        <View>
          <AppText variant="caption" tone="textSecondary">
            {t('trend.latest')}
          </AppText>
          <AppText variant="title">{values.at(-1)}</AppText>
        </View>
        {change !== 0 && (
          <Badge
            icon={change > 0 ? TrendingUp : TrendingDown}
            tone={change > 0 ? 'success' : 'textSecondary'}
            label={t(change > 0 ? 'trend.up' : 'trend.down', { count: Math.abs(change) })}
            className="mb-1"
          />
        )}
      </View>
      <AnswerChart
        chartType="line"
        title={t('trend.title')}
        labels={scores.map(({ startedAt }) => formatDate(toLocalDateTime(startedAt, timeZone).date, { lang }))}
        values={values}
        lang={lang}
      />
    </Card>
  );
}
