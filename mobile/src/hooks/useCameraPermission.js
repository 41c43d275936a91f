import { useEffect, useState } from 'react';
import { useRuntime } from '../runtime/RuntimeContext';

/** `permission` is null while loading and is read again on foreground. `grantAccess` prompts or opens the settings. */
export function useCameraPermission() {
  const {
    services: { camera, appState, linking },
    reportError,
  } = useRuntime();
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    const readPermission = (options) => camera.getPermission(options).then(setPermission, reportError);
    readPermission({ shouldRenew: true });
    return appState.subscribe((state) => state === 'active' && readPermission());
  }, [camera, appState, reportError]);

  const isDenied = Boolean(permission?.wasAsked && !permission.isGranted);
  const grantAccess = () =>
    (isDenied ? linking.openSettings() : camera.requestPermission().then(setPermission)).catch(reportError);
  return { permission, isDenied, grantAccess };
}
