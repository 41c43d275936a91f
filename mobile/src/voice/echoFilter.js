import { computePhoneticKey } from '@roadlark/assistant/language/names';
import { computeOverlap, extractSpokenWords, removeLeadingWords } from './spokenWords';

/** Fewer matching words than this can be a coincidence: the user may begin with the assistant's own words. */
const CERTAIN_ECHO_WORD_COUNT = 3;
const MIN_DISTINCTIVE_LENGTH = 4;
const MAX_MISRECOGNIZED_WORD_COUNT = 4;
const NUMBER_PARTS = 'and und eine hundred hundert thousand tausend millionen euros percent prozent point komma'.split(
  ' ',
);

/**
 * The reference against which results are compared: the words played so far, the index of the first one that has
 * not been heard back, the number of echoed words already removed, and the index at which the last sentence starts.
 */
export const createEchoReference = () => ({ spokenWords: [], nextIndex: 0, echoWordCount: 0, sentenceIndex: 0 });

/** Adds the sentence `text`. Only it and the one before can still echo, so the user may repeat any earlier one. */
export function addSpokenText({ spokenWords, nextIndex, echoWordCount, sentenceIndex }, text, lang) {
  return {
    spokenWords: [...spokenWords, ...extractSpokenWords(text, lang)],
    nextIndex: Math.max(nextIndex, sentenceIndex),
    echoWordCount,
    sentenceIndex: spokenWords.length,
  };
}

/** Interim results hold unfinished words and numbers, and recognisers split or join compounds. */
function matchesWord(heard, spoken, isNextWord) {
  if (heard.value === spoken.value) return true;
  if (heard.isNumber || spoken.isNumber) return isNextWord && spoken.value.includes(heard.value);
  const [shorter, longer] = [heard.value, spoken.value].sort((left, right) => left.length - right.length);
  if (shorter.length < MIN_DISTINCTIVE_LENGTH) return isNextWord && spoken.value.startsWith(heard.value);
  return longer.includes(shorter) || computePhoneticKey(heard.value) === computePhoneticKey(spoken.value);
}

/** "two hundred and" or "1.2 mill": only the next result shows whether the last word belongs to a spoken number. */
function mayContinueNumber(heard, spokenWords, nextIndex) {
  const isAtNumber = spokenWords[nextIndex - 1]?.isNumber || spokenWords[nextIndex]?.isNumber;
  return isAtNumber && NUMBER_PARTS.some((part) => part.startsWith(heard.value));
}

/** Counts the leading `heardWords` that occur in the reference in order; the microphone may miss any of them. */
function alignWords(heardWords, { spokenWords, nextIndex: startIndex }) {
  let nextIndex = startIndex;
  let matchCount = 0;
  for (const heard of heardWords) {
    if (heard === heardWords.at(-1) && mayContinueNumber(heard, spokenWords, nextIndex)) {
      return { matchCount: matchCount + 1, nextIndex };
    }
    const index = spokenWords.findIndex(
      (spoken, spokenIndex) => spokenIndex >= nextIndex && matchesWord(heard, spoken, spokenIndex === nextIndex),
    );
    const currentValue = spokenWords[nextIndex - 1]?.value;
    const continuesWord =
      matchCount > 0 && heardWords[matchCount - 1].value !== currentValue && currentValue.includes(heard.value);
    if (index < 0 && !continuesWord) break;
    if (index === nextIndex || !continuesWord) nextIndex = index + 1;
    matchCount += 1;
  }
  return { matchCount, nextIndex };
}

/**
 * Separates the assistant's own speech from the start of `heardText`. Returns `userText`, which is empty when the
 * user said nothing, and the `reference` advanced past the echo. `beganAfterPlayback` says that nothing was heard
 * while the speaker played; a short echo can then only be the end of the answer.
 */
export function filterEcho(heardText, reference, { lang, beganAfterPlayback = false }) {
  const heardWords = extractSpokenWords(heardText, lang);
  if (heardWords.length === 0) return { userText: '', reference };
  const { matchCount, nextIndex } = alignWords(heardWords, reference);
  const echoWordCount = reference.echoWordCount + matchCount;
  const isFullMatch = matchCount === heardWords.length;
  const isEcho = beganAfterPlayback
    ? echoWordCount > CERTAIN_ECHO_WORD_COUNT || nextIndex === reference.spokenWords.length
    : echoWordCount >= CERTAIN_ECHO_WORD_COUNT || isFullMatch;
  if (!isEcho) return { userText: heardText, reference };
  return {
    userText: isFullMatch ? '' : removeLeadingWords(heardText, heardWords, matchCount),
    reference: { ...reference, nextIndex, echoWordCount },
  };
}

/** Tells whether `userText`, which stopped playback, is probably a misrecognised part of a running echo. */
export function isSelfInterruption(userText, { spokenWords, nextIndex, echoWordCount }, lang) {
  const words = extractSpokenWords(userText, lang);
  if (words.length === 0) return true;
  return (
    echoWordCount >= CERTAIN_ECHO_WORD_COUNT &&
    words.length <= MAX_MISRECOGNIZED_WORD_COUNT &&
    computeOverlap(words, spokenWords.slice(nextIndex)) >= 0.4
  );
}
