import { ApiError, ValidationError } from '../../errors.js';
import { runDeletionHandlers } from '../../deletion.js';
import * as repository from './repository.js';

export function updateAccount({ database, clock }, user, changes) {
  const userId = user.id;
  if (changes.role && user.role === 'operator') {
    throw new ApiError(403, 'forbidden', 'An operator account cannot change its role');
  }

  return database.runTransaction(async (transaction) => {
    if (changes.hasHealthDataConsent) {
      const consent = { userId, kind: 'healthData', grantedAt: clock.now() };
      await repository.recordConsent(transaction, consent);
    }
    await repository.updateUser(transaction, { ...changes, userId });

    const account = await repository.findAccount(transaction, userId);
    if (changes.role && !account.hasHealthDataConsent) {
      throw new ValidationError({ hasHealthDataConsent: 'consent_required' });
    }
    return account;
  });
}

export function deleteAccount(dependencies, userId) {
  return dependencies.database.runTransaction(async (transaction) => {
    await runDeletionHandlers('handleAccountDeletion', dependencies, { transaction, userId });
    await repository.deleteUser(transaction, userId);
  });
}
