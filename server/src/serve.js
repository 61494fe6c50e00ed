import closeWithGrace from 'close-with-grace';
import { startWorker } from './jobs/worker.js';
import { startModules } from './startup.js';

const SHUTDOWN_TIMEOUT_MS = 30_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** `app.close` alone waits for a keep-alive connection that was busy when it was called. */
async function closeApp(app) {
  const intervalId = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await app.close();
  clearInterval(intervalId);
}

/** Starts the job worker and the listener, and stops both gracefully on a signal. */
export async function serveApp(app) {
  const { config, database, logger, faxSender, pushSender, voiceScorer } = app.dependencies;
  await app.ready();
  await startModules(app.dependencies);
  const worker = await startWorker(app.dependencies);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err: error }) => {
    if (error) logger.fatal({ err: error }, 'Shutting down after an unhandled error');
    await Promise.all([closeApp(app), worker.stop()]);
    await Promise.all([faxSender, pushSender, voiceScorer].map((adapter) => adapter.close?.()));
    await database.close();
  });

  return app.listen({ host: config.host, port: config.port });
}
