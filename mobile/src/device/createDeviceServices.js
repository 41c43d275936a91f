import Constants from 'expo-constants';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { createSecureLinking } from './secureLinking';
import { createCameraServices } from './services/cameraServices';
import { createPortableServices } from './services/portableServices';
import { createSharingServices } from './services/sharingServices';
import { createTaskServices } from './services/taskServices';
import { createVoiceServices } from './services/voiceServices';
import { createTokenStore } from './tokenStore';

export function createDeviceServices() {
  const portableServices = createPortableServices();
  return {
    ...portableServices,
    ...createCameraServices(),
    ...createSharingServices(),
    ...createTaskServices(),
    ...createVoiceServices(),
    allowedProtocols: ['https:'],
    linking: createSecureLinking(portableServices.linking),
    deviceName: (Constants.deviceName?.trim() || Platform.OS).slice(0, 100),
    tokenStore: createTokenStore(SecureStore),
    createSocket: (url, token) => new WebSocket(url, null, { headers: { Authorization: `Bearer ${token}` } }),
  };
}
