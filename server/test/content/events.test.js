import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { buildEventFields } from '../../dev/fixtures/content.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const operator = await server.createClient('operator');
const client = await server.createClient();

const saveEvent = async (overrides, id = randomUUID()) =>
  (await operator.put(`/events/${id}`, buildEventFields(server.clock.now(), overrides))).json();
const joinEvent = async (entrant, id) => (await entrant.put(`/events/${id}/entry`)).json();

test('200 concurrent joins with maxEntries 50 give exactly 50 entries', async () => {
  const { id } = await saveEvent({ maxEntries: 50 });
  const entrants = await Promise.all(
    Array.from({ length: 200 }, (_, index) =>
      server.createClient('family', `0100001${1000 + index}`),
    ),
  );

  const results = await Promise.all(entrants.map((entrant) => joinEvent(entrant, id)));

  const { count } = await server.database.queryRow(
    'SELECT count(*) FROM event_entries WHERE event_id = $1',
    [id],
  );
  assert.equal(count, 50);
  assert.equal(results.filter(({ code }) => code === 'event_full').length, 150);
});

test('counts concurrent joins of one user once', async () => {
  const { id } = await saveEvent();

  await Promise.all([joinEvent(client, id), joinEvent(client, id)]);

  assert.equal((await client.get(`/events/${id}`)).json().remainingEntries, 49);
});

test('refuses a join before startsAt', async () => {
  const { id } = await saveEvent({ startDay: 1 });

  assert.equal((await joinEvent(client, id)).code, 'event_not_open');
});

test('refuses a join at endsAt', async () => {
  const { id } = await saveEvent({ endDay: 0 });

  assert.equal((await joinEvent(client, id)).code, 'event_not_open');
});

test('hides an unpublished event from other roles', async () => {
  const { id } = await saveEvent({ isPublished: false });

  assert.ok((await client.get('/events')).json().items.every((event) => event.id !== id));
  assert.equal((await joinEvent(client, id)).code, 'not_found');
});

test('filters the list by phase', async () => {
  await saveEvent();
  await saveEvent({ startDay: 2 });

  const { items } = (await client.get('/events?phase=upcoming')).json();

  assert.deepEqual([...new Set(items.map(({ phase }) => phase))], ['upcoming']);
});

test('rejects an event that ends before it starts', async () => {
  assert.deepEqual((await saveEvent({ startDay: 2, endDay: 1 })).fieldErrors, {
    endsAt: 'event_ends_before_start',
  });
});

test('rejects a maxEntries below the number of entries', async () => {
  const { id } = await saveEvent();
  await joinEvent(client, id);
  await joinEvent(await server.createClient(), id);

  assert.deepEqual((await saveEvent({ maxEntries: 1 }, id)).fieldErrors, {
    maxEntries: 'entry_limit_below_count',
  });
});

test('lists the entrants for the operator', async () => {
  const { id } = await saveEvent();
  await joinEvent(client, id);

  const { items } = (await operator.get(`/events/${id}/entries`)).json();

  assert.deepEqual(
    items.map(({ phone }) => phone),
    [client.account.phone],
  );
});

test("releases a deleted account's entry", async () => {
  const { id } = await saveEvent({ maxEntries: 1 });
  const entrant = await server.createClient();
  await joinEvent(entrant, id);

  await entrant.delete('/account');

  assert.equal((await joinEvent(client, id)).hasJoined, true);
});
