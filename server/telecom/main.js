// Runs the telecom tests with real HylaFAX and Kannel daemons. iaxmodem and Kannel bind every
// interface, so they and the tests run in a network namespace that has only loopback.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { chmod, mkdtemp, rm } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { delimiter, join } from 'node:path';
import { pipeline } from 'node:stream';
import { fileURLToPath } from 'node:url';
import { readDevConfig } from '../dev/config.js';

const REQUIRED_PROGRAMS = ['hfaxd', 'iaxmodem', 'bearerbox', 'gs', 'ip', 'unshare'];
const DEBIAN_PACKAGES = 'hylafax-server, iaxmodem, kannel, ghostscript, iproute2 and util-linux';
const NAMESPACE_OPTIONS = ['--net', '--mount', '--pid', '--mount-proc', '--fork', '--kill-child'];

const resolvePath = (path) => fileURLToPath(new URL(path, import.meta.url));

function findUnmetPrerequisite() {
  if (process.getuid?.() !== 0) return 'test:telecom must run as root, because hfaxd calls chroot.';
  const directories = process.env.PATH.split(delimiter);
  const missingPrograms = REQUIRED_PROGRAMS.filter(
    (name) => !directories.some((directory) => existsSync(join(directory, name))),
  );
  if (missingPrograms.length === 0) return null;
  return `test:telecom needs ${missingPrograms.join(', ')} on PATH. Its Debian packages are ${DEBIAN_PACKAGES}.`;
}

/** Forwards a Unix socket, which a network namespace does not isolate, to PostgreSQL. */
function forwardDatabase(socketDirectory) {
  const url = new URL(readDevConfig().databaseUrl);
  const port = Number(url.port || 5432);
  createServer((socket) => pipeline(socket, connect(port, url.hostname), socket, () => {}))
    .listen(join(socketDirectory, `.s.PGSQL.${port}`))
    .unref();
  url.searchParams.set('host', socketDirectory);
  return url.href;
}

const unmetPrerequisite = findUnmetPrerequisite();
if (unmetPrerequisite) {
  console.error(unmetPrerequisite);
  process.exit(1);
}

// HylaFAX reads an underscore in a modem's path as a slash, so TMPDIR is not used.
const workDirectory = await mkdtemp('/tmp/naranhi-telecom-');
await chmod(workDirectory, 0o755);
const testCommand = [process.execPath, '--test', '--test-reporter=spec', '--test-concurrency=1'];
const testPaths = ['sms.test.js', 'fax.test.js'].map(resolvePath);
const namespaceProcess = spawn(
  'unshare',
  [
    ...NAMESPACE_OPTIONS,
    resolvePath('daemons/start.sh'),
    workDirectory,
    ...testCommand,
    ...testPaths,
  ],
  { env: { ...process.env, DATABASE_URL: forwardDatabase(workDirectory) }, stdio: 'inherit' },
);
// unshare ignores these signals. Killing it ends every process in the namespace.
for (const signal of ['SIGINT', 'SIGTERM'])
  process.on(signal, () => namespaceProcess.kill('SIGKILL'));

const [exitCode] = await once(namespaceProcess, 'exit');
await rm(workDirectory, { recursive: true });
process.exit(exitCode ?? 1);
