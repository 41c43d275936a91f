const GAP = '~';
const MAX_GAP_LENGTH = 4;
const AFFIX_KEY_LENGTH = 3;

function createWildcardTest(pattern) {
  const stem = pattern.replace(/\*/g, '');
  if (!pattern.endsWith('*')) return (value) => value.endsWith(stem);
  return pattern.startsWith('*') ? (value) => value.includes(stem) : (value) => value.startsWith(stem);
}

function compileElement(element) {
  if (element === GAP) return GAP;
  const alternatives = element.split('/');
  const wildcardTests = alternatives.filter((alternative) => alternative.includes('*')).map(createWildcardTest);
  return ({ value, isNumber }) =>
    alternatives.includes(value) ||
    (isNumber && alternatives.includes('#')) ||
    wildcardTests.some((test) => test(value));
}

/** Returns the index key of a phrase's first word. Patterns with a leading wildcard share one key. */
function getIndexKey(alternative) {
  if (!alternative.includes('*')) return alternative;
  return alternative.indexOf('*') < AFFIX_KEY_LENGTH ? '*' : `${alternative.slice(0, AFFIX_KEY_LENGTH)}*`;
}

function buildPhraseIndex(phrasesByConcept) {
  const index = new Map();
  for (const [concept, phrases] of Object.entries(phrasesByConcept)) {
    for (const phrase of phrases.split(',')) {
      const elements = phrase.trim().split(/\s+/);
      const entry = { concept, elements: elements.map(compileElement) };
      for (const key of new Set(elements[0].split('/').map(getIndexKey))) {
        if (!index.has(key)) index.set(key, []);
        index.get(key).push(entry);
      }
    }
  }
  return index;
}

/**
 * Returns `(words) => [{ concept, startIndex, endIndex }]` for a vocabulary that maps each concept to comma-separated
 * phrases of folded words. In a phrase, `a/b` are alternatives, `*` is a prefix or suffix wildcard, `#` is any number
 * and `~` skips up to four words. `particles` may occur between any two words. A match stays within one sentence.
 */
export function createConceptMatcher(phrasesByConcept, particles) {
  let phraseIndex;

  /** Returns the exclusive end of the match of `elements` from `elementIndex` on, or 0. */
  function matchRemainder(elements, elementIndex, words, wordIndex) {
    if (elementIndex === elements.length) return wordIndex;
    const hasGap = elements[elementIndex] === GAP;
    const testIndex = hasGap ? elementIndex + 1 : elementIndex;
    const lastIndex = Math.min(words.length - 1, wordIndex + 2 * MAX_GAP_LENGTH);
    let skippableCount = hasGap ? MAX_GAP_LENGTH : 0;
    for (let index = wordIndex; index <= lastIndex && skippableCount >= 0; index += 1) {
      if (words[index].sentenceIndex !== words[wordIndex - 1].sentenceIndex) break;
      const endIndex = elements[testIndex](words[index]) && matchRemainder(elements, testIndex + 1, words, index + 1);
      if (endIndex) return endIndex;
      if (!particles.has(words[index].value)) skippableCount -= 1;
    }
    return 0;
  }

  return (words) => {
    phraseIndex ??= buildPhraseIndex(phrasesByConcept);
    const matches = [];
    words.forEach((word, startIndex) => {
      for (const key of [word.value, `${word.value.slice(0, AFFIX_KEY_LENGTH)}*`, '*', word.isNumber && '#']) {
        for (const { concept, elements } of phraseIndex.get(key) ?? []) {
          const endIndex = elements[0](word) && matchRemainder(elements, 1, words, startIndex + 1);
          if (endIndex) matches.push({ concept, startIndex, endIndex });
        }
      }
    });
    return matches;
  };
}
