import { gzipSync } from 'node:zlib';
import { LIMITS } from '@roadlark/protocol';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { enqueueDueChecks } from '../../backend/src/services/watch/checkQueue.js';
import { pairTestPhone } from '../support/accounts.js';
import { createOffsetClock, startTestBackend } from '../support/backend.js';
import { openSocketClient } from '../support/socketClient.js';
import { buildFeed, buildPage, buildPriceList, createWatchWorkspace, startScriptedSites } from '../support/watch.js';

const HOUR_MS = 3600_000;
const PRICE_HEADLINE = 'Pallet wrap: €12.90, was €14.50';
const STORY = { title: 'Halcott acquires Brennfeld', description: 'The plant in Kassel keeps its 85 employees.' };

const clock = createOffsetClock();
let sites, backend, workspace, origin;
let hostCount = 0;

const createOrigin = () => `http://site-${(hostCount += 1)}.test`;
const listRequests = (url) => sites.requests.filter((request) => request.url === url);
const getDelayHours = ({ nextCheckAt, lastCheckedAt }) => Math.round((nextCheckAt - lastCheckedAt) / HOUR_MS);

function servePath(path, response, siteOrigin = origin) {
  sites.responses.set(siteOrigin + path, response);
  return siteOrigin + path;
}

beforeAll(async () => {
  sites = await startScriptedSites();
  backend = await startTestBackend({ clock, clients: { outbound: sites.outbound } });
});

beforeEach(async () => {
  workspace = await createWatchWorkspace(backend);
  origin = createOrigin();
});

afterAll(async () => {
  await sites.close();
  await backend.stop();
});

describe('two processes', () => {
  it('check a due source once and push its item to a phone on either', async () => {
    const otherBackend = await startTestBackend({
      clock,
      clients: { outbound: sites.outbound },
      databaseUrl: backend.databaseUrl,
    });
    onTestFinished(otherBackend.stop);
    const backends = [backend, otherBackend];
    const urls = ['/prices', '/shop'].map((path) => servePath(path, buildPriceList('€14.50'), createOrigin()));
    await workspace.addCompetitor({ urls });
    for (const url of urls) sites.responses.set(url, buildPriceList('€12.90'));
    await enqueueDueChecks(backend.dependencies);
    expect(await workspace.waitForSources().then(workspace.listHeadlines)).toEqual([]);

    clock.advance(HOUR_MS);
    const clients = await Promise.all(
      backends.map(async (each) => openSocketClient(each, await pairTestPhone(each, workspace.admin))),
    );
    await Promise.all(backends.map(({ dependencies }) => enqueueDueChecks(dependencies)));
    await workspace.waitForSources();

    expect(urls.map((url) => listRequests(url).length)).toEqual([2, 2]);
    expect(await workspace.listHeadlines()).toEqual([PRICE_HEADLINE]);
    for (const client of clients) {
      await client.waitForEvent(({ type }) => type === 'watch_item');
      expect((await client.sendTurn({ text: 'Any news on Halcott?' })).at(-1).text).toContain(PRICE_HEADLINE);
      expect(client.events.filter(({ type }) => type === 'watch_item')).toMatchObject([
        { replyTo: null, item: { competitor: 'Halcott', headline: PRICE_HEADLINE, read: false } },
      ]);
    }
  });
});

describe('items', () => {
  it('reports a story in the feed and the newsroom once', async () => {
    await workspace.addCompetitor({
      urls: [servePath('/feed', buildFeed([])), servePath('/news', buildPage('<h1>News</h1>'))],
    });
    servePath('/feed', buildFeed([STORY, { title: 'Our summer party' }]));
    servePath('/news', buildPage('<h1>News</h1><h2>Acquisition of Brennfeld completed</h2>'));
    await workspace.checkSources();
    expect(await workspace.listHeadlines()).toEqual([expect.stringContaining('Brennfeld')]);
  });

  it.each([
    ['All 85 employees in Kassel stay.', 'Brennfeld goes to Halcott'],
    ['All 120 employees in Kassel stay.', STORY.title],
  ])('with the model summary "%s" stores "%s"', async (summary, expectedHeadline) => {
    const { clients } = backend.dependencies;
    clients.languageModel = { generateJson: async () => ({ headline: 'Brennfeld goes to Halcott', summary }) };
    onTestFinished(() => (clients.languageModel = null));
    await workspace.addCompetitor({ urls: [servePath('/feed', buildFeed([]))] });
    servePath('/feed', buildFeed([STORY]));
    await workspace.checkSources();
    expect(await workspace.listHeadlines()).toEqual([expectedHeadline]);
  });
});

