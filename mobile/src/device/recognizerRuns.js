const END_TIMEOUT_MS = 2000;
const START_TIMEOUT_MS = 5000;
const MAX_VOLUME = 10;

/** `null` is a normal end. Any other code means that something else took the microphone. */
const ERROR_KINDS = {
  'no-speech': null,
  'speech-timeout': null,
  busy: 'temporary',
  client: 'temporary',
  network: 'temporary',
  'too-many-requests': 'temporary',
  'not-allowed': 'permissionDenied',
  'service-not-allowed': 'languageMissing',
  'language-not-supported': 'languageMissing',
};

/**
 * Returns `startRun(options, listener) → { stop, abort }`. The events of expo-speech-recognition carry no run
 * identifier, so one run is active at a time and the next waits for its `end`. A listener gets at most one
 * `onEnd(errorKind)`, and no call after that or after `abort`.
 *
 * `canStartAfterAbort` is true on iOS, where an early `abort()` can finish before `start()` opens the microphone.
 */
export function createRunScheduler(nativeModule, { canStartAfterAbort, onIdle }) {
  let activeRun = null;
  let queuedRun = null;
  let timer;

  function scheduleTimeout(callback, timeoutMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, timeoutMs);
  }

  function reportEnd(run, errorKind) {
    const { listener } = run;
    run.listener = null;
    listener?.onEnd(errorKind);
  }

  function beginRun(run) {
    activeRun = run;
    scheduleTimeout(() => abortActiveRun('temporary'), START_TIMEOUT_MS);
    nativeModule.start(run.options);
  }

  function finishActiveRun() {
    const finishedRun = activeRun;
    const nextRun = queuedRun;
    clearTimeout(timer);
    activeRun = null;
    queuedRun = null;
    if (nextRun) beginRun(nextRun);
    reportEnd(finishedRun, null);
    if (!activeRun) onIdle();
  }

  function abortActiveRun(errorKind) {
    const run = activeRun;
    run.isClosing = true;
    run.isAwaitingStart &&= canStartAfterAbort;
    scheduleTimeout(finishActiveRun, END_TIMEOUT_MS);
    nativeModule.abort();
    reportEnd(run, errorKind);
  }

  function waitForEnd() {
    activeRun.isClosing = true;
    scheduleTimeout(() => {
      nativeModule.abort();
      finishActiveRun();
    }, END_TIMEOUT_MS);
  }

  nativeModule.addListener('start', () => {
    activeRun ??= { isClosing: true };
    activeRun.isAwaitingStart = false;
    if (activeRun.isClosing) return abortActiveRun(null);
    clearTimeout(timer);
    return activeRun.listener.onStart();
  });

  nativeModule.addListener('result', ({ results, isFinal }) => {
    if (!activeRun?.isAwaitingStart) activeRun?.listener?.onResult({ text: results[0]?.transcript ?? '', isFinal });
  });

  nativeModule.addListener('volumechange', ({ value }) => {
    activeRun?.listener?.onLevel(Math.min(1, Math.max(0, value / MAX_VOLUME)));
  });

  nativeModule.addListener('error', ({ error }) => {
    if (!activeRun || error === 'aborted') return;
    activeRun.isAwaitingStart = false;
    if (activeRun.isClosing) return;
    waitForEnd();
    reportEnd(activeRun, error in ERROR_KINDS ? ERROR_KINDS[error] : 'interrupted');
  });

  nativeModule.addListener('end', () => {
    if (!activeRun || activeRun.isAwaitingStart) return;
    // An unrequested `end` can be a duplicate from the previous run, in which case the microphone is still open.
    if (activeRun.isClosing) finishActiveRun();
    else abortActiveRun(null);
  });

  function startRun(options, listener) {
    const run = { options, listener, isAwaitingStart: true, isClosing: false };
    if (activeRun) queuedRun = run;
    else beginRun(run);
    return {
      /** Requests the final result. Valid only after `onStart`. */
      stop() {
        if (run !== activeRun || run.isClosing) return;
        waitForEnd();
        nativeModule.stop();
      },
      abort() {
        run.listener = null;
        if (run === queuedRun) queuedRun = null;
        if (run === activeRun) abortActiveRun(null);
      },
    };
  }

  return { startRun, isIdle: () => !activeRun };
}
