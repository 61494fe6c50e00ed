import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { buildDetailedTestFields } from '../../dev/fixtures/testResults.js';

export async function createTestResult(client, overrides) {
  const fields = buildDetailedTestFields(overrides);
  const response = await client.put(`/test-results/${randomUUID()}`, fields);
  assert.equal(response.statusCode, 200, response.body);
  return response.json();
}
