import { foldText } from '../../language/tokens.js';

const MAX_GAP_LENGTH = 7;
const MAX_PHRASE_LENGTH = 7;
const GAP_SLOT = { isOptional: false, alternatives: [] };

function parseSlot(text) {
  if (text === '~') return GAP_SLOT;
  const alternatives = text.replace(/\?$/, '').split('|');
  return { isOptional: text.endsWith('?'), alternatives: alternatives.map((words) => words.split('_')) };
}

/** A merged token of one word, such as the number "one", still matches that word. */
const isWord = (token, word) => token?.value === word || (token?.parts?.length === 1 && token.parts[0].value === word);

function addToIndex(phrasesByWord, word, slots) {
  const phrases = phrasesByWord.get(word) ?? [];
  if (phrases.at(-1) !== slots) phrases.push(slots);
  phrasesByWord.set(word, phrases);
}

const getPhrases = (phrasesByWord, token) =>
  token && (phrasesByWord.get(token.value) ?? (token.parts && phrasesByWord.get(token.parts[0].value)));

function matchSlots(slots, slotIndex, tokens, index) {
  const slot = slots[slotIndex];
  if (!slot) return index;
  let endIndex = slot.isOptional ? matchSlots(slots, slotIndex + 1, tokens, index) : 0;
  for (let length = 0; slot === GAP_SLOT && !endIndex && length <= MAX_GAP_LENGTH; length += 1) {
    endIndex = matchSlots(slots, slotIndex + 1, tokens, index + length);
  }
  for (const words of slot.alternatives) {
    if (isWord(tokens[index], words[0]) && words.every((word, offset) => isWord(tokens[index + offset], word))) {
      endIndex = Math.max(endIndex, matchSlots(slots, slotIndex + 1, tokens, index + words.length));
    }
  }
  return endIndex;
}

/**
 * Completes a phrase set from its `firstWords` and these functions:
 * - `has(token)` returns whether `token`, which may be undefined, is an entry by itself.
 * - `matchAt(tokens, index)` returns the exclusive end index of the longest entry that starts at `index`, or 0.
 * - `measureBefore(tokens, index)` returns the token count of the longest entry that ends directly before `index`, or 0.
 */
function createPhraseSet({ firstWords, has, matchAt, measureBefore }) {
  function findIn(tokens) {
    for (let startIndex = 0; startIndex < tokens.length; startIndex += 1) {
      const endIndex = matchAt(tokens, startIndex);
      if (endIndex) return { startIndex, endIndex };
    }
    return null;
  }
  return {
    firstWords,
    has,
    matchAt,
    measureBefore,
    /** Returns the `{ startIndex, endIndex }` of the first entry in `tokens`, or null. */
    findIn,
    occursIn: (tokens) => findIn(tokens) !== null,
    matchesAll: (tokens) => tokens.length > 0 && matchAt(tokens, 0) === tokens.length,
  };
}

/** Compiles words separated by white space. `*suffix` stands for every word that ends in `suffix`. */
export function defineWords(text) {
  const entries = foldText(text).trim().split(/\s+/);
  const words = new Set(entries);
  const suffixes = entries.filter((entry) => /^\*./.test(entry)).map((entry) => entry.slice(1));
  const suffixPattern = suffixes.length > 0 ? new RegExp(`(?:${suffixes.join('|')})$`) : null;
  const isEntry = (token) => Boolean(token && (words.has(token.value) || suffixPattern?.test(token.value)));
  return createPhraseSet({
    firstWords: entries,
    has: isEntry,
    matchAt: (tokens, index) => (isEntry(tokens[index]) ? index + 1 : 0),
    measureBefore: (tokens, index) => Number(index > 0 && isEntry(tokens[index - 1])),
  });
}

/** Returns the alternatives with which a match of `slots` can start: those up to the first required slot. */
const listLeadingAlternatives = (slots) =>
  slots.slice(0, slots.findIndex(({ isOptional }) => !isOptional) + 1).flatMap(({ alternatives }) => alternatives);

/**
 * Compiles phrases separated by commas. Within a phrase `a|b` is a choice, `a_b` is one choice of two words,
 * a trailing `?` makes a slot optional, `~` skips up to seven tokens, and `<time>` is a token of that type.
 */
export function definePhrases(text) {
  const phrasesByFirstWord = new Map();
  const phrasesByLastWord = new Map();
  for (const phrase of foldText(text).split(',')) {
    const slots = phrase.trim().replace(/\|\s+/g, '|').split(/\s+/).map(parseSlot);
    for (const words of listLeadingAlternatives(slots)) addToIndex(phrasesByFirstWord, words[0], slots);
    for (const words of listLeadingAlternatives([...slots].reverse()))
      addToIndex(phrasesByLastWord, words.at(-1), slots);
  }
  function matchAt(tokens, index) {
    const phrases = getPhrases(phrasesByFirstWord, tokens[index]);
    return phrases
      ? phrases.reduce((endIndex, slots) => Math.max(endIndex, matchSlots(slots, 0, tokens, index)), 0)
      : 0;
  }
  function measureBefore(tokens, index) {
    if (index < 1 || !getPhrases(phrasesByLastWord, tokens[index - 1])) return 0;
    const prefix = tokens.slice(Math.max(0, index - MAX_PHRASE_LENGTH), index);
    const startIndex = prefix.findIndex((_, offset) => matchAt(prefix, offset) === prefix.length);
    return startIndex < 0 ? 0 : prefix.length - startIndex;
  }
  const isEntry = (token) => Boolean(getPhrases(phrasesByFirstWord, token)) && matchAt([token], 0) === 1;
  return createPhraseSet({ firstWords: [...phrasesByFirstWord.keys()], has: isEntry, matchAt, measureBefore });
}
