import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { buildCardFields } from '../../dev/fixtures/cards.js';

export async function createCard(client, overrides) {
  const response = await client.put(`/cards/${randomUUID()}`, buildCardFields(overrides));
  assert.equal(response.statusCode, 200, response.body);
  return response.json();
}
