import { createWatchWorkspace, insertTestItems } from '../support/watch.js';
import { getButton } from './support/controls.js';
import { test as baseTest, expect } from './support/fixtures.js';
import {
  allowRequestedConsents,
  connectPhone,
  getLastAnswer,
  openTab,
  sendMessage,
  startDemo,
} from './support/phone.js';
import { DESKTOP_VIEWPORT, expectAccessiblePage, openWebPage } from './support/web.js';

const SITE_URL = 'http://halcott.test';
const PRICE_HEADLINE = 'Pallet wrap: €12.90, was €14.50';

const test = baseTest.extend({
  // A second tab in the phone's window would throttle the phone's animation frames.
  async desktop({ browser }, use) {
    const desktop = await browser.newPage({ viewport: DESKTOP_VIEWPORT });
    await use(desktop);
    await desktop.close();
  },
});

const getItems = (page) => page.getByTestId('watch-item');
const getWatchLink = (page) => page.getByRole('button', { name: /^(Watch|Radar)/ });

async function checkEachSource(desktop) {
  for (const source of await desktop.getByTestId('watch-source').all())
    await source.getByRole('button', { name: 'Check now' }).click();
}

async function openWatch(page) {
  await openTab(page, /Dashboard|Übersicht/);
  await getWatchLink(page).click();
}

test('acceptance 08: Watch is locked in demo mode and offers to connect', async ({ page }) => {
  await startDemo(page);
  await openWatch(page);
  await expect(page.getByTestId('watch-locked')).toContainText('needs a connected company');
  await getButton(page, 'Connect company').click();
  await expect(getButton(page, 'Connect with link')).toBeVisible();
});

test("a price change on a competitor's site reaches the phone as one item", async ({
  page,
  desktop,
  backend,
  site,
}) => {
  test.slow();
  const workspace = await createWatchWorkspace(backend);
  await startDemo(page);
  await connectPhone(page, backend, workspace.admin);
  await openTab(page, 'Dashboard');

  await openWebPage(desktop, backend, workspace.admin, '/watch');
  await getButton(desktop, 'Add competitor').click();
  await desktop.getByLabel('Name').fill('Halcott Packaging');
  await desktop.getByLabel('Website, page or feed').fill(`${SITE_URL}/edit`);
  await getButton(desktop, 'Continue').click();
  await expect(desktop.getByRole('alert')).toContainText('robots.txt does not allow');
  await desktop.getByLabel('Website, page or feed').fill(SITE_URL);
  await getButton(desktop, 'Continue').click();
  await expect(desktop.getByTestId('source-preview')).toContainText([
    'halcott.test',
    'Thirty years',
    '€14.50',
    '/news',
  ]);
  await getButton(desktop, 'Save').click();
  await expect(desktop.getByTestId('watch-source').filter({ hasText: 'Checked' })).toHaveCount(3);
  await expect(desktop.getByText('No news yet')).toBeVisible();

  await desktop.goto(`${site.origin}/edit`);
  await desktop.getByLabel('Pallet wrap').fill('12.90');
  await getButton(desktop, 'Save prices').click();
  await expect(desktop.getByRole('row', { name: 'Pallet wrap' })).toContainText('€12.90');
  await desktop.goto(`${backend.origin}/watch`);
  await expect(desktop.getByTestId('watch-source')).toHaveCount(3);
  await Promise.all([
    page.getByRole('status').filter({ hasText: PRICE_HEADLINE }).waitFor({ timeout: 60_000 }),
    checkEachSource(desktop),
  ]);

  await expect(getItems(desktop)).toContainText([PRICE_HEADLINE]);
  await workspace.waitForSources();
  await expect(getWatchLink(page)).toContainText('1');
  await getWatchLink(page).click();
  await expect(getItems(page)).toHaveCount(1);
  await expect(getItems(page)).toContainText(PRICE_HEADLINE);
  await expectAccessiblePage(page);
  await expectAccessiblePage(desktop);
  await getButton(page, 'Mark as read').click();
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(0);

  await page.reload();
  await sendMessage(page, 'Any news on Halcott?');
  await allowRequestedConsents(page);
  await expect(getLastAnswer(page)).toContainText(PRICE_HEADLINE);
  await openTab(page, 'Dashboard');
  await expect(getWatchLink(page)).toHaveText('Watch');
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('the list filters, pages, stays available offline and shows markup as text', async ({
    page,
    context,
    backend,
    site,
  }) => {
    const title = 'Neu im Sortiment: <img src=x onerror=alert(1)> **Folie**';
    const workspace = await createWatchWorkspace(backend);
    await insertTestItems(backend, workspace, (await workspace.addCompetitor({ name: 'Roth' })).id, 32);
    await workspace.addCompetitor({ urls: [`${SITE_URL}/feed.xml`, `${SITE_URL}/prices`] });
    site.publishStory({ title, ageDays: 1 });
    site.setPrices({ 'Pallet wrap': 12.9 });
    await workspace.checkSources();
    await startDemo(page);
    await connectPhone(page, backend, workspace.admin);
    await openWatch(page);

    await expect(async () => {
      await getItems(page).last().scrollIntoViewIfNeeded();
      await expect(page.getByText('Item 1', { exact: true })).toBeVisible({ timeout: 300 });
    }).toPass({ intervals: [100] });
    await getButton(page, 'Alle als gelesen markieren').click();
    await expect(page.getByRole('img', { name: 'Ungelesen' })).toHaveCount(0);

    await context.setOffline(true);
    await page.getByRole('radio', { name: 'Halcott' }).click();
    await expect(page.getByText('Sie sind offline und sehen')).toBeVisible();
    await expect(getItems(page)).toHaveCount(2);
    await expect(getItems(page)).toContainText(['Pallet wrap: €12.90 statt €14.50', title]);
  });
});
