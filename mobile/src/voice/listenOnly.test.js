import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { ON_DEVICE_PLATFORMS, createVoiceHarness } from '../../../test/support/voice.js';

const LIVE = { mode: 'listenOnly', scenario: 'live', speechText: 'Never spoken.' };

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe.each(ON_DEVICE_PLATFORMS)('listen-only on %s', (platform) => {
  it('submits each utterance once without closing the microphone, voice processing or speech', async () => {
    const { microphone, speech, start, say, wait, getSentTexts } = createVoiceHarness({ platform });
    const utterances = ['That is more than we planned.', 'That depends on the volume.', '20 pallets a month.'];
    await start(LIVE);
    for (const utterance of utterances) {
      await say(utterance);
      await wait(1000);
    }
    expect([getSentTexts(), speech.getSentences()]).toEqual([utterances, []]);
    expect(microphone.startOptions).toMatchObject([
      { iosVoiceProcessingEnabled: false, iosCategory: { categoryOptions: ['defaultToSpeaker'] } },
    ]);
  });

  it('submits a monologue in parts before it ends, and its last words on finish', async () => {
    const { controller, start, say, wait, getSentTexts, endings } = createVoiceHarness({ platform });
    const monologue = Array.from({ length: 20 }, (_, index) => `Site ${index + 1} orders on its own.`).join(' ');
    await start(LIVE);
    await say(monologue);
    expect(getSentTexts()).toHaveLength(2);
    await Promise.all([controller.finish(), wait(100)]);
    expect(getSentTexts().join(' ')).toBe(monologue);
    expect(endings).toEqual([{ reason: 'completed', transcript: '' }]);
  });

  it('signals after 10 s that it hears nothing, and keeps listening', async () => {
    const { controller, start, say, wait, turns } = createVoiceHarness({ platform });
    await start(LIVE);
    await wait(9800);
    expect(controller.getState().isHearingNothing).toBe(false);
    await wait(120_000);
    expect(controller.getState()).toMatchObject({ status: 'listening', isHearingNothing: true });
    expect(turns).toEqual([]);
    await say('Hello');
    expect(controller.getState().isHearingNothing).toBe(false);
  });

  it('does not open the microphone without the call audio consent', async () => {
    const { controller, microphone, start } = createVoiceHarness({ platform });
    controller.setEnvironment({ grantedConsents: ['audio', 'salesData'] });
    await start(LIVE);
    expect([microphone.startOptions, controller.getState().endReason]).toEqual([[], 'consentWithdrawn']);
  });
});
