import { after } from 'node:test';
import { createRequestSender } from '../../dev/requestSender.js';
import { createCipher } from '../../src/cipher.js';
import { systemClock } from '../../src/clock.js';
import { createLogger } from '../../src/logger.js';
import { readProductionConfig } from '../../src/productionConfig.js';
import { BASE_ENVIRONMENT, startProductionServer } from '../../test/support/productionServer.js';
import { createTemporaryDatabase } from '../../test/support/temporaryDatabase.js';

/** Runs the production entry point against the daemons of daemons/start.sh. */
export async function startDeployment() {
  const logger = createLogger({ logLevel: 'error' });
  const { database, databaseUrl, removeDatabase } = await createTemporaryDatabase(logger);
  const environment = {
    ...BASE_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    HYLAFAX_HOST: '127.0.0.1',
    HYLAFAX_POLL_INTERVAL_MS: '1000',
    KANNEL_URL: 'http://127.0.0.1:13013/cgi-bin/sendsms',
  };
  const config = readProductionConfig(environment);
  const cipher = createCipher(config.encryptionKey);
  let server;

  async function startServer() {
    server = await startProductionServer(environment);
  }

  after(async () => {
    await server?.stopServer();
    await removeDatabase();
  });
  await startServer();

  return {
    dependencies: { config, logger, database, cipher, clock: systemClock },
    startServer,
    killServer: () => server.stopServer('SIGKILL'),
    /** The returned `sendRequest` follows the server to its new port after a restart. */
    createSender:
      (token) =>
      (...request) =>
        createRequestSender(server.baseUrl, token)(...request),
  };
}
