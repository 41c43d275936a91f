import { once } from 'node:events';
import express from 'express';

/**
 * Starts a stand-in for a company's CRM on loopback. It keeps each POST in `requests` and answers with
 * `getStatus(event)`; a GET lists the received events. The backend reaches it with `OUTBOUND_ALLOWED_HOSTS=127.0.0.1`.
 */
export async function startWebhookReceiver({ port = 0, getStatus = () => 204 } = {}) {
  const requests = [];
  const app = express();
  app.post('/events', express.text({ type: 'application/json', limit: '2mb' }), ({ headers, body }, response) => {
    const event = JSON.parse(body);
    const status = getStatus(event);
    requests.push({ headers, body, event, status });
    response.status(status).end();
  });
  app.get('/events', (_request, response) => response.json(requests.map(({ event }) => event)));

  const server = app.listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}/events`,
    requests,
    stop: () => server.close().closeAllConnections(),
  };
}
