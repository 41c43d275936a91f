import { RoadlarkError } from '@roadlark/protocol';
import { getLocales } from 'expo-localization';
import decodeQrPixels from 'jsqr';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Image } from 'react-native';
import { createCameraPermission } from '../../mobile/src/device/cameraPermission';
import { createBrowserTextRecognition } from './browserTextRecognition';
import { createObservableState, useObservableState } from './observableState';
import { SAMPLE_CARDS, drawCard } from './sampleCards';

async function decodeQrCode(imageUri) {
  const bitmap = await createImageBitmap(await (await fetch(imageUri)).blob());
  const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
  context.drawImage(bitmap, 0, 0);
  return decodeQrPixels(context.getImageData(0, 0, bitmap.width, bitmap.height).data, bitmap.width, bitmap.height)
    ?.data;
}

/** A camera that sees the picture in `simulation`'s `imageUri`, with the permission in its `status`. */
export function createCameraStandIns() {
  const simulation = createObservableState({ status: 'undetermined', imageUri: null, isRecognitionFailing: false });
  const recognizeLines = createBrowserTextRecognition();

  async function getCameraPermissionsAsync() {
    const { status } = simulation.getState();
    return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
  }

  function requestCameraPermissionsAsync() {
    if (simulation.getState().status === 'undetermined') simulation.updateState({ status: 'granted' });
    return getCameraPermissionsAsync();
  }

  function CameraView({ ref, style, onCameraReady, onBarcodeScanned }) {
    const { imageUri } = useObservableState(simulation);
    useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: imageUri }) }));
    const scanImage = useEffectEvent(async () => {
      onCameraReady?.();
      const data = imageUri && onBarcodeScanned && (await decodeQrCode(imageUri));
      if (data) onBarcodeScanned({ type: 'qr', data });
    });
    useEffect(() => {
      scanImage();
    }, [imageUri]);
    return imageUri && <Image aria-hidden source={{ uri: imageUri }} resizeMode="contain" style={style} />;
  }

  async function readPhotoText(photoUri) {
    if (simulation.getState().isRecognitionFailing)
      throw new RoadlarkError('RECOGNITION_FAILED', 'isRecognitionFailing is set');
    return photoUri ? recognizeLines(photoUri) : [];
  }

  const showSampleCard = (name) => simulation.updateState({ imageUri: drawCard(SAMPLE_CARDS[name]) });
  const permission = createCameraPermission({ getCameraPermissionsAsync, requestCameraPermissionsAsync });
  return {
    camera: { ...permission, CameraView, simulation, showSampleCard },
    cardReader: {
      readPhotoText,
      deletePhotos: () => simulation.updateState({ imageUri: null }),
      getRegion: () => getLocales()[0]?.regionCode,
    },
  };
}
