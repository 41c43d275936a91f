import { idSchema, parseInput, recordUploadSchema } from '@roadlark/protocol';
import { deleteRecord, fileRecord } from '../../services/records/recordFiling.js';
import { listDeletedRecords, listOwnRecords } from '../../services/records/recordQueries.js';
import { sendOfferDocument } from '../sendOfferDocument.js';

const parseCursor = ({ query }) => (query.cursor ? parseInput(idSchema, query.cursor) : null);

export function registerRecordRoutes(routes, dependencies) {
  routes.phone.post('/records', async (request, response) => {
    const upload = parseInput(recordUploadSchema, request.body);
    response.json({ remoteId: await fileRecord(dependencies, request.auth, upload) });
  });

  routes.phone.get('/records', async (request, response) => {
    response.json(await listOwnRecords(dependencies, request.auth, parseCursor(request)));
  });

  routes.phone.get('/records/deleted', async (request, response) => {
    response.json(await listDeletedRecords(dependencies, request.auth, parseCursor(request)));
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
