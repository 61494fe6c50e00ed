import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { createServer as createTcpServer } from 'node:net';
import { after, test } from 'node:test';
import { verifyEncryptionKey } from '../../src/database/encryptionKey.js';
import { createLogger } from '../../src/logger.js';
import { BASE_ENVIRONMENT, startProductionServer } from '../support/productionServer.js';
import { createTemporaryDatabase } from '../support/temporaryDatabase.js';
import { waitUntil } from '../support/waitUntil.js';

async function listenOnLoopback(server) {
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return server.address().port;
}

const logger = createLogger({ logLevel: 'silent' });
const { database, databaseUrl, removeDatabase } = await createTemporaryDatabase(logger);
after(removeDatabase);

const kannelServer = createHttpServer();
const failingHylafaxServer = createTcpServer((socket) => socket.destroy());
const environment = {
  DATABASE_URL: databaseUrl,
  HYLAFAX_HOST: '127.0.0.1',
  HYLAFAX_PORT: await listenOnLoopback(failingHylafaxServer),
  KANNEL_URL: `http://127.0.0.1:${await listenOnLoopback(kannelServer)}`,
};

test('finishes a request in progress on SIGTERM, then exits with 0', async (context) => {
  const { baseUrl, stopServer } = await startProductionServer(environment);
  context.after(() => stopServer('SIGKILL'));
  const responsePromise = fetch(`${baseUrl}/auth/code`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ phone: '01003456789' }),
  });
  const [, kannelResponse] = await once(kannelServer, 'request', {
    signal: AbortSignal.timeout(60_000),
  });

  const exitCodePromise = stopServer();
  await waitUntil(() =>
    fetch(`${baseUrl}/health`).then(
      ({ ok }) => !ok,
      () => true,
    ),
  );
  kannelResponse.writeHead(202).end('0: Accepted for delivery');

  assert.equal((await responsePromise).status, 200);
  assert.equal(await exitCodePromise, 0);
});

test('exits with 1 if the database was written with another ENCRYPTION_KEY', async () => {
  await verifyEncryptionKey(database, Buffer.from(BASE_ENVIRONMENT.ENCRYPTION_KEY, 'hex'));

  await assert.rejects(
    startProductionServer({ ...environment, ENCRYPTION_KEY: 'cd'.repeat(32) }),
    /Exit code 1: Invalid configuration:\n {2}ENCRYPTION_KEY must be the key/,
  );
});
