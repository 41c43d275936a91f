import { splitQuotedAdvice } from '@roadlark/assistant';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import IconTile from '../../../components/IconTile';
import { SIGNAL_APPEARANCES } from '../coachingAppearance';

const BORDER_CLASSES = { warning: 'border-warning/60', success: 'border-success/60' };

export default function HintCard({ hint: { text, signalType } }) {
  const { t } = useTranslation('coaching');
  const { quote, advice } = splitQuotedAdvice(text);
  const { icon, tone } = SIGNAL_APPEARANCES[signalType];
  return (
    <View testID="current-hint" className={`gap-4 rounded-card border bg-surface p-5 ${BORDER_CLASSES[tone]}`}>
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={tone} />
        <AppText variant="heading" tone={tone}>
          {t(`signals.${signalType}`)}
        </AppText>
      </View>
      <AppText variant="title" maxFontSizeMultiplier={1.15}>
        {advice}
      </AppText>
      {Boolean(quote) && <AppText tone="textSecondary">{quote}</AppText>}
    </View>
  );
}
