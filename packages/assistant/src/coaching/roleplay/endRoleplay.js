import { escapeMarkdown } from '../../language/markdown.js';
import { roleplayTipsPrompt } from '../../prompts/roleplayTips.js';
import { isBrokenText } from '../isBrokenText.js';
import { TEXTS } from '../texts/index.js';
import { countTurns } from './moves.js';
import { readRoleplayState } from './roleplayState.js';
import { scoreRoleplay } from './scoreRoleplay.js';
import { selectTips } from './selectTips.js';

/** Code chooses the tips and quotes the learner; a language model only words the advice. */
async function writeTips({ event, languageModel, signal }, state, scoreParts) {
  const { feedback, formatQuote } = TEXTS[event.lang];
  const tips = selectTips(state.turns, scoreParts).map(({ key, quote }) => ({ quote, advice: feedback.tips[key] }));
  const reply = await languageModel?.generateJson(
    roleplayTipsPrompt,
    { lang: event.lang, goal: state.goal, tips },
    { signal },
  );
  const isUsable = reply && !reply.advice.some((advice) => isBrokenText(advice, event.lang));
  return tips.map(({ quote, advice }, index) => `${formatQuote(quote)}\n${isUsable ? reply.advice[index] : advice}`);
}

export async function endRoleplay(turn) {
  const state = readRoleplayState(turn);
  const { feedback } = TEXTS[turn.event.lang];
  const context = { coaching: null };
  if (state.turns.length === 0) {
    return { text: feedback.noTurns, context, sessionResult: { score: null, tips: [], summary: null } };
  }
  const { score, scoreParts } = scoreRoleplay(state);
  const isPriceConceded = state.goal === 'defendPrice' && countTurns(state.turns, ['discount']) > 0;
  const isGoalReached = countTurns(state.turns, ['goalReached']) > 0 && !isPriceConceded;
  const outcome = (isGoalReached ? feedback.goalReached : feedback.goalMissed)[state.goal];
  const summary = `${outcome} ${feedback.concernCounts[state.concernIndexes.length]}`;
  const tips = await writeTips(turn, state, scoreParts);
  return { text: escapeMarkdown(summary), context, sessionResult: { score, scoreParts, isGoalReached, tips, summary } };
}
