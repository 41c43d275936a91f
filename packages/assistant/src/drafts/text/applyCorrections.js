import { isContentWord, isSizeWord } from '../offers/itemWords.js';
import { mergeValues } from './mergeValues.js';
import { isPunctuation, isSentenceEnd } from './tokenLists.js';

const MAX_REPARANDUM_DISTANCE = 16;
const MAX_WEAK_REPARANDUM_DISTANCE = 5;
const MAX_EXPLANATION_LENGTH = 10;
const MAX_MARKER_COUNT = 8;
const MAX_CORRECTION_RATIO = 3;
const VALUE_TYPES = ['customer', 'time', 'money', 'percent', 'number'];

const isValue = (token) => VALUE_TYPES.includes(token?.type);
/** Keeps the text of `token` and removes its meaning. */
const toPlainWord = ({ raw, hasSpaceBefore, isLineStart }) => ({
  type: 'word',
  value: '<retracted>',
  raw,
  hasSpaceBefore,
  isLineStart,
});

/** Returns the value that the weak marker at `index` interrupts, unlike the "no" of "on Friday no samples". */
function findInterruptedValue(tokens, index, vocabulary) {
  const previous = tokens[index - (tokens[index - 1]?.value === ',' ? 2 : 1)];
  const next = tokens[index + 1];
  const isSetOff =
    tokens[index].value !== 'no' ||
    next?.value === ',' ||
    vocabulary.speakerPronouns.has(next) ||
    vocabulary.otherPronouns.has(next);
  // After a date, "halt" is a modal particle.
  const isParticle = tokens[index].value === 'halt' && previous?.type === 'time' && next?.value !== ',';
  return isValue(previous) && vocabulary.interjections.has(tokens[index]) && isSetOff && !isParticle ? previous : null;
}

/** Reads a run of correction markers such as "no, wait, make that". */
function readMarkers(tokens, index, vocabulary) {
  const { correctionMarkers, weakCorrectionMarkers } = vocabulary;
  let endIndex = index;
  let isStrong = false;
  for (let markerCount = 0; markerCount < MAX_MARKER_COUNT; markerCount += 1) {
    const strongEndIndex = correctionMarkers.matchAt(tokens, endIndex);
    const markerEndIndex = strongEndIndex || weakCorrectionMarkers.matchAt(tokens, endIndex);
    if (!markerEndIndex) break;
    isStrong ||= Boolean(strongEndIndex) || markerCount > 0;
    endIndex = isPunctuation(tokens[markerEndIndex]) ? markerEndIndex + 1 : markerEndIndex;
  }
  return endIndex > index ? { endIndex, isStrong } : null;
}

/** Returns how unlikely it is that `repair` corrects `candidate`, or Infinity if it cannot. */
function computeMismatch(candidate, candidateNext, repair, repairNext, vocabulary) {
  if (repair.type === 'time' && candidate.type === 'time') return 0;
  if (repair.type === 'number' && candidate.time?.clock)
    return repair.amount <= 23 && !vocabulary.units.has(repairNext) ? 1 : Infinity;
  if (repair.amount === undefined || candidate.amount === undefined)
    return candidate.type === repair.type ? 0 : Infinity;
  if (repair.type !== 'number' && candidate.type === repair.type) return 0;
  if (repair.type !== 'number') return candidate.type === 'number' && !candidateNext ? 0 : Infinity;
  if (candidate.type === 'number' && repairNext?.type === 'word' && candidateNext?.value === repairNext.value) return 0;
  if (candidate.type !== 'number' && vocabulary.units.has(repairNext)) return Infinity;
  return 0.01 + Math.abs(Math.log((repair.amount || 1) / (candidate.amount || 1)));
}

function findReparandumIndex(precedingTokens, repair, repairNext, maxDistance, vocabulary) {
  let best = { index: -1, mismatch: Infinity };
  for (let index = precedingTokens.length - 1; index >= Math.max(0, precedingTokens.length - maxDistance); index -= 1) {
    const next = isPunctuation(precedingTokens[index + 1]) ? undefined : precedingTokens[index + 1];
    const mismatch = computeMismatch(precedingTokens[index], next, repair, repairNext, vocabulary);
    if (mismatch < best.mismatch) best = { index, mismatch };
  }
  return best.index;
}

/** Returns how many tokens from `index` repeat the start of `earlierTokens`. */
function countRepeatedTokens(earlierTokens, tokens, index) {
  const mismatchIndex = earlierTokens.findIndex(
    (token, offset) => isValue(token) || token.value !== tokens[index + offset]?.value,
  );
  return mismatchIndex < 0 ? earlierTokens.length : mismatchIndex;
}

/** Recognises "four er six stools", where only a hesitation sound marks the correction. */
function replacesPreviousValue(tokens, index, previous, { measureWords, labelWords }) {
  if (!tokens[index].followsFiller) return false;
  const { type, amount } = tokens[index];
  const isSameKind = amount !== undefined && previous?.type === type;
  const isNear = isSameKind && Math.max(amount / previous.amount, previous.amount / amount) <= MAX_CORRECTION_RATIO;
  return isNear && !measureWords.has(tokens[index + 1]) && !labelWords.has(tokens[index - 2]);
}

