import { importModuleFiles } from './moduleFiles.js';

let handlerModulesPromise;

/**
 * A module whose records need more than ON DELETE CASCADE has a `deletion.js` that exports
 * `handleCardDeletion(dependencies, { transaction, cardId, userId })`,
 * `handleAccountDeletion(dependencies, { transaction, userId })`, or both.
 */
export async function runDeletionHandlers(handlerName, dependencies, parameters) {
  handlerModulesPromise ??= importModuleFiles('deletion.js');
  for (const handlers of await handlerModulesPromise) {
    await handlers[handlerName]?.(dependencies, parameters);
  }
}
