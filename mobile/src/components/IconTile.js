import { View } from 'react-native';
import Icon from './Icon';
import { TONE_BACKGROUNDS } from './toneBackgrounds';

export default function IconTile({ icon, tone = 'brandText', isLarge = false }) {
  return (
    <View
      className={`items-center justify-center ${isLarge ? 'h-16 w-16 rounded-3xl' : 'h-10 w-10 rounded-xl'} ${TONE_BACKGROUNDS[tone]}`}
    >
      <Icon icon={icon} tone={tone} size={isLarge ? 30 : 20} />
    </View>
  );
}
