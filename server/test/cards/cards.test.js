import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MAX_CARD_COUNT } from '@naranhi/domain';
import { buildCardFields } from '../../dev/fixtures/cards.js';
import { createCard } from '../support/cards.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function putCard(overrides) {
  const client = await server.createClient();
  return (await client.put(`/cards/${randomUUID()}`, buildCardFields(overrides))).json();
}

test('lists no cards for a new account', async () => {
  const client = await server.createClient();

  assert.deepEqual((await client.get('/cards')).json(), { items: [], nextCursor: null });
});

test('updates the same card when a PUT is repeated', async () => {
  const client = await server.createClient();
  const card = await createCard(client);

  await client.put(`/cards/${card.id}`, buildCardFields({ name: '김순희' }));

  assert.deepEqual((await client.get('/cards')).json().items, [{ ...card, name: '김순희' }]);
});

test('stores a decomposed name in composed form', async () => {
  assert.equal((await putCard({ name: ' 김순자 '.normalize('NFD') })).name, '김순자');
});

test('stores a typed birth date as a calendar date', async () => {
  assert.equal((await putCard({ birthDate: '1944.3.1' })).birthDate, '1944-03-01');
});

test('names each invalid field', async () => {
  const { fieldErrors } = await putCard({ name: ' ', birthDate: '2030-01-01' });

  assert.deepEqual(fieldErrors, { name: 'required', birthDate: 'date_in_future' });
});

test('rejects a region code that the address does not name', async () => {
  const { fieldErrors } = await putCard({ regionCode: '11110' });

  assert.deepEqual(fieldErrors, { address: 'address_not_selected' });
});

test('replaces coordinates that are far from the address', async () => {
  const { lat, lng } = await putCard({ lat: 0, lng: 0 });

  assert.deepEqual({ lat, lng }, { lat: 35.806, lng: 127.123 });
});

test('rejects a card beyond MAX_CARD_COUNT', async () => {
  const client = await server.createClient();
  await Promise.all(Array.from({ length: MAX_CARD_COUNT }, () => createCard(client)));

  const response = await client.put(`/cards/${randomUUID()}`, buildCardFields());

  assert.equal(response.json().code, 'too_many_cards');
});

for (const [method, body] of [['get'], ['put', buildCardFields()], ['delete']]) {
  test(`returns 404 for ${method} on another user's card`, async () => {
    const card = await createCard(await server.createClient());
    const otherClient = await server.createClient();

    assert.equal((await otherClient[method](`/cards/${card.id}`, body)).statusCode, 404);
  });
}

test('omits a deleted card from the list', async () => {
  const client = await server.createClient();
  const card = await createCard(client);

  await client.delete(`/cards/${card.id}`);

  assert.deepEqual((await client.get('/cards')).json().items, []);
});

test('does not restore a deleted card on a late PUT', async () => {
  const client = await server.createClient();
  const card = await createCard(client);
  await client.delete(`/cards/${card.id}`);

  assert.equal((await client.put(`/cards/${card.id}`, buildCardFields())).statusCode, 404);
});
