import { answerPlan } from './answers/answerPlan.js';
import { createPlanConfirmation, createRefusalReply } from './answers/refusalReply.js';
import { completePendingQuestion } from './clarification.js';
import { planQuestion, tryPlanQuestion } from './grammar/planQuestion.js';
import { planWithModel } from './modelFallback.js';
import { readQuestionContext } from './questionContext.js';
import { Refusal } from './refusal.js';

/** Proposes the question without its one unknown word, which saves the user from repeating all of it. */
function planWithoutUnknownWord({ details: { isOmittableWord, matches, phrase, prefix, suffix } }, environment) {
  if (!isOmittableWord || matches.some(({ isComplete }) => isComplete)) return null;
  const question = `${prefix.trimEnd()}${suffix}`.trim();
  const plan = tryPlanQuestion(question, environment);
  return plan && { plan, question, omittedWord: phrase };
}

/** The last step of the question scenario: answers from the sales data, asks back, or says what it cannot do. */
export async function answerSalesQuestion({ event, context, today, signal, salesSource, languageModel }) {
  const catalog = await salesSource.getCatalog();
  const { pending, ...previous } = readQuestionContext(context, catalog);
  const environment = {
    salesSource,
    catalog,
    today,
    previous,
    lang: event.lang,
    isSpoken: event.inputMode === 'voice',
  };
  let question = event.text;
  try {
    if (!catalog.lastDate) throw new Refusal('noData');
    const completedQuestion = pending && completePendingQuestion(question, pending, environment);
    question = completedQuestion ?? question;
    // A chosen name has the catalog's spelling, so its homophones are no longer candidates.
    const plan = planQuestion(question, completedQuestion ? { ...environment, isSpoken: false } : environment);
    return await answerPlan(plan, environment);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const modelProposal = languageModel
      ? await planWithModel(question, error, { ...environment, languageModel, signal })
      : null;
    const proposal = modelProposal ?? planWithoutUnknownWord(error, environment);
    const { pending: nextPending, ...reply } = proposal
      ? createPlanConfirmation(proposal, environment)
      : createRefusalReply(error, environment);
    return { ...reply, context: { question: { ...previous, pending: nextPending } } };
  }
}
