import { RoadlarkError, errorResponseSchema } from '@roadlark/protocol';

const REQUEST_TIMEOUT_MS = 20_000;

/** A response without our error body comes from a proxy or a captive portal, so it carries no `status`. */
async function createResponseError(response) {
  const { data } = errorResponseSchema.safeParse(await response.json().catch(() => null));
  if (!data) return new RoadlarkError('OFFLINE', `status ${response.status} has no error body`);
  const { code, message, details } = data.error;
  return Object.assign(new RoadlarkError(code, message, details), { status: response.status });
}

/**
 * Resolves with the JSON body parsed by `schema`, a Uint8Array for `responseType: 'bytes'`, or null for 204.
 * Rejects with the backend's error and its `status`, or with `OFFLINE` when the backend did not answer.
 */
export async function sendRequest(fetch, method, url, { token, body, schema, responseType } = {}) {
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      method,
      signal: abortController.signal,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
    });
    if (!response.ok) throw await createResponseError(response);
    if (response.status === 204) return null;
    if (responseType === 'bytes') return new Uint8Array(await response.arrayBuffer());
    const data = await response.json();
    return schema ? schema.parse(data) : data;
  } catch (error) {
    throw error instanceof RoadlarkError ? error : new RoadlarkError('OFFLINE', `${method} failed: ${error.name}`);
  } finally {
    clearTimeout(timer);
  }
}
