const NEGATION_SCOPE_LENGTH = 3;

function isNegated({ startIndex, endIndex }, words, { negations, trailingNegations }) {
  const containsWord = (from, to, values) =>
    words
      .slice(Math.max(0, from), to)
      .some(({ value, clauseIndex }) => values?.has(value) && clauseIndex === words[startIndex].clauseIndex);
  // A phrase that starts with its own negation, such as "never missed a beat", is affirmative.
  if (negations.has(words[startIndex].value)) return false;
  return (
    containsWord(startIndex - NEGATION_SCOPE_LENGTH, endIndex, negations) ||
    containsWord(endIndex, endIndex + NEGATION_SCOPE_LENGTH, trailingNegations)
  );
}

/**
 * Returns a map from each concept found in `words` to its matches, in text order. A match that starts inside a phrase
 * of the `falseCue` concept is dropped, and so is a negated match of one of `negatableConcepts`.
 */
export function findConcepts(words, { matchConcepts, grammar, negatableConcepts }) {
  const matches = matchConcepts(words);
  const isMasked = new Array(words.length).fill(false);
  for (const { concept, startIndex, endIndex } of matches) {
    if (concept === 'falseCue') isMasked.fill(true, startIndex, endIndex);
  }
  const matchesByConcept = new Map();
  for (const match of matches) {
    if (isMasked[match.startIndex]) continue;
    if (negatableConcepts.has(match.concept) && isNegated(match, words, grammar)) continue;
    if (!matchesByConcept.has(match.concept)) matchesByConcept.set(match.concept, []);
    const conceptMatches = matchesByConcept.get(match.concept);
    if (conceptMatches.at(-1)?.startIndex !== match.startIndex) conceptMatches.push(match);
  }
  return matchesByConcept;
}
