import { computeOverlap, extractSpokenWords, removeLeadingWords } from './spokenWords';

const SEGMENT_PAUSE_MS = 600;
const COMPARED_TEXT_LENGTH = 300;
const ANCHOR_OFFSETS = [0, -1, 1, -2, 2, -3, 3];

/**
 * The recognised text is `committedText`, `lastSegment` and `interimText` in that order. `consumed` marks the leading
 * words that were already submitted or were an echo: a cumulative recogniser keeps repeating them.
 */
export function createTranscript(initialText = '') {
  return { committedText: initialText.trim(), lastSegment: '', interimText: '', updatedAtMs: 0, consumed: null };
}

export const joinTexts = (...texts) => texts.filter(Boolean).join(' ');

export const getFullText = ({ committedText, lastSegment, interimText }) =>
  joinTexts(committedText, lastSegment, interimText);

const extractLeadingWords = (text, lang) => extractSpokenWords(text.slice(0, COMPARED_TEXT_LENGTH), lang);

/** An iPhone can begin a new segment without marking the previous one final; only the content reveals it. */
function startsNewSegment({ interimText, updatedAtMs }, { text, isFinal, receivedAtMs }, lang) {
  const previousWords = extractLeadingWords(interimText, lang);
  const words = extractLeadingWords(text, lang);
  if (previousWords.length >= 5 && words.length * 2 < previousWords.length) return true;
  if (receivedAtMs - updatedAtMs < SEGMENT_PAUSE_MS || (isFinal && previousWords.length < 4)) return false;
  const isShortened = !isFinal && words.length * 2 <= previousWords.length && text.length < interimText.length - 1;
  return isShortened || computeOverlap(previousWords, words) < 0.5;
}

/** A recogniser can repeat a final segment, alone or as the start of a cumulative result. */
function repeatsLastSegment({ lastSegment, interimText }, { text, isFinal }, lang) {
  if (interimText || !lastSegment) return false;
  const segmentWords = extractLeadingWords(lastSegment, lang);
  return (isFinal || segmentWords.length >= 3) && computeOverlap(segmentWords, extractLeadingWords(text, lang)) >= 0.9;
}

function closeSegment(transcript) {
  const { committedText, lastSegment, interimText } = transcript;
  return {
    ...transcript,
    committedText: joinTexts(committedText, lastSegment),
    lastSegment: interimText,
    interimText: '',
  };
}

/** Returns `transcript` after the recogniser's `result`, which is `{ text, isFinal, receivedAtMs }`. */
export function applyResult(transcript, result, lang) {
  const text = result.text.trim();
  if (!text) return result.isFinal && transcript.interimText ? closeSegment(transcript) : transcript;
  let previous = transcript;
  if (repeatsLastSegment(transcript, result, lang)) previous = { ...transcript, lastSegment: '' };
  else if (transcript.interimText && startsNewSegment(transcript, result, lang)) previous = closeSegment(transcript);
  const next = { ...previous, interimText: text, updatedAtMs: result.receivedAtMs };
  return result.isFinal ? closeSegment(next) : next;
}

/** Commits the interim text when a recogniser run ends, so that the next run appends to it. */
export function commitRun(transcript) {
  return { ...createTranscript(getFullText(transcript)), consumed: transcript.consumed };
}

/** Returns the text after the consumed words. A revision can change their number, so the last one is the anchor. */
export function getPendingText(transcript, lang) {
  const text = getFullText(transcript);
  if (!transcript.consumed) return text;
  const { wordCount, lastValue, textLength } = transcript.consumed;
  const words = extractSpokenWords(text.slice(0, textLength + COMPARED_TEXT_LENGTH), lang);
  const offset = ANCHOR_OFFSETS.find((candidate) => words[wordCount - 1 + candidate]?.value === lastValue) ?? 0;
  return removeLeadingWords(text, words, Math.min(words.length, wordCount + offset));
}

/** Marks the pending text as consumed, except for its suffix `remainingText`. */
export function consumeText(transcript, remainingText, lang) {
  const text = getFullText(transcript);
  const textLength = text.length - remainingText.length;
  const words = extractSpokenWords(text.slice(0, textLength), lang);
  if (words.length === 0) return transcript;
  return { ...transcript, consumed: { wordCount: words.length, lastValue: words.at(-1).value, textLength } };
}
