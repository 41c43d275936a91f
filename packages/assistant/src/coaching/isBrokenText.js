import { readUtterance } from './vocabulary/index.js';

// Markup, a speaker label, a letter of another script, or a syllable that loops.
const ARTIFACT_PATTERN =
  /[<>{}|#\ufffd\u0370-\u1dff\u3040-\ud7af]|^(system|user|assistant|customer|salesperson|kunde|verkäufer) ?:|([a-zäöü]{1,8})\2{4}/i;
const MIN_TESTED_WORD_COUNT = 6;
const MIN_DISTINCT_WORD_SHARE = 0.5;
const MAX_RUN_WITHOUT_FUNCTION_WORD = 9;
const ECHO_WORD_COUNT = 7;

const joinWords = (words) => ` ${words.map(({ value }) => value).join(' ')} `;

function isRepetitive(words) {
  const hasLoop = words.some((word, index) => [1, 2, 3].every((offset) => words[index + offset]?.value === word.value));
  const distinctShare = new Set(words.map(({ value }) => value)).size / words.length;
  return hasLoop || (words.length >= MIN_TESTED_WORD_COUNT && distinctShare < MIN_DISTINCT_WORD_SHARE);
}

function isEcho(words, promptWords) {
  const promptText = joinWords(promptWords);
  const runLength = Math.max(MIN_TESTED_WORD_COUNT - 1, Math.min(ECHO_WORD_COUNT, words.length));
  return words.some(
    (_, index) =>
      index + runLength <= words.length && promptText.includes(joinWords(words.slice(index, index + runLength))),
  );
}

/**
 * Tests whether a model's `text` is evidently unusable: not in `lang`, repetitive, or copied from `instructions`.
 * Well-formed nonsense passes.
 */
export function isBrokenText(text, lang, instructions = '') {
  const {
    words,
    vocabulary: { grammar },
  } = readUtterance(text, lang);
  const lacksGrammar =
    words.length > MAX_RUN_WITHOUT_FUNCTION_WORD && !words.some(({ value }) => grammar.functionWords.has(value));
  return (
    grammar.lang !== lang ||
    lacksGrammar ||
    ARTIFACT_PATTERN.test(text) ||
    isRepetitive(words) ||
    isEcho(words, readUtterance(instructions, lang).words)
  );
}
