// Starts the dev server on an empty database of its own.
import { readDevConfig } from '../../server/dev/config.js';
import { dropDatabase, replaceDatabaseName } from '../../server/dev/databaseAdmin.js';

const { databaseUrl, port } = readDevConfig();
process.env.DATABASE_URL = replaceDatabaseName(databaseUrl, `naranhi_e2e_${port}`);
await dropDatabase(process.env.DATABASE_URL);
await import('../../server/dev/main.js');
