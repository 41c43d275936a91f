const toPermission = ({ granted, status }) => ({ isGranted: granted, wasAsked: status !== 'undetermined' });

export function createCameraPermission(Camera) {
  const requestPermission = async () => toPermission(await Camera.requestCameraPermissionsAsync());

  /** Android reports an expired "Only this time" as denied. `shouldRenew` prompts for it while the system allows. */
  async function getPermission({ shouldRenew = false } = {}) {
    const response = await Camera.getCameraPermissionsAsync();
    const isRenewable = response.status === 'denied' && response.canAskAgain;
    return shouldRenew && isRenewable ? requestPermission() : toPermission(response);
  }

  return { getPermission, requestPermission };
}
