import { once } from 'node:events';
import express from 'express';

export async function serveDirectory(directory) {
  const server = express().use(express.static(directory)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}
