import decodeQrPixels from 'jsqr';
import { useEffect, useEffectEvent } from 'react';
import { Image } from 'react-native';
import { createCameraPermission } from '../../mobile/src/device/cameraPermission';
import { createObservableState, useObservableState } from './observableState';

async function decodeQrCode(imageUri) {
  const bitmap = await createImageBitmap(await (await fetch(imageUri)).blob());
  const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
  context.drawImage(bitmap, 0, 0);
  return decodeQrPixels(context.getImageData(0, 0, bitmap.width, bitmap.height).data, bitmap.width, bitmap.height)
    ?.data;
}

/** A camera that sees the picture in `simulation`'s `imageUri`, with the permission in its `status`. */
export function createCameraStandIns() {
  const simulation = createObservableState({ status: 'undetermined', imageUri: null });

  async function getCameraPermissionsAsync() {
    const { status } = simulation.getState();
    return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
  }

  function requestCameraPermissionsAsync() {
    if (simulation.getState().status === 'undetermined') simulation.updateState({ status: 'granted' });
    return getCameraPermissionsAsync();
  }

  function CameraView({ style, onBarcodeScanned }) {
    const { imageUri } = useObservableState(simulation);
    const scanImage = useEffectEvent(async () => {
      const data = imageUri && onBarcodeScanned && (await decodeQrCode(imageUri));
      if (data) onBarcodeScanned({ type: 'qr', data });
    });
    useEffect(() => {
      scanImage();
    }, [imageUri]);
    return imageUri && <Image aria-hidden source={{ uri: imageUri }} resizeMode="contain" style={style} />;
  }

  const permission = createCameraPermission({ getCameraPermissionsAsync, requestCameraPermissionsAsync });
  return { camera: { ...permission, CameraView, simulation } };
}
