import { View } from 'react-native';
import { useColors } from '../theme/useColors';

/** A horizontal bar that illustrates the figure beside it. `fraction` is its filled part, from 0 to 1. */
export default function ValueBar({ fraction, tone = 'brand' }) {
  const backgroundColor = useColors()[tone];
  return (
    <View aria-hidden className="h-1.5 overflow-hidden rounded-full bg-border">
      <View
        testID="value-bar"
        className="h-full rounded-full"
        style={{ width: `${fraction > 0 ? fraction * 100 : 0}%`, backgroundColor }}
      />
    </View>
  );
}
