import { isHintAllowed, splitQuotedAdvice } from '@roadlark/assistant';
import { createCoachingSession } from './coachingSession';

/** Runs one live-coaching session. `onHints` receives all shown hints, oldest first, whenever one is added. */
export function createLiveSession(runtime, onHints) {
  const { clock } = runtime.services;
  const session = createCoachingSession(runtime, { scenario: 'live' });
  let hints = [];
  let hasSpeech = false;

  async function sendUtterance(text) {
    const heardAt = clock.now();
    function handleEvent({ type, text: hintText, signalType }) {
      const nowMs = clock.now().getTime();
      if (type !== 'hint' || !isHintAllowed({ text: hintText, heardAtMs: heardAt.getTime() }, hints, nowMs)) return;
      hints = [...hints, { text: hintText, signalType, shownAtMs: nowMs }];
      onHints(hints);
    }
    hasSpeech = true;
    const fields = { type: 'user_text', inputMode: 'voice', text, createdAt: heardAt.toISOString() };
    await session.sendEvent(fields, { onEvent: handleEvent });
  }

  return {
    startedAt: session.startedAt,
    sendUtterance,
    hasSpeech: () => hasSpeech,
    // The quotation in a hint is part of the transcript, so only the advice is stored.
    saveResult: () => session.saveResult(() => ({ hints: hints.map(({ text }) => splitQuotedAdvice(text).advice) })),
  };
}
