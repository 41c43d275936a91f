import WebSocket from 'ws';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { createPairingCode } from '../../backend/src/services/pairingService.js';
import { readStoredValue } from '../../mobile/src/db/repositories/storedValueRepository.js';
import { ALL_COMPETITORS, EMPTY_WATCH_STATE, selectWatchList } from '../../mobile/src/domain/watchState.js';
import { createFakePhoneServices } from '../fakes/phoneServices.js';
import { startTestBackend } from '../support/backend.js';
import { startTestRuntime } from '../support/phoneRuntime.js';
import { buildPriceList, createWatchWorkspace, insertTestItems, startScriptedSites } from '../support/watch.js';

const PRICE_URL = 'http://halcott.test/prices';
const EXPECTED_ALERTS = [[{ headline: 'Pallet wrap: €12.90, was €14.50' }]];

let sites, backend, workspace, competitor, runtime, alerts, isReachable;

const pollValue = (getValue) => expect.poll(getValue, { timeout: 15_000 });
const listItems = (listKey = ALL_COMPETITORS) => selectWatchList(runtime.watch.getState(), listKey)?.items;
const getUnreadCount = () => runtime.watch.getState().unreadCount;

function createSocket(url, token) {
  const socket = new WebSocket(url, { headers: { authorization: `Bearer ${token}` } });
  if (!isReachable) socket.on('error', () => {}).terminate();
  return socket;
}

async function startPhone(services) {
  runtime = await startTestRuntime(services);
  alerts = [];
  runtime.watch.subscribeToAlerts((items) => alerts.push(items));
}

function changePrice() {
  sites.responses.set(PRICE_URL, buildPriceList('€12.90'));
  return workspace.checkSources();
}

beforeAll(async () => {
  sites = await startScriptedSites();
  backend = await startTestBackend({ clients: { outbound: sites.outbound } });
});

beforeEach(async () => {
  isReachable = true;
  sites.responses.set(PRICE_URL, buildPriceList('€14.50'));
  workspace = await createWatchWorkspace(backend);
  competitor = await workspace.addCompetitor({ urls: [PRICE_URL] });
  await insertTestItems(backend, workspace, competitor.id, 40);
  const sendRequest = (url, options) =>
    isReachable ? fetch(url, options) : Promise.reject(new TypeError('fetch failed'));
  await startPhone(createFakePhoneServices({ fetch: sendRequest, createSocket }));
  await runtime.session.connect(await createPairingCode(backend.dependencies, workspace.admin));
  await pollValue(getUnreadCount).toBe(40);
});

afterAll(async () => {
  await backend.stop();
  await sites.close();
});

it('raises one alert for a pushed item and keeps the loaded pages', async () => {
  await Promise.all([runtime.watch.loadNextPage(), runtime.watch.loadNextPage()]);
  expect(listItems()).toHaveLength(40);
  await changePrice();
  await pollValue(getUnreadCount).toBe(41);
  expect(listItems()).toHaveLength(41);
  expect(alerts).toMatchObject(EXPECTED_ALERTS);
});

it('works from its cache after an offline start, then sends the reads and announces what it missed', async () => {
  await runtime.stop();
  isReachable = false;
  await changePrice();
  await startPhone(runtime.services);
  await expect(runtime.watch.refreshList()).rejects.toMatchObject({ code: 'OFFLINE' });
  expect(listItems(competitor.id)).toHaveLength(30);
  await runtime.watch.markRead(listItems()[0].id);
  expect(getUnreadCount()).toBe(39);

  await runtime.stop();
  isReachable = true;
  await startPhone(runtime.services);
  await pollValue(() => alerts).toMatchObject(EXPECTED_ALERTS);
  expect(
    listItems()
      .slice(0, 3)
      .map(({ read }) => read),
  ).toEqual([false, true, false]);
  expect(runtime.watch.getState()).toMatchObject({ unreadCount: 40, pendingReadIds: [] });
});

it('removes the cache on disconnect', async () => {
  await runtime.session.disconnect();
  expect(runtime.watch.getState()).toEqual(EMPTY_WATCH_STATE);
  expect(await readStoredValue(runtime.database, 'watch')).toBeNull();
});
