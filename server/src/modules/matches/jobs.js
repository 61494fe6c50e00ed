import { expireMatches } from './lifecycle.js';

function expireMatchRequests({ database, clock }) {
  return database.runTransaction((transaction) => expireMatches(transaction, { now: clock.now() }));
}

export const tasks = { expireMatchRequests };
export const schedules = { expireMatchRequests: '*/5 * * * *' };
