import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { runner as migrateSchema } from 'node-pg-migrate';
import { insertCenter } from '../../dev/fixtures/centers.js';
import { insertReviewedDraft } from '../../dev/fixtures/reviewedDrafts.js';
import { createCipher } from '../../src/cipher.js';
import { systemClock } from '../../src/clock.js';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '../../src/database/migrate.js';
import { createLogger } from '../../src/logger.js';
import { getApplication } from '../../src/modules/applications/service.js';
import { searchCenters } from '../../src/modules/centers/service.js';
import { createEmptyDatabase } from '../support/temporaryDatabase.js';

const LAST_MIGRATION_OF_VERSION_1_0 = 81;
const logger = createLogger({ logLevel: 'silent' });

async function createVersion1Database(context) {
  const { database, databaseUrl, removeDatabase } = await createEmptyDatabase(logger);
  context.after(removeDatabase);
  await migrateSchema({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    migrationsTable: 'migrations',
    direction: 'up',
    count: LAST_MIGRATION_OF_VERSION_1_0,
    timestamp: true,
    log: () => {},
  });
  return database;
}

test('finds a center that version 1.0 stored', async (context) => {
  const database = await createVersion1Database(context);
  const { id, lat, lng } = await insertCenter(database, { name: '늘봄 요양원', isPartner: true });
  const search = { lat, lng, name: '늘봄', partnerOnly: true };
  await assert.rejects(searchCenters(database, search), /search_vector/);

  await migrateDatabase(database, logger);

  const { items } = await searchCenters(database, search);
  assert.deepEqual(
    items.map((center) => center.id),
    [id],
  );
});

test('opens a draft that version 1.0 stored', async (context) => {
  const database = await createVersion1Database(context);
  const dependencies = { database, cipher: createCipher(randomBytes(32)), clock: systemClock };
  const { applicationId } = await insertReviewedDraft(dependencies);
  const { ownerId } = await database.queryRow('SELECT owner_id FROM applications');

  await migrateDatabase(database, logger);

  const draft = await getApplication(dependencies, { applicationId, ownerId });
  assert.deepEqual(
    [draft.status, draft.filedElsewhereDate, draft.unconfirmedFileIds],
    ['draft', null, []],
  );
});
