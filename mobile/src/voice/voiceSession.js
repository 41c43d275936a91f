import { createAudioCapture } from './audioCapture';
import { createRecognitionCapture } from './recognitionCapture';
import { createReplyQueue } from './replyQueue';
import { splitSpeechSentences } from './sentences';
import { createSpeechQueue } from './speechQueue';
import { createTimer } from './timer';
import { joinTexts } from './transcript';
import { finalizeUtterance, findOverflowOffset, getTurnTimeoutMs, isDictation } from './turnRules';
import { createUtteranceTracker } from './utteranceTracker';

const SILENCE_TIMEOUT_MS_BY_MODE = { handsFree: 60_000, listenOnly: 10_000 };
const MAX_SELF_INTERRUPTION_COUNT = 2;
const MAX_RUN_TEXT_LENGTH = 2000;

/**
 * The state machine of one voice session. Every event changes the facts below and then calls `reconcileState`, which
 * alone opens the microphone and starts playback. Nothing happens before `begin` or after `end`.
 */
export function createVoiceSession({ services, lang, options, onChange, onLevel, onEnd }) {
  const { mode, initialText, isCommand, submitUtterance, startAudioTurn } = options;
  const { recognizer, recorder, synthesizer } = services;
  let { scenario } = options;
  let capture = null;
  let usesServerTranscription = false;
  let hasVoice = true;
  let isMicrophoneRequested = true;
  let hasListened = false;
  let isSpeechEnabled = mode !== 'listenOnly';
  let isHearingNothing = false;
  let hasBargedIn = false;
  let selfInterruptionCount = 0;
  let isEnded = false;

  const tracker = createUtteranceTracker({ lang, initialText });
  const turnTimer = createTimer(handlePause);
  const silenceTimer = createTimer(handleSilence);
  const speech = createSpeechQueue({
    synthesizer,
    lang,
    onSentenceStart: handleSentenceStart,
    onSentenceEnd: handleSentenceEnd,
  });
  const replies = createReplyQueue({
    onSentences: speakSentences,
    onReply: handleReply,
    onFailure: () => endSession('failed'),
  });
  const isHalfDuplex = () => selfInterruptionCount >= MAX_SELF_INTERRUPTION_COUNT;

  function reconcileState() {
    if (isEnded) return;
    if (capture) {
      const needsMicrophone = isMicrophoneRequested && !(isHalfDuplex() && speech.hasSpeech() && !tracker.getText());
      if (needsMicrophone && !speech.isPlaying()) capture.open();
      if (!needsMicrophone && isMicrophoneRequested) capture.abort();
      if (!isMicrophoneRequested) capture.close();
      const captureStatus = capture.getStatus();
      const isInputComplete = !isMicrophoneRequested && captureStatus === 'closed';
      hasListened ||= captureStatus === 'open';
      if (isInputComplete && tracker.hasUtterance()) submitTurn();
      // Echo cancellation covers only speech that starts after the recogniser has.
      const canSpeak = needsMicrophone ? mode === 'handsFree' && captureStatus === 'open' : captureStatus === 'closed';
      if (canSpeak && !tracker.getText()) speech.playNext();
      if (isInputComplete && !replies.isPending() && !speech.hasSpeech()) endSession('completed');
    }
    if (!isEnded) onChange();
  }

  function restartSilenceTimer() {
    isHearingNothing = false;
    if (!isEnded && mode in SILENCE_TIMEOUT_MS_BY_MODE) silenceTimer.restart(SILENCE_TIMEOUT_MS_BY_MODE[mode]);
  }

  function handleSilence() {
    if (mode === 'handsFree') endSession('silence');
    isHearingNothing = true;
    reconcileState();
  }

  function enqueueUtterance(text) {
    replies.enqueue(text, async (turnOptions) => submitUtterance(text, turnOptions));
  }

  /** A restart clears a cumulative transcript and restores echo cancellation after a change of the audio route. */
  function restartCapture() {
    turnTimer.clear();
    hasBargedIn = false;
    capture.abort();
    tracker.reset();
  }

  function submitTurn() {
    const text = finalizeUtterance(tracker.getText(), scenario);
    // The other party of a call does not wait for a restart, so listen-only mode restarts rarely.
    if (mode === 'listenOnly' && tracker.getRecognizedLength() < MAX_RUN_TEXT_LENGTH) tracker.takeText();
    else restartCapture();
    speech.clear();
    enqueueUtterance(text);
  }

  /** A dictated turn is never cancelled, because its words would be missing from the draft. */
  function stopReply({ shouldCancel }) {
    if (speech.hasSpeech()) speech.suspend();
    tracker.endPlayback();
    if (shouldCancel && !isDictation(scenario)) replies.cancel();
    else replies.mute();
  }

  function handleResult(result) {
    const hasNewWords = tracker.addResult(result);
    const text = tracker.getText();
    if (hasNewWords && text) {
      const overflowOffset = findOverflowOffset(text, scenario);
      if (overflowOffset > 0) enqueueUtterance(tracker.takeText(overflowOffset));
      hasBargedIn ||= speech.isPlaying();
      // Words that come before playback continue the request, so its reply is still needed as their context.
      stopReply({ shouldCancel: speech.isPlaying() });
      restartSilenceTimer();
    }
    if (hasNewWords && mode !== 'holdToTalk' && isMicrophoneRequested) {
      turnTimer.restart(getTurnTimeoutMs(text, { scenario, isCommand }));
    }
    reconcileState();
  }

  function handlePause() {
    tracker.consumeEcho();
    if (hasBargedIn && tracker.isSelfInterruption()) {
      selfInterruptionCount += 1;
      restartCapture();
      speech.resume();
    } else if (tracker.getText()) {
      submitTurn();
    }
    reconcileState();
  }

  function speakSentences(sentences) {
    if (isSpeechEnabled && hasVoice && !isEnded) speech.enqueue(sentences);
    reconcileState();
  }

  function handleSentenceStart(sentence) {
    if (mode === 'handsFree') tracker.addSpokenSentence(sentence);
    if (capture.getStatus() === 'closed') recognizer.preparePlayback();
    restartSilenceTimer();
  }

  function handleSentenceEnd() {
    tracker.endPlayback();
    restartSilenceTimer();
    reconcileState();
  }

  function handleReply(reply) {
    if (reply?.shouldEndSession) isMicrophoneRequested = false;
    if (mode === 'handsFree') restartSilenceTimer();
    reconcileState();
  }

  function releaseMicrophone() {
    isMicrophoneRequested = false;
    turnTimer.clear();
    if (!capture) endSession('completed');
    reconcileState();
  }

  function endSession(reason) {
    if (isEnded) return;
    isEnded = true;
    capture?.abort();
    speech.clear();
    turnTimer.clear();
    silenceTimer.clear();
    tracker.dispose();
    const transcript = joinTexts(replies.takeUnsentText(), tracker.getText());
    if (reason === 'consentWithdrawn') replies.cancel();
    onEnd({ reason, transcript });
  }

  function getStatus() {
    if (speech.isPlaying()) return 'speaking';
    if (!isMicrophoneRequested) return 'thinking';
    if (!hasListened) return 'starting';
    const awaitsReply = mode === 'handsFree' && !tracker.getText() && (replies.isPending() || speech.hasSpeech());
    return awaitsReply ? 'thinking' : 'listening';
  }

  return {
    end: endSession,
    release: releaseMicrophone,
    isRecordingAudio: () => usesServerTranscription && capture.getStatus() === 'open',
    speak: (text) => speakSentences(splitSpeechSentences(text).sentences),

    getSnapshot: () => ({
      mode,
      scenario,
      isHearingNothing,
      status: getStatus(),
      transcript: joinTexts(replies.getUnsentText(), tracker.getText()),
      caption: speech.getCurrentSentence() ?? '',
      isHalfDuplex: isHalfDuplex(),
    }),

    begin({ contextualStrings, ...abilities }) {
      ({ usesServerTranscription, hasVoice } = abilities);
      const listener = { onLevel, onFailure: endSession, onChange: reconcileState };
      const settings = { lang, contextualStrings, audioProfile: mode === 'listenOnly' ? 'room' : 'conversation' };
      capture = usesServerTranscription
        ? createAudioCapture({ ...listener, recorder, startAudioTurn, enqueueTurn: (run) => replies.enqueue('', run) })
        : createRecognitionCapture({
            ...listener,
            recognizer,
            settings,
            onResult: handleResult,
            onRunEnd: tracker.endRun,
          });
      if (!hasVoice) speech.clear();
      restartSilenceTimer();
      reconcileState();
    },

    /** A press before the previous release has delivered its text continues the same utterance. */
    press() {
      if (isMicrophoneRequested) return;
      isMicrophoneRequested = true;
      hasListened = false;
      stopReply({ shouldCancel: speech.isPlaying() });
      reconcileState();
    },

    interrupt() {
      if (!capture || mode === 'listenOnly' || (mode === 'holdToTalk' && capture.getStatus() !== 'closed')) return;
      if (tracker.getText()) submitTurn();
      else stopReply({ shouldCancel: true });
      restartSilenceTimer();
      reconcileState();
    },

    finish() {
      isSpeechEnabled = false;
      stopReply({ shouldCancel: false });
      releaseMicrophone();
    },

    setScenario(nextScenario) {
      scenario = nextScenario;
      reconcileState();
    },
  };
}
