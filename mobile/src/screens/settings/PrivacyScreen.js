import Building from 'lucide-react-native/icons/building';
import Camera from 'lucide-react-native/icons/camera';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Mic from 'lucide-react-native/icons/mic';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import Screen from '../../components/Screen';
import { useRecipientText } from '../consent/useRecipientText';

const ICONS_BY_TOPIC = {
  tracking: EyeOff,
  phone: Smartphone,
  company: Building,
  assistant: Sparkles,
  speech: Mic,
  camera: Camera,
  deletion: Trash,
};

export default function PrivacyScreen() {
  const { t } = useTranslation('privacy');
  const recipient = useRecipientText();
  return (
    <Screen title={t('title')}>
      {Object.entries(ICONS_BY_TOPIC).map(([topic, icon]) => (
        <Card key={topic} className="gap-3">
          <View className="flex-row items-center gap-3">
            <IconTile icon={icon} />
            <AppText role="heading" variant="strong" className="flex-1">
              {t(`topics.${topic}.title`)}
            </AppText>
          </View>
          <AppText tone="textSecondary">{t(`topics.${topic}.text`, { recipient })}</AppText>
        </Card>
      ))}
    </Screen>
  );
}
