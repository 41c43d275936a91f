import { RoadlarkError, parseClientEvent, toLocalDateTime } from '@roadlark/protocol';
import { stripMarkdown } from '../language/markdown.js';
import { STEPS_BY_SCENARIO } from './turnSteps.js';

const SESSION_SCENARIOS = ['roleplay', 'live'];

function assertTurnEvent({ type, scenario }) {
  if (type === 'user_text' || (type === 'session_end' && SESSION_SCENARIOS.includes(scenario))) return;
  throw new RoadlarkError('VALIDATION_FAILED', `type ${type} does not start a turn in scenario ${scenario}`);
}

async function computeReply(turn) {
  for (const runStep of STEPS_BY_SCENARIO[turn.event.scenario]) {
    const reply = await runStep(turn);
    if (turn.signal?.aborted) throw new RoadlarkError('CANCELLED', `turn ${turn.event.id} was cancelled`);
    if (reply) return reply;
  }
  throw new Error(`no step returned a reply for scenario ${turn.event.scenario}`);
}

/** Converts `error` to an `error` event. Only a `RoadlarkError` exposes its message. */
export function createErrorEvent(error, replyTo) {
  const { code, message } =
    error instanceof RoadlarkError ? error : { code: 'INTERNAL_ERROR', message: 'the turn failed unexpectedly' };
  return { type: 'error', replyTo: typeof replyTo === 'string' ? replyTo.slice(0, 100) : null, code, message };
}

/**
 * Validates the untrusted client event `input`, checks its consents and passes the resulting server events to
 * `emitEvent`. The last one is exactly one `assistant_done` or `error`. Never rejects.
 *
 * `sources` is `{ salesSource, watchSource?, languageModel? }`. `reportError` receives unexpected errors.
 */
export async function runTurn(input, { sources, emitEvent, signal, reportError }) {
  try {
    const event = parseClientEvent(input);
    assertTurnEvent(event);
    let hasStreamedText = false;
    const turn = {
      ...sources,
      event,
      signal,
      context: event.context ?? {},
      today: toLocalDateTime(event.createdAt, event.timeZone).date,
      emitEvent(fields) {
        hasStreamedText ||= fields.type === 'assistant_delta';
        if (!signal?.aborted) emitEvent({ ...fields, replyTo: event.id });
      },
    };
    const reply = await computeReply(turn);
    if (!hasStreamedText && reply.text) turn.emitEvent({ type: 'assistant_delta', text: reply.text });
    emitEvent({
      outcome: 'answered',
      speechText: stripMarkdown(reply.text),
      interpretation: null,
      attachments: [],
      ...reply,
      type: 'assistant_done',
      replyTo: event.id,
      context: { ...turn.context, ...reply.context },
    });
  } catch (error) {
    if (!(error instanceof RoadlarkError)) reportError?.(error);
    emitEvent(createErrorEvent(error, input?.id));
  }
}
