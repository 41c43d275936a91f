import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { ON_DEVICE_PLATFORMS, createVoiceHarness } from '../../../test/support/voice.js';

const HOLD = { mode: 'holdToTalk' };

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe.each(ON_DEVICE_PLATFORMS)('hold-to-talk on %s', (platform) => {
  it('captures only while held and submits once on release, also without a final result', async () => {
    const harness = createVoiceHarness({ platform });
    const { controller, microphone, speech, say, wait, getSentTexts } = harness;
    expect(microphone.hear('before')).toBe(false);
    await harness.start({ ...HOLD, speechText: 'North leads.' });
    await say('Revenue by');
    await wait(5000);
    await say('region');
    expect(getSentTexts()).toEqual([]);
    controller.release();
    expect(microphone.hear('after')).toBe(false);
    await wait(5000);
    expect([getSentTexts(), speech.getSentences()]).toEqual([['Revenue by region'], ['North leads.']]);
    expect(harness.endings).toEqual([{ reason: 'completed', transcript: '' }]);
    expect(harness.device.haptics).toEqual(['medium', 'light']);
  });

  it.each([0, 10, 299])('leaves the microphone closed after a release %i ms into a slow start', async (delayMs) => {
    const { controller, microphone, createOptions, wait, turns } = createVoiceHarness({ platform, startDelayMs: 300 });
    controller.start(createOptions(HOLD));
    if (delayMs > 0) await wait(delayMs);
    controller.release();
    await wait(300);
    expect([microphone.isOpen(), controller.getState().status, turns]).toEqual([false, 'idle', []]);
  });

  it('listens when a long press follows a very short one', async () => {
    const { controller, createOptions, start, say, wait, getSentTexts } = createVoiceHarness({ platform });
    controller.start(createOptions(HOLD));
    await wait(10);
    controller.release();
    await start(HOLD);
    await wait(100);
    await say('Top customers');
    controller.release();
    await wait(100);
    expect(getSentTexts()).toEqual(['Top customers']);
  });

  it('keeps typed text unsent when nothing is said during the press', async () => {
    const { controller, start, wait, turns, endings } = createVoiceHarness({ platform });
    await start({ ...HOLD, initialText: 'Revenue by' });
    controller.release();
    await wait(100);
    expect([turns, endings]).toEqual([[], [{ reason: 'completed', transcript: 'Revenue by' }]]);
  });

  it('joins the words around a slip of the finger', async () => {
    const { controller, start, say, wait, getSentTexts } = createVoiceHarness({ platform });
    await start(HOLD);
    await say('Revenue by');
    controller.release();
    await start(HOLD);
    await say('region');
    controller.release();
    await wait(100);
    expect(getSentTexts()).toEqual(['Revenue by region']);
  });

  it('stops the answer on the next press and does not take its words for an echo', async () => {
    const { controller, speech, start, say, wait, getSentTexts } = createVoiceHarness({ platform });
    for (const text of ['Revenue', 'North or South']) {
      await start({ ...HOLD, speechText: 'North or South? Or both?' });
      await say(text);
      controller.release();
      await wait(100);
    }
    expect([speech.stopCount, getSentTexts()]).toEqual([1, ['Revenue', 'North or South']]);
  });
});

