import { RoadlarkError } from '@roadlark/protocol';
import { insertCoachingSession } from '../db/repositories/coachingRepository';
import { createSerialQueue } from '../domain/serialQueue';
import { selectOwnerKey } from '../redux/slices/workspaceSlice';

/**
 * What a roleplay and a live session share: turns go out one at a time with the previous `context`, which stays in
 * memory, and only the result is stored. `eventFields` are added to every client event.
 */
export function createCoachingSession({ assistant, database, services, select, invalidateTags }, eventFields) {
  const sessionId = services.createId();
  const startedAt = services.clock.now().toISOString();
  // The context must never reach a workspace that is connected later.
  const ownerKey = select(selectOwnerKey);
  const enqueueJob = createSerialQueue();
  let context;

  async function exchangeEvents(fields, options) {
    const events = await assistant.sendEvent(
      { ...eventFields, ...fields, sessionId, context },
      { ...options, ownerKey },
    );
    const terminalEvent = events.at(-1);
    if (terminalEvent.type === 'error') throw new RoadlarkError(terminalEvent.code, terminalEvent.message);
    // The context outlives `session_end`, so that a failed save can be repeated.
    if (fields.type === 'user_text') ({ context } = terminalEvent);
    return events;
  }

  /** Resolves with the turn's events, or rejects with the code of its `error` event. */
  function sendEvent(fields, options) {
    return enqueueJob(() => exchangeEvents(fields, options));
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
