import { RoadlarkError } from '@roadlark/protocol';
import { handleCoachingTurn } from '../coaching/index.js';
import { answerContactQuestion } from '../contacts/index.js';
import { handleDraftCommand, handleDraftTurn } from '../drafts/index.js';
import { answerSalesQuestion } from '../questions/index.js';
import { answerCustomerSummary } from '../summary/index.js';
import { answerWatchQuestion } from '../watch/index.js';

/** An offline phone runs the engine without a `salesSource`; the steps after this one need the workspace. */
function requireSalesSource({ salesSource }) {
  if (!salesSource) throw new RoadlarkError('OFFLINE', 'salesSource is not available');
  return null;
}

const DRAFT_STEPS = [handleDraftCommand, handleDraftTurn];

/** Each step is `(turn) => reply | null`. The first reply ends the turn, and the last step always gives one. */
export const STEPS_BY_SCENARIO = {
  question: [
    handleDraftCommand,
    answerContactQuestion,
    requireSalesSource,
    answerWatchQuestion,
    answerCustomerSummary,
    answerSalesQuestion,
  ],
  report: DRAFT_STEPS,
  offer: DRAFT_STEPS,
  roleplay: [handleCoachingTurn],
  live: [handleCoachingTurn],
};
