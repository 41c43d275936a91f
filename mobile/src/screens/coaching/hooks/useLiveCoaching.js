import { useEffect, useEffectEvent, useState } from 'react';
import { createLiveSession } from '../../../coaching/liveSession';
import { useRuntime } from '../../../runtime/RuntimeContext';
import useVoiceSession from '../../../voice/useVoiceSession';
import { useSessionEnd } from './useSessionEnd';

const scenario = 'live';
/** After this time the conversation has moved on, so the hint joins the earlier ones. */
const HINT_DISPLAY_MS = 30_000;

export function useLiveCoaching(onEnded) {
  const runtime = useRuntime();
  const { clock } = runtime.services;
  const voice = useVoiceSession();
  const [hints, setHints] = useState([]);
  const [error, setError] = useState(null);
  const [session] = useState(() => createLiveSession(runtime, setHints));
  const [nowMs, setNowMs] = useState(Date.parse(session.startedAt));

  /** Returns at once, so that an utterance never waits in the voice queue and its time stays exact. */
  function submitUtterance(text) {
    session.sendUtterance(text).then(() => setError(null), setError);
  }

  function startListening() {
    voice.start({
      scenario,
      mode: 'listenOnly',
      submitUtterance,
      onEnd: ({ reason, transcript }) => transcript && reason !== 'consentWithdrawn' && submitUtterance(transcript),
    });
  }

  const startSession = useEffectEvent(startListening);
  useEffect(() => {
    startSession();
    const timer = setInterval(() => setNowMs(clock.now().getTime()), 1000);
    return () => clearInterval(timer);
  }, [clock]);

  const currentHint = hints.findLast(({ shownAtMs }) => nowMs - shownAtMs < HINT_DISPLAY_MS);
  return {
    ...useSessionEnd({ scenario, session, voice, onEnded }),
    voice,
    error,
    currentHint,
    earlierHints: hints.filter((hint) => hint !== currentHint).reverse(),
    elapsedSeconds: Math.floor((nowMs - Date.parse(session.startedAt)) / 1000),
    startListening,
  };
}
