import { foldText } from '../../language/tokens.js';
import { createExcerpt } from '../createExcerpt.js';
import { detectSignal } from './detectSignal.js';
import { emitHint } from './emitHint.js';
import { extractCommitments } from './extractCommitments.js';
import { MAX_EXCERPT_COUNT, MAX_EXCERPT_LENGTH, MAX_HINT_COUNT, MAX_TASK_COUNT, readLiveState } from './liveState.js';

/** A task that is mentioned again replaces the earlier one, and keeps its due date unless a new one was said. */
function mergeTasks(tasks) {
  const tasksByTitle = new Map();
  for (const task of tasks) {
    const key = foldText(task.title);
    tasksByTitle.set(key, { ...task, dueAt: task.dueAt ?? tasksByTitle.get(key)?.dueAt ?? null });
  }
  return [...tasksByTitle.values()].slice(-MAX_TASK_COUNT);
}

/** Notes the signal and the commitments of one utterance. The reply has no text, since nothing is spoken in a call. */
export async function handleLiveUtterance(turn) {
  const { event } = turn;
  const state = { ...readLiveState(turn), hasSpeech: true };
  const callSignal = detectSignal(event.text, event.lang);
  const tasks = extractCommitments(event);
  state.tasks = mergeTasks([...state.tasks, ...tasks]);

  if (callSignal) {
    const { signalType, topic } = callSignal;
    if (!state.signals.some((known) => known.topic === topic))
      state.signals = [...state.signals, { signalType, topic }];
    const hint = await emitHint(turn, callSignal, state.hints);
    if (hint) state.hints = [...state.hints, hint].slice(-MAX_HINT_COUNT);
  }
  if (turn.languageModel && (callSignal || tasks.length > 0)) {
    state.excerpts = [...state.excerpts, createExcerpt(event.text, MAX_EXCERPT_LENGTH)].slice(-MAX_EXCERPT_COUNT);
  }
  return { text: '', context: { coaching: state } };
}
