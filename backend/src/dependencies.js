import { openDatabase } from './core/database.js';
import { openEventBus } from './core/eventBus.js';
import { openJobQueue } from './core/jobQueue.js';
import { createLogger } from './core/logger.js';
import { createRateLimiter } from './core/rateLimiter.js';

const SYSTEM_CLOCK = { now: () => new Date() };

/** Migrates the database and opens what the server and the commands share. Returns `{ dependencies, closeDependencies }`. */
export async function openDependencies({
  config,
  clock = SYSTEM_CLOCK,
  logger = createLogger({ level: config.logLevel }),
}) {
  const dependencies = { config, clock, logger };

  async function closeDependencies() {
    await dependencies.jobQueue?.close();
    await dependencies.eventBus?.close();
    await dependencies.database?.close();
  }

  try {
    dependencies.database = await openDatabase(dependencies);
    dependencies.eventBus = await openEventBus(dependencies);
    dependencies.jobQueue = await openJobQueue(dependencies);
    dependencies.rateLimiter = createRateLimiter(dependencies);
  } catch (error) {
    await closeDependencies();
    throw error;
  }
  return { dependencies, closeDependencies };
}
