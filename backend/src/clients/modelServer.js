import OpenAI from 'openai';
import { getCauseCode, isTlsError } from '../core/errors.js';

const PROBE_TIMEOUT_MS = 5000;
const STATUSES_BY_HTTP_STATUS = { 401: 'unauthorized', 403: 'unauthorized', 503: 'loading' };

/** Returns an SDK client for the operator's OpenAI-compatible server. It never retries or follows a redirect. */
export function createModelServerSdk({ baseUrl, apiKey }) {
  // Without a baseURL the SDK sends requests to its vendor's hosted API.
  if (!baseUrl?.trim()) throw new TypeError(`baseUrl must be the model server's address; received "${baseUrl}"`);
  return new OpenAI({
    baseURL: baseUrl,
    apiKey: apiKey || 'none',
    adminAPIKey: null,
    organization: null,
    project: null,
    maxRetries: 0,
    logLevel: 'off',
    fetchOptions: { redirect: 'error' },
  });
}

/** Names a failed request for the log. Server and parser messages can quote the prompt, so they are left out. */
export function describeRequestFailure(error) {
  if (error.status) return `HTTP ${error.status}`;
  return (error instanceof OpenAI.APIConnectionError && getCauseCode(error)) || error.constructor.name;
}

/**
 * Reads the state of a model server as `available`, `loading`, `unauthorized`, `modelMissing`, `invalidReply`,
 * `tlsFailed` or `unreachable`. It sends no prompt, so it loads no model.
 */
export async function probeModelServer({ baseUrl, model, apiKey }, { timeoutMs = PROBE_TIMEOUT_MS } = {}) {
  const sdk = createModelServerSdk({ baseUrl, apiKey });
  const options = { signal: AbortSignal.timeout(timeoutMs) };
  try {
    const modelList = await sdk.get('/models', options).catch(async (error) => {
      if (error.status !== 404) throw error;
      // whisper.cpp has no model list, and Ollama has no health route.
      await sdk.get(`${baseUrl.replace(/(\/v1)?\/?$/, '')}/health`, options).asResponse();
      return null;
    });
    if (modelList === null) return 'available';
    if (!Array.isArray(modelList?.data)) return modelList?.data === null ? 'modelMissing' : 'invalidReply';
    // llama.cpp serves its one model under any name.
    const isServed = ({ id, owned_by: owner }) => [model, `${model}:latest`].includes(id) || owner === 'llamacpp';
    return modelList.data.some(isServed) ? 'available' : 'modelMissing';
  } catch (error) {
    if (!error.status) return isTlsError(error) ? 'tlsFailed' : 'unreachable';
    return STATUSES_BY_HTTP_STATUS[error.status] ?? 'invalidReply';
  }
}
