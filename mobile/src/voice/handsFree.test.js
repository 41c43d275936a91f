import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { ON_DEVICE_PLATFORMS, createVoiceHarness } from '../../../test/support/voice.js';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe.each(ON_DEVICE_PLATFORMS)('hands-free on %s', (platform) => {
  it('shows a live transcript and submits a question once, 0.8 s after its last word', async () => {
    const { controller, start, say, wait, getSentTexts } = createVoiceHarness({ platform });
    await start();
    await say('Revenue by region');
    expect(controller.getState()).toMatchObject({ status: 'listening', transcript: 'Revenue by region' });
    await wait(799);
    expect(getSentTexts()).toEqual([]);
    await wait(1);
    expect(controller.getState()).toMatchObject({ status: 'thinking', transcript: '' });
    await wait(10_000);
    expect(getSentTexts()).toEqual(['Revenue by region']);
  });

  it('speaks sentence by sentence after the recogniser has restarted, then takes a follow-up', async () => {
    const { controller, microphone, speech, start, say, wait, getSentTexts } = createVoiceHarness({ platform });
    await start({ speechText: 'North leads. South is second.' });
    await say('Revenue by region');
    await wait(850);
    expect([microphone.isOpen(), speech.getSentences()]).toEqual([false, []]);
    await wait(50);
    expect(microphone.isOpen()).toBe(true);
    expect(controller.getState()).toMatchObject({ status: 'speaking', caption: 'North leads.' });
    await wait(2000);
    expect(speech.getSentences()).toEqual(['North leads.', 'South is second.']);
    expect(controller.getState().status).toBe('listening');
    await say('And last year');
    await wait(800);
    expect(getSentTexts()).toEqual(['Revenue by region', 'And last year']);
  });

  it('keeps the words before each thinking pause of a dictation and ends on "fertig"', async () => {
    const { start, say, wait, getSentTexts } = createVoiceHarness({ platform, lang: 'de' });
    await start({ scenario: 'report' });
    for (const part of ['Wir waren bei Lindtal', 'Wir liefern im Mai', 'Die Halle ist fertig']) {
      await say(part);
      await wait(3000);
    }
    await say('Muster schicken fertig');
    await wait(800);
    expect(getSentTexts()).toEqual(['Wir waren bei Lindtal Wir liefern im Mai Die Halle ist fertig Muster schicken']);
  });

  it('ends a dictation after 4 s of silence, and a command after 0.8 s', async () => {
    const { start, say, wait, getSentTexts } = createVoiceHarness({ platform });
    await start({ scenario: 'report', isCommand: (text) => text === 'save' });
    await say('Visited Lindtal today');
    await wait(3999);
    expect(getSentTexts()).toEqual([]);
    await wait(500);
    await say('save');
    await wait(800);
    expect(getSentTexts()).toEqual(['Visited Lindtal today', 'save']);
  });

  it('keeps a dictation across a silent restart of the recogniser', async () => {
    const { microphone, start, say, wait, getSentTexts, endings } = createVoiceHarness({ platform });
    await start({ scenario: 'report' });
    await say('They need pallets');
    microphone.fail('no-speech');
    await wait(500);
    await say('by Friday');
    await wait(4000);
    expect([getSentTexts(), endings]).toEqual([['They need pallets by Friday'], []]);
  });

  it('sends words that follow a slow turn after its reply, without cancelling or speaking it', async () => {
    const { speech, start, say, wait, turns, getSentTexts } = createVoiceHarness({ platform });
    await start({ speechText: 'Here it is.', replyDelayMs: 3000 });
    await say('Revenue by region');
    await wait(1000);
    await say('last year');
    await wait(1000);
    expect(getSentTexts()).toEqual(['Revenue by region']);
    await wait(8000);
    expect(getSentTexts()).toEqual(['Revenue by region', 'last year']);
    expect(turns[0].signal.aborted).toBe(false);
    expect(speech.getSentences()).toEqual(['Here it is.']);
  });

  it('ends after 60 s of silence and lets the screen sleep', async () => {
    const { microphone, device, start, wait, endings } = createVoiceHarness({ platform });
    await start();
    await wait(30_000);
    microphone.hear('hmm');
    await wait(29_000);
    expect([microphone.isOpen(), device.isScreenAwake]).toEqual([true, true]);
    await wait(1000);
    expect(endings).toEqual([{ reason: 'silence', transcript: '' }]);
    expect([microphone.isOpen(), device.isScreenAwake, microphone.audioSession.isActive]).toEqual([
      false,
      false,
      false,
    ]);
  });

  it.each([
    ['background', ({ controller }) => controller.setEnvironment({ isForeground: false })],
    ['offline', ({ controller }) => controller.setEnvironment({ isOffline: true })],
    ['interrupted', ({ microphone }) => microphone.fail('interrupted')],
    ['consentWithdrawn', ({ controller }) => controller.setEnvironment({ grantedConsents: ['salesData'] })],
  ])('closes the microphone at once and keeps the transcript on %s', async (reason, causeEnd) => {
    const harness = createVoiceHarness({ platform });
    await harness.start({ scenario: 'report' });
    await harness.say('They need pallets');
    causeEnd(harness);
    expect(harness.microphone.isOpen()).toBe(false);
    expect(harness.endings).toEqual([{ reason, transcript: 'They need pallets' }]);
    await harness.wait(10_000);
    expect([harness.getSentTexts(), harness.microphone.isOpen()]).toEqual([[], false]);
  });

  it('continues a kept transcript', async () => {
    const { start, say, wait, getSentTexts } = createVoiceHarness({ platform });
    await start({ scenario: 'report', initialText: 'They need pallets' });
    await wait(10_000);
    await say('by Friday done');
    await wait(800);
    expect(getSentTexts()).toEqual(['They need pallets by Friday']);
  });

  it('survives duplicate end events', async () => {
    const { start, say, wait, getSentTexts } = createVoiceHarness({ platform, emitsDuplicateEnd: true });
    await start();
    for (const text of ['Top customers', 'Top products']) {
      await say(text);
      await wait(1500);
    }
    expect(getSentTexts()).toEqual(['Top customers', 'Top products']);
  });
});

