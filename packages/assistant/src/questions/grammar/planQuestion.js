import { Refusal } from '../refusal.js';
import { segmentQuestion } from '../spans/segmentQuestion.js';
import { rewriteAdvice } from './advice.js';
import { completePlan } from './completePlan.js';
import { assertDataCurrency } from './currencies.js';
import { findOpenReference, isFollowUp } from './detectFollowUp.js';
import { markRestrictiveFillers } from './fillers.js';
import { mergeFollowUp } from './mergeFollowUp.js';
import { assertKnownWords, resolveNames } from './names.js';
import { assertSalesQuestion } from './offTopic.js';
import { assertRecordedTopic } from './otherTopics.js';
import { resolvePairReference } from './pairReferences.js';
import { parseRequest } from './parseRequest.js';
import { resolvePeriodReferences } from './periodReferences.js';
import { applyPresentTime } from './presentTime.js';
import { resolveRowReferences } from './rowReferences.js';
import { removeSituation } from './situation.js';
import { SpanList } from './SpanList.js';
import { applySpeechRepairs } from './speechRepairs.js';

/** Like `planQuestion`, and returns null in place of a refusal. */
export function tryPlanQuestion(text, environment) {
  try {
    return planQuestion(text, environment);
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

/**
 * Returns the `QueryPlan` for `text`, or throws a `Refusal`. `environment` is `{ catalog, today, lang, isSpoken,
 * previous }`, where `previous` is the `{ plan, result }` of the last answer, if any, with the `earlierPlan` before it.
 */
export function planQuestion(text, environment) {
  const segmentation = segmentQuestion(text, environment);
  markRestrictiveFillers(segmentation);
  const spans = new SpanList(segmentation);
  if (spans.hasTag('smallTalk:help') && !spans.hasTag('name period measure'))
    throw new Refusal('smallTalk', { topic: 'help' });
  const unsupported = spans.findByTag('unsupported');
  if (unsupported)
    throw new Refusal('unsupportedTopic', { topic: unsupported.value, phrase: spans.getText(unsupported) });
  applySpeechRepairs(spans);
  rewriteAdvice(spans, environment);
  removeSituation(spans, environment);
  resolvePeriodReferences(spans, environment);
  assertKnownWords(spans, segmentation.nameCandidates);
  assertSalesQuestion(spans, segmentation.spans, Boolean(environment.previous?.plan));
  resolveNames(spans, environment);
  assertRecordedTopic(spans);
  assertDataCurrency(spans, environment.catalog.currency);
  const previous = resolveRowReferences(spans, environment.previous ?? {});
  resolvePairReference(spans, previous);
  const previousPlan = previous.plan && isFollowUp(spans, previous.plan) ? previous.plan : undefined;
  const reference = !previousPlan && !spans.hasTag('name') && findOpenReference(spans);
  if (reference) throw new Refusal('openReference', { phrase: spans.getText(reference) });
  const request = parseRequest(spans, { ...environment, previousPlan });
  const plan = completePlan(previousPlan ? mergeFollowUp(request, previous, spans) : request, environment);
  return applyPresentTime(plan, spans, environment.today);
}
