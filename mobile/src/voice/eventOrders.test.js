import { CONSENT_CATEGORIES } from '@roadlark/protocol';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { ON_DEVICE_PLATFORMS, createVoiceHarness } from '../../../test/support/voice.js';

const ANSWER = 'Your figures are ready. Nothing else changed.';
const TIME_STEP_MS = 100;
const SYLLABLES = ['ba', 'ko', 'mi', 'lu', 'pe', 'zo', 'vi', 'ja', 'xu', 'ce', 'qi'];

/** Returns a word that is unique for `index` below 1,331 and shares no syllable position with its neighbours. */
const createWord = (index) =>
  [index, index * 2 + Math.floor(index / 11), index * 5 + Math.floor(index / 121)]
    .map((value) => SYLLABLES[value % SYLLABLES.length])
    .join('');

const defineAction = (weight, type, valueArbitrary = fc.constant(null)) => ({
  weight,
  arbitrary: fc.record({
    type: fc.constant(type),
    value: valueArbitrary,
    delayMs: fc.constantFrom(0, 0, 15, 60, 150, 400, 900, 4500),
  }),
});

const actionArbitrary = fc.oneof(
  defineAction(12, 'hearWord'),
  defineAction(2, 'hearEcho'),
  defineAction(3, 'startHandsFree', fc.constantFrom('question', 'report', 'roleplay')),
  defineAction(1, 'startListenOnly'),
  defineAction(3, 'press'),
  defineAction(3, 'release'),
  defineAction(2, 'callMethod', fc.constantFrom('interrupt', 'interrupt', 'stop', 'finish')),
  defineAction(2, 'setConsent', fc.constantFrom(true, true, true, false)),
  defineAction(2, 'setForeground', fc.constantFrom(true, true, true, false)),
  defineAction(1, 'fail', fc.constantFrom('no-speech', 'busy', 'network', 'client', 'interrupted', 'audio-capture')),
  defineAction(1, 'emitStrayEnd'),
);

const settingsArbitrary = fc.record({
  startDelayMs: fc.constantFrom(10, 50, 300),
  replyDelayMs: fc.constantFrom(5, 700, 3000),
  emitsDuplicateEnd: fc.boolean(),
});

async function runActions(platform, { replyDelayMs, ...settings }, actions) {
  const harness = createVoiceHarness({ platform, ...settings });
  const { controller, microphone, audioInput, speech, wait } = harness;
  const facts = { hasConsent: true, isForeground: true, isHeld: false };
  const heardWords = [];
  const deliveredTexts = [];
  let echoedCallCount = 0;
  let sendWithoutConsentCount = 0;

  function recordSend(text) {
    if (!facts.hasConsent) sendWithoutConsentCount += 1;
    deliveredTexts.push(text);
  }

  function startSession(mode, scenario) {
    const { submitUtterance } = harness.createOptions({ speechText: ANSWER, replyDelayMs });
    controller.start({
      mode,
      scenario,
      onEnd: ({ transcript }) => deliveredTexts.push(transcript),
      submitUtterance(text, turnOptions) {
        recordSend(text);
        return submitUtterance(text, turnOptions);
      },
      startAudioTurn: (turnOptions) => ({
        appendChunk: () => recordSend(''),
        finishRecording() {},
        reply: submitUtterance('', turnOptions),
      }),
    });
  }

  const handlers = {
    hearWord() {
      const word = createWord(heardWords.length);
      if (microphone.hear(word)) heardWords.push(word);
      audioInput.record(Int16Array.of(1000));
    },
    hearEcho() {
      if (speech.getCurrentSentence() && echoedCallCount < speech.calls.length)
        microphone.hear(speech.getCurrentSentence());
      echoedCallCount = speech.calls.length;
    },
    startHandsFree: (scenario) => startSession('handsFree', scenario),
    startListenOnly: () => startSession('listenOnly', 'live'),
    press() {
      facts.isHeld = true;
      startSession('holdToTalk', 'question');
    },
    release() {
      facts.isHeld = false;
      controller.release();
    },
    callMethod: (name) => void controller[name](),
    setConsent(hasConsent) {
      facts.hasConsent = hasConsent;
      controller.setEnvironment({ grantedConsents: hasConsent ? CONSENT_CATEGORIES : ['salesData', 'callAudio'] });
    },
    setForeground(isForeground) {
      facts.isForeground = isForeground;
      controller.setEnvironment({ isForeground });
    },
    fail: (code) => microphone.isOpen() && microphone.fail(code),
    emitStrayEnd: () => microphone.emit('end'),
  };

  function assertMicrophoneIsAllowed() {
    const { status, mode } = controller.getState();
    const isRunning = facts.hasConsent && facts.isForeground && status !== 'idle';
    const isAllowed = isRunning && (mode !== 'holdToTalk' || facts.isHeld);
    if (!isAllowed) expect(microphone.isOpen() || audioInput.isOpen()).toBe(false);
    if (!isRunning) expect(speech.getCurrentSentence()).toBeNull();
  }

  for (const { type, value, delayMs } of [...actions, { type: 'callMethod', value: 'stop', delayMs: 4500 }]) {
    handlers[type](value);
    assertMicrophoneIsAllowed();
    for (let elapsedMs = 0; elapsedMs < delayMs;) {
      const stepMs = Math.min(Math.max(TIME_STEP_MS, elapsedMs), delayMs - elapsedMs);
      await wait(stepMs);
      elapsedMs += stepMs;
      assertMicrophoneIsAllowed();
    }
  }
  expect(deliveredTexts.filter(Boolean).join(' ')).toBe(heardWords.join(' '));
  expect([sendWithoutConsentCount, microphone.hasUsedNetwork, harness.device.isScreenAwake]).toEqual([0, false, false]);
  return harness.turns.length;
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

it.each([...ON_DEVICE_PLATFORMS, 'android12'])(
  'opens the microphone only when allowed and delivers each heard word once, in any event order on %s',
  async (platform) => {
    let turnCount = 0;
    const actionsArbitrary = fc.array(actionArbitrary, { maxLength: 80, size: 'max' });
    const property = fc.asyncProperty(settingsArbitrary, actionsArbitrary, async (settings, actions) => {
      vi.clearAllTimers();
      turnCount += await runActions(platform, settings, actions);
    });
    await fc.assert(property, { seed: 20270107, numRuns: 200 });
    expect(turnCount).toBeGreaterThan(100);
  },
);
