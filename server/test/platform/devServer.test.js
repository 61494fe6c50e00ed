import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';

const entryPath = fileURLToPath(new URL('../../dev/main.js', import.meta.url));

test('prints one line that names DATABASE_URL when the database is unreachable', () => {
  const { status, stderr } = spawnSync(process.execPath, ['--no-warnings', entryPath], {
    env: {
      ...process.env,
      DATABASE_URL: 'postgres://postgres@localhost/naranhi?host=/nonexistent',
    },
    encoding: 'utf8',
  });

  assert.equal(status, 1);
  assert.match(stderr, /^[^\n]*DATABASE_URL[^\n]*\n$/);
});
