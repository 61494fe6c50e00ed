import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { buildQuickTestFields } from '../../dev/fixtures/testResults.js';
import { createCard } from '../support/cards.js';
import { createTestResult } from '../support/testResults.js';
import { startTestServer } from '../support/testServer.js';

const { database, createClient } = await startTestServer();

async function createCardWithResult() {
  const client = await createClient();
  const { id: cardId } = await createCard(client);
  const { id: resultId } = await createTestResult(client, { cardId });
  return { client, cardId, resultId };
}

async function isResultStored(resultId) {
  return (await database.queryRow('SELECT FROM test_results WHERE id = $1', [resultId])) !== null;
}

function submitQuickTest(client, cardId) {
  return client.put(`/test-results/${randomUUID()}`, buildQuickTestFields({ cardId }));
}

test("does not list another user's results", async () => {
  await createCardWithResult();
  const otherClient = await createClient();

  const response = await otherClient.get('/test-results');

  assert.deepEqual(response.json().items, []);
});

test("saving with the id of another user's result is a 404", async () => {
  const { resultId } = await createCardWithResult();
  const otherClient = await createClient();

  const response = await otherClient.put(`/test-results/${resultId}`, buildQuickTestFields());

  assert.equal(response.statusCode, 404);
});

test("assigning another user's result to one's own card is a 404", async () => {
  const { resultId } = await createCardWithResult();
  const { client, cardId } = await createCardWithResult();

  const response = await client.put(`/test-results/${resultId}`, buildQuickTestFields({ cardId }));

  assert.equal(response.statusCode, 404);
});

test("deleting another user's result is a 404", async () => {
  const { resultId } = await createCardWithResult();
  const otherClient = await createClient();

  const response = await otherClient.delete(`/test-results/${resultId}`);

  assert.deepEqual([response.statusCode, await isResultStored(resultId)], [404, true]);
});

test("a result for another user's card is a 404", async () => {
  const { cardId } = await createCardWithResult();

  const response = await submitQuickTest(await createClient(), cardId);

  assert.equal(response.statusCode, 404);
});

test('a result for a deleted card is a 404', async () => {
  const { client, cardId } = await createCardWithResult();
  await client.delete(`/cards/${cardId}`);

  const response = await submitQuickTest(client, cardId);

  assert.equal(response.statusCode, 404);
});

test('the owner deletes a result', async () => {
  const { client, resultId } = await createCardWithResult();

  const response = await client.delete(`/test-results/${resultId}`);

  assert.deepEqual([response.statusCode, await isResultStored(resultId)], [204, false]);
});

test("deleting a card deletes only that card's results", async () => {
  const { client, cardId } = await createCardWithResult();
  const resultWithoutCard = await createTestResult(client);

  await client.delete(`/cards/${cardId}`);

  assert.deepEqual((await client.get('/test-results')).json().items, [resultWithoutCard]);
});

test('deleting the account deletes a result that has no card', async () => {
  const client = await createClient();
  const { id: resultId } = await createTestResult(client);

  await client.delete('/account');

  assert.equal(await isResultStored(resultId), false);
});
