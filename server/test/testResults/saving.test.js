import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MAX_TEST_RESULT_COUNT } from '@naranhi/domain';
import {
  buildDetailedAnswers,
  buildDetailedTestFields,
  buildQuickTestFields,
} from '../../dev/fixtures/testResults.js';
import { createCard } from '../support/cards.js';
import { createTestResult } from '../support/testResults.js';
import { startTestServer } from '../support/testServer.js';

const { clock, createClient } = await startTestServer();

test('recomputes the scores, whatever the client sends', async () => {
  const result = await createTestResult(await createClient(), { total: 150, estimate: '1' });

  assert.deepEqual([result.total, result.estimate, result.areaScores.physical], [80, '2', 55.17]);
});

test('stores the version of the criteria', async () => {
  const result = await createTestResult(await createClient());

  assert.equal(result.criteriaVersion, '2018-146');
});

test('scores a quick test by its count of yes answers', async () => {
  const fields = buildQuickTestFields({ yesCount: 7 });

  const result = await createTestResult(await createClient(), fields);

  assert.deepEqual([result.total, result.estimate], [7, 'grades1To3']);
});

for (const [points, errorCode] of [
  [undefined, 'required'],
  [0, 'out_of_range'],
  [4, 'out_of_range'],
  [1.5, 'invalid_format'],
  [null, 'invalid_format'],
]) {
  test(`an answer of ${points} is a 400 that names the item`, async () => {
    const client = await createClient();
    const fields = buildDetailedTestFields({
      answers: { ...buildDetailedAnswers(), bathing: points },
    });

    const response = await client.put(`/test-results/${randomUUID()}`, fields);

    assert.equal(response.statusCode, 400);
    assert.deepEqual(response.json().fieldErrors, { 'answers.bathing': errorCode });
  });
}

test('concurrent repeats of a request all return the one stored result', async () => {
  const client = await createClient();
  const url = `/test-results/${randomUUID()}`;

  const responses = await Promise.all(
    Array.from({ length: 4 }, () => client.put(url, buildDetailedTestFields())),
  );

  const { items } = (await client.get('/test-results')).json();
  for (const response of responses) assert.deepEqual([response.json()], items);
});

test('a stored result is immutable', async () => {
  const client = await createClient();
  const result = await createTestResult(client);

  const response = await client.put(`/test-results/${result.id}`, buildQuickTestFields());

  assert.deepEqual(response.json(), result);
});

test('a repeat with a cardId assigns the result to that card', async () => {
  const client = await createClient();
  const result = await createTestResult(client);
  const { id: cardId } = await createCard(client);

  const response = await client.put(`/test-results/${result.id}`, buildQuickTestFields({ cardId }));

  assert.deepEqual(response.json(), { ...result, cardId });
});

test('a repeat without a cardId keeps the card', async () => {
  const client = await createClient();
  const { id: cardId } = await createCard(client);
  const result = await createTestResult(client, { cardId });

  const response = await client.put(`/test-results/${result.id}`, buildDetailedTestFields());

  assert.equal(response.json().cardId, cardId);
});

test('lists results by the time of completion, newest first', async () => {
  const client = await createClient();
  const newerResult = await createTestResult(client, { createdAt: '2027-01-08T00:00:00.000Z' });
  const olderResult = await createTestResult(client, { createdAt: '2027-01-02T00:00:00.000Z' });

  const response = await client.get('/test-results');

  assert.deepEqual(response.json().items, [newerResult, olderResult]);
});

test("replaces a future createdAt with the server's time", async () => {
  const client = await createClient();

  const result = await createTestResult(client, { createdAt: '2031-01-01T00:00:00.000Z' });

  assert.equal(result.createdAt, clock.now().toISOString());
});

test('refuses a result beyond the limit of the account', async () => {
  const client = await createClient();
  await Promise.all(Array.from({ length: MAX_TEST_RESULT_COUNT }, () => createTestResult(client)));

  const response = await client.put(`/test-results/${randomUUID()}`, buildQuickTestFields());

  assert.deepEqual([response.statusCode, response.json().code], [409, 'too_many_test_results']);
});
