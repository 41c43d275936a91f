import { updateBranding } from '../../../backend/src/services/brandingService.js';
import { createMemoryFile } from '../../../backend/src/services/imports/importFiles.js';
import { importSales } from '../../../backend/src/services/imports/importSales.js';
import { fileRecord } from '../../../backend/src/services/records/recordFiling.js';
import { generateSalesCsv } from '../../../dev/server/sampleSales.js';
import { publishSampleChanges } from '../../../dev/server/seedWatch.js';
import { createTestMember, pairTestPhone } from '../../support/accounts.js';
import { buildOffer, buildReport } from '../../support/records.js';
import { createWatchWorkspace } from '../../support/watch.js';
import { LONG_COMPANY_NAME, LONG_PERSON_NAME } from './tourTexts.js';

const DAY_MS = 86_400_000;

/** Creates a workspace with a long name, the colour `brandPrimary` and sales until the end of 2026. */
export async function createTourWorkspace(backend, brandPrimary) {
  const { dependencies } = backend;
  const workspace = await createWatchWorkspace(backend);
  await updateBranding(dependencies, workspace.workspaceId, { name: LONG_COMPANY_NAME, brandPrimary });
  const file = createMemoryFile('erp-export.csv', generateSalesCsv('2026-12-31'));
  await importSales(dependencies, workspace.workspaceId, { file, options: {} });
  return workspace;
}

/** Files a report and an offer as the admin and returns the offer. */
export async function seedRecords({ dependencies }, { admin }) {
  const offer = buildOffer({ customer: LONG_COMPANY_NAME });
  await fileRecord(dependencies, admin, buildReport());
  await fileRecord(dependencies, admin, offer);
  return offer;
}

/** Adds two competitors and the news of one. */
export async function seedWatchItems({ backend, site, workspace }) {
  await workspace.addCompetitor({ name: 'Rothenburger Kartonagenwerke' });
  await workspace.addCompetitor({ urls: ['http://halcott.test/feed.xml', 'http://halcott.test/prices'] });
  // The site dates its stories by the system clock, and Watch ignores those that are old by the backend's clock.
  const ageDays = (Date.now() - backend.dependencies.clock.now().getTime()) / DAY_MS + 1;
  publishSampleChanges({ ...site, publishStory: (story) => site.publishStory({ ...story, ageDays }) });
  await workspace.checkSources();
}

/** Returns a new rep with a long name and a connected phone. */
export async function seedRep(backend, workspace) {
  const salesScope = { type: 'region', values: ['North', 'West'] };
  const rep = await createTestMember(backend, workspace, { name: LONG_PERSON_NAME, salesScope });
  await pairTestPhone(backend, rep);
  return rep;
}
