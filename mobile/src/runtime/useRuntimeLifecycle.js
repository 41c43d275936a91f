import { useCallback, useEffect, useState } from 'react';
import { showErrorToast } from '../components/toasts';
import { migrationScripts } from '../db/migrationScripts';
import { createRuntime } from './createRuntime';

/** Creates the runtime on mount and after each `restart()`, and stops it on unmount. */
export function useRuntimeLifecycle(services) {
  const [{ startCount, runtime, error }, setState] = useState({ startCount: 0 });
  const restart = useCallback(() => setState((state) => ({ startCount: state.startCount + 1 })), []);

  useEffect(() => {
    let isMounted = true;
    const updateState = (fields) => isMounted && setState({ startCount, ...fields });
    const pendingRuntime = createRuntime({
      services,
      migrationScripts,
      onRestart: restart,
      onError: (backgroundError) => pendingRuntime.then(({ i18n }) => showErrorToast(i18n.t, backgroundError)),
    });
    pendingRuntime.then(
      (startedRuntime) => updateState({ runtime: startedRuntime }),
      (startError) => updateState({ error: startError }),
    );
    return () => {
      isMounted = false;
      pendingRuntime.then((startedRuntime) => startedRuntime.stop()).catch(() => {});
    };
  }, [services, startCount, restart]);

  return { runtime, error, restart };
}
