const toPermission = ({ granted, canAskAgain, status }) => ({
  isGranted: granted,
  canAskAgain,
  wasAsked: status !== 'undetermined',
});

export function createCameraPermission(Camera) {
  return {
    getPermission: async () => toPermission(await Camera.getCameraPermissionsAsync()),
    requestPermission: async () => toPermission(await Camera.requestCameraPermissionsAsync()),
  };
}
