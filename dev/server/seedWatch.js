import { setTimeout as delay } from 'node:timers/promises';
import {
  addCompetitor,
  listCompetitorsWithSources,
  requestCheck,
} from '../../backend/src/services/watch/competitorService.js';
import { COMPETITOR_NAME } from './competitorSite/pages.js';

const CHECK_TIMEOUT_MS = 30_000;
const STORIES = [
  {
    title: 'Halcott acquires Brennfeld Kartonagen',
    text: 'The family business from Kassel brings 85 employees and two corrugators to the group.',
    ageDays: 9,
  },
  { title: 'Our team at the city run', text: 'Eleven colleagues reached the finish in the rain.', ageDays: 6 },
  {
    title: 'Halcott opens a warehouse in Leipzig',
    text: 'Customers in Saxony and Thuringia now receive orders placed by 4 pm on the next morning.',
    ageDays: 4,
  },
  {
    title: 'Halcott launches LoopWrap stretch film',
    text: 'LoopWrap contains 60% recycled material and fits all common wrapping machines. Samples are free.',
    ageDays: 1,
  },
];

/** Returns the workspace's sources once none of them has a check queued or running. */
export async function waitForChecks(dependencies, workspaceId) {
  for (const startMs = Date.now(); Date.now() - startMs < CHECK_TIMEOUT_MS; await delay(10)) {
    const sources = (await listCompetitorsWithSources(dependencies, workspaceId)).flatMap(
      (competitor) => competitor.sources,
    );
    if (!sources.some(({ isChecking }) => isChecking)) return sources;
  }
  throw new Error(`checks of workspace ${workspaceId} did not finish within ${CHECK_TIMEOUT_MS} ms`);
}

export function publishSampleChanges(site) {
  site.setPrices({ 'Pallet wrap': 12.9 });
  STORIES.forEach(site.publishStory);
}

/** Lets the agent read `site` before and after the sample changes, so that every item is one that it found. */
export async function seedWatch(dependencies, workspaceId, site) {
  const urls = ['/feed.xml', '/news', '/prices'].map((path) => site.origin + path);
  await addCompetitor(dependencies, workspaceId, { name: COMPETITOR_NAME, keywords: ['recycled', 'Hamburg'], urls });
  const sources = await waitForChecks(dependencies, workspaceId);
  publishSampleChanges(site);
  for (const { id } of sources) {
    await requestCheck(dependencies, workspaceId, id);
    await waitForChecks(dependencies, workspaceId);
  }
}
