import { Logger } from 'graphile-worker';

const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' };

export function createWorkerLogger(logger) {
  return new Logger(() => (level, message) => logger[LOG_LEVELS[level]](message));
}
