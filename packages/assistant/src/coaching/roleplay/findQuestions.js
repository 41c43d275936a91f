const MAX_INVERSION_DISTANCE = 4;

function splitSentences(words) {
  const sentences = [];
  words.forEach(({ sentenceIndex }, index) => {
    if (words[index - 1]?.sentenceIndex === sentenceIndex) sentences.at(-1).endIndex = index + 1;
    else sentences.push({ startIndex: index, endIndex: index + 1 });
  });
  return sentences;
}

/** Returns the index of each clause's first word after lead-ins such as "and" or "so". */
function findClauseHeads(words, { leadInWords }) {
  const headIndexes = [];
  words.forEach(({ value, clauseIndex }, index) => {
    if (!leadInWords.has(value) && words[headIndexes.at(-1)]?.clauseIndex !== clauseIndex) headIndexes.push(index);
  });
  return headIndexes;
}

function classifySentence(words, terminator, grammar) {
  const { questionWords, auxiliaries, subjects } = grammar;
  const isInversion = (index) => auxiliaries.has(words[index]?.value) && subjects.has(words[index + 1]?.value);
  // In "when you say …" and "was wir anbieten …" a pronoun follows directly, so the clause is subordinate.
  const isInterrogative = (index) => questionWords.has(words[index].value) && !subjects.has(words[index + 1]?.value);
  const headIndexes = findClauseHeads(words, grammar);
  const hasEmbeddedQuestion = words.some(
    (_word, index) =>
      isInterrogative(index) &&
      Array.from({ length: MAX_INVERSION_DISTANCE }).some((_value, offset) => isInversion(index + 1 + offset)),
  );
  // Speech recognition often omits the question mark, so word order decides.
  if (hasEmbeddedQuestion) return 'open';
  if (terminator !== '.' && headIndexes.some(isInterrogative)) return 'open';
  if (terminator === '?' && !headIndexes.some(isInversion) && words.some((_word, index) => isInterrogative(index)))
    return 'open';
  if (!terminator && words.some((_word, index) => isInterrogative(index) && subjects.has(words[index + 2]?.value)))
    return 'open';
  return terminator === '?' || (terminator ? headIndexes.slice(0, 1) : headIndexes).some(isInversion) ? 'closed' : null;
}

/** Returns the questions among `words` as `{ startIndex, endIndex, type: 'open' | 'closed' }`. */
export function findQuestions(text, words, grammar) {
  return splitSentences(words).flatMap(({ startIndex, endIndex }) => {
    const trailingText = text.slice(words[endIndex - 1].end, words[endIndex]?.start);
    const terminator = (trailingText.includes('?') && '?') || (/[.!]/.test(trailingText) && '.');
    const type = classifySentence(words.slice(startIndex, endIndex), terminator, grammar);
    return type ? [{ startIndex, endIndex, type }] : [];
  });
}
