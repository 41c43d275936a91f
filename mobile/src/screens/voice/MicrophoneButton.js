import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import BrandGradient from '../../components/BrandGradient';
import Icon from '../../components/Icon';

/** The greyed button stays pressable, because the press is what explains the cause. */
export default function MicrophoneButton({ isUnavailable, onPress }) {
  const { t } = useTranslation('voice');
  return (
    <Pressable
      role="button"
      aria-label={t(isUnavailable ? 'unavailable' : 'start')}
      onPress={onPress}
      className="rounded-full active:opacity-70"
    >
      {isUnavailable ? (
        <View className="h-14 w-14 items-center justify-center rounded-full bg-border">
          <Icon icon={MicOff} size={24} />
        </View>
      ) : (
        <BrandGradient className="h-14 w-14">
          <Icon icon={Mic} tone="onBrand" size={24} />
        </BrandGradient>
      )}
    </Pressable>
  );
}
