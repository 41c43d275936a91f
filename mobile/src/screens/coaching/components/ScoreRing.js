import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import AppText from '../../../components/AppText';
import { useColors } from '../../../theme/useColors';
import { getScoreTone } from '../coachingAppearance';

const RADIUS = 45;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const SCORE_STYLE = { fontSize: 44, lineHeight: 48 };

export default function ScoreRing({ score }) {
  const { t } = useTranslation('coaching');
  const circleProps = {
    cx: 50,
    cy: 50,
    r: RADIUS,
    fill: 'none',
    strokeWidth: 8,
    stroke: useColors()[getScoreTone(score)],
  };
  return (
    <View
      accessible
      role="img"
      aria-label={t('result.scoreLabel', { score })}
      className="h-36 w-36 items-center justify-center"
    >
      <View className="absolute inset-0 -rotate-90">
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Circle {...circleProps} strokeOpacity={0.18} />
          {score > 0 && (
            <Circle
              {...circleProps}
              strokeLinecap="round"
              strokeDasharray={`${(CIRCUMFERENCE * score) / 100} ${CIRCUMFERENCE}`}
            />
          )}
        </Svg>
      </View>
      <AppText testID="roleplay-score" variant="title" style={SCORE_STYLE} maxFontSizeMultiplier={1.1}>
        {score}
      </AppText>
      <AppText variant="caption" tone="textSecondary" maxFontSizeMultiplier={1.1}>
        {t('result.scale')}
      </AppText>
    </View>
  );
}
