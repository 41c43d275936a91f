import { View } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';
import { TONE_BACKGROUNDS } from './toneBackgrounds';

export default function Badge({ label, icon, tone = 'brandText', className = '' }) {
  return (
    <View className={`flex-row items-center gap-1 rounded-full px-2 py-1 ${TONE_BACKGROUNDS[tone]} ${className}`}>
      {icon && <Icon icon={icon} tone={tone} size={12} />}
      <AppText variant="micro" tone={tone} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
