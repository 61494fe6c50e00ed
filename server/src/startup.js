import { importModuleFiles } from './moduleFiles.js';

/** Calls `startModule(dependencies)` of each module's `startup.js`, before requests are served. */
export async function startModules(dependencies) {
  for (const { startModule } of await importModuleFiles('startup.js')) {
    await startModule(dependencies);
  }
}
