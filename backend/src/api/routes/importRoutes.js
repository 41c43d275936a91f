import { importOptionsSchema, importUploadQuerySchema, languageSchema, parseInput } from '@roadlark/protocol';
import { parseUuid } from '../../core/errors.js';
import {
  getImportHistory,
  getImportStatus,
  revertImport,
  toImportResponse,
} from '../../services/imports/importHistory.js';
import { getImportTemplate } from '../../services/imports/importTemplate.js';
import { discardUpload, previewImport, startCheck, startCommit } from '../../services/imports/importWizard.js';
import { storeUpload } from '../../services/imports/uploads.js';

export function registerImportRoutes(routes, dependencies) {
  const runOperation = (operation, { auth, params, body }) =>
    operation(dependencies, auth.workspaceId, parseUuid(params.id), parseInput(importOptionsSchema, body ?? {}));

  routes.admin.get('/imports', async ({ auth }, response) => {
    response.json(await getImportHistory(dependencies, auth.workspaceId));
  });

  routes.admin.post('/imports', async (request, response) => {
    const upload = await storeUpload(dependencies, request.auth, {
      ...parseInput(importUploadQuerySchema, request.query),
      declaredBytes: Number(request.get('content-length')),
      // Destroying the request would also close the socket that has to carry a refusal.
      source: request.iterator({ destroyOnReturn: false }),
    });
    response.status(201).json(toImportResponse(upload));
  });

  routes.admin.get('/imports/template', ({ query }, response) => {
    const { fileName, content } = getImportTemplate(parseInput(languageSchema.default('en'), query.lang));
    response.attachment(fileName).send(content);
  });

  routes.admin.get('/imports/:id', async (request, response) => {
    response.json(await runOperation(getImportStatus, request));
  });

  routes.admin.post('/imports/:id/preview', async (request, response) => {
    response.json(await runOperation(previewImport, request));
  });

  routes.admin.post('/imports/:id/check', async (request, response) => {
    response.status(202).json(toImportResponse(await runOperation(startCheck, request)));
  });

  routes.admin.post('/imports/:id/commit', async (request, response) => {
    response.status(202).json(toImportResponse(await runOperation(startCommit, request)));
  });

  routes.admin.post('/imports/:id/revert', async (request, response) => {
    await runOperation(revertImport, request);
    response.sendStatus(204);
  });

  routes.admin.delete('/imports/:id', async (request, response) => {
    await runOperation(discardUpload, request);
    response.sendStatus(204);
  });
}
