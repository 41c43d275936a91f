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

/** Creates a workspace with long names and content for every page. `site` is the fixture of that name. */
export async function seedTourWorkspace(backend, site, brandPrimary) {
  const { dependencies } = backend;
  const workspace = await createWatchWorkspace(backend);
  const { workspaceId, admin } = workspace;
  await updateBranding(dependencies, workspaceId, { name: LONG_COMPANY_NAME, brandPrimary });
  const file = createMemoryFile('erp-export.csv', generateSalesCsv('2026-09-30'));
  await importSales(dependencies, workspaceId, { file, options: {} });
  const salesScope = { type: 'region', values: ['North', 'West'] };
  await pairTestPhone(backend, await createTestMember(backend, workspace, { name: LONG_PERSON_NAME, salesScope }));
  await fileRecord(dependencies, admin, buildReport());
  await fileRecord(dependencies, admin, buildOffer({ customer: LONG_COMPANY_NAME }));
  await workspace.addCompetitor({ urls: ['http://halcott.test/feed.xml', 'http://halcott.test/prices'] });
  publishSampleChanges(site);
  await workspace.checkSources();
  return workspace;
}
