import { View } from 'react-native';
import { useColors } from '../theme/useColors';

export default function Icon({ icon: LucideIcon, tone = 'textSecondary', size = 20 }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <LucideIcon color={colors[tone]} size={size} />
    </View>
  );
}
