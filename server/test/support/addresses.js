import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCard } from './cards.js';

export async function searchAddresses(client, query) {
  const response = await client.get(`/addresses?query=${encodeURIComponent(query)}`);
  assert.equal(response.statusCode, 200, response.body);
  return response.json().items;
}

/** Declares one test for each `[query, ...expectedAddresses]`, and one that saves every result. */
export function testAddressCases(client, cases) {
  for (const [query, ...expectedAddresses] of cases) {
    test(`resolves "${query}"`, async () => {
      const items = await searchAddresses(client, query);

      assert.deepEqual(
        items.map(({ address }) => address),
        expectedAddresses,
      );
    });
  }

  test('returns only candidates that a card accepts unchanged', async () => {
    for (const [query] of cases) {
      for (const { neighborhood, ...candidate } of await searchAddresses(client, query)) {
        const card = await createCard(client, candidate);
        await client.delete(`/cards/${card.id}`);

        assert.equal(card.address, candidate.address);
        if (neighborhood) assert.equal(card.neighborhood, neighborhood);
      }
    }
  });
}
