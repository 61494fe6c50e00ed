import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { buildApplicationFields } from '../../dev/fixtures/applications.js';
import { createCard } from './cards.js';

/** On the test clock's start date, this grade expires in 60 days. */
export const RENEWABLE_GRADE = { grade: '3', gradeExpiry: '2027-03-10' };

/** Returns the response to a PUT of `buildApplicationFields(overrides)`. */
export function putDraft(client, { id, cardId }, overrides) {
  return client.put(`/applications/${id}`, buildApplicationFields({ ...overrides, cardId }));
}

export async function readApplication(client, { id }) {
  return (await client.get(`/applications/${id}`)).json();
}

/**
 * Saves a complete, signed draft and returns it as `GET /applications/{id}` does. Without
 * `overrides.cardId`, it first creates a card that can file `overrides.type`.
 */
export async function createDraft(client, overrides = {}) {
  const { type = 'first' } = overrides;
  const cardId =
    overrides.cardId ?? (await createCard(client, type === 'first' ? {} : RENEWABLE_GRADE)).id;

  const draft = { id: randomUUID(), cardId };
  await updateDraft(client, draft, overrides);
  return readApplication(client, draft);
}

/** Like `putDraft`, and asserts that the server accepts the request. */
export async function updateDraft(client, draft, overrides) {
  const response = await putDraft(client, draft, overrides);
  assert.equal(response.statusCode, 200, response.body);
}
