import { fileURLToPath } from 'node:url';
import autoload from '@fastify/autoload';
import cors from '@fastify/cors';
import { formatPhone } from '@naranhi/domain';
import { buildApp } from '../src/app.js';
import { systemClock } from '../src/clock.js';
import { exitOnConnectionError } from '../src/database/connectionError.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { createDatabase } from '../src/database/pool.js';
import { createLogger } from '../src/logger.js';
import { serveApp } from '../src/serve.js';
import { readDevConfig } from './config.js';
import { createDatabaseIfMissing } from './databaseAdmin.js';
import { createFakeFaxSender } from './fakes/faxSender.js';
import { createFakePushSender } from './fakes/pushSender.js';
import { createFakeSmsGateway } from './fakes/smsGateway.js';
import { seedDatabase } from './seed.js';
import { TEST_PHONES_BY_ROLE } from './testLogins.js';
import { createDevVoiceScorer } from './voiceScorer.js';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

const config = readDevConfig();
const logger = createLogger(config);

await createDatabaseIfMissing(config.databaseUrl).catch(exitOnConnectionError);
const database = createDatabase(config, logger);
await migrateDatabase(database, logger);

const app = buildApp({
  config,
  logger,
  database,
  clock: systemClock,
  smsGateway: createFakeSmsGateway(logger),
  faxSender: createFakeFaxSender({
    logger,
    outputDirectory:
      process.env.FAX_OUTPUT_DIRECTORY ?? fileURLToPath(new URL('faxes', import.meta.url)),
    defaultOutcome: process.env.FAX_OUTCOME ?? 'delivered',
    transmissionMs: Number(process.env.FAX_TRANSMISSION_MS ?? 1000),
  }),
  pushSender: createFakePushSender(logger),
  voiceScorer: await createDevVoiceScorer({ config, logger }),
});
app.register(cors, {
  origin: LOOPBACK_ORIGIN_PATTERN,
  methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  maxAge: 600,
});
app.register(autoload, {
  dir: fileURLToPath(new URL('routes', import.meta.url)),
  autoHooks: true,
  options: { prefix: '/dev' },
});

await seedDatabase(app.dependencies);
const address = await serveApp(app);

console.log(`API: ${address}`);
console.log('Test logins (the sign-in code appears in this log):');
for (const [role, phone] of Object.entries(TEST_PHONES_BY_ROLE)) {
  console.log(`  ${role.padEnd(9)}${formatPhone(phone)}`);
}
