import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { ON_DEVICE_PLATFORMS, createVoiceHarness } from '../../../test/support/voice.js';

const SENTENCES = [
  'Revenue with Lindtal Logistics was about 1.2 million euros this year.',
  'That is 8 percent more than before.',
  'Say details if you would like the whole table.',
];

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe.each(ON_DEVICE_PLATFORMS)('barge-in on %s', (platform) => {
  async function startPlayback(options) {
    const harness = createVoiceHarness({ platform });
    await harness.start({ speechText: SENTENCES.join(' '), ...options });
    await harness.say('Lindtal');
    await harness.wait(1000);
    return harness;
  }

  it('neither stops for the echo of the whole answer nor sends it', async () => {
    const { controller, speech, say, wait, getSentTexts } = await startPlayback();
    await say('revenue with lind tal logistics was about €1,200,000 this year');
    speech.finishSentence();
    await say('that is eight % more than before');
    speech.finishSentence();
    await say('say details if you would like the');
    expect(controller.getState()).toMatchObject({ status: 'speaking', transcript: '' });
    speech.finishSentence();
    await wait(700);
    await say('whole table');
    await wait(3000);
    expect([speech.stopCount, speech.getSentences(), getSentTexts()]).toEqual([0, SENTENCES, ['Lindtal']]);
    await say('Revenue by month');
    await wait(800);
    expect(getSentTexts()).toEqual(['Lindtal', 'Revenue by month']);
  });

  it('stops on the first word after an echo and sends only the new words', async () => {
    const { microphone, speech, say, wait, getSentTexts } = await startPlayback();
    await say('Revenue with Lindtal Logistics');
    expect(speech.stopCount).toBe(0);
    microphone.hear('only');
    expect(speech.stopCount).toBe(1);
    await say('for March please and compare it with April');
    await wait(800);
    expect(getSentTexts()).toEqual(['Lindtal', 'only for March please and compare it with April']);
  });

  it('never speaks the next sentence when the engine reports the stop as a completion', async () => {
    const { speech, say, wait } = await startPlayback();
    await say('No wait');
    await wait(700);
    expect([speech.stopCount, speech.getSentences()]).toEqual([1, [SENTENCES[0]]]);
  });

  it('keeps a first word that the answer also contains', async () => {
    const { say, wait, getSentTexts } = await startPlayback();
    await say('Revenue by month');
    await wait(800);
    expect(getSentTexts()).toEqual(['Lindtal', 'Revenue by month']);
  });

  it('keeps words that the user repeats from an earlier sentence', async () => {
    const { speech, say, wait, getSentTexts } = await startPlayback();
    speech.finishSentence();
    speech.finishSentence();
    await say('Revenue with Lindtal Logistics by month');
    await wait(800);
    expect(getSentTexts()).toEqual(['Lindtal', 'Revenue with Lindtal Logistics by month']);
  });

  it('accepts a prompted word directly after playback', async () => {
    const { speech, say, wait, getSentTexts } = await startPlayback();
    SENTENCES.forEach(() => speech.finishSentence());
    await wait(500);
    await say('details');
    await wait(800);
    expect(getSentTexts()).toEqual(['Lindtal', 'details']);
  });

  it('ignores road noise', async () => {
    const { microphone, speech, wait, getSentTexts } = await startPlayback();
    microphone.emit('speechstart');
    microphone.emit('volumechange', { value: 10 });
    microphone.emit('result', { isFinal: true, results: [] });
    microphone.emit('nomatch');
    microphone.hear('Hmm.');
    await wait(20_000);
    expect([speech.stopCount, speech.getSentences(), getSentTexts()]).toEqual([0, SENTENCES, ['Lindtal']]);
  });

  it('cancels a reply that is still streaming', async () => {
    const { microphone, speech, wait, turns } = await startPlayback({ replyDelayMs: 9000 });
    turns[0].onSpeechText(`${SENTENCES[0]} That`);
    microphone.hear('Stop');
    expect([turns[0].signal.aborted, speech.stopCount]).toEqual([true, 1]);
    turns[0].onSpeechText(' is late. ');
    await wait(700);
    expect(speech.getSentences()).toEqual([SENTENCES[0]]);
  });

  it('stops on a tap, keeps listening and drops the echo that is still on its way', async () => {
    const { controller, speech, say, wait, getSentTexts } = await startPlayback();
    await say('Revenue with Lindtal');
    controller.interrupt();
    expect([speech.stopCount, controller.getState().status]).toEqual([1, 'listening']);
    await say('Logistics was');
    await wait(5000);
    expect([speech.getSentences(), getSentTexts()]).toEqual([[SENTENCES[0]], ['Lindtal']]);
  });

  it('repeats the sentence after a misrecognised echo, and stops listening during playback after two', async () => {
    const { controller, microphone, say, wait, getSentTexts } = await startPlayback();
    for (let attempt = 0; attempt < 2; attempt += 1) {
      await say('Revenue with Lindtal logical');
      await wait(1000);
    }
    expect(controller.getState()).toMatchObject({ status: 'speaking', caption: SENTENCES[0], isHalfDuplex: true });
    expect(microphone.isOpen()).toBe(false);
    await wait(12_000);
    await say('Top products');
    await wait(800);
    expect(getSentTexts()).toEqual(['Lindtal', 'Top products']);
  });

  it('restarts a recogniser that ends during playback only between sentences', async () => {
    const { microphone, speech, wait } = await startPlayback();
    microphone.fail('no-speech');
    await wait(2000);
    expect([microphone.isOpen(), speech.getCurrentSentence()]).toEqual([false, SENTENCES[0]]);
    speech.finishSentence();
    await wait(100);
    expect([microphone.isOpen(), speech.getCurrentSentence()]).toEqual([true, SENTENCES[1]]);
  });

  it('stops capture, playback and the reply when consent is withdrawn', async () => {
    const { controller, microphone, speech, wait, turns } = await startPlayback({ replyDelayMs: 9000 });
    turns[0].onSpeechText(`${SENTENCES.join(' ')} `);
    controller.setEnvironment({ grantedConsents: ['salesData'] });
    expect([microphone.isOpen(), speech.getCurrentSentence(), turns[0].signal.aborted]).toEqual([false, null, true]);
    await wait(20_000);
    expect([speech.getSentences(), turns.length]).toEqual([[SENTENCES[0]], 1]);
  });
});
