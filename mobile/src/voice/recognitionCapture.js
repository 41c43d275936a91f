const RESTART_DELAY_MS = 100;
const RETRY_DELAYS_MS = [250, 500, 1000];

/**
 * Runs the on-device recogniser. The status is `closed`, `opening`, `open`, `closing` (waiting for the final result)
 * or `delayed` (before a restart). The owner calls `open` again whenever it finds the status `closed`.
 */
export function createRecognitionCapture({ recognizer, settings, onResult, onLevel, onRunEnd, onFailure, onChange }) {
  let status = 'closed';
  let run = null;
  let failureCount = 0;
  let delayTimer;

  function changeStatus(nextStatus) {
    status = nextStatus;
    onChange();
  }

  function handleEnd(errorKind) {
    const wasRequested = status === 'closing';
    run = null;
    status = 'closed';
    onRunEnd();
    if (wasRequested) return onChange();
    if (errorKind && errorKind !== 'temporary') return onFailure(errorKind);
    failureCount = errorKind ? failureCount + 1 : 0;
    if (failureCount > RETRY_DELAYS_MS.length) return onFailure('interrupted');
    const delayMs = errorKind ? RETRY_DELAYS_MS[failureCount - 1] : RESTART_DELAY_MS;
    delayTimer = setTimeout(() => changeStatus('closed'), delayMs);
    return changeStatus('delayed');
  }

  function abortRun() {
    clearTimeout(delayTimer);
    status = 'closed';
    if (!run) return;
    run.abort();
    run = null;
    onRunEnd();
  }

  return {
    abort: abortRun,
    getStatus: () => status,

    open() {
      if (status !== 'closed') return;
      status = 'opening';
      run = recognizer.start(settings, {
        onLevel,
        onStart: () => changeStatus('open'),
        onEnd: handleEnd,
        onResult(result) {
          failureCount = 0;
          onResult(result);
        },
      });
    },

    /** Closes the microphone and waits for the words that the recogniser has not reported yet. */
    close() {
      if (status === 'open') {
        status = 'closing';
        run.stop();
      } else if (status !== 'closing') {
        abortRun();
      }
    },
  };
}