describe('hold-to-talk without on-device recognition', () => {
  const SAMPLES = Int16Array.of(1, -2, 300);
  const AUDIO_BASE64 = Buffer.from(SAMPLES.buffer).toString('base64');

  async function startRecording() {
    const harness = createVoiceHarness({ platform: 'android12' });
    const uploads = [];
    function startAudioTurn({ signal }) {
      const upload = { signal, chunks: [], isFinished: false };
      uploads.push(upload);
      return {
        appendChunk: (chunk) => upload.chunks.push(chunk),
        finishRecording: () => (upload.isFinished = true),
        reply: new Promise((resolve) => (upload.reply = resolve)),
      };
    }
    const options = harness.createOptions({ ...HOLD, startAudioTurn });
    await harness.start(options);
    return { ...harness, uploads, options };
  }

  it('records PCM chunks, ends them on release and speaks the reply', async () => {
    const { controller, audioInput, microphone, speech, wait, uploads } = await startRecording();
    audioInput.record(SAMPLES, 44_100);
    audioInput.record(SAMPLES, 44_100);
    controller.release();
    expect(audioInput.isOpen()).toBe(false);
    const expectedChunks = Array(2).fill({ sampleRate: 44_100, audioBase64: AUDIO_BASE64 });
    expect(uploads).toMatchObject([{ chunks: expectedChunks, isFinished: true }]);
    uploads[0].reply({ speechText: 'North leads.' });
    await wait(10);
    expect([speech.getSentences(), microphone.startOptions]).toEqual([['North leads.'], []]);
  });

  it('sends nothing and closes the stream when the release comes before it has started', async () => {
    const { controller, audioInput, wait, uploads, options } = await startRecording();
    controller.release();
    controller.start(options);
    await wait(10);
    controller.release();
    await wait(100);
    expect([audioInput.isOpen(), uploads, controller.getState().status]).toEqual([false, [], 'idle']);
  });

  it('cancels the upload when consent is withdrawn', async () => {
    const { controller, audioInput, uploads } = await startRecording();
    audioInput.record(SAMPLES);
    controller.setEnvironment({ grantedConsents: [] });
    audioInput.record(SAMPLES);
    expect([audioInput.isOpen(), uploads[0].chunks.length, uploads[0].signal.aborted]).toEqual([false, 1, true]);
  });

  it.each([
    ['the app moves to the background', (controller) => controller.setEnvironment({ isForeground: false })],
    ['the user leaves the tab', (controller) => controller.stop()],
  ])('has the audio of two presses transcribed when %s', async (_name, endSession) => {
    const { controller, audioInput, uploads, start, options } = await startRecording();
    audioInput.record(SAMPLES);
    controller.release();
    await start(options);
    audioInput.record(SAMPLES);
    endSession(controller);
    expect(audioInput.isOpen()).toBe(false);
    expect(uploads).toMatchObject(Array(2).fill({ chunks: [{}], isFinished: true, signal: { aborted: false } }));
  });

  it('stops recording and says why when the audio cannot be stored', async () => {
    const { audioInput, speech, wait, uploads } = await startRecording();
    audioInput.record(SAMPLES);
    uploads[0].reply({ speechText: 'Something went wrong.' });
    await wait(200);
    expect([audioInput.isOpen(), uploads[0].chunks.length]).toEqual([false, 1]);
    expect(speech.getSentences()).toEqual(['Something went wrong.']);
  });

  it('continues in a second utterance before the first reaches ten minutes', async () => {
    const { controller, audioInput, wait, uploads } = await startRecording();
    for (let second = 0; second < 700; second += 1) audioInput.record(new Int16Array(100), 100);
    controller.release();
    await wait(0);
    expect(uploads.map(({ chunks, isFinished }) => isFinished && chunks.length)).toEqual([570, 130]);
  });

  it('continues in a second utterance when the sample rate changes', async () => {
    const { audioInput, uploads } = await startRecording();
    for (const sampleRate of [16_000, 48_000]) audioInput.record(SAMPLES, sampleRate);
    expect(uploads).toMatchObject([
      { chunks: [{ sampleRate: 16_000 }], isFinished: true },
      { chunks: [{ sampleRate: 48_000 }], isFinished: false },
    ]);
  });

  it('reports a busy microphone', async () => {
    const { controller, audioInput, start, options } = await startRecording();
    controller.release();
    audioInput.isBusy = true;
    await start(options);
    expect(controller.getState()).toMatchObject({ status: 'idle', endReason: 'interrupted' });
  });
});
