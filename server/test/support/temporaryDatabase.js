import { randomBytes } from 'node:crypto';
import { readDevConfig } from '../../dev/config.js';
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/databaseAdmin.js';
import { migrateDatabase } from '../../src/database/migrate.js';
import { createDatabase } from '../../src/database/pool.js';

/** Creates a database with a random name, on the server that DATABASE_URL names. */
export async function createEmptyDatabase(logger) {
  const databaseName = `naranhi_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(readDevConfig().databaseUrl, databaseName);
  await createDatabaseIfMissing(databaseUrl);
  const database = createDatabase({ databaseUrl }, logger);

  async function removeDatabase() {
    await database.close();
    await dropDatabase(databaseUrl);
  }

  return { database, databaseUrl, removeDatabase };
}

/** Like `createEmptyDatabase`, with every migration applied. */
export async function createTemporaryDatabase(logger) {
  const temporaryDatabase = await createEmptyDatabase(logger);
  await migrateDatabase(temporaryDatabase.database, logger);
  return temporaryDatabase;
}

/** Returns every row of every table as text, with `bytea` values decoded as UTF-8. */
export async function dumpDatabase(database) {
  const { rows: tables } = await database.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname IN ('public', 'graphile_worker')`,
  );
  const values = [];
  for (const { name } of tables) {
    const { rows } = await database.query(`SELECT * FROM ${name}`);
    values.push(...rows.flatMap(Object.values));
  }
  return values
    .map((value) => (Buffer.isBuffer(value) ? value.toString() : JSON.stringify(value)))
    .join('\n');
}
