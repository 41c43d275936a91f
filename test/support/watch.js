import express from 'express';
import { analyzeResponse } from '../../backend/src/services/watch/changes/analyzeResponse.js';
import { waitForChecks } from '../../dev/server/seedWatch.js';
import { createLoopbackOutboundClient } from '../fakes/loopbackOutboundClient.js';
import { createTestWorkspace, signInTestMember } from './accounts.js';
import { listenOnLoopback } from './loopbackServer.js';

export const buildPage = (content) =>
  `<!doctype html><html><head><title>Halcott</title></head><body>${content}</body></html>`;

export function buildTable(headers, rows) {
  const buildRow = (cells, tagName) => `<tr>${cells.map((cell) => `<${tagName}>${cell}</${tagName}>`).join('')}</tr>`;
  return `<table>${buildRow(headers, 'th')}${rows.map((cells) => buildRow(cells, 'td')).join('')}</table>`;
}

export function buildPriceList(wrapPrice) {
  return buildPage(
    `<h1>Prices</h1>${buildTable(
      ['Product', 'Price'],
      [
        ['Pallet wrap', wrapPrice],
        ['Paper tape', '€2.45'],
      ],
    )}`,
  );
}

export function buildFeed(items) {
  const buildItem = (item) =>
    Object.entries(item)
      .map(([name, value]) => `<${name}><![CDATA[${value}]]></${name}>`)
      .join('');
  return `<rss version="2.0"><channel><title>News</title>${items.map((item) => `<item>${buildItem(item)}</item>`).join('')}</channel></rss>`;
}

/** Checks the successive `versions` (text or bytes) of one source and returns the findings of the last check. */
export function findChanges(versions, { keywords = [], contentType = 'text/html' } = {}) {
  const checkVersion = ({ snapshot }, body) =>
    analyzeResponse({
      response: { body: Buffer.from(body), contentType, url: 'https://halcott.test/news/' },
      snapshot: JSON.parse(JSON.stringify(snapshot)),
      keywords,
      nowMs: Date.parse('2027-03-17T10:00:00Z'),
    });
  return versions.reduce(checkVersion, { snapshot: null }).findings;
}

/** Serves any host name on loopback. `responses` maps a URL to a body or an Express handler. */
export async function startScriptedSites() {
  const responses = new Map();
  const requests = [];
  const server = await listenOnLoopback(
    express().use((request, response) => {
      const url = `http://${request.host}${request.url}`;
      const body = responses.get(url);
      requests.push({ url, headers: request.headers, response });
      if (typeof body === 'function') return body(request, response);
      return body ? response.send(body) : response.sendStatus(404);
    }),
  );
  const getPort = () => Number(new URL(server.origin).port);
  const outbound = createLoopbackOutboundClient({ getPort, addressesByHost: { 'intranet.test': ['127.0.0.1'] } });
  return { responses, requests, outbound, close: server.close };
}

/** Creates a workspace and returns its admin's Watch operations. Each waits for the checks that it starts. */
export async function createWatchWorkspace(backend) {
  const workspace = await createTestWorkspace(backend);
  const web = await signInTestMember(backend, workspace.admin);
  const waitForSources = () => waitForChecks(backend.dependencies, workspace.workspaceId);
  return {
    ...workspace,
    web,
    waitForSources,
    async addCompetitor(fields) {
      const { body } = await web
        .post('/competitors')
        .send({ name: 'Halcott', ...fields })
        .expect(201);
      await waitForSources();
      return body;
    },
    async checkSources() {
      for (const { id } of await waitForSources()) await web.post(`/watch/sources/${id}/check`).expect(204);
      return waitForSources();
    },
    listHeadlines: async () => (await web.get('/watch/items').expect(200)).body.items.map(({ headline }) => headline),
  };
}

/** Inserts the items "Item 1" to "Item `itemCount`", the last one newest, three to an hour. */
export function insertTestItems(backend, { workspaceId }, competitorId, itemCount) {
  const statement = `INSERT INTO watch_items
    (competitor_id, source_id, category, headline, summary, fingerprint, source_url, published_at)
    SELECT $1, $1, 'launch', 'Item ' || n, repeat('A sentence of the summary. ', 6), '{}', 'https://halcott.test/' || n,
      date_trunc('second', now()) - ($2::int - n) / 3 * interval '1 hour' FROM generate_series(1, $2::int) n`;
  return backend.dependencies.database.withWorkspace(workspaceId, ({ $client }) =>
    $client.query(statement, [competitorId, itemCount]),
  );
}
