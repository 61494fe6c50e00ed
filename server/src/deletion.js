import { importModuleFiles } from './moduleFiles.js';

/**
 * A module whose records need more than ON DELETE CASCADE has a `deletion.js` that exports
 * `handleCardDeletion(dependencies, { transaction, cardId, userId })`,
 * `handleAccountDeletion(dependencies, { transaction, userId })`, or both.
 */
export async function runDeletionHandlers(handlerName, dependencies, parameters) {
  for (const handlers of await importModuleFiles('deletion.js')) {
    await handlers[handlerName]?.(dependencies, parameters);
  }
}
