import { isContentWord, isSizeWord } from '../offers/itemWords.js';
import { findReparandumIndex, isNearAmount } from './findReparandum.js';
import { mergeValues } from './mergeValues.js';
import { isFigure, isPunctuation, isSentenceEnd, omitPunctuation, takeNeighbors } from './tokenLists.js';

const MAX_REPARANDUM_DISTANCE = 16;
const MAX_WEAK_REPARANDUM_DISTANCE = 5;
const MAX_EXPLANATION_LENGTH = 10;
const MAX_MARKER_COUNT = 8;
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
  const followsPause =
    tokens[index - 1]?.value === ',' || (isSentenceEnd(tokens[index - 1]) && tokens[index - 2]?.time);
  const previousIndex = index - (followsPause ? 2 : 1);
  const previous = tokens[previousIndex - Number(Boolean(tokens[previousIndex - 1]?.duration))];
  const next = tokens[index + 1];
  const isSetOff =
    tokens[index].value !== 'no' ||
    next?.value === ',' ||
    [vocabulary.speakerPronouns, vocabulary.otherPronouns, vocabulary.neutralPronouns].some((pronouns) =>
      pronouns?.has(next),
    );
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
  const isNear = isSameKind && isNearAmount(tokens[index], previous);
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

/** Recognises "at £40, no £50 setup fee", whose marker has a second meaning and whose new figure has its own noun. */
function namesOtherCharge(tokens, repairIndex, vocabulary) {
  const { ambiguousMarkers, additionCues, serviceWords, feeCues, surchargeCues, chargeNouns, freeCues } = vocabulary;
  if (!ambiguousMarkers.has(tokens[repairIndex - 1]) || !isFigure(tokens[repairIndex])) return false;
  const isBoundary = (token) => isPunctuation(token) || vocabulary.conjunctions.has(token);
  const words = takeNeighbors(tokens, repairIndex, { step: 1, maxCount: 3, isBoundary });
  const nouns = words.slice(0, isContentWord(words[0], vocabulary) ? 2 : 1);
  const hasOwnValue =
    freeCues.occursIn(words) || words.some((word) => isValue(word) || vocabulary.inclusionWords.has(word));
  const lacksItem = additionCues.has(omitPunctuation(tokens.slice(Math.max(0, repairIndex - 5), repairIndex)).at(-3));
  return (
    [serviceWords, feeCues, surchargeCues, chargeNouns].some((cues) => cues.occursIn(nouns)) &&
    !hasOwnValue &&
    !lacksItem
  );
}

const isBareValue = (tokens, index) =>
  /^(,|say|also|lieber)$/.test(tokens[index - 1].value) && (!tokens[index + 1] || isPunctuation(tokens[index + 1]));

/** Applies the correction whose markers start at `index` to `outputTokens`. Returns the next input index, or 0. */
function applyCorrection(tokens, index, outputTokens, vocabulary) {
  if (replacesPreviousValue(tokens, index, outputTokens.at(-1), vocabulary)) {
    outputTokens.push(mergeValues(outputTokens.pop(), tokens[index]));
    return index + 1;
  }
  const markers = readMarkers(tokens, index, vocabulary);
  if (!markers || (!markers.isStrong && namesOtherCharge(tokens, markers.endIndex, vocabulary))) return 0;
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
      (!isValue(repair) ||
        repair.type === interruptedValue.type ||
        (repair.type === 'money' && isNearAmount(repair, interruptedValue) && !interruptedValue.duration)) &&
      !vocabulary.conjunctions.has(repair);
    if (!repair || isSentenceEnd(repair) || !(isDirect || isStrong || canResume)) break;
    const isPronoun = repair.type === 'number' && repair.amount === 1 && !isDirect;
    // After "actually" or a full stop, a value within a clause starts a new statement; only a bare one corrects.
    const needsBareValue =
      !isDirect && !isStrong && (tokens[index].value === 'actually' || isSentenceEnd(tokens[index - 1]));
    if (!isValue(repair) || isPronoun || (needsBareValue && !isBareValue(tokens, repairIndex))) continue;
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
