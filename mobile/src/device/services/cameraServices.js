import { Camera, CameraView } from 'expo-camera';
import { createCameraPermission } from '../cameraPermission';

export const createCameraServices = () => ({ camera: { ...createCameraPermission(Camera), CameraView } });
