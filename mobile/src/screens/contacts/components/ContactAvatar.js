import { View } from 'react-native';
import AppText from '../../../components/AppText';
import { TONE_BACKGROUNDS } from '../../../components/toneBackgrounds';
import { getInitials } from '../../../domain/contactRules';

const TONES = ['info', 'violet', 'success', 'warning'];

export default function ContactAvatar({ name, isLarge = false }) {
  const tone = TONES[(name.codePointAt(0) + name.length) % TONES.length];
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${isLarge ? 'h-20 w-20' : 'h-11 w-11'} ${TONE_BACKGROUNDS[tone]}`}
    >
      <AppText variant={isLarge ? 'title' : 'strong'} tone={tone} maxFontSizeMultiplier={1}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}
