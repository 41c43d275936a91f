import { pipeline } from 'node:stream/promises';
import { parseInput, recordExportQuerySchema, recordListQuerySchema } from '@roadlark/protocol';
import { parseUuid } from '../../core/errors.js';
import { exportRecords, requireRecord, searchRecords } from '../../services/records/recordQueries.js';
import { sendOfferDocument } from '../sendOfferDocument.js';

export function registerWebRecordRoutes(routes, dependencies) {
  routes.member.get('/records', async (request, response) => {
    response.json(await searchRecords(dependencies, request.auth, parseInput(recordListQuerySchema, request.query)));
  });

  routes.member.get('/records/export', async (request, response) => {
    const csvChunks = exportRecords(dependencies, request.auth, parseInput(recordExportQuerySchema, request.query));
    await pipeline(csvChunks, response.attachment('roadlark-records.csv'));
  });

  routes.member.get('/records/:remoteId', async (request, response) => {
    response.json(await requireRecord(dependencies, request.auth, { remoteId: parseUuid(request.params.remoteId) }));
  });

  routes.member.get('/records/:remoteId/pdf', (request, response) =>
    sendOfferDocument(dependencies, request, response, { remoteId: parseUuid(request.params.remoteId) }),
  );
}
