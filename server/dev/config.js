import { readConfig } from '../src/config.js';

const DEV_DEFAULTS = {
  DATABASE_URL: 'postgres://postgres@127.0.0.1:5432/naranhi',
  ENCRYPTION_KEY: 'de'.repeat(32),
};

export function readDevConfig(overrides = {}) {
  return readConfig({ ...DEV_DEFAULTS, ...process.env, ...overrides });
}
