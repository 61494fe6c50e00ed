import { createHylafaxSender } from './adapters/hylafax/index.js';
import { createKannelGateway } from './adapters/kannel.js';
import { createPushSender } from './adapters/push/index.js';
import { FfmpegUnavailableError } from './adapters/voiceScorer/decoder.js';
import { createVoiceScorer } from './adapters/voiceScorer/index.js';
import { buildApp } from './app.js';
import { systemClock } from './clock.js';
import { exitOnConnectionError } from './database/connectionError.js';
import { verifyEncryptionKey } from './database/encryptionKey.js';
import { migrateDatabase } from './database/migrate.js';
import { createDatabase } from './database/pool.js';
import { ConfigError } from './environment.js';
import { createLogger } from './logger.js';
import { readProductionConfig } from './productionConfig.js';
import { serveApp } from './serve.js';

async function startServer() {
  const config = readProductionConfig(process.env);
  const logger = createLogger(config);
  const clock = systemClock;

  const database = createDatabase(config, logger);
  await database.query('SELECT 1').catch(exitOnConnectionError);
  await migrateDatabase(database, logger);
  await verifyEncryptionKey(database, config.encryptionKey);

  const app = buildApp({
    config,
    logger,
    database,
    clock,
    smsGateway: createKannelGateway(config.kannel),
    faxSender: createHylafaxSender(config.hylafax, { clock, logger }),
    pushSender: createPushSender(config, logger),
    voiceScorer: await createVoiceScorer({ config, logger }),
  });
  await serveApp(app);
}

try {
  await startServer();
} catch (error) {
  if (!(error instanceof ConfigError || error instanceof FfmpegUnavailableError)) throw error;
  console.error(error.message);
  process.exit(1);
}
