// Fails if an exported Hermes bundle holds a module from dev/ or test/, or exceeds the size limit.
import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';

const MAX_BUNDLE_BYTES = 7_000_000;

const readJson = async (path) => JSON.parse(await readFile(path, 'utf8'));
const { fileMetadata } = await readJson('dist/metadata.json');

for (const platform of ['android', 'ios']) {
  const bundlePath = `dist/${fileMetadata[platform].bundle}`;
  const { sources } = await readJson(`${bundlePath}.map`);
  const { size } = await stat(bundlePath);

  assert.ok(sources.includes('/adapters/index.js'), `${bundlePath} lacks the real adapters`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test|e2e|server)\//.test(source)),
    [],
  );
  assert.ok(
    size < MAX_BUNDLE_BYTES,
    `${bundlePath} is ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`,
  );
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules, no fakes`);
}
