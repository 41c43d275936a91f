import { createErrorEvent } from '@roadlark/assistant';
import { LIMITS, RoadlarkError, getRequiredConsents } from '@roadlark/protocol';
import { selectGrantedConsents } from '../redux/slices/consentSlice';
import { selectSettings } from '../redux/slices/settingsSlice';
import { selectOwnerKey } from '../redux/slices/workspaceSlice';
import { createLocalTransport } from './localTransport';

function assertFrameSize(event) {
  const byteCount = new TextEncoder().encode(JSON.stringify(event)).length;
  if (byteCount > LIMITS.socketFrameBytes) {
    throw new RoadlarkError(
      'LIMIT_EXCEEDED',
      `frame must have at most ${LIMITS.socketFrameBytes} bytes; has ${byteCount}`,
    );
  }
}

/** The only path to the assistant: one consent check in front of the socket and the on-phone engine. */
export function createAssistantClient(runtime) {
  const { services, select, observe, consent, socket } = runtime;
  const localTransport = createLocalTransport(runtime);

  function assertSendable(event, ownerKey, signal) {
    if (ownerKey !== select(selectOwnerKey))
      throw new RoadlarkError('NOT_CONNECTED', `ownerKey ${ownerKey} is not connected`);
    if (!consent.hasConsents(event.consents))
      throw new RoadlarkError('CONSENT_REQUIRED', `${event.consents} must be granted`);
    if (signal.aborted) throw new RoadlarkError('CANCELLED', `turn ${event.id} was cancelled`);
  }

  async function routeEvent(event, { ownerKey, signal, onEvent }) {
    const client = socket.getClient();
    async function collectEvents(transport) {
      assertSendable(event, ownerKey, signal);
      const events = [];
      const terminalEvent = await transport.sendTurn(event, {
        signal,
        isDemo: ownerKey === null,
        onEvent(serverEvent) {
          events.push(serverEvent);
          onEvent?.(serverEvent);
        },
      });
      assertSendable(event, ownerKey, signal);
      return [...events, terminalEvent];
    }
    if (!client) return collectEvents(localTransport);
    assertFrameSize(event);
    await client.waitUntilSettled();
    return collectEvents(client).catch((error) => {
      assertSendable(event, ownerKey, signal);
      if (error.code !== 'OFFLINE' || event.type === 'audio_chunk') throw error;
      return collectEvents(localTransport);
    });
  }

  /**
   * Completes `fields` to a client event, sends it and resolves with the turn's server events. The last one is
   * `assistant_done` or `error`; the promise never rejects. `onEvent` receives the others as they arrive.
   */
  async function sendEvent(fields, { onEvent, signal, ownerKey = select(selectOwnerKey) } = {}) {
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
      return await routeEvent(event, { ownerKey, onEvent, signal: abortController.signal });
    } catch (error) {
      return [createErrorEvent(error, event.id)];
    } finally {
      stopObserving();
      signal?.removeEventListener('abort', abortTurn);
    }
  }

  return { sendEvent };
}
