import { LIMITS } from '@roadlark/protocol';
import { splitQuotedAdvice } from '../quotedAdvice.js';

/** A hint that appears later than this after the words it answers would concern an earlier topic. */
export const MAX_HINT_AGE_MS = 8000;

/**
 * The one rule for showing a hint, applied by the engine and again by the phone on its own clock: short enough, not
 * stale, new advice, and at least the hint interval after each of `shownHints` (`[{ text, shownAtMs }]`).
 */
export function isHintAllowed({ text, heardAtMs }, shownHints, nowMs) {
  const { advice } = splitQuotedAdvice(text);
  return (
    advice.length > 0 &&
    text.length <= LIMITS.hintLength &&
    nowMs - heardAtMs <= MAX_HINT_AGE_MS &&
    shownHints.every(
      (hint) => splitQuotedAdvice(hint.text).advice !== advice && nowMs - hint.shownAtMs >= LIMITS.hintIntervalMs,
    )
  );
}
