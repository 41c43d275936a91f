import { createOutboundClient, openTcpConnection } from '../../backend/src/clients/outboundClient.js';

/** An address that the guard classifies as public. No socket is ever opened to it. */
export const PUBLIC_ADDRESS = '93.184.216.34';

/**
 * Returns the real outbound client on a simulated network. A host resolves to `addressesByHost[hostname]`, else to
 * `PUBLIC_ADDRESS`. Every socket goes to 127.0.0.1, on `getPort(target)`; `connections` lists the requested targets.
 */
export function createLoopbackOutboundClient({ getPort, addressesByHost = {} }) {
  const connections = [];
  const client = createOutboundClient({
    resolveHost: async (hostname) => addressesByHost[hostname] ?? [PUBLIC_ADDRESS],
    openConnection(target) {
      connections.push(target);
      return openTcpConnection({ hostname: 'localhost', port: getPort(target), addresses: ['127.0.0.1'] });
    },
  });
  return { ...client, connections };
}
