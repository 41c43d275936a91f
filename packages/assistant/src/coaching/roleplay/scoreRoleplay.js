import { SCORE_PARTS } from '@roadlark/protocol';
import { FAULT_POINTS, SKILL_POINTS, findFault } from './moves.js';

const PART_WEIGHTS_BY_GOAL = {
  bookMeeting: { discovery: 25, listening: 20, objectionHandling: 20, value: 15, nextStep: 20 },
  discoverNeeds: { discovery: 40, listening: 30, objectionHandling: 15, value: 10, nextStep: 5 },
  defendPrice: { discovery: 15, listening: 15, objectionHandling: 30, value: 30, nextStep: 10 },
  closeDeal: { discovery: 15, listening: 15, objectionHandling: 20, value: 20, nextStep: 30 },
};
const BASE_POINTS = { discovery: 0, listening: 20, objectionHandling: 10, value: 0, nextStep: 0 };
/** Each further use of a skill earns this share of the previous one. */
const REPEAT_FACTOR = 0.7;
const FAULTY_TURN_CREDIT = 0.3;
const UNPREPARED_STEP_CREDIT = 0.5;
/** Share of every part that is lost when all turns have a fault. */
const MAX_FAULT_DEDUCTION = 0.6;
const STEP_SKILLS = ['datedStep', 'undatedStep'];

/** Returns how many full uses of `skill` the turns are worth. A next step counts once, and half before any discovery. */
function computeSkillCredit(skill, turns) {
  const discoveryIndex = turns.findIndex(({ moves }) => moves.openQuestion || moves.reflection);
  const isStep = STEP_SKILLS.includes(skill);
  const credits = turns
    .map(({ moves }, index) => {
      const isUnprepared = isStep && (discoveryIndex < 0 || index < discoveryIndex);
      return moves[skill]
        ? (findFault(moves) ? FAULTY_TURN_CREDIT : 1) * (isUnprepared ? UNPREPARED_STEP_CREDIT : 1)
        : 0;
    })
    .sort((left, right) => right - left);
  return isStep ? credits[0] : credits.reduce((sum, credit, index) => sum + credit * REPEAT_FACTOR ** index, 0);
}

/** Returns `{ score, scoreParts }` from 0 to 100 for at least one turn. `score` is the goal's weighted mean of the parts. */
export function scoreRoleplay({ goal, turns }) {
  const points = { ...BASE_POINTS };
  const addPoints = (pointsByPart, factor) => {
    for (const [part, value] of Object.entries(pointsByPart)) points[part] += value * factor;
  };
  for (const [skill, pointsByPart] of Object.entries(SKILL_POINTS))
    addPoints(pointsByPart, computeSkillCredit(skill, turns));
  for (const part of SCORE_PARTS) points[part] = Math.min(100, points[part]);
  for (const [fault, pointsByPart] of Object.entries(FAULT_POINTS)) {
    addPoints(pointsByPart, -turns.filter(({ moves }) => moves[fault]).length);
  }

  const faultShare = turns.filter(({ moves }) => findFault(moves)).length / turns.length;
  const scoreParts = Object.fromEntries(
    SCORE_PARTS.map((part) => [part, Math.round(Math.max(0, points[part]) * (1 - MAX_FAULT_DEDUCTION * faultShare))]),
  );
  const weightedSum = SCORE_PARTS.reduce((sum, part) => sum + scoreParts[part] * PART_WEIGHTS_BY_GOAL[goal][part], 0);
  return { score: Math.round(weightedSum / 100), scoreParts };
}
