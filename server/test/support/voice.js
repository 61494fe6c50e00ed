import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readDevConfig } from '../../dev/config.js';
import { buildVoiceUpload } from '../../dev/fixtures/voice.js';
import { createLogger } from '../../src/logger.js';

export function putVoiceResult(client, overrides, resultId = randomUUID()) {
  return client.put(`/voice-results/${resultId}`, buildVoiceUpload(overrides));
}

export async function createVoiceResult(client, overrides) {
  const response = await putVoiceResult(client, overrides);
  assert.equal(response.statusCode, 200, response.body);
  return response.json();
}

export async function listVoiceResults(client) {
  return (await client.get('/voice-results')).json().items;
}

/** Returns the argument of `createVoiceScorer`. */
export function buildScorerOptions(environment) {
  return {
    config: readDevConfig({ VOICE_WORKER_COUNT: '1', ...environment }),
    logger: createLogger({ logLevel: 'silent' }),
  };
}