describe('requests', () => {
  it('are conditional', async () => {
    const url = servePath('/prices', buildPriceList('€14.50'));
    await workspace.addCompetitor({ urls: [url] });
    expect(await workspace.checkSources()).toMatchObject([{ errorCode: null, outline: { priceCount: 2 } }]);
    expect(listRequests(url).map(({ response }) => response.statusCode)).toEqual([200, 304]);
  });

  it('observe robots.txt, also after a redirect', async () => {
    servePath('/robots.txt', 'User-agent: Roadlark\nDisallow: /private');
    const url = servePath('/private', buildPriceList('€14.50'));
    await workspace.addCompetitor({
      urls: [url, servePath('/moved', (_request, response) => response.redirect(url), createOrigin())],
    });
    expect((await workspace.waitForSources()).map(({ errorCode }) => errorCode)).toEqual(
      Array(2).fill('WATCH_ROBOTS_DISALLOWED'),
    );
    expect(listRequests(url)).toEqual([]);
  });

  it('back off while a source fails, which keeps its snapshot', async () => {
    await workspace.addCompetitor({ urls: [servePath('/prices', buildPriceList('€14.50'))] });
    servePath('/prices', (_request, response) => response.sendStatus(500));
    for (const expectedHours of [1, 2, 4])
      expect((await workspace.checkSources()).map(getDelayHours)).toEqual([expectedHours]);
    servePath('/prices', buildPriceList('€12.90'));
    expect((await workspace.checkSources()).map(getDelayHours)).toEqual([1]);
    expect(await workspace.listHeadlines()).toEqual([PRICE_HEADLINE]);
  });

  it('pause for the whole host until Retry-After', async () => {
    const urls = ['/a', '/b'].map((path) => servePath(path, buildPriceList('€14.50')));
    await workspace.addCompetitor({ urls });
    servePath('/a', (_request, response) => response.set('Retry-After', '18000').sendStatus(429));
    const [firstSource, secondSource] = await workspace.waitForSources();
    await workspace.web.post(`/watch/sources/${firstSource.id}/check`).expect(204);
    expect((await workspace.waitForSources()).map(getDelayHours)).toEqual([5, 5]);
    await workspace.web.post(`/watch/sources/${secondSource.id}/check`).expect(422);
    clock.advance(2 * HOUR_MS);
    await enqueueDueChecks(backend.dependencies);
    await workspace.waitForSources();
    expect(urls.map((url) => listRequests(url).length)).toEqual([2, 1]);
  });
});

describe('faulty sources', () => {
  it('each get their error and leave a healthy one working', async () => {
    const hugeBody = gzipSync(Buffer.alloc(LIMITS.fetchedBodyBytes + 1, 'a'));
    const faults = [
      ['WATCH_PAGE_MISSING', undefined],
      ['WATCH_UNREADABLE', buildFeed([STORY]).slice(0, 70)],
      ['WATCH_UNREADABLE', buildPage('<div>'.repeat(20_000))],
      ['WATCH_UNSUPPORTED_FORMAT', (_request, response) => response.type('pdf').send('%PDF-1.7')],
      ['OUTBOUND_BODY_TOO_LARGE', (_request, response) => response.set('Content-Encoding', 'gzip').send(hugeBody)],
      ['OUTBOUND_CONNECTION_FAILED', (request) => request.socket.destroy()],
      ['OUTBOUND_ADDRESS_BLOCKED', (_request, response) => response.redirect('http://intranet.test/')],
      [
        null,
        (_request, response) =>
          response
            .type('html')
            .send(Buffer.from('<title>\0</title><p class="\0">\xff\xfe\0 &#xD800; Band 2 EUR', 'latin1')),
      ],
    ];
    const urls = faults.map(([, response]) => servePath('/', response, createOrigin()));
    await workspace.addCompetitor({ urls: [...urls, servePath('/prices', buildPriceList('€14.50'))] });
    servePath('/prices', buildPriceList('€12.90'));
    const sources = await workspace.checkSources();
    expect(urls.map((url) => sources.find((source) => source.url === url).errorCode)).toEqual(
      faults.map(([code]) => code),
    );
    expect(await workspace.listHeadlines()).toEqual([PRICE_HEADLINE]);
  });

  it('on a stalled host get one request at a time and occupy no other worker', async () => {
    await workspace.addCompetitor({ urls: [servePath('/prices', buildPriceList('€14.50'))] });
    const stalledWorkspace = await createWatchWorkspace(backend);
    const stalledOrigin = createOrigin();
    const urls = Array.from({ length: 8 }, (_, index) => servePath(`/${index}`, () => {}, stalledOrigin));
    await stalledWorkspace.web.post('/competitors').send({ name: 'Roth', urls }).expect(201);
    servePath('/prices', buildPriceList('€12.90'));
    await workspace.checkSources();
    expect(await workspace.listHeadlines()).toEqual([PRICE_HEADLINE]);
    expect(urls.flatMap(listRequests).filter(({ response }) => !response.closed)).toHaveLength(1);
  });
});
