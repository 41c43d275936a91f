import { Camera, CameraView } from 'expo-camera';
import * as FileSystem from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as Localization from 'expo-localization';
import * as TextExtractor from 'expo-text-extractor';
import { createCameraPermission } from '../cameraPermission';
import { createCardReader } from '../cardReader';

export const createCameraServices = () => ({
  camera: { ...createCameraPermission(Camera), CameraView },
  cardReader: createCardReader({ TextExtractor, ImageManipulator, Localization, FileSystem }),
});
