import { deleteUserEntries } from './repository.js';

export function handleAccountDeletion(_dependencies, { transaction, userId }) {
  return deleteUserEntries(transaction, userId);
}
