import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { readProductionConfig } from '../../src/productionConfig.js';
import { generateSigningKeys } from '../support/jwt.js';
import { BASE_ENVIRONMENT } from '../support/productionServer.js';

function readConfigWith(overrides) {
  return readProductionConfig({
    ...BASE_ENVIRONMENT,
    DATABASE_URL: 'postgres://unused',
    HYLAFAX_HOST: 'unused',
    KANNEL_URL: 'http://unused/cgi-bin/sendsms',
    ...overrides,
  });
}

function writeKeyFile(context, text) {
  const directory = mkdtempSync(join(tmpdir(), 'naranhi-key-'));
  context.after(() => rmSync(directory, { recursive: true }));
  writeFileSync(join(directory, 'key'), text);
  return join(directory, 'key');
}

test('names every missing variable at once', () => {
  assert.throws(
    () => readConfigWith({ ENCRYPTION_KEY: '', HYLAFAX_HOST: '' }),
    /ENCRYPTION_KEY is missing.*\n {2}HYLAFAX_HOST is missing/,
  );
});

for (const [name, value] of Object.entries({
  DATABASE_URL: 'mysql://user:secret-value@host',
  ENCRYPTION_KEY: 'secret-value',
  FCM_SERVICE_ACCOUNT_FILE: '/nonexistent/secret-value.json',
  KANNEL_URL: 'secret-value:13013',
  LOG_LEVEL: 'secret-value',
  PORT: 'secret-value',
  TRUST_PROXY: 'secret-value',
})) {
  test(`names a malformed ${name} without quoting it`, () => {
    assert.throws(
      () => readConfigWith({ [name]: value }),
      ({ message }) => message.includes(`${name} must be`) && !message.includes('secret-value'),
    );
  });
}

test('requires the APNs variables together', () => {
  assert.throws(() => readConfigWith({ APNS_KEY_ID: 'KEY1234567' }), /APNS_KEY_FILE is missing/);
});

test('leaves push unconfigured by default', () => {
  const { fcm, apns } = readConfigWith({});

  assert.deepEqual([fcm, apns], [undefined, undefined]);
});

test('reads the FCM settings from the service account file', (context) => {
  const { privateKey: key } = generateSigningKeys('rsa');
  const email = 'push@naranhi.example';
  const text = JSON.stringify({ project_id: 'naranhi', client_email: email, private_key: key });

  const { fcm } = readConfigWith({ FCM_SERVICE_ACCOUNT_FILE: writeKeyFile(context, text) });

  assert.deepEqual(fcm, { url: 'https://fcm.googleapis.com', projectId: 'naranhi', email, key });
});
