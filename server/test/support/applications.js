import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { buildApplicationFields } from '../../dev/fixtures/applications.js';
import { createCard } from './cards.js';

/** On the test clock's start date, this grade expires in 60 days. */
export const RENEWABLE_GRADE = { grade: '3', gradeExpiry: '2027-03-10' };

/**
 * Saves a complete, signed draft and returns it as `GET /applications/{id}` does. Without
 * `overrides.cardId`, it first creates a card that can file `overrides.type`.
 */
export async function createDraft(client, overrides = {}) {
  const fields = buildApplicationFields(overrides);
  fields.cardId ??= (await createCard(client, fields.type === 'first' ? {} : RENEWABLE_GRADE)).id;

  const url = `/applications/${randomUUID()}`;
  const response = await client.put(url, fields);
  assert.equal(response.statusCode, 200, response.body);
  return (await client.get(url)).json();
}
