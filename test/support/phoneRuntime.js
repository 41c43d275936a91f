import { onTestFinished } from 'vitest';
import { migrationScripts } from '../../mobile/src/db/migrationScripts.js';
import { createRuntime } from '../../mobile/src/runtime/createRuntime.js';
import { createFakePhoneServices } from '../fakes/phoneServices.js';

/** Starts the phone app without its screens. A background error fails the test, unless the test takes it from `errors`. */
export async function startTestRuntime(services = createFakePhoneServices()) {
  const errors = [];
  const runtime = await createRuntime({
    services,
    migrationScripts,
    onError: (error) => errors.push(error),
    onRestart() {},
  });
  onTestFinished(async () => {
    await runtime.stop();
    if (errors.length > 0) throw errors[0];
  });
  return Object.assign(runtime, { errors });
}
