import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';

const MODULES_URL = new URL('modules/', import.meta.url);

/** Imports `fileName` from each directory in `modules/` that has it, in alphabetical order. */
export async function importModuleFiles(fileName) {
  const moduleNames = await readdir(MODULES_URL);
  const urls = moduleNames.sort().map((name) => new URL(`${name}/${fileName}`, MODULES_URL));
  return Promise.all(urls.filter((url) => existsSync(url)).map((url) => import(url)));
}
