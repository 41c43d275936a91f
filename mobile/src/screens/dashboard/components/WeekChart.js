import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import SegmentedControl from '../../../components/SegmentedControl';
import { METRICS } from '../../../domain/weeklyGoals';
import { useColors } from '../../../theme/useColors';
import { METRIC_TONES } from './metricTones';

const MAX_BAR_HEIGHT = 64;

/** One bar per week. The scale is the weekly goal, or the highest count if that is larger. */
export default function WeekChart({ weeks, rings }) {
  const { t } = useTranslation('dashboard');
  const [metric, setMetric] = useState(METRICS[0]);
  const backgroundColor = useColors()[METRIC_TONES[metric]];
  const { target } = rings.find((ring) => ring.metric === metric);
  const maxCount = Math.max(target, ...weeks.map(({ counts }) => counts[metric]));
  const options = METRICS.map((value) => ({ value, label: t(`metrics.${value}`) }));
  return (
    <Card className="gap-4">
      <SegmentedControl label={t('history')} options={options} value={metric} onChange={setMetric} />
      <View className="-mx-2 flex-row">
        {weeks.map(({ weekNumber, counts: { [metric]: count } }, index) => {
          const tone = index === weeks.length - 1 ? 'textPrimary' : 'textSecondary';
          return (
            <View
              key={weekNumber}
              accessible
              role="img"
              aria-label={`${t('week', { weekNumber })}: ${count}`}
              className="flex-1 items-center gap-1.5"
            >
              <AppText variant="label" tone={tone}>
                {count}
              </AppText>
              <View
                className="w-4 justify-end overflow-hidden rounded-md bg-border/50"
                style={{ height: MAX_BAR_HEIGHT }}
              >
                <View className="rounded-md" style={{ backgroundColor, height: (count / maxCount) * MAX_BAR_HEIGHT }} />
              </View>
              <AppText variant="micro" tone={tone} maxFontSizeMultiplier={1}>
                {t('shortWeek', { weekNumber })}
              </AppText>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
