// Writes openapi.json from the route schemas. With --check, fails if the file is stale.
import { readFile, writeFile } from 'node:fs/promises';
import { buildApp } from '../src/app.js';
import { readConfig } from '../src/config.js';

const outputUrl = new URL('../openapi.json', import.meta.url);

// Routes use their adapters only in handlers, so none is needed to describe them.
const config = readConfig({ DATABASE_URL: 'postgres://unused', ENCRYPTION_KEY: '0'.repeat(64) });
const app = buildApp({ config });
await app.ready();
const specification = `${JSON.stringify(app.swagger(), null, 2)}\n`;
await app.close();

if (!process.argv.includes('--check')) {
  await writeFile(outputUrl, specification);
} else if (specification !== (await readFile(outputUrl, 'utf8'))) {
  console.error('server/openapi.json is stale. Run `npm run generate`.');
  process.exitCode = 1;
}
