import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { RoadlarkError } from '@roadlark/protocol';

const SLICE_BYTES = 64 * 1024;
const DISK_READ_BYTES = 1024 * 1024;

/** Yields `bytes` in slices and lets the event loop run between them, so that parsing delays no question. */
export async function* readSlices(bytes) {
  for (let offset = 0; offset < bytes.length; offset += SLICE_BYTES) {
    await setImmediate();
    yield bytes.subarray(offset, offset + SLICE_BYTES);
  }
}

async function* readDiskSlices(filePath) {
  for await (const bytes of createReadStream(filePath, { highWaterMark: DISK_READ_BYTES })) yield* readSlices(bytes);
}

/** Returns the `file` argument of `importSales` for a string or buffer. */
export function createMemoryFile(fileName, content) {
  const bytes = Buffer.from(content);
  return { fileName, sizeBytes: bytes.length, readChunks: () => readSlices(bytes) };
}

/** Returns the `file` argument of `importSales` for a path. A pipe is refused, since a file is read more than once. */
export async function openDiskFile(filePath) {
  const stats = await stat(filePath);
  if (!stats.isFile())
    throw new RoadlarkError('VALIDATION_FAILED', `FILE must be a regular file; received ${filePath}`);
  return { fileName: basename(filePath), sizeBytes: stats.size, readChunks: () => readDiskSlices(filePath) };
}
