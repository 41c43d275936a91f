import { VALUE_SKILLS, countTurns, findFault, hasAnyMove } from './moves.js';
import { STEM_LENGTH } from './turnForm.js';

/** Net number of good turns that each persona needs before agreeing. */
const REQUIRED_RAPPORT = {
  busyGatekeeper: 2,
  scepticalBuyer: 3,
  priceNegotiator: 3,
  competitorLoyalist: 4,
  upsetCustomer: 4,
};
const RAPPORT_SKILLS = ['openQuestion', 'reflection', 'ownership', 'honesty', ...VALUE_SKILLS];
const EMPATHY_SKILLS = ['acknowledgement', 'reflection', 'ownership', 'honesty'];
const INSULT_RAPPORT_COST = 3;

const listFaultFreeTurns = (turns) => turns.filter(({ moves }) => !findFault(moves));

function computeRapport(turns) {
  const cleanTurns = listFaultFreeTurns(turns);
  const faultCost = turns.length - cleanTurns.length + INSULT_RAPPORT_COST * countTurns(turns, ['insult']);
  return countTurns(cleanTurns, RAPPORT_SKILLS) - faultCost;
}

/** Returns the first unmet condition for agreement, or null. */
function findRefusalReason(state, turns) {
  if (state.concernIndexes.length < (state.goal === 'discoverNeeds' ? 2 : 1)) return 'notUnderstood';
  if (state.isObjectionOpen) return 'objectionOpen';
  if (state.goal !== 'discoverNeeds' && countTurns(listFaultFreeTurns(turns), VALUE_SKILLS) === 0) return 'noValue';
  return computeRapport(turns) < REQUIRED_RAPPORT[state.persona] ? 'noRapport' : null;
}

/** An objection takes proof, or empathy in this or the previous turn together with a benefit or an admission. */
function isObjectionAnswered(turns) {
  const { moves } = turns.at(-1);
  if (hasAnyMove(moves, ['reference', 'trial', 'figure'])) return true;
  const hasEmpathy = countTurns(turns.slice(-2), EMPATHY_SKILLS) > 0;
  return (
    (hasEmpathy && Boolean(moves.benefit)) ||
    (hasAnyMove(moves, ['ownership', 'honesty']) && Boolean(moves.openQuestion))
  );
}

/** Returns the hidden concern that the question asks for, else the first hidden one. */
function findConcern({ stems }, state, script) {
  const hiddenIndexes = script.concerns
    .map((_concern, index) => index)
    .filter((index) => !state.concernIndexes.includes(index));
  const matchesQuestion = (index) =>
    script.concerns[index].cues.split(' ').some((cue) => stems.includes(cue.slice(0, STEM_LENGTH)));
  const askedIndex = hiddenIndexes.find(matchesQuestion);
  return { concernIndex: askedIndex ?? hiddenIndexes[0], isDigression: askedIndex === undefined };
}

function answerOpenQuestion(turn, state, script, isUnused) {
  const lastConcern = script.concerns[state.concernIndexes.at(-1)];
  if (lastConcern && turn.moves.impactQuestion && isUnused(lastConcern.impact)) return { lines: [lastConcern.impact] };
  const { concernIndex, isDigression } = findConcern(turn, state, script);
  if (concernIndex === undefined) return { lines: script.reactions.nothingMore };
  return {
    leadIns: isDigression && script.reactions.digression,
    lines: [script.concerns[concernIndex].statement],
    stateChanges: { concernIndexes: [...state.concernIndexes, concernIndex] },
    earnedMove: 'concernUncovered',
  };
}

function answerProposal(turn, state, script, turns) {
  const refusalReason = findRefusalReason(state, turns);
  if (refusalReason) return { lines: script.refusals[refusalReason], isVerbatim: true };
  if (state.goal === 'discoverNeeds' && !turn.moves.reflection)
    return { lines: script.refusals.noSummary, isVerbatim: true };
  if (state.goal !== 'discoverNeeds' && !turn.moves.datedStep)
    return { lines: script.reactions.askForTime, isVerbatim: true };
  return { lines: [script.agreements[state.goal]], earnedMove: 'goalReached', isVerbatim: true };
}

function reactToContent(turn, state, script, { turns, isUnused }) {
  const { moves } = turn;
  const isSummary =
    state.goal === 'discoverNeeds' && moves.reflection && !moves.openQuestion && !findRefusalReason(state, turns);
  if (moves.datedStep || moves.undatedStep || isSummary) return answerProposal(turn, state, script, turns);
  if (moves.openQuestion) {
    return computeRapport(turns) < 0
      ? { lines: script.reactions.guarded }
      : answerOpenQuestion(turn, state, script, isUnused);
  }
  if (moves.closedQuestion) return { lines: script.reactions.closedQuestion };
  const insistence = state.isObjectionOpen && script.objections[state.handledObjectionCount]?.insistence;
  if (insistence && !moves.reflection && isUnused(insistence)) return { lines: [insistence] };
  const move = ['ownership', 'reference', 'trial', 'benefit', 'honesty', 'reflection'].find((name) => moves[name]);
  return { lines: script.reactions[move] ?? [], isFiller: true };
}

/**
 * Decides how the customer reacts to the analysed `turn`. Returns `{ state, earnedMoves, lineGroups, isVerbatim }`:
 * the reply is the first unused line of each group, and a verbatim reply is never reworded by a language model.
 */
export function decideReaction(turn, previousState, script, isUnused) {
  const turns = [...previousState.turns, turn];
  const state = { ...previousState };
  const fault = findFault(turn.moves);
  if (fault) return { state, earnedMoves: [], lineGroups: [[...script.faults[fault], ...script.impatientPrompts]] };
  if (countTurns(turns, ['goalReached']) > 0)
    return { state, earnedMoves: [], lineGroups: [script.reactions.farewell] };

  const objection = script.objections[state.handledObjectionCount];
  const isHandled = Boolean(objection) && state.isObjectionOpen && isObjectionAnswered(turns);
  if (isHandled)
    Object.assign(state, { isObjectionOpen: false, handledObjectionCount: state.handledObjectionCount + 1 });

  const reaction = reactToContent(turn, state, script, { turns, isUnused });
  Object.assign(state, reaction.stateChanges);
  const lineGroups = [
    isHandled && [objection.concession],
    reaction.leadIns,
    !(isHandled && reaction.isFiller) && reaction.lines,
  ].filter(Boolean);

  // A pitch triggers the next objection; otherwise the first one is raised by the second turn.
  const isPitch = hasAnyMove(turn.moves, VALUE_SKILLS) && !turn.moves.reflection;
  const isObjectionTriggered = isPitch || (state.handledObjectionCount === 0 && turns.length >= 2);
  if (objection && !previousState.isObjectionOpen && !reaction.isVerbatim && isObjectionTriggered) {
    state.isObjectionOpen = true;
    lineGroups.push([objection.statement]);
  }
  const earnedMoves = [isHandled && 'objectionHandled', reaction.earnedMove].filter(Boolean);
  return { state, earnedMoves, lineGroups, isVerbatim: reaction.isVerbatim };
}
