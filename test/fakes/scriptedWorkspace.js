import { once } from 'node:events';
import express from 'express';
import { WebSocketServer } from 'ws';

const createEchoReply = ({ text }) => [
  { type: 'assistant_delta', text: 'echo: ' },
  {
    type: 'assistant_done',
    outcome: 'answered',
    text: `echo: ${text}`,
    speechText: text,
    interpretation: null,
    attachments: [],
    context: { question: text },
  },
];

/**
 * A local workspace whose socket answers each `user_text` with the events of `server.createReply(event)`.
 * `refreshStatus` scripts the refresh route, and `sessionToken` is the only token that it accepts.
 */
export async function startScriptedWorkspace() {
  const server = {
    events: [],
    createReply: createEchoReply,
    createAudioReply: () => [],
    refreshStatus: 200,
    refreshCount: 0,
    sessionToken: null,
    isReachable: true,
    modelHosts: [],
  };
  let tokenCount = 0;
  const isAuthorized = (request) => request.headers.authorization === `Bearer ${server.sessionToken}`;
  const sendError = (response, status) =>
    response.status(status).json({ error: { code: 'SCRIPTED', message: `status ${status}` } });
  server.getProfile = () => ({
    id: 'workspace-1',
    name: 'Scripted Trading',
    currency: 'EUR',
    branding: { brandPrimary: '#AA3355', brandLogoUrl: null },
    member: { id: 'member-1', name: 'Robin Falk' },
    capabilities: { languageModel: false, transcription: false, modelHosts: server.modelHosts },
  });

  function sendSession(response) {
    tokenCount += 1;
    server.sessionToken = `session-${tokenCount}`;
    const expiresAt = new Date(Date.now() + 3_600_000).toISOString();
    response.json({
      ...server.getProfile(),
      sessionToken: server.sessionToken,
      refreshToken: `refresh-${tokenCount}`,
      expiresAt,
    });
  }

  const httpServer = express()
    .post('/api/v1/session/exchange', (_request, response) => sendSession(response))
    .post('/api/v1/session/refresh', (_request, response) => {
      server.refreshCount += 1;
      return server.refreshStatus === 200 ? sendSession(response) : sendError(response, server.refreshStatus);
    })
    .use((request, response, next) => (isAuthorized(request) ? next() : sendError(response, 401)))
    .get('/api/v1/vocabulary', (_request, response) =>
      response.json({ customers: [{ name: 'Falkenried Werkzeuge GmbH', cities: [] }], products: [] }),
    )
    .use((_request, response) => response.json({ items: [], nextCursor: null }))
    .listen(0, '127.0.0.1');
  const socketServer = new WebSocketServer({ server: httpServer, verifyClient: () => server.isReachable });
  socketServer.on('connection', (socket, request) => {
    if (!isAuthorized(request)) return socket.close(4401);
    return socket.on('message', (data) => {
      const event = JSON.parse(data);
      if (event.type === 'ping') return socket.send('{"type":"pong"}');
      server.events.push(event);
      const replies =
        { user_text: server.createReply, audio_chunk: server.createAudioReply }[event.type]?.(event) ?? [];
      return replies.forEach((reply) => socket.send(JSON.stringify({ ...reply, replyTo: event.id })));
    });
  });
  await once(httpServer, 'listening');

  return Object.assign(server, {
    link: { apiBase: `http://127.0.0.1:${httpServer.address().port}/api/v1`, code: 'code' },
    pushEvent: (event) =>
      socketServer.clients.forEach((socket) => socket.send(JSON.stringify({ ...event, replyTo: null }))),
    dropConnections() {
      server.isReachable = false;
      socketServer.clients.forEach((socket) => socket.terminate());
    },
    expireSession() {
      server.sessionToken = 'expired';
      socketServer.clients.forEach((socket) => socket.close(4401));
    },
    stop() {
      server.dropConnections();
      httpServer.closeAllConnections();
      httpServer.close();
    },
  });
}
