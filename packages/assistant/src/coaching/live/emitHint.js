import { liveHintPrompt } from '../../prompts/liveHint.js';
import { hasUnsupportedNumber } from '../generatedText.js';
import { isBrokenText } from '../isBrokenText.js';
import { TEXTS } from '../texts/index.js';
import { MAX_HINT_AGE_MS, isHintAllowed } from './hintLimiter.js';

// Leaves time for the built-in hint to arrive before it is stale.
const MODEL_TIMEOUT_MS = MAX_HINT_AGE_MS / 2;
const MAX_TRACKED_SESSION_COUNT = 20;

function recordHintTime(hintTimesBySession, sessionId, shownAtMs) {
  hintTimesBySession.delete(sessionId);
  hintTimesBySession.set(sessionId, shownAtMs);
  if (hintTimesBySession.size > MAX_TRACKED_SESSION_COUNT)
    hintTimesBySession.delete(hintTimesBySession.keys().next().value);
}

/**
 * Emits a hint for the detected signal if the limiter allows one, and returns it as `{ text, shownAtMs }`, or null.
 * A connection's `hintTimesBySession` covers turns that were sent before the previous context came back.
 */
export async function emitHint(turn, { signalType, topic, cue }, previousHints) {
  const { event, languageModel, signal, hintTimesBySession = new Map() } = turn;
  const { live, formatQuote } = TEXTS[event.lang];
  const heardAtMs = Date.parse(event.createdAt);
  const shownHints = [...previousHints, { text: '', shownAtMs: hintTimesBySession.get(event.sessionId) ?? -Infinity }];
  const formatHint = (advice) => `${formatQuote(cue)}\n${advice}`;
  const isAllowed = (advice) => isHintAllowed({ text: formatHint(advice), heardAtMs }, shownHints, heardAtMs);

  const builtInAdvice = live.topics[topic].advice.find(isAllowed);
  if (!builtInAdvice) return null;
  recordHintTime(hintTimesBySession, event.sessionId, heardAtMs);

  const input = { lang: event.lang, utterance: event.text, signalType, advice: builtInAdvice };
  const reply = await languageModel?.generateJson(liveHintPrompt, input, { signal, timeoutMs: MODEL_TIMEOUT_MS });
  const isUsable =
    reply &&
    isAllowed(reply.advice) &&
    !isBrokenText(reply.advice, event.lang) &&
    !hasUnsupportedNumber(reply.advice, event.text, event.lang);
  const text = formatHint(isUsable ? reply.advice : builtInAdvice);
  turn.emitEvent({ type: 'hint', text, signalType });
  return { text, shownAtMs: heardAtMs };
}
