import * as repository from './repository.js';

function deleteExpiredCredentials({ database, clock }) {
  return repository.deleteExpiredCredentials(database, clock.now());
}

export const tasks = { deleteExpiredCredentials };
export const schedules = { deleteExpiredCredentials: '7 * * * *' };
