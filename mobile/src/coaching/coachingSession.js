import { RoadlarkError } from '@roadlark/protocol';
import { insertCoachingSession } from '../db/repositories/coachingRepository';

/**
 * What a roleplay and a live session share: turns go out one at a time with the previous `context`, which stays in
 * memory, and only the result is stored. `eventFields` are added to every client event.
 */
export function createCoachingSession({ assistant, database, services, invalidateTags }, eventFields) {
  const sessionId = services.createId();
  const startedAt = services.clock.now().toISOString();
  let context;
  let queueTail = Promise.resolve();

  async function exchangeEvents(fields, options) {
    const events = await assistant.sendEvent({ ...eventFields, ...fields, sessionId, context }, options);
    const terminalEvent = events.at(-1);
    if (terminalEvent.type === 'error') throw new RoadlarkError(terminalEvent.code, terminalEvent.message);
    // The context outlives `session_end`, so that a failed save can be repeated.
    if (fields.type === 'user_text') ({ context } = terminalEvent);
    return events;
  }

  /** Resolves with the turn's events, or rejects with the code of its `error` event. */
  function sendEvent(fields, options) {
    const result = queueTail.then(() => exchangeEvents(fields, options));
    queueTail = result.catch(() => {});
    return result;
  }

  /** Ends the session and stores its result with `getColumns()`. Resolves with its id, or null if nothing was said. */
  async function saveResult(getColumns) {
    const events = await sendEvent({ type: 'session_end' });
    const { score, summary, nextSteps, ...details } = events.at(-1).sessionResult;
    if (summary === null) return null;
    const tasks = events.filter(({ type }) => type === 'task_suggestion').map(({ task }) => task);
    await insertCoachingSession(database, {
      id: sessionId,
      kind: eventFields.scenario,
      startedAt,
      endedAt: services.clock.now().toISOString(),
      hints: [],
      score,
      summary,
      details: { ...details, tasks },
      ...getColumns(),
    });
    invalidateTags(['Coaching']);
    return sessionId;
  }

  return { startedAt, sendEvent, saveResult };
}
