import { isPunctuation } from './tokenLists.js';

const MAX_CORRECTION_RATIO = 3;

export const isNearAmount = (left, right) =>
  Math.max(left.amount / right.amount, right.amount / left.amount) <= MAX_CORRECTION_RATIO;

/** Returns how unlikely it is that `repair` corrects `candidate`, or Infinity if it cannot. */
function computeMismatch(candidate, candidateNext, repair, repairNext, vocabulary) {
  if (repair.type === 'time' && candidate.type === 'time') return 0;
  if (repair.type === 'number' && candidate.time?.clock)
    return repair.amount <= 23 && !vocabulary.units.has(repairNext) ? 1 : Infinity;
  if (repair.amount === undefined || candidate.amount === undefined)
    return candidate.type === repair.type ? 0 : Infinity;
  if (repair.type !== 'number' && candidate.type === repair.type) return 0;
  if (repair.type !== 'number') {
    const countsNothing =
      !candidateNext ||
      ([vocabulary.particles, vocabulary.unitPriceSuffixes].some((words) => words.has(candidateNext)) &&
        !vocabulary.prepositions.has(candidateNext) &&
        isNearAmount(candidate, repair));
    return candidate.type === 'number' && countsNothing ? Number(Boolean(candidateNext)) : Infinity;
  }
  if (repair.duration && !candidate.duration && (candidateNext || candidate.type !== 'number')) return Infinity;
  if (candidate.type === 'number' && repairNext?.type === 'word' && candidateNext?.value === repairNext.value) return 0;
  if (candidate.type !== 'number' && vocabulary.units.has(repairNext)) return Infinity;
  return 0.01 + Math.abs(Math.log((repair.amount || 1) / (candidate.amount || 1)));
}

/** Returns the index of the value in `precedingTokens` that `repair` most likely corrects, or -1. */
export function findReparandumIndex(precedingTokens, repair, repairNext, maxDistance, vocabulary) {
  let best = { index: -1, mismatch: Infinity };
  for (let index = precedingTokens.length - 1; index >= Math.max(0, precedingTokens.length - maxDistance); index -= 1) {
    const next = isPunctuation(precedingTokens[index + 1]) ? undefined : precedingTokens[index + 1];
    const mismatch = computeMismatch(precedingTokens[index], next, repair, repairNext, vocabulary);
    // In "on Monday, she's off on Monday, make that Friday" the second mention only explains the correction.
    const date = precedingTokens[index].time?.futureDate;
    const isFirstMention =
      date &&
      date === precedingTokens[best.index]?.time?.futureDate &&
      vocabulary.otherPronouns.occursIn(precedingTokens.slice(index, best.index));
    if (mismatch < best.mismatch || isFirstMention) best = { index, mismatch };
  }
  return best.index;
}
