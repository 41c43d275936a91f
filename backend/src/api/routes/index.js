import { createRouteRegistry } from '../routeRegistry.js';
import { registerAccountRoutes } from './accountRoutes.js';
import { registerBrandingRoutes } from './brandingRoutes.js';
import { registerCompetitorRoutes } from './competitorRoutes.js';
import { registerDeviceRoutes } from './deviceRoutes.js';
import { registerImportRoutes } from './importRoutes.js';
import { registerMemberRoutes } from './memberRoutes.js';
import { registerModelRoutes } from './modelRoutes.js';
import { registerOverviewRoutes } from './overviewRoutes.js';
import { registerRecordRoutes } from './recordRoutes.js';
import { registerSessionRoutes } from './sessionRoutes.js';
import { registerSynonymRoutes } from './synonymRoutes.js';
import { registerVocabularyRoutes } from './vocabularyRoutes.js';
import { registerWatchRoutes } from './watchRoutes.js';
import { registerWebhookRoutes } from './webhookRoutes.js';
import { registerWebRecordRoutes } from './webRecordRoutes.js';

const ROUTE_MODULES = [
  registerAccountRoutes,
  registerBrandingRoutes,
  registerCompetitorRoutes,
  registerDeviceRoutes,
  registerImportRoutes,
  registerMemberRoutes,
  registerModelRoutes,
  registerOverviewRoutes,
  registerRecordRoutes,
  registerSessionRoutes,
  registerSynonymRoutes,
  registerVocabularyRoutes,
  registerWatchRoutes,
  registerWebhookRoutes,
  registerWebRecordRoutes,
];

/** Returns the API `router` and the `definitions` (`{ access, method, path }`) of its routes. */
export function createApiRoutes(dependencies) {
  const { router, routes, definitions } = createRouteRegistry(dependencies);
  for (const registerRoutes of ROUTE_MODULES) registerRoutes(routes, dependencies);
  return { router, definitions };
}
