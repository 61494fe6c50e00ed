import assert from 'node:assert/strict';
import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { environmentSchema, readConfig } from './config.js';
import { ConfigError, readEnvironment } from './environment.js';

const defineString = (description, keywords) => ({ type: 'string', description, ...keywords });
const defineUrl = (description, keywords) =>
  defineString(description, { format: 'uri', pattern: '^https?://', ...keywords });

const requiredProperties = {
  HYLAFAX_HOST: defineString('the host name of the HylaFAX server'),
  HYLAFAX_USER: defineString("this deployment's own HylaFAX user"),
  HYLAFAX_PASSWORD: defineString('the login and admin password of HYLAFAX_USER'),
  KANNEL_URL: defineUrl("the URL of Kannel's /cgi-bin/sendsms"),
  KANNEL_USER: defineString('the name of a Kannel sendsms-user'),
  KANNEL_PASSWORD: defineString('the password of KANNEL_USER'),
  SMS_SENDER_NUMBER: defineString('the digits of the registered sender number', {
    pattern: '^\\+?\\d{4,15}$',
  }),
};

const apnsProperties = {
  APNS_KEY_FILE: defineString('the path of a readable APNs .p8 key'),
  APNS_KEY_ID: defineString('the ID of the APNs key'),
  APNS_TEAM_ID: defineString('the Apple developer team ID'),
};
const apnsNames = Object.keys(apnsProperties);

const productionSchema = {
  type: 'object',
  required: [...environmentSchema.required, 'TRUST_PROXY', ...Object.keys(requiredProperties)],
  dependencies: Object.fromEntries(apnsNames.map((name) => [name, apnsNames])),
  properties: {
    ...environmentSchema.properties,
    ...requiredProperties,
    ...apnsProperties,
    HYLAFAX_PORT: { type: 'integer', minimum: 1, maximum: 65_535, default: 4559 },
    HYLAFAX_POLL_INTERVAL_MS: { type: 'integer', minimum: 100, default: 5000 },
    FCM_SERVICE_ACCOUNT_FILE: defineString('the path of a readable service account JSON key'),
    FCM_URL: defineUrl('the origin of FCM', { default: 'https://fcm.googleapis.com' }),
    APNS_URL: defineUrl('the origin of APNs', { default: 'https://api.push.apple.com' }),
    APNS_TOPIC: defineString('the iOS bundle identifier', { default: 'kr.naranhi.app' }),
  },
};

function parsePrivateKey(text) {
  return createPrivateKey(text).export({ type: 'pkcs8', format: 'pem' });
}

function parseServiceAccount(text) {
  const { project_id: projectId, client_email: email, private_key: key } = JSON.parse(text);
  assert.ok(projectId && email);
  return { projectId, email, key: parsePrivateKey(key) };
}

function readKeyFile(values, name, parseText) {
  try {
    return parseText(readFileSync(values[name], 'utf8'));
  } catch {
    // The cause is omitted, because a parser's message can quote the key.
    throw new ConfigError([`${name} must be ${productionSchema.properties[name].description}`]);
  }
}

/** Adds the real adapters' settings to `readConfig`. `fcm` and `apns` are undefined if unset. */
export function readProductionConfig(environment) {
  const values = readEnvironment(productionSchema, environment);
  return {
    ...readConfig(environment),
    hylafax: {
      host: values.HYLAFAX_HOST,
      port: values.HYLAFAX_PORT,
      user: values.HYLAFAX_USER,
      password: values.HYLAFAX_PASSWORD,
      pollIntervalMs: values.HYLAFAX_POLL_INTERVAL_MS,
    },
    kannel: {
      url: values.KANNEL_URL,
      user: values.KANNEL_USER,
      password: values.KANNEL_PASSWORD,
      senderNumber: values.SMS_SENDER_NUMBER,
    },
    fcm: values.FCM_SERVICE_ACCOUNT_FILE && {
      url: values.FCM_URL,
      ...readKeyFile(values, 'FCM_SERVICE_ACCOUNT_FILE', parseServiceAccount),
    },
    apns: values.APNS_KEY_FILE && {
      url: values.APNS_URL,
      topic: values.APNS_TOPIC,
      key: readKeyFile(values, 'APNS_KEY_FILE', parsePrivateKey),
      keyId: values.APNS_KEY_ID,
      teamId: values.APNS_TEAM_ID,
    },
  };
}
