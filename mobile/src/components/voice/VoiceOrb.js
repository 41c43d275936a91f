import AudioLines from 'lucide-react-native/icons/audio-lines';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useRuntime } from '../../runtime/RuntimeContext';
import BrandGradient from '../BrandGradient';
import Icon from '../Icon';

const ICONS_BY_STATUS = { thinking: Ellipsis, speaking: AudioLines };
const PULSE_DURATIONS_MS = { listening: 1100, thinking: 700, speaking: 420 };
const LEVEL_DURATION_MS = 140;
const OUTER_SIZE_RATIO = 1.6;

function Ring({ pulse, level, reach, className }) {
  const style = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + reach * Math.min(1, 0.5 + pulse.get() * 0.25 + level.get() * 0.5) }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      <View className={`flex-1 rounded-full ${className}`} />
    </Animated.View>
  );
}

/** The rings pulse at the pace of `status` and, while listening, widen with the input level. */
function Rings({ status }) {
  const { controller } = useRuntime().voice;
  const pulse = useSharedValue(0);
  const level = useSharedValue(0);

  useEffect(() => {
    const timing = { duration: PULSE_DURATIONS_MS[status] };
    const showLevel = (value) => level.set(withTiming(value, { duration: LEVEL_DURATION_MS }));
    pulse.set(withRepeat(withSequence(withTiming(1, timing), withTiming(0, timing)), -1));
    showLevel(0);
    return status === 'listening' ? controller.subscribeToLevel(showLevel) : undefined;
  }, [controller, level, pulse, status]);

  return (
    <>
      <Ring pulse={pulse} level={level} reach={OUTER_SIZE_RATIO - 1} className="border border-brand/20 bg-brand/10" />
      <Ring pulse={pulse} level={level} reach={(OUTER_SIZE_RATIO - 1) / 2} className="bg-brand/25" />
    </>
  );
}

/** The microphone inside two rings. `size` is the diameter without the rings. */
export default function VoiceOrb({ status, size = 72, isUnavailable = false, onPress }) {
  const { t } = useTranslation('voice');
  const outerStyle = { width: size * OUTER_SIZE_RATIO, height: size * OUTER_SIZE_RATIO };
  const iconSize = Math.round(size * 0.42);
  const orb = (
    <View style={outerStyle} className="items-center justify-center">
      <View style={{ width: size, height: size }}>
        {status in PULSE_DURATIONS_MS && <Rings status={status} />}
        {isUnavailable ? (
          <View className="flex-1 items-center justify-center rounded-full bg-border">
            <Icon icon={MicOff} size={iconSize} />
          </View>
        ) : (
          <BrandGradient className="flex-1">
            <Icon icon={ICONS_BY_STATUS[status] ?? Mic} tone="onBrand" size={iconSize} />
          </BrandGradient>
        )}
      </View>
    </View>
  );
  if (!onPress) return orb;
  return (
    <Pressable
      role="button"
      aria-label={t(status in ICONS_BY_STATUS ? 'interrupt' : 'finishSpeaking')}
      onPress={onPress}
      className="rounded-full active:opacity-70"
    >
      {orb}
    </Pressable>
  );
}
