import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

/** Sends `PUT <collectionPath>/<new id>`, and returns the created record. */
export async function createRecord(client, collectionPath, fields) {
  const response = await client.put(`${collectionPath}/${randomUUID()}`, fields);
  assert.equal(response.statusCode, 200, response.body);
  return response.json();
}
