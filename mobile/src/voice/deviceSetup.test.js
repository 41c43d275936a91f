import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { ON_DEVICE_PLATFORMS, createVoiceHarness } from '../../../test/support/voice.js';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe.each(ON_DEVICE_PLATFORMS)('recogniser set-up on %s', (platform) => {
  it('requires on-device recognition and passes at most 100 names', async () => {
    const { microphone, start } = createVoiceHarness({ platform, lang: 'de' });
    const names = Array.from({ length: 150 }, (_, index) => `Name${index}`);
    await start({ contextualStrings: names });
    expect(microphone.startOptions).toMatchObject([
      {
        lang: 'de-DE',
        requiresOnDeviceRecognition: true,
        continuous: true,
        contextualStrings: names.slice(0, 100),
        iosVoiceProcessingEnabled: true,
        iosCategory: { category: 'playAndRecord', mode: 'voiceChat' },
      },
    ]);
  });

  it.each([
    [['en-GB', 'en-US'], 'en-GB'],
    [['en-US'], 'en-US'],
  ])('with the models %j on a British phone recognises %s', async (installedLocales, expectedLocale) => {
    const { microphone, start } = createVoiceHarness({ platform, installedLocales, deviceLocale: 'en-GB' });
    await start();
    expect([microphone.isOpen(), microphone.startOptions[0].lang]).toEqual([true, expectedLocale]);
  });

  it('asks for the missing language instead of recognising over the network', async () => {
    const { controller, microphone, start, wait } = createVoiceHarness({
      platform,
      lang: 'de',
      installedLocales: ['en-US'],
    });
    await start();
    await wait(10_000);
    expect(controller.getState()).toMatchObject({ endReason: 'languageMissing', recognition: 'languageMissing' });
    expect([microphone.hasUsedNetwork, microphone.isOpen()]).toEqual([false, false]);
  });

  it('reports a denied microphone and recovers when it is allowed in Settings', async () => {
    const { controller, microphone, start, wait } = createVoiceHarness({ platform, permission: 'undetermined' });
    microphone.answerPermissionDialog = async () => 'denied';
    await start();
    expect(controller.getState()).toMatchObject({ endReason: 'permissionDenied', permission: 'denied' });
    controller.setEnvironment({ isForeground: false });
    microphone.permission = 'granted';
    controller.setEnvironment({ isForeground: true });
    await wait(0);
    expect([controller.getState().permission, microphone.startOptions]).toEqual(['granted', []]);
  });

  it('starts after a permission dialog that moved the app to the background', async () => {
    const { controller, microphone, start, wait } = createVoiceHarness({ platform, permission: 'undetermined' });
    microphone.answerPermissionDialog = async () => {
      controller.setEnvironment({ isForeground: false });
      return 'granted';
    };
    await start();
    expect(microphone.isOpen()).toBe(false);
    controller.setEnvironment({ isForeground: true });
    await wait(100);
    expect(microphone.isOpen()).toBe(true);
  });

  it.each([
    [['busy', 'network', 'too-many-requests'], { status: 'listening' }],
    [['busy', 'busy', 'busy', 'busy'], { status: 'idle', endReason: 'interrupted' }],
  ])('retries at most three times after %j', async (startErrors, expectedState) => {
    const { controller, microphone, start, wait } = createVoiceHarness({ platform });
    microphone.startErrors.push(...startErrors);
    await start();
    await wait(5000);
    expect(controller.getState()).toMatchObject(expectedState);
    expect(microphone.startOptions).toHaveLength(4);
  });

  it('starts again after an error that no end event follows', async () => {
    const { controller, microphone, start, wait } = createVoiceHarness({ platform });
    await start();
    microphone.emit('error', { error: 'audio-capture' });
    expect(controller.getState().endReason).toBe('interrupted');
    await start();
    await wait(2000);
    expect([controller.getState().status, microphone.startOptions.length]).toEqual(['listening', 2]);
  });
});

describe('platform limits', () => {
  it('never starts the recogniser of Android 12, which may use the network', async () => {
    const { controller, microphone, start } = createVoiceHarness({ platform: 'android12' });
    for (const mode of ['handsFree', 'holdToTalk', 'listenOnly']) {
      await start({ mode });
      expect(controller.getState()).toMatchObject({ status: 'idle', endReason: 'unsupported' });
    }
    expect(microphone.startOptions).toEqual([]);
  });

  it('requests the Android model and finds it on the next return to the foreground', async () => {
    const harness = createVoiceHarness({ platform: 'android13', lang: 'de', installedLocales: ['en-US'] });
    const { controller, microphone, wait } = harness;
    await wait(0);
    await controller.installLanguage();
    expect([microphone.requestedDownloads, controller.getState().recognition]).toEqual([['de-DE'], 'languageMissing']);
    controller.setEnvironment({ isForeground: false });
    microphone.installedLocales.push('de-DE');
    controller.setEnvironment({ isForeground: true });
    await wait(0);
    expect(controller.getState().recognition).toBe('available');
  });

  it('speaks on iOS in the playback category when the microphone is closed', async () => {
    const { controller, microphone, start, say, wait } = createVoiceHarness({ platform: 'ios18' });
    await start({ mode: 'holdToTalk', speechText: 'North leads.' });
    await say('Regions');
    controller.release();
    await wait(100);
    expect(microphone.audioSession).toEqual({ category: 'playback', isActive: true });
  });
});

describe('voices', () => {
  it.each([
    ['android13', { language: 'de', voice: 'de-de-x-nfh-local' }],
    ['ios18', { language: 'de-DE', voice: undefined }],
  ])('speaks the assistant language with a local voice on %s', async (platform, expectedVoice) => {
    const { speech, start } = createVoiceHarness({ platform, lang: 'de' });
    await start({ openingText: 'Guten Tag.' });
    expect(speech.calls).toEqual([{ text: 'Guten Tag.', ...expectedVoice }]);
  });

  it('stays silent and keeps listening when Android has only a network voice', async () => {
    const voices = [{ identifier: 'en-us-x-sfg-network', language: 'en-US' }];
    const { controller, speech, start, say, wait } = createVoiceHarness({ platform: 'android13', voices });
    await start({ openingText: 'Hello.', speechText: 'North leads.' });
    await say('Regions');
    await wait(1000);
    expect(speech.calls).toEqual([]);
    expect(controller.getState()).toMatchObject({ status: 'listening', hasVoice: false });
  });

  it('listens without a voice while the engine starts slowly, and speaks in the next session', async () => {
    const { controller, speech, start, wait } = createVoiceHarness({ engineStartDelayMs: 5000 });
    await start({ openingText: 'First.' });
    await wait(3000);
    expect(controller.getState()).toMatchObject({ status: 'listening', hasVoice: false });
    await wait(2000);
    await start({ openingText: 'Second.' });
    expect(speech.getSentences()).toEqual(['Second.']);
  });

  it('resumes listening when the engine never calls back', async () => {
    const { controller, speech, start, wait } = createVoiceHarness();
    speech.isUnresponsive = true;
    await start({ openingText: 'Hello.' });
    expect(controller.getState().status).toBe('speaking');
    await wait(6000);
    expect([controller.getState().status, speech.stopCount]).toEqual(['listening', 1]);
  });
});
