export const STEM_LENGTH = 5;
export const MAX_STEM_COUNT = 40;

const MIN_CONTENT_WORD_LENGTH = 4;
const MIN_LIST_WORD_COUNT = 7;
const MIN_LIST_ITEM_COUNT = 5;
const MAX_LIST_ITEM_WORD_COUNT = 2;
const REPEATED_STEM_SHARE = 0.7;

/** Returns the distinct prefixes of the content words, which match across inflections. */
export function extractStems(words, { functionWords, particles, questionWords }) {
  const isContentWord = (value) =>
    value.length >= MIN_CONTENT_WORD_LENGTH &&
    ![functionWords, particles, questionWords].some((list) => list.has(value));
  const stems = words.filter(({ value }) => isContentWord(value)).map(({ value }) => value.slice(0, STEM_LENGTH));
  return [...new Set(stems)].slice(0, MAX_STEM_COUNT);
}

/** Detects terms without sentences: almost no function words, or few of them and mostly very short clauses. */
export function isKeywordList(words, { functionWords }) {
  const functionWordShare = words.filter(({ value }) => functionWords.has(value)).length / words.length;
  if (words.length >= MIN_LIST_WORD_COUNT && functionWordShare < 0.12) return true;
  const clauseLengths = new Map();
  for (const { clauseIndex } of words) clauseLengths.set(clauseIndex, (clauseLengths.get(clauseIndex) ?? 0) + 1);
  const itemCount = [...clauseLengths.values()].filter((length) => length <= MAX_LIST_ITEM_WORD_COUNT).length;
  return itemCount >= MIN_LIST_ITEM_COUNT && itemCount / clauseLengths.size >= 0.6 && functionWordShare < 0.42;
}

/** Detects a turn that restates an earlier one. Asking again for a next step after new progress is no repetition. */
export function isRepetition({ text, stems }, previousTurns) {
  const progressIndex = previousTurns.findLastIndex(
    ({ moves }) => moves.concernUncovered || moves.objectionHandled || moves.benefit,
  );
  return previousTurns.some((previous, index) => {
    if (index < progressIndex && (previous.moves.datedStep || previous.moves.undatedStep)) return false;
    if (stems.length > 0 && previous.text.toLowerCase() === text.toLowerCase()) return true;
    const sharedCount = stems.filter((stem) => previous.stems.includes(stem)).length;
    return sharedCount >= 3 && sharedCount / stems.length >= REPEATED_STEM_SHARE;
  });
}
