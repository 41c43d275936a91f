import { idSchema, parseInput, recordUploadSchema } from '@roadlark/protocol';
import { deleteRecord, fileRecord } from '../../services/records/recordFiling.js';
import { listOwnRecords } from '../../services/records/recordQueries.js';
import { sendOfferDocument } from '../sendOfferDocument.js';

export function registerRecordRoutes(routes, dependencies) {
  routes.phone.post('/records', async (request, response) => {
    const upload = parseInput(recordUploadSchema, request.body);
    response.json({ remoteId: await fileRecord(dependencies, request.auth, upload) });
  });

  routes.phone.get('/records', async (request, response) => {
    const cursor = request.query.cursor ? parseInput(idSchema, request.query.cursor) : null;
    response.json(await listOwnRecords(dependencies, request.auth, cursor));
  });

  routes.phone.delete('/records/:id', async (request, response) => {
    await deleteRecord(dependencies, request.auth, parseInput(idSchema, request.params.id));
    response.status(204).end();
  });

  routes.phone.get('/records/:id/pdf', (request, response) => {
    const filter = { id: parseInput(idSchema, request.params.id), memberId: request.auth.memberId };
    return sendOfferDocument(dependencies, request, response, filter);
  });
}
