import { RoadlarkError, isTerminalEvent } from '@roadlark/protocol';

const TURN_TIMEOUT_MS = 180_000;

function createCancelEvent({ id, sessionId, scenario, lang, createdAt, timeZone }) {
  return {
    type: 'cancel',
    id: `${id}:cancel`,
    replyTo: id,
    sessionId,
    scenario,
    lang,
    createdAt,
    timeZone,
    consents: [],
  };
}

/** Matches server events to the turns that await them. `sendEvent` delivers the `cancel` of an aborted turn. */
export function createPendingTurns(sendEvent) {
  const turnsById = new Map();

  function removeTurn(id) {
    const turn = turnsById.get(id);
    turnsById.delete(id);
    clearTimeout(turn.timer);
    turn.signal?.removeEventListener('abort', turn.handleAbort);
    return turn;
  }

  const rejectTurn = (id, code) => removeTurn(id).reject(new RoadlarkError(code, `turn ${id} ended without a reply`));

  function addTurn(event, { onEvent, signal }) {
    function handleAbort() {
      sendEvent(createCancelEvent(event));
      rejectTurn(event.id, 'CANCELLED');
    }
    const turn = { onEvent, signal, handleAbort };
    turn.result = new Promise((resolve, reject) => Object.assign(turn, { resolve, reject }));
    signal?.addEventListener('abort', handleAbort);
    turnsById.set(event.id, turn);
    return turn;
  }

  return {
    /** The `audio_chunk` events of one utterance share an `id` and therefore one turn; each restarts its timeout. */
    trackTurn(event, options) {
      const turn = turnsById.get(event.id) ?? addTurn(event, options);
      clearTimeout(turn.timer);
      turn.timer = setTimeout(() => rejectTurn(event.id, 'TIMEOUT'), TURN_TIMEOUT_MS);
      return turn.result;
    },
    handleEvent(event) {
      if (!turnsById.has(event.replyTo)) return;
      if (isTerminalEvent(event)) removeTurn(event.replyTo).resolve(event);
      else turnsById.get(event.replyTo).onEvent(event);
    },
    rejectAll: (code) => [...turnsById.keys()].forEach((id) => rejectTurn(id, code)),
  };
}
