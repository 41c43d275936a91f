import { createPortableServices } from '../../mobile/src/device/services/portableServices';
import { createTokenStore } from '../../mobile/src/device/tokenStore';
import { showToast } from '../../mobile/src/components/toasts';
import { createCameraStandIns } from './cameraStandIns';
import { createSharingStandIns } from './sharingStandIns';
import { createTaskStandIns } from './taskStandIns';
import { createVoiceStandIns } from './voiceStandIns';

const browserSecureStore = {
  getItemAsync: async (key) => localStorage.getItem(key),
  setItemAsync: async (key, value) => localStorage.setItem(key, value),
  deleteItemAsync: async (key) => localStorage.removeItem(key),
};

export function createBrowserServices() {
  const portableServices = createPortableServices();
  return {
    ...portableServices,
    ...createCameraStandIns(),
    ...createSharingStandIns(),
    ...createTaskStandIns(),
    ...createVoiceStandIns(),
    allowedProtocols: ['https:', 'http:'],
    deviceName: 'Browser',
    tokenStore: createTokenStore(browserSecureStore),
    createSocket: (url, token) => new WebSocket(url, ['bearer', token]),
    linking: {
      ...portableServices.linking,
      openUrl: async (url) => window.open(url, '_blank', 'noopener'),
      openSettings: async () => showToast('A phone opens its system settings here.', { type: 'info' }),
    },
  };
}
