import { readdir } from 'node:fs/promises';

const SEEDS_URL = new URL('seeds/', import.meta.url);

/** Runs each `seeds/*.js` in file name order. A seed runs on every start, so it is idempotent. */
export async function seedDatabase(dependencies) {
  const fileNames = (await readdir(SEEDS_URL)).filter((fileName) => fileName.endsWith('.js'));
  for (const fileName of fileNames.sort()) {
    const { default: runSeed } = await import(new URL(fileName, SEEDS_URL));
    await runSeed(dependencies);
  }
}
