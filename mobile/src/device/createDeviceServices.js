import Constants from 'expo-constants';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { createCameraServices } from './services/cameraServices';
import { createPortableServices } from './services/portableServices';
import { createSharingServices } from './services/sharingServices';
import { createTaskServices } from './services/taskServices';
import { createVoiceServices } from './services/voiceServices';
import { createTokenStore } from './tokenStore';

export function createDeviceServices() {
  return {
    ...createPortableServices(),
    ...createCameraServices(),
    ...createSharingServices(),
    ...createTaskServices(),
    ...createVoiceServices(),
    allowedProtocols: ['https:'],
    deviceName: (Constants.deviceName?.trim() || Platform.OS).slice(0, 100),
    tokenStore: createTokenStore(SecureStore),
    createSocket: (url, token) => new WebSocket(url, null, { headers: { Authorization: `Bearer ${token}` } }),
  };
}
