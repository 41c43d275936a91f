import { loadConfig } from './core/config.js';
import { describeFailure } from './core/errors.js';
import { startBackend } from './startBackend.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;

async function runServer() {
  const config = loadConfig(process.env);
  const { dependencies, port, stop } = await startBackend({ config });
  const { logger } = dependencies;
  logger.info({ host: config.host, port, publicUrl: config.publicUrl }, 'listening');

  // Node would print the message of the error, which can quote user data.
  process.on('uncaughtException', (error) => {
    logger.fatal({ error }, 'uncaught exception');
    process.exit(1);
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, async () => {
      logger.info({ signal }, 'stopping');
      setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
      await stop();
      process.exit(0);
    });
  }
}

runServer().catch((error) => {
  console.error(`Roadlark cannot start: ${describeFailure(error)}`);
  process.exit(1);
});
