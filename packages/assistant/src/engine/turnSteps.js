import { handleCoachingTurn } from '../coaching/index.js';
import { answerContactQuestion } from '../contacts/index.js';
import { handleDraftCommand, handleDraftTurn } from '../drafts/index.js';
import { answerSalesQuestion } from '../questions/index.js';
import { answerCustomerSummary } from '../summary/index.js';
import { answerWatchQuestion } from '../watch/index.js';

const DRAFT_STEPS = [handleDraftCommand, handleDraftTurn];

/** Each step is `(turn) => reply | null`. The first reply ends the turn, and the last step always gives one. */
export const STEPS_BY_SCENARIO = {
  question: [
    handleDraftCommand,
    answerContactQuestion,
    answerWatchQuestion,
    answerCustomerSummary,
    answerSalesQuestion,
  ],
  report: DRAFT_STEPS,
  offer: DRAFT_STEPS,
  roleplay: [handleCoachingTurn],
  live: [handleCoachingTurn],
};
