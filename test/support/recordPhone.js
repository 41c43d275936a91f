import { createPairingCode } from '../../backend/src/services/pairingService.js';
import { createFakePhoneServices } from '../fakes/phoneServices.js';
import { startTestRuntime } from './phoneRuntime.js';

export const dropRequest = () => Promise.reject(new TypeError('request dropped'));

export async function dropResponse(sendRequest) {
  await (await sendRequest()).arrayBuffer();
  throw new TypeError('response dropped');
}

export const createErrorResponse = (status, code, details) =>
  Response.json({ error: { code, message: code, details } }, { status });

export async function connectRuntime(runtime, backend, member) {
  await runtime.session.connect(await createPairingCode(backend.dependencies, member));
  await runtime.recordSync.requestSync();
}

/**
 * Starts a phone whose HTTP requests pass through `services.interceptRequest(sendRequest, { url, method, body })`
 * while that is set. Without `member` it stays in demo mode.
 */
export async function startRecordPhone(backend, member, serviceOverrides) {
  const services = createFakePhoneServices({
    ...serviceOverrides,
    async fetch(url, options) {
      const sendRequest = () => fetch(url, options);
      return services.interceptRequest?.(sendRequest, { url, ...options }) ?? sendRequest();
    },
  });
  const runtime = await startTestRuntime(services);
  if (member) await connectRuntime(runtime, backend, member);
  return runtime;
}
