import { setTimeout as sleep } from 'node:timers/promises';

/** Resolves to the first truthy result of `readValue`. */
export async function waitUntil(readValue, { timeoutMs = 60_000, intervalMs = 100 } = {}) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await readValue();
    if (value) return value;
    await sleep(intervalMs);
  }
  throw new Error(`Timed out after ${timeoutMs} ms: ${readValue}`);
}
