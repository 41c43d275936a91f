import { LIMITS, RoadlarkError, isTerminalEvent } from '@roadlark/protocol';

const TURN_TIMEOUT_MS = 180_000;
// The server allows a transcription to take as long as its audio lasts.
const AUDIO_TURN_TIMEOUT_MS = TURN_TIMEOUT_MS + LIMITS.utteranceSeconds * 1000;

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

  /** Returns `{ result, isPending, restartTimeout, cancelTurn }`; `result` resolves with the terminal event. */
  function addTurn(event, { onEvent, signal }) {
    const timeoutMs = event.type === 'audio_chunk' ? AUDIO_TURN_TIMEOUT_MS : TURN_TIMEOUT_MS;
    const turn = { onEvent, signal, handleAbort: () => cancelTurn('CANCELLED') };
    const result = new Promise((resolve, reject) => Object.assign(turn, { resolve, reject }));
    // A turn that is sent again has the same id.
    const isPending = () => turnsById.get(event.id) === turn;

    function cancelTurn(code) {
      if (!isPending()) return;
      sendEvent(createCancelEvent(event));
      rejectTurn(event.id, code);
    }

    function restartTimeout() {
      clearTimeout(turn.timer);
      turn.timer = setTimeout(() => cancelTurn('TIMEOUT'), timeoutMs);
    }

    signal?.addEventListener('abort', turn.handleAbort);
    turnsById.set(event.id, turn);
    restartTimeout();
    return { result, isPending, restartTimeout, cancelTurn };
  }

  return {
    addTurn,
    handleEvent(event) {
      if (!turnsById.has(event.replyTo)) return;
      if (isTerminalEvent(event)) removeTurn(event.replyTo).resolve(event);
      else turnsById.get(event.replyTo).onEvent(event);
    },
    rejectAll: (code) => [...turnsById.keys()].forEach((id) => rejectTurn(id, code)),
  };
}
