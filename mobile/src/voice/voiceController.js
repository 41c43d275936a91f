import { getMissingConsents } from '@roadlark/protocol';
import { createListenerSet } from '../domain/listenerSet';
import { createAnnouncer } from './announcer';
import { INITIAL_READINESS, createVoiceReadiness } from './voiceReadiness';
import { createVoiceSession } from './voiceSession';

export const IDLE_SESSION_STATE = {
  status: 'idle',
  mode: null,
  scenario: null,
  transcript: '',
  caption: '',
  isHearingNothing: false,
  isHalfDuplex: false,
  endReason: null,
};

const FAILURE_REASONS = ['interrupted', 'offline', 'failed', 'permissionDenied', 'languageMissing', 'unsupported'];

/**
 * The only owner of the microphone and the speaker. It runs one session at a time, and only while the environment
 * allows it. `services` is the result of `createVoiceAdapters`.
 */
export function createVoiceController(services) {
  const { recognizer, feedback } = services;
  const stateListeners = createListenerSet();
  const levelListeners = createListenerSet();
  const readiness = createVoiceReadiness(services, updateState);
  const announcer = createAnnouncer(services);
  let environment = { grantedConsents: [], isForeground: true, isOffline: false, lang: null };
  let state = { ...IDLE_SESSION_STATE, ...INITIAL_READINESS, owner: null };
  let active = null;

  function updateState(changes) {
    if (Object.entries(changes).every(([key, value]) => state[key] === value)) return;
    state = { ...state, ...changes };
    stateListeners.notifyListeners(state);
  }

  /** Ends the session if the environment forbids it, or begins it once it is prepared. */
  function enforceEnvironment() {
    if (!active) return;
    const { session, options, phase, abilities } = active;
    const request = { scenario: session.getSnapshot().scenario, inputMode: 'voice' };
    // A held recording is stored on the phone, so it need not stop in mid-sentence.
    const needsConnection = !options.isOfflineAllowed && !session.isRecordingAudio();
    if (getMissingConsents(request, environment.grantedConsents).length > 0) session.end('consentWithdrawn');
    else if (environment.isOffline && needsConnection) session.end('offline');
    // The permission dialog itself moves an Android app to the background.
    else if (!environment.isForeground && !active.hasShownDialog) session.end('background');
    else if (environment.isForeground && phase === 'prepared') {
      Object.assign(active, { phase: 'running', hasShownDialog: false });
      feedback.keepScreenAwake();
      session.begin(abilities);
    }
  }

  async function prepareSession(entry) {
    const { session, options } = entry;
    const canUseServer = options.mode === 'holdToTalk' && Boolean(options.startAudioTurn);
    await readiness.waitUntilKnown({ shouldRecheck: !canUseServer });
    const contextualStrings = await options.contextualStrings;
    if (entry !== active) return;
    const { recognition, hasVoice, permission } = readiness.get();
    const usesServerTranscription = recognition !== 'available';
    if (usesServerTranscription && !canUseServer) {
      session.end(recognition);
      return;
    }
    if (permission !== 'granted') {
      entry.hasShownDialog = true;
      await readiness.requestPermission();
    }
    if (readiness.get().permission !== 'granted') session.end('permissionDenied');
    Object.assign(entry, { phase: 'prepared', abilities: { usesServerTranscription, hasVoice, contextualStrings } });
    enforceEnvironment();
  }

  function handleEnd(result) {
    const { options, phase, endListeners } = active;
    const { reason } = result;
    active = null;
    if (phase === 'running') {
      feedback.allowScreenSleep();
      const announcement = readiness.get().hasVoice && options.endAnnouncements?.[reason];
      if (announcement) announcer.speak(announcement, environment.lang);
      else recognizer.releaseAudioSession();
    }
    if (FAILURE_REASONS.includes(reason)) feedback.signalFailure();
    if (reason === 'permissionDenied') readiness.update({ permission: 'denied' });
    if (reason === 'languageMissing') readiness.update({ recognition: reason });
    levelListeners.notifyListeners(0);
    updateState({ ...IDLE_SESSION_STATE, endReason: reason });
    options.onEnd?.(result);
    endListeners.notifyListeners(result);
  }

  function stopSession() {
    announcer.stop();
    active?.session.end('stopped');
  }

  /**
   * Starts a session in `options.mode` (`handsFree`, `holdToTalk` or `listenOnly`) for `options.scenario`.
   *
   * `submitUtterance(text, { signal, onSpeechText })` resolves to `{ speechText, shouldEndSession? }` or null.
   * `startAudioTurn({ signal })` returns `{ appendChunk, finishRecording, reply }` and allows hold-to-talk without
   * on-device recognition. `onTranscript(text)` follows the unsent words, starting from `initialText`, and
   * `onEnd({ reason, transcript })` receives those that were never submitted. `contextualStrings`, or a promise of
   * them, bias the recogniser. `openingText` is spoken first, and `endAnnouncements[reason]` after the end.
   * `isCommand(text)` shortens the pause that ends a dictation. `owner` identifies the caller in the state.
   */
  function startSession(options) {
    const { mode, scenario, owner = null, openingText } = options;
    if (mode === 'holdToTalk') feedback.signalPress();
    if (mode === 'holdToTalk' && state.mode === mode && state.scenario === scenario && state.owner === owner) {
      active.session.press();
      return;
    }
    stopSession();
    function publishSession() {
      const snapshot = session.getSnapshot();
      const hasNewTranscript = snapshot.transcript !== state.transcript;
      updateState({ ...snapshot, owner, endReason: null });
      if (hasNewTranscript) options.onTranscript?.(snapshot.transcript);
    }
    const session = createVoiceSession({
      services,
      options,
      lang: environment.lang,
      onChange: publishSession,
      onLevel: levelListeners.notifyListeners,
      onEnd: handleEnd,
    });
    active = { session, options, phase: 'preparing', hasShownDialog: false, endListeners: createListenerSet() };
    prepareSession(active).catch(() => session.end('failed'));
    if (openingText) session.speak(openingText);
    publishSession();
    enforceEnvironment();
  }

  return {
    start: startSession,
    stop: stopSession,
    canInstallLanguage: recognizer.canInstallLanguage,
    getState: () => state,
    subscribe: stateListeners.subscribe,
    /** The input level (0 to 1) changes ten times a second, so it is not part of the state. */
    subscribeToLevel: levelListeners.subscribe,
    interrupt: () => active?.session.interrupt(),
    speak: (text) => active?.session.speak(text),
    clearEndReason: () => updateState({ endReason: null }),

    release() {
      if (state.mode !== 'holdToTalk') return;
      active.session.release();
      feedback.signalRelease();
      enforceEnvironment();
    },

    /** Submits the last words, and resolves once their replies have arrived. Speaks nothing more. */
    async finish() {
      if (!active) return;
      const result = new Promise(active.endListeners.subscribe);
      active.session.finish();
      await result;
    },

    setScenario(scenario) {
      active?.session.setScenario(scenario);
      enforceEnvironment();
    },

    /** `changes` holds any of `grantedConsents`, `isForeground`, `isOffline` and `lang`. They apply synchronously. */
    setEnvironment(changes) {
      const previous = environment;
      environment = { ...previous, ...changes };
      const hasNewLanguage = environment.lang !== previous.lang;
      enforceEnvironment();
      if (!environment.isForeground || !environment.grantedConsents.includes('audio')) announcer.stop();
      if (hasNewLanguage) stopSession();
      if (hasNewLanguage || (environment.isForeground && !previous.isForeground)) readiness.refresh(environment.lang);
    },

    async installLanguage() {
      await recognizer.installLanguage(environment.lang);
      await readiness.refresh(environment.lang);
    },
  };
}
