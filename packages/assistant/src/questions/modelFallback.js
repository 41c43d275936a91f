import { planQuestionPrompt } from '../prompts/planQuestion.js';
import { tryPlanQuestion } from './grammar/planQuestion.js';
import { segmentQuestion } from './spans/segmentQuestion.js';

const NEGATIVE_TYPES = ['negation', 'exclusion', 'trailingExclusion', 'lapsed'];

/** Returns what a rewording must keep exactly (`facts`), what it must not lose (`concepts`), and the unknown words. */
function listQualifiers(text, environment) {
  const { tokens, spans } = segmentQuestion(text, environment);
  const facts = new Set();
  const concepts = new Set();
  for (const { type, value, matches, expression } of spans) {
    if (type === 'name') facts.add(`name ${matches[0].value}`);
    else if (type === 'period') facts.add(JSON.stringify(expression.computePeriod()));
    else if (type === 'number' && value !== 1) facts.add(value);
    else if (NEGATIVE_TYPES.includes(type)) concepts.add('negation');
    else if (['measure', 'dimension', 'rank', 'share', 'average', 'new'].includes(type))
      concepts.add(`${type} ${value}`);
  }
  const unknownWords = spans.filter(({ type }) => type === 'unknown').map(({ startIndex }) => tokens[startIndex].raw);
  return { facts, concepts, unknownWords };
}

const isSubset = (items, container) => [...items].every((item) => container.has(item));

/**
 * Lets the language model reword a question that was refused for unknown words. The grammar and the name matcher plan
 * the rewording, which must keep every qualifier that was understood. Nothing can prove that an unknown word was
 * irrelevant, so the caller has the user confirm the plan. Returns `{ plan, question }` or null.
 */
export async function planWithModel(text, refusal, environment) {
  if (refusal.reason !== 'unknownWords' || refusal.details.matches.some(({ isComplete }) => isComplete)) return null;
  const { languageModel, catalog, signal } = environment;
  const original = listQualifiers(text, environment);
  if (original.unknownWords.length === 0) return null;
  const input = { question: text, unknownWords: original.unknownWords, fields: catalog.fields };
  const reply = await languageModel.generateJson(planQuestionPrompt, input, { signal });
  if (reply?.unknownWordsAre !== 'wording') return null;
  const plan = tryPlanQuestion(reply.question, environment);
  if (!plan) return null;
  const { facts, concepts } = listQualifiers(reply.question, environment);
  const keepsQualifiers =
    isSubset(original.facts, facts) && isSubset(facts, original.facts) && isSubset(original.concepts, concepts);
  return keepsQualifiers ? { plan, question: reply.question } : null;
}
