import { escapeMarkdown } from '../../language/markdown.js';
import { callSummaryPrompt } from '../../prompts/callSummary.js';
import { computeWordCoverage, hasUnsupportedNumber } from '../generatedText.js';
import { TEXTS } from '../texts/index.js';
import { readLiveState } from './liveState.js';

// A summary that consists mostly of words nobody said describes events that the model made up.
const MIN_SUMMARY_COVERAGE = 0.6;

function buildSummary({ signals, tasks }, { signalNames, summary }) {
  const signalTypes = [...new Set(signals.map(({ signalType }) => signalType))];
  const objectionNames = signalTypes.flatMap((signalType) => signalNames[signalType] ?? []);
  return [
    objectionNames.length > 0 ? `${summary.objections} ${objectionNames.join(', ')}.` : summary.noObjections,
    signalTypes.includes('buyingSignal') && summary.buyingSignal,
    tasks.length > 0 ? `${summary.nextSteps} ${tasks.map(({ title }) => title).join('; ')}.` : summary.noNextSteps,
  ]
    .filter(Boolean)
    .join(' ');
}

async function generateSummary({ event: { lang }, languageModel, signal }, { excerpts }) {
  if (excerpts.length === 0) return null;
  const reply = await languageModel?.generateJson(callSummaryPrompt, { lang, excerpts }, { signal });
  const spokenText = excerpts.join('. ');
  if (!reply || hasUnsupportedNumber(reply.summary, spokenText, lang)) return null;
  const coverage = computeWordCoverage(reply.summary, `${spokenText} ${TEXTS[lang].live.reportingWords}`, lang);
  return coverage >= MIN_SUMMARY_COVERAGE ? reply.summary : null;
}

export async function endLiveSession(turn) {
  const state = readLiveState(turn);
  const { live } = TEXTS[turn.event.lang];
  const context = { coaching: null };
  if (!state.hasSpeech)
    return { text: live.nothingHeard, context, sessionResult: { score: null, tips: [], summary: null } };

  const summary = (await generateSummary(turn, state)) ?? buildSummary(state, live);
  for (const task of state.tasks) turn.emitEvent({ type: 'task_suggestion', task });
  const objections = state.signals
    .filter(({ signalType }) => signalType !== 'buyingSignal')
    .map(({ signalType, topic }) => ({ signalType, text: live.topics[topic].finding }));
  const nextSteps = state.tasks.map(({ title }) => title);
  return {
    text: escapeMarkdown(summary),
    speechText: '',
    context,
    sessionResult: { score: null, tips: [], summary, objections, nextSteps },
  };
}
