import { LIMITS, brandingUpdateSchema, parseInput } from '@roadlark/protocol';
import { parseUuid } from '../../core/errors.js';
import { getLogoByHash, removeLogo, saveLogo, updateBranding } from '../../services/brandingService.js';
import { createBinaryParser } from '../bodyParsers.js';

const readLogoBody = createBinaryParser(LIMITS.logoBytes);

export function registerBrandingRoutes(routes, dependencies) {
  routes.admin.put('/branding', async ({ auth, body }, response) => {
    await updateBranding(dependencies, auth.workspaceId, parseInput(brandingUpdateSchema, body));
    response.sendStatus(204);
  });

  routes.admin.put('/branding/logo', readLogoBody, async ({ auth, body }, response) => {
    await saveLogo(dependencies, auth.workspaceId, Buffer.isBuffer(body) ? body : Buffer.alloc(0));
    response.sendStatus(204);
  });

  routes.admin.delete('/branding/logo', async ({ auth }, response) => {
    await removeLogo(dependencies, auth.workspaceId);
    response.sendStatus(204);
  });

  routes.anonymous.get('/logos/:workspaceId/:hash', async ({ params }, response) => {
    const { content, contentType } = await getLogoByHash(dependencies, parseUuid(params.workspaceId), params.hash);
    response
      .set({ 'Cache-Control': 'private, max-age=31536000, immutable', 'Cross-Origin-Resource-Policy': 'cross-origin' })
      .type(contentType)
      .send(content);
  });
}
