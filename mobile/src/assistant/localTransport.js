import { createDemoSalesSource, runTurn } from '@roadlark/assistant';
import { isTerminalEvent, toLocalDateTime } from '@roadlark/protocol';

/** Runs the engine on the phone: over the demo dataset, or without sales data while a workspace is unreachable. */
export function createLocalTransport({ vocabulary }) {
  let demoData = null;

  function getDemoSalesSource({ createdAt, timeZone }) {
    const today = toLocalDateTime(createdAt, timeZone).date;
    if (demoData?.today !== today) demoData = { today, salesSource: createDemoSalesSource({ today }) };
    return demoData.salesSource;
  }

  async function sendTurn(event, { onEvent, signal, isDemo }) {
    let terminalEvent;
    await runTurn(event, {
      sources: {
        salesSource: isDemo ? getDemoSalesSource(event) : undefined,
        draftCatalog: await vocabulary.getCatalog(),
      },
      signal,
      emitEvent(serverEvent) {
        if (isTerminalEvent(serverEvent)) terminalEvent = serverEvent;
        else onEvent(serverEvent);
      },
    });
    return terminalEvent;
  }

  return { sendTurn };
}
