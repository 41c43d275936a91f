/** `camera.viewProps` holds the props of the mounted `CameraView`. */
export function createFakeCameraServices() {
  const camera = {
    permission: { isGranted: true, canAskAgain: true, wasAsked: true },
    viewProps: null,
    getPermission: async () => camera.permission,
    requestPermission: async () => camera.permission,
    CameraView(props) {
      camera.viewProps = props;
      return null;
    },
  };
  return { camera };
}
