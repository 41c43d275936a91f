import { createErrorEvent } from '@roadlark/assistant';
import { LIMITS, RoadlarkError, getRequiredConsents } from '@roadlark/protocol';
import { selectGrantedConsents } from '../redux/slices/consentSlice';
import { selectSettings } from '../redux/slices/settingsSlice';
import { selectOwnerKey } from '../redux/slices/workspaceSlice';
import { createLocalTransport } from './localTransport';

export const isFailedTurn = (events) => events.at(-1).type === 'error';

export const fitsInFrame = (event) => new TextEncoder().encode(JSON.stringify(event)).length <= LIMITS.socketFrameBytes;

/** The only path to the assistant: one consent check in front of the socket and the on-phone engine. */
export function createAssistantClient(runtime) {
  const { services, select, observe, consent, socket } = runtime;
  const localTransport = createLocalTransport(runtime);

  function assertOwner(ownerKey) {
    if (ownerKey !== select(selectOwnerKey))
      throw new RoadlarkError('NOT_CONNECTED', `ownerKey ${ownerKey} is not connected`);
  }

  function assertPermitted(event, signal) {
    if (!consent.hasConsents(event.consents))
      throw new RoadlarkError('CONSENT_REQUIRED', `${event.consents} must be granted`);
    if (signal.aborted) throw new RoadlarkError('CANCELLED', `turn ${event.id} was cancelled`);
  }

  async function collectEvents(transport, event, { onEvent, ...options }) {
    const { signal } = options;
    const events = [];
    function handleEvent(serverEvent) {
      events.push(serverEvent);
      onEvent?.(serverEvent);
    }
    assertPermitted(event, signal);
    const terminalEvent = await transport
      .sendTurn(event, { ...options, onEvent: handleEvent })
      .finally(() => assertPermitted(event, signal));
    return [...events, terminalEvent];
  }

  async function sendToOwner(event, { ownerKey, isLocalOnly, ...options }) {
    if (isLocalOnly) throw new RoadlarkError('OFFLINE', `turn ${event.id} has isLocalOnly set`);
    const client = socket.getClient();
    if (client && !fitsInFrame(event))
      throw new RoadlarkError('LIMIT_EXCEEDED', `event ${event.id} must have at most ${LIMITS.socketFrameBytes} bytes`);
    await client?.waitUntilSettled();
    assertOwner(ownerKey);
    return collectEvents(client ?? localTransport, event, { ...options, isDemo: ownerKey === null }).finally(() =>
      assertOwner(ownerKey),
    );
  }

  /** A turn that the workspace did not answer runs on the phone without sales data, so no dictation is left out. */
  async function routeEvent(event, options) {
    const toErrorEvents = (error) => [createErrorEvent(error, event.id)];
    const events = await sendToOwner(event, options).catch(toErrorEvents);
    if (!isFailedTurn(events) || event.type === 'audio_chunk') return events;
    const localEvents = await collectEvents(localTransport, event, { ...options, isDemo: false }).catch(toErrorEvents);
    return isFailedTurn(localEvents) ? events : localEvents;
  }

  /**
   * Completes `fields` to a client event, sends it and resolves with the turn's server events. The last one is
   * `assistant_done` or `error`; the promise never rejects. `onEvent` receives the others as they arrive.
   * `isLocalOnly` treats the workspace as unreachable. `readNextChunk()` supplies the further chunks of an utterance.
   */
  async function sendEvent(fields, { signal, ownerKey = select(selectOwnerKey), ...options } = {}) {
    const event = {
      id: services.createId(),
      lang: select(selectSettings).assistantLang,
      createdAt: services.clock.now().toISOString(),
      timeZone: services.clock.getTimeZone(),
      ...fields,
      consents: getRequiredConsents(fields),
    };
    const abortController = new AbortController();
    const abortTurn = () => abortController.abort();
    const stopObserving = observe(selectGrantedConsents, () => consent.hasConsents(event.consents) || abortTurn());
    signal?.addEventListener('abort', abortTurn);
    if (signal?.aborted) abortTurn();
    try {
      return await routeEvent(event, { ...options, ownerKey, signal: abortController.signal });
    } finally {
      stopObserving();
      signal?.removeEventListener('abort', abortTurn);
    }
  }

  return { sendEvent };
}
