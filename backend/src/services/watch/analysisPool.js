import { RoadlarkError } from '@roadlark/protocol';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';

const THREAD_COUNT = 2;
const TASK_TIMEOUT_MS = 30_000;
const limitConcurrency = pLimit(THREAD_COUNT);
let pool;

/**
 * Runs an export of `analyzeResponse.js` in a thread with bounded time and memory, so that no document delays the
 * API. The timeout starts when a thread is free. Any failure to parse rejects with a `WATCH_*` error.
 */
export async function runAnalysisTask({ logger }, taskName, input) {
  pool ??= new Piscina({
    filename: new URL('./analysisThread.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: THREAD_COUNT,
    idleTimeout: 60_000,
    resourceLimits: { maxOldGenerationSizeMb: 512 },
  });
  const { result, failure } = await limitConcurrency(() =>
    pool.run({ taskName, input }, { signal: AbortSignal.timeout(TASK_TIMEOUT_MS) }),
  ).catch((error) => {
    logger.info({ error }, 'watch source could not be parsed');
    return { failure: { code: 'WATCH_UNREADABLE', message: `${taskName} failed with ${error.name}` } };
  });
  if (failure) throw new RoadlarkError(failure.code, failure.message);
  return result;
}
