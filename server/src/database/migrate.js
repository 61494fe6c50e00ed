import { fileURLToPath } from 'node:url';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner as migrateSchema } from 'node-pg-migrate';
import { createWorkerLogger } from '../jobs/workerLogger.js';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies pending migrations. Processes that start together wait for each other. */
export async function migrateDatabase(database, logger) {
  const client = await database.pool.connect();
  try {
    await migrateSchema({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: (message) => logger.debug(message),
    });
  } finally {
    client.release();
  }
  await migrateJobQueue({ pgPool: database.pool, logger: createWorkerLogger(logger) });
}
