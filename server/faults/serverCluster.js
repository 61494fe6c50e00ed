import { fork } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createRequestSender } from '../dev/requestSender.js';

const ENTRY_URL = new URL('serverProcess.js', import.meta.url);

/** Starts, kills and disconnects server processes that share the temporary `database`. */
export function createServerCluster(database) {
  const servers = [];
  const counts = { killedProcesses: 0, droppedConnections: 0, crashedProcesses: 0 };

  function pickReadyServer() {
    const readyServers = servers.filter(({ url }) => url);
    if (readyServers.length === 0) throw new Error('No server process is running');
    return readyServers[randomInt(readyServers.length)];
  }

  async function startServer(environment) {
    const name = `naranhi-faults-${servers.length}`;
    const child = fork(ENTRY_URL, {
      env: { ...process.env, ...environment, PGAPPNAME: name, HOST: '127.0.0.1', PORT: '0' },
    });
    const server = { name, environment, child, url: null };
    server.exitPromise = once(child, 'exit').then(() => {
      server.url = null;
      if (!child.killed) counts.crashedProcesses += 1;
    });
    servers.push(server);

    const messages = await Promise.race([once(child, 'message'), server.exitPromise]);
    if (!messages) throw new Error(`${name} exited before it listened`);
    server.url = messages[0].url;
  }

  function killServer(server) {
    server.child.kill('SIGKILL');
    return server.exitPromise;
  }

  async function restartServer() {
    const server = pickReadyServer();
    await killServer(server);
    counts.killedProcesses += 1;
    await startServer(server.environment);
  }

  async function dropConnections() {
    const { rowCount } = await database.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = $1`,
      [pickReadyServer().name],
    );
    counts.droppedConnections += rowCount;
  }

  async function postToAnyServer(path, body, token) {
    return createRequestSender(pickReadyServer().url, token)('POST', path, body);
  }

  const stopServers = () => Promise.all(servers.map(killServer));

  return { counts, startServer, restartServer, dropConnections, postToAnyServer, stopServers };
}
