import { assertFound } from '../../core/errors.js';
import {
  deleteImport,
  getChunk,
  insertChunk,
  insertImport,
  updateImport,
} from '../../repositories/importRepository.js';
import { createImportError } from './importErrors.js';
import { readSlices } from './importFiles.js';
import { assertFileSize } from './openSalesFile.js';

const CHUNK_BYTES = 1024 * 1024;

async function* mergeChunks(source) {
  let parts = [];
  let byteCount = 0;
  for await (const part of source) {
    parts.push(part);
    byteCount += part.length;
    if (byteCount < CHUNK_BYTES) continue;
    yield Buffer.concat(parts);
    parts = [];
    byteCount = 0;
  }
  if (byteCount > 0) yield Buffer.concat(parts);
}

/** Stores the bytes of the async iterable `source` as a new import with status `uploaded`, and returns its row. */
export async function storeUpload({ database }, { workspaceId, memberId }, { fileName, declaredBytes, source }) {
  assertFileSize({ fileName, sizeBytes: declaredBytes });
  // A transaction per chunk keeps a slow upload from holding a pooled connection.
  const runQuery = (query, ...args) =>
    database.withWorkspace(workspaceId, (transaction) => query(transaction, ...args));
  const { id } = await runQuery(insertImport, { memberId, fileName, status: 'uploading' });
  const uploadFilter = { id, statuses: ['uploading'] };
  let sizeBytes = 0;
  try {
    for await (const content of mergeChunks(source)) {
      assertFileSize({ fileName, sizeBytes: sizeBytes + content.length });
      await runQuery(insertChunk, { importId: id, byteOffset: sizeBytes, content });
      sizeBytes += content.length;
    }
    if (sizeBytes === 0) throw createImportError('noRows');
    return await runQuery(updateImport, uploadFilter, { status: 'uploaded', sizeBytes });
  } catch (error) {
    await runQuery(deleteImport, uploadFilter);
    throw error;
  }
}

/** Returns the `file` argument of `importSales` for a stored upload. */
export function openUploadedFile({ database }, { id, workspaceId, fileName, sizeBytes }) {
  async function* readChunks() {
    for (let byteOffset = 0; byteOffset < sizeBytes;) {
      const chunkKey = { importId: id, byteOffset };
      const content = await database.withWorkspace(workspaceId, (transaction) => getChunk(transaction, chunkKey));
      yield* readSlices(assertFound(content, 'upload'));
      byteOffset += content.length;
    }
  }
  return { fileName, sizeBytes, readChunks };
}
