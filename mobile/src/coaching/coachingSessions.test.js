import { describe, expect, it, vi } from 'vitest';
import { createFakePhoneServices } from '../../../test/fakes/phoneServices';
import { startTestRuntime } from '../../../test/support/phoneRuntime';
import { SKILLED_TURNS } from '../../../test/support/roleplayScripts';
import { findCoachingSession, listCoachingSessions, listRecentScores } from '../db/repositories/coachingRepository';
import { createLiveSession } from './liveSession';
import { createRoleplaySession } from './roleplaySession';

const SETUP = { persona: 'scepticalBuyer', goal: 'bookMeeting' };

async function startPhone() {
  let nowMs = Date.parse('2027-03-17T10:00:00Z');
  const clock = { now: () => new Date(nowMs), getTimeZone: () => 'Europe/Berlin' };
  const runtime = await startTestRuntime(createFakePhoneServices({ clock }));
  for (const category of ['audio', 'callAudio']) runtime.consent.setConsent(category, true);
  return { runtime, advanceClock: (durationMs) => (nowMs += durationMs) };
}

describe('roleplay session', () => {
  it('stores each result and lists the scores oldest first', async () => {
    const { runtime, advanceClock } = await startPhone();
    for (const turns of [['Hello.'], SKILLED_TURNS.en]) {
      const session = createRoleplaySession(runtime, SETUP, () => {});
      for (const text of turns) await session.sendText(text);
      expect(await findCoachingSession(runtime.database, await session.saveResult())).toMatchObject({
        kind: 'roleplay',
        ...SETUP,
      });
      advanceClock(1000);
    }
    const [first, second] = await listRecentScores(runtime.database, 10);
    expect(second.score - first.score).toBeGreaterThan(50);
  });

  it('still scores words whose reply was cancelled', async () => {
    const { runtime } = await startPhone();
    const session = createRoleplaySession(runtime, SETUP, () => {});
    const controller = new AbortController();
    const options = { signal: controller.signal, onSpeechText: () => controller.abort() };
    expect(await session.sendText(SKILLED_TURNS.en[0], options)).toBeNull();
    const { summary } = await findCoachingSession(runtime.database, await session.saveResult());
    expect(summary).toContain('one of three concerns');
  });

  it('takes a turn back when consent is missing', async () => {
    const { runtime } = await startPhone();
    const session = createRoleplaySession(runtime, SETUP, () => {});
    runtime.consent.setConsent('audio', false);
    await expect(session.sendText('Hello.')).rejects.toMatchObject({ code: 'CONSENT_REQUIRED' });
    expect(session.getState()).toMatchObject({ messages: [{ role: 'assistant' }], isPending: false });
  });
});

describe('live session', () => {
  it('stores advice and a summary but none of the spoken words', async () => {
    const { runtime } = await startPhone();
    const session = createLiveSession(runtime, () => {});
    session.sendUtterance('Your compressor is too expensive.');
    const storedSession = await findCoachingSession(runtime.database, await session.saveResult());
    expect(storedSession).toMatchObject({
      kind: 'live',
      score: null,
      hints: ['Ask what they are comparing the price with.'],
    });
    expect(JSON.stringify(storedSession)).not.toContain('compressor');
  });

  it('drops a hint that arrives stale', async () => {
    const { runtime, advanceClock } = await startPhone();
    const onHints = vi.fn();
    const turn = createLiveSession(runtime, onHints).sendUtterance('That is too expensive.');
    advanceClock(9000);
    await turn;
    expect(onHints).not.toHaveBeenCalled();
  });

  it('stores nothing when nothing was heard', async () => {
    const { runtime } = await startPhone();
    expect(await createLiveSession(runtime, () => {}).saveResult()).toBeNull();
    expect(await listCoachingSessions(runtime.database, 10)).toEqual([]);
  });
});
