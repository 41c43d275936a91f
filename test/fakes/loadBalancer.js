import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** Forwards each TCP connection on loopback `port` to the next of `targetPorts`, without health checks. */
export async function startLoadBalancer(port, targetPorts) {
  let connectionCount = 0;
  const server = createServer({ noDelay: true }, (socket) => {
    connectionCount += 1;
    const target = { host: '127.0.0.1', port: targetPorts[connectionCount % targetPorts.length], noDelay: true };
    pipeline(socket, connect(target), socket, () => socket.destroy());
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return { close: () => server.close() };
}
