import { useEffect, useId, useMemo, useRef, useSyncExternalStore } from 'react';
import { useRuntime } from '../runtime/RuntimeContext';
import { IDLE_SESSION_STATE } from './voiceController';

const SESSION_METHOD_NAMES = ['release', 'interrupt', 'speak', 'finish', 'stop', 'clearEndReason'];

/**
 * Gives a component its own voice session, which ends when the component unmounts. While another component's
 * session runs, `state` is idle and the session methods do nothing.
 */
export default function useVoiceSession() {
  const { controller, startSession } = useRuntime().voice;
  const owner = useId();
  const isMounted = useRef(false);
  const state = useSyncExternalStore(controller.subscribe, controller.getState);

  const methods = useMemo(() => {
    const bindMethod = (name) => (argument) =>
      controller.getState().owner === owner ? controller[name](argument) : undefined;
    return {
      ...Object.fromEntries(SESSION_METHOD_NAMES.map((name) => [name, bindMethod(name)])),
      start: (options) => startSession({ ...options, owner }, { isCancelled: () => !isMounted.current }),
    };
  }, [controller, owner, startSession]);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      methods.stop();
    };
  }, [methods]);

  return { ...methods, state: state.owner === owner ? state : { ...state, ...IDLE_SESSION_STATE } };
}
