import { createPhraseReader } from '../../language/phrasePatterns.js';
import { getWordTags } from '../vocabulary/lexicon.js';

const MIN_DIGIT_COUNT = 4;
const UNIT_TYPES = ['money', 'percent', 'times', 'measure', 'hint', 'dimension', 'or', 'and'];

const readOrderNoun = createPhraseReader({
  numbered:
    '(order|Auftrag|Auftrags|Bestellung) (number|no|id|#|Nummer|Nr|mit der Nummer), (Auftrags|Bestell)(nummer|nr)',
  plain: 'order, Auftrag(|s|es), Bestellung',
});

/** Returns the end of a code such as "SO-2701-33", whose hyphens speech recognition may write as spaces. */
function findCodeEnd(tokens, startIndex) {
  let endIndex = startIndex;
  for (let index = startIndex; index < tokens.length; index += 1) {
    const { type, value, start } = tokens[index];
    const isAttached = index === startIndex || tokens[index - 1].end === start;
    if (type === 'number') endIndex = index + 1;
    else if (!isAttached || !/^([a-z]{1,3}|[-/_])$/.test(value)) break;
    else if (type === 'word' && endIndex > startIndex) endIndex = index + 1;
  }
  return endIndex;
}

/** Reads "order 10248" or "Auftrag Nr. SO-2701-33" at `tokens[index]` as `{ id, endIndex }`. Returns null otherwise. */
export function readOrderNumber(tokens, index, lang) {
  const noun = readOrderNoun(tokens, index);
  if (!noun) return null;
  const startIndex = noun.endIndex + (noun.value === 'numbered' && /^[.:]$/.test(tokens[noun.endIndex]?.value) ? 1 : 0);
  const endIndex = findCodeEnd(tokens, startIndex);
  const parts = tokens.slice(startIndex, endIndex);
  if (parts.length === 0) return null;
  const id = parts.map(({ raw, start }, position) => (parts[position - 1]?.end < start ? ` ${raw}` : raw)).join('');
  if (noun.value === 'numbered') return /^(in|for|of|im|von|ab|bis) /i.test(id) ? null : { id, endIndex };
  const isCode = /^[a-z]{1,3}[-/_]?\d/i.test(id) ? !/^(q|h|w|cw|kw|hj|top)\d/i.test(id) : /^[A-Z]{2,3} \d{5}/.test(id);
  const isAmount = getWordTags(tokens[endIndex]?.value, lang).some(({ type }) => UNIT_TYPES.includes(type));
  const isPlainNumber = /^\d+$/.test(id) && id.length >= MIN_DIGIT_COUNT && !/^(19|20)\d\d$/.test(id);
  const asksForWorth = /^(worth|wert)$/.test(tokens[endIndex]?.value);
  return isCode || (isPlainNumber && (!isAmount || asksForWorth)) ? { id, endIndex } : null;
}
