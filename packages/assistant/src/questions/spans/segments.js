// A segment scores one point per token. The bonus prefers one long segment to several short ones, and the
// priorities break ties between readings of the same tokens.
const LENGTH_BONUS = 0.3;
const PRIORITIES = { synonym: 0.09, completeName: 0.08, period: 0.02, lexicon: 0.01, number: 0, partialName: -0.2 };

export function createSegment(startIndex, endIndex, kind, spans, similarity = 1) {
  const tokenCount = endIndex - startIndex;
  return {
    startIndex,
    endIndex,
    spans,
    score: tokenCount * similarity + (tokenCount - 1) * LENGTH_BONUS + PRIORITIES[kind],
  };
}

/** Returns the highest-scoring sequence of `segments`, in which an uncovered token is an `unknown` span. */
export function selectSegments(segments, tokenCount) {
  const paths = new Array(tokenCount + 1).fill({ score: 0, segments: [] });
  for (let index = tokenCount - 1; index >= 0; index -= 1) {
    const getScore = ({ score, endIndex }) => score + paths[endIndex].score;
    const unknownSegment = { startIndex: index, endIndex: index + 1, score: 0, spans: [{ type: 'unknown' }] };
    const best = segments
      .filter(({ startIndex }) => startIndex === index)
      .reduce((left, right) => (getScore(right) >= getScore(left) ? right : left), unknownSegment);
    paths[index] = { score: getScore(best), segments: [best, ...paths[best.endIndex].segments] };
  }
  return paths[0].segments;
}
