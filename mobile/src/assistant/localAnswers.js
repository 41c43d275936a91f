import { parseLocalQuestion } from '@roadlark/assistant';
import { readCurrentTime } from '../domain/localCalendar';
import { answerActivityQuestion, answerStreakQuestion, answerToughJobQuestion } from '../tasks/progressAnswers';
import { answerTaskQuestion } from '../tasks/taskAnswers';

const ANSWER_FUNCTIONS = {
  tasks: answerTaskQuestion,
  activity: answerActivityQuestion,
  toughJob: answerToughJobQuestion,
  streak: answerStreakQuestion,
};

// The conversation's `context` is sent to the workspace, so the previous local question is kept in memory instead.
const previousTurnsByRuntime = new WeakMap();

/** Answers a question about tasks or goals from the phone's database. Returns null for any other text. */
export async function answerLocalQuestion(runtime, { text, scenario, lang, sessionId }) {
  const time = readCurrentTime(runtime.services.clock);
  const previousTurn = previousTurnsByRuntime.get(runtime);
  const previousQuestion = previousTurn?.sessionId === sessionId ? previousTurn?.question : null;
  const question = parseLocalQuestion(text, { lang, scenario, previousQuestion, today: time.today });
  previousTurnsByRuntime.set(runtime, { sessionId, question });
  if (!question) return null;
  return ANSWER_FUNCTIONS[question.topic](runtime.database, question, time, {
    lang,
    t: runtime.i18n.getFixedT(lang, 'tasks'),
  });
}
