import OpenAI from 'openai';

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
