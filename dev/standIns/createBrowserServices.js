import { createPortableServices } from '../../mobile/src/device/services/portableServices';
import { createTokenStore } from '../../mobile/src/device/tokenStore';
import { showToast } from '../../mobile/src/components/toasts';
import { createCameraStandIns } from './cameraStandIns';
import { createNetworkStandIns } from './networkStandIns';
import { createObservableState } from './observableState';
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
  const incomingLink = createObservableState({ url: null });
  return {
    ...portableServices,
    ...createCameraStandIns(),
    ...createNetworkStandIns(portableServices),
    ...createSharingStandIns(),
    ...createTaskStandIns(),
    ...createVoiceStandIns(),
    allowedProtocols: ['https:', 'http:'],
    deviceName: 'Browser',
    tokenStore: createTokenStore(browserSecureStore),
    linking: {
      ...portableServices.linking,
      simulation: incomingLink,
      subscribe: (listener) => incomingLink.subscribe(() => listener(incomingLink.getState().url)),
      openUrl: async (url) => window.open(url, '_blank', 'noopener'),
      openSettings: async () => showToast('A phone opens its system settings here.', { type: 'info' }),
    },
  };
}
