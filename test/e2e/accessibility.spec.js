import { test as baseTest, expect } from './support/fixtures.js';
import { EMPTY_AUDIT, auditPage } from './support/pageAudit.js';
import { installTestClock } from './support/phone.js';
import { createDriver } from './tours/createDriver.js';
import { tourAssistant, tourCoaching, tourContacts, tourRecords, tourTasksAndSettings } from './tours/demoTours.js';
import { seedTourWorkspace } from './tours/seedTourWorkspace.js';
import { tourConnectedPhone, tourWebWorkspace } from './tours/workspaceTours.js';

const DARK_BRAND_COLOR = '#0A1633';
const DEMO_TOURS = {
  assistant: tourAssistant,
  record: tourRecords,
  'task and settings': tourTasksAndSettings,
  contact: tourContacts,
  coaching: tourCoaching,
};

async function expectEmptyAudit(screenName, { page, rawKeyPattern }) {
  expect.soft(await auditPage(page, rawKeyPattern), screenName).toEqual(EMPTY_AUDIT);
}

const test = baseTest.extend({
  phone: ({ page }, use) => use(createDriver(page, { app: 'mobile', lang: 'de', onScreen: expectEmptyAudit })),
  web: ({ page }, use) => use(createDriver(page, { app: 'web', lang: 'de', onScreen: expectEmptyAudit })),
  workspace: async ({ backend, site }, use) => use(await seedTourWorkspace(backend, site, DARK_BRAND_COLOR)),
});

// German has the longer texts, and the default window is the narrowest one supported.
test.use({ locale: 'de-DE' });
test.slow();

test('the audit finds an unlabelled button, a raw key and overflowing text', async ({ page, phone }) => {
  await page.setContent(`<html lang="de"><title>Audit</title><button></button><p>form.save</p>
    <p style="width: 40px; overflow: hidden">Besuchsbericht</p></html>`);
  expect(await auditPage(page, phone.rawKeyPattern)).toEqual({
    violations: [{ id: 'button-name', elements: ['<button></button>'] }],
    rawKeys: ['form.save'],
    overflowingTexts: ['Besuchsbericht'],
  });
});

for (const [featureName, runTour] of Object.entries(DEMO_TOURS)) {
  test(`the ${featureName} screens pass the audit`, async ({ page, phone }) => {
    await installTestClock(page);
    await runTour(phone);
  });
}

test('the connected, offline and expired screens pass the audit', ({ phone, backend, workspace }) =>
  tourConnectedPhone(phone, backend, workspace));

test('the web pages pass the audit', ({ web, backend, workspace }) => tourWebWorkspace(web, backend, workspace));
