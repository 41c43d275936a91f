import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import IconTile from './IconTile';

/** Explains why the camera is needed (`text`) and offers the system prompt, or the settings once `isDenied`. */
export default function CameraAccessCard({ text, isDenied, onGrantAccess }) {
  const { t } = useTranslation();
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={isDenied ? CameraOff : Camera} tone={isDenied ? 'warning' : 'brandText'} />
        <AppText variant="strong" className="flex-1">
          {t(isDenied ? 'camera.deniedTitle' : 'camera.title')}
        </AppText>
      </View>
      <AppText variant="label" tone="textSecondary">
        {text}
      </AppText>
      {Platform.OS === 'android' && (
        <AppText variant="caption" tone="textSecondary">
          {t('camera.androidNotice')}
        </AppText>
      )}
      <Button
        variant={isDenied ? 'secondary' : 'primary'}
        label={t(isDenied ? 'openSettings' : 'camera.allow')}
        onPress={onGrantAccess}
      />
    </Card>
  );
}
