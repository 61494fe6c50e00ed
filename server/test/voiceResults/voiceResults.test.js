import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { buildVoiceScore } from '../../dev/fixtures/voiceScores.js';
import { createCard } from '../support/cards.js';
import { dumpDatabase } from '../support/temporaryDatabase.js';
import { MINUTE_MS, startTestServer } from '../support/testServer.js';
import { createVoiceResult, listVoiceResults, putVoiceResult } from '../support/voice.js';

const server = await startTestServer();

test('stores the score with the card, the language and the speech factors', async () => {
  const client = await server.createClient();
  const card = await createCard(client);
  const fields = { cardId: card.id, language: 'en', speechFactors: ['stroke', 'sedatives'] };

  const { id } = await createVoiceResult(client, fields);

  assert.deepEqual((await client.get(`/voice-results/${id}`)).json(), {
    id,
    ...fields,
    ...buildVoiceScore(),
    createdAt: server.clock.now().toISOString(),
  });
});

test('stores no audio', async () => {
  await createVoiceResult(await server.createClient(), {
    descriptionAudio: Buffer.from('spoken words'),
  });

  assert.doesNotMatch(await dumpDatabase(server.database), /spoken words/);
});

test('records the consent', async () => {
  const { id } = await createVoiceResult(await server.createClient());

  const consent = await server.database.queryRow(
    'SELECT kind FROM consents WHERE subject_id = $1',
    [id],
  );

  assert.deepEqual(consent, { kind: 'voice' });
});

test('lists the newest result first', async () => {
  const client = await server.createClient();
  const olderResult = await createVoiceResult(client);
  server.clock.advanceTime(MINUTE_MS);
  const newerResult = await createVoiceResult(client);

  assert.deepEqual(await listVoiceResults(client), [newerResult, olderResult]);
});

test('answers a repeated upload with the stored result, without scoring', async (context) => {
  const client = await server.createClient();
  const result = await createVoiceResult(client);
  const score = context.mock.method(server.voiceScorer, 'score');

  const response = await putVoiceResult(client, {}, result.id);

  assert.deepEqual(response.json(), result);
  assert.equal(score.mock.callCount(), 0);
});

test('gives concurrent uploads of one id the same single result', async () => {
  const client = await server.createClient();
  const resultId = randomUUID();

  const responses = await Promise.all([1, 2, 3].map(() => putVoiceResult(client, {}, resultId)));

  for (const response of responses)
    assert.deepEqual([response.json()], await listVoiceResults(client));
});

test('answers a failed quality check with 422 and stores nothing', async (context) => {
  const client = await server.createClient();
  const failure = { code: 'background_speech', part: 'ambientAudio', reason: 'ambient_speech' };
  context.mock.method(server.voiceScorer, 'score', async () => ({ failure }));

  const response = await putVoiceResult(client);

  assert.equal(response.statusCode, 422);
  assert.equal(response.json().code, 'background_speech');
  assert.deepEqual(response.json().fieldErrors, { ambientAudio: 'ambient_speech' });
  assert.deepEqual(await listVoiceResults(client), []);
});

test("answers 404 for another user's result", async () => {
  const { id } = await createVoiceResult(await server.createClient());
  const otherClient = await server.createClient();

  assert.equal((await otherClient.get(`/voice-results/${id}`)).statusCode, 404);
  assert.equal((await otherClient.delete(`/voice-results/${id}`)).statusCode, 404);
  assert.equal((await putVoiceResult(otherClient, {}, id)).statusCode, 404);
});

test("answers 404 for another user's card", async () => {
  const card = await createCard(await server.createClient());

  const response = await putVoiceResult(await server.createClient(), { cardId: card.id });

  assert.equal(response.statusCode, 404);
});

test('deletes a result', async () => {
  const client = await server.createClient();
  const { id } = await createVoiceResult(client);

  await client.delete(`/voice-results/${id}`);

  assert.deepEqual(await listVoiceResults(client), []);
});

test("deletes only a card's own results with the card", async () => {
  const client = await server.createClient();
  const card = await createCard(client);
  await createVoiceResult(client, { cardId: card.id });
  const ownResult = await createVoiceResult(client);

  await client.delete(`/cards/${card.id}`);

  assert.deepEqual(await listVoiceResults(client), [ownResult]);
});

for (const [recordName, getPath] of [
  ['card', (card) => `/cards/${card.id}`],
  ['account', () => '/account'],
]) {
  test(`stores no result if the ${recordName} is deleted during scoring`, async (context) => {
    const client = await server.createClient();
    const card = await createCard(client);
    context.mock.method(server.voiceScorer, 'score', async () => {
      await client.delete(getPath(card));
      return buildVoiceScore();
    });

    const response = await putVoiceResult(client, { cardId: card.id });

    const sql = 'SELECT FROM voice_results WHERE owner_id = $1';
    assert.equal(response.statusCode, 404);
    assert.equal(await server.database.queryRow(sql, [client.account.id]), null);
  });
}
