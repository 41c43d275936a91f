import { useIsFocused } from '@react-navigation/native';
import { RoadlarkError } from '@roadlark/protocol';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import BrandGradient from '../../../components/BrandGradient';
import IconButton from '../../../components/IconButton';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { useColors } from '../../../theme/useColors';

const CARD_STYLE = { aspectRatio: 85 / 55 };
const CORNER_CLASSES = [
  'left-0 top-0 rounded-tl-2xl border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-2xl border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-2xl border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-2xl border-b-4 border-r-4',
];

function CardOutline() {
  return (
    <View style={CARD_STYLE} className="w-full max-w-[420px]">
      <View className="flex-1 rounded-2xl border border-white/40" />
      {CORNER_CLASSES.map((classes) => (
        <View key={classes} className={`absolute h-9 w-9 border-brand ${classes}`} />
      ))}
    </View>
  );
}

/** Takes one photo at a time and passes the recognised card to `onCard`, or the failure to `onError`. */
export default function CardCamera({ onCard, onError, onEnterManually }) {
  const { t } = useTranslation('contacts');
  const { contacts, services } = useRuntime();
  const { CameraView } = services.camera;
  const colors = useColors();
  const isFocused = useIsFocused();
  const cameraRef = useRef(null);
  const isCapturing = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const [isReading, setIsReading] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const reportFailure = (error) => onError(error instanceof RoadlarkError ? error : { code: 'CAMERA_FAILED' });

  // Either outcome replaces this view, so the capture state is never reset.
  async function captureCard() {
    if (isCapturing.current) return;
    isCapturing.current = true;
    setIsReading(true);
    try {
      const { uri } = await cameraRef.current.takePictureAsync();
      onCard(await contacts.scanCard(uri));
    } catch (error) {
      reportFailure(error);
    }
  }

  return (
    <View className="flex-1 gap-4 px-4 pb-4">
      <View className="flex-1 items-center justify-center gap-4 overflow-hidden rounded-3xl border border-border bg-surface p-3">
        {isFocused && (
          <CameraView
            ref={cameraRef}
            style={StyleSheet.absoluteFill}
            enableTorch={isTorchOn}
            onCameraReady={() => setIsReady(true)}
            onMountError={reportFailure}
          />
        )}
        <CardOutline />
        <View aria-live="polite" className="absolute bottom-4 mx-4 rounded-3xl bg-background/80 px-4 py-2">
          <AppText variant="label" className="text-center">
            {t(isReading ? 'scanner.reading' : 'scanner.hint')}
          </AppText>
        </View>
      </View>
      <View className="flex-row items-center justify-evenly">
        <IconButton
          icon={Keyboard}
          label={t('scanner.manual')}
          disabled={isReading}
          onPress={onEnterManually}
          className="bg-surfaceRaised"
        />
        <Pressable
          role="button"
          aria-label={t('scanner.capture')}
          disabled={!isReady || isReading}
          onPress={captureCard}
          className={`rounded-full border-2 border-brand p-1.5 active:opacity-70 ${isReady ? '' : 'opacity-40'}`}
        >
          <BrandGradient className="h-16 w-16">
            {isReading && <ActivityIndicator aria-hidden color={colors.onBrand} />}
          </BrandGradient>
        </Pressable>
        <IconButton
          role="switch"
          aria-checked={isTorchOn}
          icon={Flashlight}
          tone={isTorchOn ? 'onBrand' : 'textPrimary'}
          label={t('scanner.torch')}
          onPress={() => setIsTorchOn(!isTorchOn)}
          className={isTorchOn ? 'bg-brand' : 'bg-surfaceRaised'}
        />
      </View>
      <AppText variant="caption" tone="textSecondary" className="text-center">
        {t('scanner.privacy')}
      </AppText>
    </View>
  );
}
