import { foldText } from './tokens.js';

const ADJECTIVE_ENDINGS = '(|e|en|er|es|em)';

function expandAlternatives(pattern) {
  const [, before, alternatives, after] = /^(.*?)\(([^()]*)\)(.*)$/.exec(pattern) ?? [];
  if (alternatives === undefined) return [pattern.replace(/ +/g, ' ').trim()];
  return alternatives.split('|').flatMap((alternative) => expandAlternatives(before + alternative + after));
}

/**
 * Expands a list of patterns, separated by commas or line breaks, into folded phrases. `(a|b)` gives alternatives,
 * of which one may be empty, and `~` stands for the German adjective endings.
 */
function expandPhrasePatterns(patterns) {
  return foldText(patterns).replace(/~/g, ADJECTIVE_ENDINGS).split(/[,\n]/).flatMap(expandAlternatives).filter(Boolean);
}

/** Builds a word trie from `tables` of `{ value: patterns }`. A phrase that is listed twice keeps its first value. */
export function createPhraseTrie(...tables) {
  const root = {};
  for (const [value, patterns] of tables.flatMap(Object.entries)) {
    for (const phrase of expandPhrasePatterns(patterns)) {
      let node = root;
      for (const word of phrase.split(' ')) {
        node.children ??= new Map();
        if (!node.children.has(word)) node.children.set(word, {});
        node = node.children.get(word);
      }
      node.value ??= value;
    }
  }
  return root;
}

/** Returns each phrase of `trie` that starts at `tokens[index]` as `{ value, endIndex }`, the longest last. */
export function listTriePhrases(trie, tokens, index) {
  const phrases = [];
  let node = trie;
  for (let position = index; node && position < tokens.length; position += 1) {
    node = node.children?.get(tokens[position]?.value);
    if (node?.value) phrases.push({ value: node.value, endIndex: position + 1 });
  }
  return phrases;
}

/** Returns a function `(tokens, index) => { value, endIndex } | null` that reads the longest listed phrase. */
export function createPhraseReader(patternsByValue) {
  let trie;
  return (tokens, index) => {
    trie ??= createPhraseTrie(patternsByValue);
    return listTriePhrases(trie, tokens, index).pop() ?? null;
  };
}
