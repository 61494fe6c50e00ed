import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

const ENTRY_PATH = fileURLToPath(new URL('../../src/main.js', import.meta.url));

/** Everything that production requires but the addresses of PostgreSQL, HylaFAX and Kannel. */
export const BASE_ENVIRONMENT = {
  ENCRYPTION_KEY: 'ab'.repeat(32),
  PORT: '0',
  TRUST_PROXY: '127.0.0.1',
  HYLAFAX_USER: 'naranhi',
  HYLAFAX_PASSWORD: 'secret',
  KANNEL_USER: 'naranhi',
  KANNEL_PASSWORD: 'secret',
  SMS_SENDER_NUMBER: '15880000',
  VOICE_WORKER_COUNT: '1',
};

/** Runs src/main.js. Rejects with its error output if it exits before it listens. */
export async function startProductionServer(environment) {
  const serverProcess = spawn(process.execPath, ['--no-warnings', ENTRY_PATH], {
    env: { PATH: process.env.PATH, ...BASE_ENVIRONMENT, ...environment },
  });
  const exitPromise = once(serverProcess, 'exit').then(([exitCode]) => exitCode);
  const errorOutputPromise = text(serverProcess.stderr);

  /** Resolves to the exit code. */
  function stopServer(signal = 'SIGTERM') {
    serverProcess.kill(signal);
    return exitPromise;
  }

  const listeningPromise = new Promise((resolve) => {
    createInterface(serverProcess.stdout).on('line', (line) => {
      const match = /Server listening at ([^"]+)/.exec(line);
      if (match) resolve(match[1]);
    });
  });
  const baseUrl = await Promise.race([listeningPromise, exitPromise.then(() => null)]);
  if (!baseUrl) throw new Error(`Exit code ${await exitPromise}: ${await errorOutputPromise}`);
  return { baseUrl, stopServer };
}
