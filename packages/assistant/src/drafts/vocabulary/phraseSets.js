import { foldText } from '../../language/tokens.js';

const MAX_GAP_LENGTH = 7;
const MAX_PHRASE_LENGTH = 7;
const GAP_SLOT = { isGap: true };

function parseSlot(text) {
  if (text === '~') return GAP_SLOT;
  const alternatives = text.replace(/\?$/, '').split('|');
  return { isOptional: text.endsWith('?'), alternatives: alternatives.map((words) => words.split('_')) };
}

/** A merged token of one word, such as the number "one", still matches that word. */
const isWord = (token, word) => token?.value === word || (token?.parts?.length === 1 && token.parts[0].value === word);

function matchSlots(slots, slotIndex, tokens, index) {
  const slot = slots[slotIndex];
  if (!slot) return index;
  const matchRemainder = (length) => matchSlots(slots, slotIndex + 1, tokens, index + length);
  let endIndex = slot.isOptional ? matchRemainder(0) : 0;
  for (let length = 0; slot.isGap && !endIndex && length <= MAX_GAP_LENGTH; length += 1) {
    endIndex = matchRemainder(length);
  }
  for (const words of slot.alternatives ?? []) {
    if (words.every((word, offset) => isWord(tokens[index + offset], word))) {
      endIndex = Math.max(endIndex, matchRemainder(words.length));
    }
  }
  return endIndex;
}

function createPhraseSet(matchAt, has) {
  const findIn = (tokens) => {
    const startIndex = tokens.findIndex((_, index) => matchAt(tokens, index));
    return startIndex < 0 ? null : { startIndex, endIndex: matchAt(tokens, startIndex) };
  };
  return {
    /** Returns whether `token`, which may be undefined, is an entry by itself. */
    has,
    /** Returns the exclusive end index of the longest entry that starts at `index`, or 0. */
    matchAt,
    /** Returns the `{ startIndex, endIndex }` of the first entry in `tokens`, or null. */
    findIn,
    occursIn: (tokens) => findIn(tokens) !== null,
    matchesAll: (tokens) => tokens.length > 0 && matchAt(tokens, 0) === tokens.length,
    /** Returns the token count of the longest entry that ends directly before `index`, or 0. */
    measureBefore(tokens, index) {
      const prefix = tokens.slice(Math.max(0, index - MAX_PHRASE_LENGTH), Math.max(0, index));
      const startIndex = prefix.findIndex((_, offset) => matchAt(prefix, offset) === prefix.length);
      return startIndex < 0 ? 0 : prefix.length - startIndex;
    },
  };
}

/** Compiles words separated by white space. `*suffix` stands for every word that ends in `suffix`. */
export function defineWords(text) {
  const entries = foldText(text).trim().split(/\s+/);
  const words = new Set(entries);
  const suffixes = entries.filter((entry) => /^\*./.test(entry)).map((entry) => entry.slice(1));
  const suffixPattern = suffixes.length > 0 ? new RegExp(`(?:${suffixes.join('|')})$`) : null;
  const has = (token) => Boolean(token && (words.has(token.value) || suffixPattern?.test(token.value)));
  return { ...createPhraseSet((tokens, index) => (has(tokens[index]) ? index + 1 : 0), has), firstWords: entries };
}

/**
 * Compiles phrases separated by commas. Within a phrase `a|b` is a choice, `a_b` is one choice of two words,
 * a trailing `?` makes a slot optional, `~` skips up to seven tokens, and `<time>` is a token of that type.
 */
export function definePhrases(text) {
  const phrasesByFirstWord = new Map();
  for (const phrase of foldText(text).split(',')) {
    const slots = phrase.trim().replace(/\|\s+/g, '|').split(/\s+/).map(parseSlot);
    const leadingSlots = slots.slice(0, slots.findIndex(({ isOptional }) => !isOptional) + 1);
    for (const [word] of leadingSlots.flatMap(({ alternatives }) => alternatives)) {
      phrasesByFirstWord.set(word, (phrasesByFirstWord.get(word) ?? new Set()).add(slots));
    }
  }
  function matchAt(tokens, index) {
    let endIndex = 0;
    const { value, parts } = tokens[index] ?? {};
    for (const slots of phrasesByFirstWord.get(value) ?? phrasesByFirstWord.get(parts?.[0].value) ?? []) {
      endIndex = Math.max(endIndex, matchSlots(slots, 0, tokens, index));
    }
    return endIndex;
  }
  const has = (token) =>
    Boolean(token && (token.parts || phrasesByFirstWord.has(token.value))) && matchAt([token], 0) === 1;
  return { ...createPhraseSet(matchAt, has), firstWords: [...phrasesByFirstWord.keys()] };
}
