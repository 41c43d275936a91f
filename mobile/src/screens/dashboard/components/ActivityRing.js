import { useIsFocused } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { useColors } from '../../../theme/useColors';
import { METRIC_TONES } from './metricTones';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const CIRCLE_PROPS = { cx: 50, cy: 50, r: 44, strokeWidth: 11, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE_PROPS.r;
const TIMING = { duration: 800, easing: Easing.out(Easing.cubic) };

export default function ActivityRing({ ring: { metric, count, target, progress }, onPress }) {
  const { t } = useTranslation('dashboard');
  const tone = METRIC_TONES[metric];
  const color = useColors()[tone];
  const isFocused = useIsFocused();
  const shownProgress = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: CIRCUMFERENCE * (1 - shownProgress.get()) }));

  // A record is saved on another tab, so the ring waits until it is visible before it grows.
  useEffect(() => {
    if (isFocused) shownProgress.set(withTiming(progress, TIMING));
  }, [isFocused, progress, shownProgress]);

  return (
    <Pressable
      role="button"
      testID={`${metric}-ring`}
      aria-label={t('ringLabel', { metric: t(`metrics.${metric}`), count, target })}
      accessibilityHint={t('ringHint')}
      onPress={onPress}
      className="flex-1 items-center gap-2 active:opacity-70"
    >
      <View className="aspect-square w-full max-w-28 items-center justify-center">
        <View className="absolute inset-0 -rotate-90">
          <Svg width="100%" height="100%" viewBox="0 0 100 100">
            <Circle {...CIRCLE_PROPS} stroke={color} strokeOpacity={0.18} />
            <AnimatedCircle
              {...CIRCLE_PROPS}
              stroke={color}
              strokeOpacity={count > 0 ? 1 : 0}
              strokeLinecap="round"
              strokeDasharray={CIRCUMFERENCE}
              animatedProps={animatedProps}
            />
          </Svg>
        </View>
        <AppText variant="heading" maxFontSizeMultiplier={1.1}>{`${count}/${target}`}</AppText>
      </View>
      <View className="flex-row items-center gap-1">
        {progress === 1 && <Icon icon={Check} tone={tone} size={14} />}
        <AppText variant="label" tone={progress === 1 ? tone : 'textSecondary'} maxFontSizeMultiplier={1.2}>
          {t(`metrics.${metric}`)}
        </AppText>
      </View>
    </Pressable>
  );
}