describe('hands-free replies', () => {
  it('speaks the first streamed sentence before the reply is complete, and no sentence twice', async () => {
    const { speech, start, say, wait, turns } = createVoiceHarness();
    await start({ scenario: 'roleplay', speechText: 'I am busy. What is it about?', replyDelayMs: 5000 });
    await say('Good morning');
    await wait(1400);
    for (const delta of ['I am', ' busy. What', ' is it about?']) turns[0].onSpeechText(delta);
    expect(speech.getSentences()).toEqual(['I am busy.']);
    await wait(8000);
    expect(speech.getSentences()).toEqual(['I am busy.', 'What is it about?']);
  });

  it('speaks an opening line and ends after a reply that asks for it', async () => {
    const { speech, start, say, wait, endings } = createVoiceHarness();
    const submitUtterance = async () => ({ speechText: 'Goodbye.', shouldEndSession: true });
    await start({ scenario: 'roleplay', openingText: 'Who is this?', submitUtterance });
    await wait(2000);
    await say('Wrong number');
    await wait(3000);
    expect(speech.getSentences()).toEqual(['Who is this?', 'Goodbye.']);
    expect(endings).toEqual([{ reason: 'completed', transcript: '' }]);
  });

  it('hands back the text of an utterance whose submission fails', async () => {
    const { start, say, wait, endings } = createVoiceHarness();
    await start({ submitUtterance: () => Promise.reject(new Error('database is full')) });
    await say('Top customers');
    await wait(1000);
    expect(endings).toEqual([{ reason: 'failed', transcript: 'Top customers' }]);
  });

  it('splits a dictation that would exceed the limit of one turn', async () => {
    const { microphone, start, wait, getSentTexts } = createVoiceHarness({ platform: 'ios17' });
    const sentences = Array.from({ length: 600 }, (_, index) => `Shelf ${index} needs a new bracket and a label.`);
    await start({ scenario: 'report' });
    for (const sentence of sentences) microphone.hear(sentence);
    await wait(5000);
    expect(getSentTexts().map(({ length }) => length <= 20_000)).toEqual([true, true]);
    expect(getSentTexts().join(' ')).toBe(sentences.join(' '));
  });
});
