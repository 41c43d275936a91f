import { createErrorEvent, runTurn } from '@roadlark/assistant';
import { RoadlarkError, isTerminalEvent } from '@roadlark/protocol';
import pLimit from 'p-limit';
import { SALES_CHANGED, withConsistentSales } from '../../services/sales/salesSource.js';
import { createWatchSource } from '../../services/watch/watchSource.js';

const MAX_CONCURRENT_TURNS = 4;
const MAX_PENDING_TURNS = 256;

/** Runs the turns of one `connection` and sends exactly one terminal event for each. */
export function createTurnRunner(dependencies, connection) {
  const { config, clients, logger, rateLimiter } = dependencies;
  const messageLimit = { name: 'MESSAGE_RATE_LIMIT', points: config.messageRateLimit, durationSeconds: 60 };
  const limitConcurrency = pLimit(MAX_CONCURRENT_TURNS);
  // Counting one turn at a time starts turns in the order of their arrival.
  const serializeAdmission = pLimit(1);
  const controllersByTurnId = new Map();
  const hintTimesBySession = new Map();

  const reportError = (error) => logger.error({ error }, 'turn failed');

  function sendError(error, replyTo) {
    if (!(error instanceof RoadlarkError)) reportError(error);
    connection.sendEvent(createErrorEvent(error, replyTo));
  }

  async function executeTurn(turnId, resolveEvent, signal) {
    function emitEvent(serverEvent) {
      if (signal.aborted) return;
      if (isTerminalEvent(serverEvent)) controllersByTurnId.delete(turnId);
      connection.sendEvent(serverEvent);
    }
    signal.throwIfAborted();
    const event = await resolveEvent({ signal, emitEvent });
    await connection.pendingReload;
    signal.throwIfAborted();
    const sources = {
      watchSource: createWatchSource(dependencies, connection.auth),
      languageModel: clients.languageModel,
      hintTimesBySession,
    };
    // `runTurn` reports an error as an event, but `withConsistentSales` repeats only an attempt that throws.
    async function runAttempt(salesSource) {
      let changeEvent;
      await runTurn(event, {
        sources: { ...sources, salesSource },
        signal,
        emitEvent: (serverEvent) =>
          serverEvent.code === SALES_CHANGED ? (changeEvent = serverEvent) : emitEvent(serverEvent),
        reportError: (error) => signal.aborted || reportError(error),
      });
      if (changeEvent) throw new RoadlarkError(SALES_CHANGED, changeEvent.message);
    }
    await withConsistentSales(dependencies, connection.auth, runAttempt, { signal });
  }

  return {
    sendError,

    /** `resolveEvent({ signal, emitEvent })` returns the client event to run, for example after a transcription. */
    async startTurn(turnId, resolveEvent) {
      // A repeated event is answered by the turn that is already running.
      if (controllersByTurnId.has(turnId)) return;
      const controller = new AbortController();
      controllersByTurnId.set(turnId, controller);
      try {
        if (controllersByTurnId.size > MAX_PENDING_TURNS || serializeAdmission.pendingCount > MAX_PENDING_TURNS) {
          throw new RoadlarkError('RATE_LIMITED', `at most ${MAX_PENDING_TURNS} turns can be pending on one socket`);
        }
        await serializeAdmission(() => rateLimiter.consume(messageLimit, connection.auth.memberId));
        await limitConcurrency(() => executeTurn(turnId, resolveEvent, controller.signal));
      } catch (error) {
        if (controller.signal.aborted) return;
        controllersByTurnId.delete(turnId);
        sendError(error, turnId);
      }
    },

    cancelTurn(turnId) {
      controllersByTurnId.get(turnId)?.abort();
      if (controllersByTurnId.delete(turnId)) {
        sendError(new RoadlarkError('CANCELLED', `turn ${turnId} was cancelled`), turnId);
      }
    },

    close() {
      for (const controller of controllersByTurnId.values()) controller.abort();
    },
  };
}
