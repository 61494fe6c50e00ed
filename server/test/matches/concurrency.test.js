import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { buildMatchFields } from '../../dev/fixtures/matches.js';
import { tasks } from '../../src/modules/matches/jobs.js';
import { createCard } from '../support/cards.js';
import { raceForRow } from '../support/lockQueue.js';
import {
  createPartner,
  createRequestedMatch,
  listRecordNotificationTypes,
} from '../support/matches.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const { database } = server;

async function createRace() {
  const scenario = await createRequestedMatch(server);
  const { family, partner, match, matchPath } = scenario;
  const expiryClock = { now: () => new Date(match.expiresAt) };
  return {
    ...scenario,
    accept: () => partner.post(`${matchPath}/accept`),
    decline: () => partner.post(`${matchPath}/decline`),
    cancel: () => family.post(`${matchPath}/cancel`),
    expire: () => tasks.expireMatchRequests({ database, clock: expiryClock }),
    runRace: (...operations) =>
      raceForRow(database, { table: 'matches', id: match.id }, operations),
  };
}

async function prepareRequest() {
  const partner = await createPartner(server);
  const family = await server.createClient();
  const card = await createCard(family);
  const fields = buildMatchFields({ cardId: card.id, centerId: partner.centerId });
  return {
    partner,
    family,
    card,
    sendRequest: () => family.put(`/matches/${randomUUID()}`, fields),
  };
}

test('tells the center when its accept loses to a cancellation', async () => {
  const { family, match, runRace, cancel, accept } = await createRace();

  const [, acceptResponse] = await runRace(cancel, accept);

  assert.equal(acceptResponse.json().code, 'match_cancelled');
  assert.deepEqual(await listRecordNotificationTypes(family, match), []);
});

test('still cancels when the cancellation is just behind an accept', async () => {
  const { partner, matchPath, runRace, accept, cancel } = await createRace();

  await runRace(accept, cancel);

  const { status, recipient } = (await partner.get(matchPath)).json();
  assert.deepEqual({ status, recipient }, { status: 'cancelled', recipient: null });
});

test('tells the center when its accept loses to expiry', async () => {
  const { family, match, runRace, expire, accept } = await createRace();

  const [, acceptResponse] = await runRace(expire, accept);

  assert.equal(acceptResponse.json().code, 'match_expired');
  assert.deepEqual(await listRecordNotificationTypes(family, match), ['matchExpired']);
});

test('does not expire a request when expiry is just behind an accept', async () => {
  const { family, match, matchPath, runRace, accept, expire } = await createRace();

  await runRace(accept, expire);

  assert.equal((await family.get(matchPath)).json().status, 'accepted');
  assert.deepEqual(await listRecordNotificationTypes(family, match), ['matchAccepted']);
});

test('tells the family when its cancellation loses to expiry', async () => {
  const { runRace, expire, cancel } = await createRace();

  const [, cancelResponse] = await runRace(expire, cancel);

  assert.equal(cancelResponse.json().code, 'match_expired');
});

test('keeps the first of two concurrent answers', async () => {
  const { family, match, runRace, accept, decline } = await createRace();

  const [, declineResponse] = await runRace(accept, decline);

  assert.equal(declineResponse.json().code, 'match_accepted');
  assert.deepEqual(await listRecordNotificationTypes(family, match), ['matchAccepted']);
});

test('opens one of 20 concurrent requests for the same card and center', async () => {
  const { sendRequest } = await prepareRequest();

  const responses = await Promise.all(Array.from({ length: 20 }, sendRequest));

  const statusCodes = responses.map(({ statusCode }) => statusCode).sort();
  assert.deepEqual(statusCodes, [200, ...Array(19).fill(409)]);
});

test('cancels a request that is just ahead of the deletion of its card', async () => {
  const { partner, family, card, sendRequest } = await prepareRequest();
  const deleteCard = () => family.delete(`/cards/${card.id}`);
  const cardRow = { table: 'family_cards', id: card.id };

  const [response] = await raceForRow(database, cardRow, [sendRequest, deleteCard]);

  assert.equal((await partner.get(`/matches/${response.json().id}`)).json().status, 'cancelled');
});

test("cancels a request that is just ahead of the deletion of the center's account", async () => {
  const { partner, family, sendRequest } = await prepareRequest();
  const deleteAccount = () => partner.delete('/account');
  const centerRow = { table: 'centers', id: partner.centerId };

  await raceForRow(database, centerRow, [sendRequest, deleteAccount]);

  assert.equal((await family.get('/matches')).json().items[0].status, 'cancelled');
});
