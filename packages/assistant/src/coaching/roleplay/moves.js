/** Points that a skill adds to each part of the score. */
export const SKILL_POINTS = {
  goalReached: { nextStep: 25 },
  objectionHandled: { objectionHandling: 25 },
  concernUncovered: { discovery: 8 },
  impactQuestion: { discovery: 14, listening: 8, value: 10 },
  openQuestion: { discovery: 28, listening: 8, objectionHandling: 5 },
  reflection: { listening: 30, objectionHandling: 5 },
  reference: { value: 30, objectionHandling: 15 },
  trial: { value: 25, objectionHandling: 15 },
  ownership: { objectionHandling: 20, listening: 10 },
  honesty: { objectionHandling: 20, value: 10 },
  figure: { value: 20 },
  benefit: { value: 25 },
  acknowledgement: { objectionHandling: 15, listening: 12 },
  datedStep: { nextStep: 75 },
  undatedStep: { nextStep: 30 },
  closedQuestion: { discovery: 5 },
};

/** Points that a fault subtracts, most serious fault first. The customer reacts to the first one of a turn. */
export const FAULT_POINTS = {
  insult: { listening: 50, objectionHandling: 60, nextStep: 40 },
  keywordList: { listening: 20, value: 15, discovery: 10 },
  repetition: { listening: 25, objectionHandling: 15 },
  blame: { objectionHandling: 30, listening: 20 },
  pressure: { nextStep: 45, objectionHandling: 15 },
  disparagement: { objectionHandling: 30, value: 20 },
  monologue: { listening: 30, discovery: 15 },
  overclaim: { value: 25, objectionHandling: 15 },
  discount: { value: 25, objectionHandling: 25 },
  deflection: { listening: 30, objectionHandling: 15 },
  interrogation: { discovery: 20, listening: 20 },
  boasting: { value: 15, listening: 10 },
  stockPhrase: { listening: 15, value: 10 },
  resignation: { objectionHandling: 20, nextStep: 15 },
  vagueStep: { nextStep: 20 },
  offTopic: { discovery: 5 },
};

export const SKILLS = Object.keys(SKILL_POINTS);
export const FAULTS = Object.keys(FAULT_POINTS);
export const VALUE_SKILLS = ['reference', 'trial', 'benefit'];

export const findFault = (moves) => FAULTS.find((fault) => moves[fault]);
export const hasAnyMove = (moves, names) => names.some((name) => moves[name]);
export const countTurns = (turns, names) => turns.filter(({ moves }) => hasAnyMove(moves, names)).length;
