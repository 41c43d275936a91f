import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CameraAccessCard from '../../components/CameraAccessCard';
import Skeleton from '../../components/Skeleton';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { useServices } from '../../runtime/RuntimeContext';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };
const RESCAN_INTERVAL_MS = 3000;

/** Calls `onScan(text)` once per code, and again only after the code has been out of view. */
export default function QrScanner({ onScan }) {
  const { t } = useTranslation('connect');
  const {
    camera: { CameraView },
    clock,
  } = useServices();
  const { permission, isDenied, grantAccess } = useCameraPermission();
  const isFocused = useIsFocused();
  const lastScan = useRef({});

  function handleBarcode({ raw, data }) {
    const scan = { text: raw ?? data, timeMs: clock.now().getTime() };
    const isRepeat = scan.text === lastScan.current.text && scan.timeMs - lastScan.current.timeMs < RESCAN_INTERVAL_MS;
    lastScan.current = scan;
    if (!isRepeat) onScan(scan.text);
  }

  if (!permission) return <Skeleton cardCount={1} />;
  if (!permission.isGranted)
    return <CameraAccessCard text={t('cameraReason')} isDenied={isDenied} onGrantAccess={grantAccess} />;
  return (
    <View
      role="img"
      aria-label={t('viewfinder')}
      className="aspect-square items-center justify-center overflow-hidden rounded-card border border-border bg-surface"
    >
      {isFocused && (
        <CameraView
          style={StyleSheet.absoluteFill}
          barcodeScannerSettings={SCANNER_SETTINGS}
          onBarcodeScanned={handleBarcode}
        />
      )}
      <View className="h-2/3 w-2/3 rounded-3xl border-2 border-brand" />
    </View>
  );
}