/** Recognises the second number of "six six stools", but not of "at six six stools" or "six six litre cans". */
function repeatsPreviousCount(tokens, index, vocabulary) {
  const { type, amount } = tokens[index];
  if (type !== 'number' || tokens[index - 1]?.type !== type || tokens[index - 1].amount !== amount) return false;
  const { unitPricePrefixes, purposePrepositions, labelWords } = vocabulary;
  return (
    isContentWord(tokens[index + 1], vocabulary) &&
    !isSizeWord(tokens[index + 1], vocabulary) &&
    tokens[index - 2]?.type !== type &&
    ![unitPricePrefixes, purposePrepositions, labelWords].some((words) => words.has(tokens[index - 2]))
  );
}

/** Applies the correction whose markers start at `index` to `outputTokens`. Returns the next input index, or 0. */
function applyCorrection(tokens, index, outputTokens, vocabulary) {
  if (replacesPreviousValue(tokens, index, outputTokens.at(-1), vocabulary)) {
    outputTokens.push(mergeValues(outputTokens.pop(), tokens[index]));
    return index + 1;
  }
  const markers = readMarkers(tokens, index, vocabulary);
  if (!markers) return 0;
  const { endIndex, isStrong } = markers;
  const interruptedValue = findInterruptedValue(tokens, index, vocabulary);
  for (let repairIndex = endIndex; repairIndex <= endIndex + MAX_EXPLANATION_LENGTH; repairIndex += 1) {
    const repair = tokens[repairIndex];
    const explanation = tokens.slice(endIndex, repairIndex);
    const isDirect =
      explanation.length <= 3 &&
      explanation.every(
        (token) =>
          [vocabulary.valueEditWords, vocabulary.prepositions, vocabulary.correctionFillers].some((words) =>
            words.has(token),
          ) && !vocabulary.negations.has(token),
      );
    const canResume =
      interruptedValue &&
      (!isValue(repair) || repair.type === interruptedValue.type) &&
      !vocabulary.conjunctions.has(repair);
    if (!repair || isSentenceEnd(repair) || !(isDirect || isStrong || canResume)) break;
    const isPronoun = repair.type === 'number' && repair.amount === 1 && !isDirect;
    if (!isValue(repair) || isPronoun) continue;
    const maxDistance = isStrong ? MAX_REPARANDUM_DISTANCE : MAX_WEAK_REPARANDUM_DISTANCE;
    const reparandumIndex = findReparandumIndex(outputTokens, repair, tokens[repairIndex + 1], maxDistance, vocabulary);
    const reparandum = outputTokens[reparandumIndex];
    const isRestated =
      !isDirect && reparandum?.amount === repair.amount && reparandum?.time?.futureDate === repair.time?.futureDate;
    if (!reparandum || (isRestated && repair.type !== 'customer')) continue;
    outputTokens[reparandumIndex] = mergeValues(reparandum, repair);
    if (!isDirect) {
      outputTokens.push(
        ...[...explanation, repair].map((token) => ({
          ...(isValue(token) ? toPlainWord(token) : token),
          isAside: true,
        })),
      );
      return repairIndex + 1;
    }
    while (isPunctuation(outputTokens.at(-1))) outputTokens.pop();
    const followingTokens = outputTokens.slice(reparandumIndex + 1);
    const repeatedCount = countRepeatedTokens(followingTokens, tokens, repairIndex + 1);
    const isRestart =
      isValue(followingTokens[repeatedCount]) &&
      followingTokens[repeatedCount].type === tokens[repairIndex + 1 + repeatedCount]?.type;
    if (isRestart) outputTokens.length = reparandumIndex + 1 + repeatedCount;
    return repairIndex + 1 + repeatedCount;
  }
  return 0;
}

/**
 * Resolves self-corrections: "300, no wait, 350" becomes "350". An explanation between the markers and the new value
 * stays in the text, marked `isAside`. A value after "not" or "instead of" keeps its text and loses its meaning.
 */
export function applyCorrections(spokenTokens, vocabulary, type) {
  // A report keeps a repeated number, which can be part of a code or of "fifty fifty".
  const tokens = spokenTokens.filter(
    (_, index) => type !== 'offer' || !repeatsPreviousCount(spokenTokens, index, vocabulary),
  );
  const outputTokens = [];
  for (let index = 0; index < tokens.length;) {
    const token = tokens[index];
    const nextIndex = applyCorrection(tokens, index, outputTokens, vocabulary);
    if (!nextIndex) {
      const hasAlternative = () =>
        tokens.slice(Math.max(0, index - 6), index + 7).some((other) => other !== token && other.type === token.type);
      const isRetracted =
        isValue(token) && vocabulary.retractionPrefixes.measureBefore(tokens, index) && hasAlternative();
      outputTokens.push(isRetracted ? { ...toPlainWord(token), retractedToken: token } : token);
    }
    index = nextIndex || index + 1;
  }
  return outputTokens;
}
