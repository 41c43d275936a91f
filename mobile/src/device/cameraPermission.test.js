import { expect, it } from 'vitest';
import { createCameraPermission } from './cameraPermission';

it.each([
  { status: 'denied', canAskAgain: true, shouldRenew: true, expected: { isGranted: true, wasAsked: true } },
  { status: 'denied', canAskAgain: true, shouldRenew: false, expected: { isGranted: false, wasAsked: true } },
  { status: 'denied', canAskAgain: false, shouldRenew: true, expected: { isGranted: false, wasAsked: true } },
  { status: 'undetermined', canAskAgain: true, shouldRenew: true, expected: { isGranted: false, wasAsked: false } },
])(
  'prompts only to renew: $status, canAskAgain $canAskAgain, shouldRenew $shouldRenew',
  async ({ shouldRenew, expected, ...response }) => {
    const { getPermission } = createCameraPermission({
      getCameraPermissionsAsync: async () => ({ ...response, granted: false }),
      requestCameraPermissionsAsync: async () => ({ status: 'granted', granted: true }),
    });
    expect(await getPermission({ shouldRenew })).toEqual(expected);
  },
);
