import { once } from 'node:events';
import { request } from 'node:http';
import { isIP } from 'node:net';
import { pipeline } from 'node:stream';
import { connect as connectTls } from 'node:tls';
import { createBrotliDecompress, createUnzip } from 'node:zlib';
import { RoadlarkError } from '@roadlark/protocol';

const BODYLESS_STATUSES = [204, 304];
const DECOMPRESSOR_FACTORIES = new Map([
  ['gzip', createUnzip],
  ['deflate', createUnzip],
  ['br', createBrotliDecompress],
]);

export const ACCEPTED_ENCODINGS = [...DECOMPRESSOR_FACTORIES.keys()].join(', ');

/** Sends one request over the connecting `socket`, in TLS for an HTTPS `url`, and resolves with the unread response. */
export async function sendOverSocket(socket, { url, hostname, method, headers, body, signal }) {
  // A socket replaces its handle for each address that it tries. TLS on a replaced handle crashes the process.
  await once(socket, 'connect', { signal });
  const servername = isIP(hostname) ? undefined : hostname;
  const createConnection = () =>
    url.protocol === 'https:' ? connectTls({ socket, host: hostname, servername }) : socket;
  return new Promise((resolve, reject) => {
    const path = url.pathname + url.search;
    request({ createConnection, method, path, headers: { ...headers, host: url.host }, signal }, resolve)
      .on('error', reject)
      .end(body);
  });
}

/** Returns the decompressed body of `response`. Throws `OUTBOUND_BODY_TOO_LARGE` past `maxBodyBytes`. */
export async function readResponseBody(response, maxBodyBytes) {
  if (BODYLESS_STATUSES.includes(response.statusCode) || response.headers['content-length'] === '0')
    return Buffer.alloc(0);
  const createDecompressor = DECOMPRESSOR_FACTORIES.get(response.headers['content-encoding']?.toLowerCase());
  // `pipeline` forwards an error to its last stream, where the loop below receives it.
  const stream = createDecompressor ? pipeline(response, createDecompressor(), () => {}) : response;
  const chunks = [];
  let byteCount = 0;
  for await (const chunk of stream) {
    byteCount += chunk.length;
    if (byteCount > maxBodyBytes) {
      throw new RoadlarkError('OUTBOUND_BODY_TOO_LARGE', `response body exceeds ${maxBodyBytes} bytes`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
