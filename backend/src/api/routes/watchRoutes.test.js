import { watchPageSchema } from '@roadlark/protocol';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestMember, pairTestPhone } from '../../../../test/support/accounts.js';
import { startTestBackend } from '../../../../test/support/backend.js';
import {
  buildFeed,
  buildPage,
  buildPriceList,
  createWatchWorkspace,
  insertTestItems,
  startScriptedSites,
} from '../../../../test/support/watch.js';
import { purgeExpiredItems } from '../../services/watch/itemService.js';

let sites, backend, workspace, competitor, phone;

const getPage = async ({ api }, query = {}) =>
  watchPageSchema.parse((await api.get('/watch').query(query).expect(200)).body);
const getErrorCode = async (request) => (await request).body.error?.code;

beforeAll(async () => {
  sites = await startScriptedSites();
  backend = await startTestBackend({
    clients: { outbound: sites.outbound },
    env: { OUTBOUND_ALLOWED_HOSTS: 'intranet.test' },
  });
});

beforeEach(async () => {
  workspace = await createWatchWorkspace(backend);
  competitor = await workspace.addCompetitor();
  await insertTestItems(backend, workspace, competitor.id, 65);
  phone = await pairTestPhone(backend, workspace.admin);
});

afterAll(async () => {
  await backend.stop();
  await sites.close();
});

describe('items', () => {
  it('are paged newest first and filtered by competitor', async () => {
    await insertTestItems(backend, workspace, (await workspace.addCompetitor({ name: 'Roth' })).id, 1);
    const items = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await getPage(phone, { cursor });
      items.push(...page.items.filter((item) => item.competitor === 'Halcott'));
      cursor = page.nextCursor;
    }
    expect(items.map(({ headline }) => headline)).toEqual(
      Array.from({ length: 65 }, (_, index) => `Item ${65 - index}`),
    );
    expect((await getPage(phone, { competitorId: competitor.id })).items).toEqual(items.slice(0, 30));
    await phone.api.get('/watch?cursor=next').expect(400);
  });

  it('are read per member', async () => {
    const otherPhone = await pairTestPhone(backend, await createTestMember(backend, workspace));
    const [{ id }] = (await getPage(phone)).items;
    await Promise.all([1, 2].map(() => phone.api.post(`/watch/${id}/read`).expect(204)));
    const getReadState = async (device) =>
      getPage(device).then(({ items, unreadCount }) => [items[0].read, items[1].read, unreadCount]);
    expect(await getReadState(otherPhone)).toEqual([false, false, 65]);
    await otherPhone.api.post('/watch/read').expect(204);
    expect(await getReadState(otherPhone)).toEqual([true, true, 0]);
    expect(await getReadState(phone)).toEqual([true, false, 64]);
  });

  it('are deleted with their competitor, which another workspace cannot reach', async () => {
    const { web, listHeadlines } = await createWatchWorkspace(backend);
    const path = `/competitors/${competitor.id}`;
    await web.put(path).send({ name: 'Other' }).expect(404);
    await web
      .post(`${path}/sources`)
      .send({ urls: ['http://halcott.test/'] })
      .expect(404);
    await web.delete(path).expect(204);
    expect([await listHeadlines(), (await getPage(phone)).unreadCount]).toEqual([[], 65]);
    await workspace.web.delete(path).expect(204);
    expect(await getPage(phone)).toEqual({ items: [], nextCursor: null, unreadCount: 0, competitors: [] });
  });

  it.each([
    [360, 65],
    [366, 0],
  ])('after %i days number %i', async (dayCount, expectedCount) => {
    await purgeExpiredItems({
      ...backend.dependencies,
      clock: { now: () => new Date(Date.now() + dayCount * 24 * 3600_000) },
    });
    expect((await getPage(phone)).unreadCount).toBe(expectedCount);
  });
});

describe('competitors', () => {
  it('previews a site with its feed and price list, without a link that fails', async () => {
    const links =
      '<link rel="alternate" type="application/rss+xml" href="/comments/feed"><link rel="alternate" type="application/rss+xml" href="/feed"><nav><a href="preise">Preisliste</a><a href="/gone">Presse</a></nav>';
    sites.responses.set('http://halcott.test/', buildPage(`${links}<h1>Willkommen</h1>`));
    sites.responses.set('http://halcott.test/feed', buildFeed([{ title: 'Sommerfest' }]));
    sites.responses.set('http://halcott.test/preise', buildPriceList('€14.50'));
    const { body } = await workspace.web.post('/watch/preview').send({ url: ' http://halcott.test/ ' }).expect(200);
    expect(body.items).toMatchObject([
      { url: 'http://halcott.test/', samples: [{ text: 'Willkommen' }] },
      { url: 'http://halcott.test/feed', outline: { kind: 'feed', entryCount: 1 }, samples: [{ text: 'Sommerfest' }] },
      {
        url: 'http://halcott.test/preise',
        samples: [{ text: 'Pallet wrap', price: '€14.50' }, { text: 'Paper tape' }],
      },
    ]);
  });

  it('refuses an internal host even if webhooks may reach it', async () => {
    const url = 'http://intranet.test/';
    expect(await getErrorCode(workspace.web.post('/watch/preview').send({ url }))).toBe('OUTBOUND_ADDRESS_BLOCKED');
    expect(await getErrorCode(workspace.web.post('/competitors').send({ name: 'Roth', urls: [url] }))).toBe(
      'OUTBOUND_ADDRESS_BLOCKED',
    );
    expect(sites.outbound.connections.map(({ hostname }) => hostname)).not.toContain('intranet.test');
  });

  it.each([
    [{ name: ' HALCOTT ' }, 'WATCH_NAME_TAKEN'],
    [{ name: 'Ro\0th' }, 'VALIDATION_FAILED'],
    [{ name: 'Roth', urls: ['ftp://roth.test/'] }, 'VALIDATION_FAILED'],
    [
      { name: 'Roth', urls: Array.from({ length: 11 }, (_, index) => `http://roth.test/${index}`) },
      'VALIDATION_FAILED',
    ],
  ])('refuses invalid input, case %#', async (fields, expectedCode) => {
    expect(await getErrorCode(workspace.web.post('/competitors').send(fields))).toBe(expectedCode);
  });

  it('stores one source for two spellings of an address', async () => {
    for (const url of ['http://Halcott.test', 'http://halcott.test/#top']) {
      await workspace.web
        .post(`/competitors/${competitor.id}/sources`)
        .send({ urls: [url] })
        .expect(204);
    }
    expect(await workspace.waitForSources()).toMatchObject([{ url: 'http://halcott.test/' }]);
  });
});
