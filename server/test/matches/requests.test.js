import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MAX_OPEN_MATCHES_PER_CARD } from '@naranhi/domain';
import { insertCenter } from '../../dev/fixtures/centers.js';
import { buildMatchFields } from '../../dev/fixtures/matches.js';
import { PAGE_SIZE } from '../../src/database/pagination.js';
import { createCard } from '../support/cards.js';
import {
  createAcceptedMatch,
  createPartner,
  createRequestedMatch,
  listRecordNotificationTypes,
  requestMatch,
} from '../support/matches.js';
import { MINUTE_MS, startTestServer } from '../support/testServer.js';

const server = await startTestServer();

function putMatch(family, { id = randomUUID(), ...overrides }) {
  return family.put(`/matches/${id}`, buildMatchFields(overrides));
}

async function requestNewCenter(centerOverrides, matchOverrides) {
  const family = await server.createClient();
  const card = await createCard(family);
  const center = await insertCenter(server.database, { isPartner: true, ...centerOverrides });
  return (
    await putMatch(family, { cardId: card.id, centerId: center.id, ...matchOverrides })
  ).json();
}

test('lists a request for the family with its card and status', async () => {
  const { family, card, match } = await createRequestedMatch(server);

  const [{ id, cardId, status }] = (await family.get('/matches')).json().items;

  assert.deepEqual({ id, cardId, status }, { id: match.id, cardId: card.id, status: 'requested' });
});

test('notifies the center once when a request is repeated', async () => {
  const { family, partner, match } = await createRequestedMatch(server);

  const response = await putMatch(family, match);

  assert.equal(response.statusCode, 200);
  assert.deepEqual(await listRecordNotificationTypes(partner, match), ['matchRequested']);
});

test('records the disclosure consent for the match', async () => {
  const { family, match } = await createRequestedMatch(server);

  const consent = await server.database.queryRow(
    'SELECT user_id, kind FROM consents WHERE subject_id = $1',
    [match.id],
  );

  assert.deepEqual(consent, { userId: family.account.id, kind: 'centerDisclosure' });
});

test('refuses a request without consent', async () => {
  const { fieldErrors } = await requestNewCenter({}, { hasDisclosureConsent: false });

  assert.deepEqual(fieldErrors, { hasDisclosureConsent: 'consent_required' });
});

test('refuses a service that the center does not offer', async () => {
  const { fieldErrors } = await requestNewCenter({}, { serviceType: 'nursingHome' });

  assert.deepEqual(fieldErrors, { serviceType: 'selection_required' });
});

test('refuses a center that is not a partner', async () => {
  assert.equal((await requestNewCenter({ isPartner: false })).code, 'center_not_partner');
});

test('refuses a partner that has closed', async () => {
  assert.equal((await requestNewCenter({ isHidden: true })).code, 'center_not_partner');
});

test('stores preferred days once each, in week order', async () => {
  const match = await requestNewCenter({}, { preferredDays: ['sun', 'mon', 'sun'] });

  assert.deepEqual(match.preferredDays, ['mon', 'sun']);
});

test('refuses a second open request for the same card and center', async () => {
  const { family, match } = await createAcceptedMatch(server);

  const response = await putMatch(family, { ...match, id: randomUUID() });

  assert.equal(response.json().code, 'match_already_open');
});

test('allows a new request after a cancellation', async () => {
  const { family, match, matchPath } = await createRequestedMatch(server);
  await family.post(`${matchPath}/cancel`);

  const response = await putMatch(family, { ...match, id: randomUUID() });

  assert.equal(response.json().status, 'requested');
});

test('limits the open matches of a card', async () => {
  const family = await server.createClient();
  const { id: cardId } = await createCard(family);
  const createCenterId = async () => (await insertCenter(server.database, { isPartner: true })).id;
  for (let index = 0; index < MAX_OPEN_MATCHES_PER_CARD; index += 1) {
    await requestMatch(family, { cardId, centerId: await createCenterId() });
  }

  const response = await putMatch(family, { cardId, centerId: await createCenterId() });

  assert.equal(response.json().code, 'too_many_matches');
});

for (const [action, status, notificationType] of [
  ['accept', 'accepted', 'matchAccepted'],
  ['decline', 'declined', 'matchDeclined'],
]) {
  test(`notifies the family once when ${action} is repeated`, async () => {
    const { family, partner, match, matchPath } = await createRequestedMatch(server);

    await partner.post(`${matchPath}/${action}`);
    const response = await partner.post(`${matchPath}/${action}`);

    assert.equal(response.json().status, status);
    assert.deepEqual(await listRecordNotificationTypes(family, match), [notificationType]);
  });
}

test('notifies the center of a cancellation', async () => {
  const { family, partner, match, matchPath } = await createRequestedMatch(server);

  await family.post(`${matchPath}/cancel`);

  assert.deepEqual(await listRecordNotificationTypes(partner, match), [
    'matchCancelled',
    'matchRequested',
  ]);
});

test("sorts a center's matches into new, accepted and past", async () => {
  const { partner, match: requestedMatch } = await createRequestedMatch(server);
  const { match: acceptedMatch } = await createAcceptedMatch(server, partner);
  const { match: declinedMatch, matchPath } = await createRequestedMatch(server, partner);
  await partner.post(`${matchPath}/decline`);
  const listIds = async (group) =>
    (await partner.get(`/partner/matches?group=${group}`)).json().items.map(({ id }) => id);

  assert.deepEqual(await listIds('new'), [requestedMatch.id]);
  assert.deepEqual(await listIds('accepted'), [acceptedMatch.id]);
  assert.deepEqual(await listIds('past'), [declinedMatch.id]);
});

test('pages new requests from the one that expires first', async () => {
  const partner = await createPartner(server);
  const expectedIds = [];
  for (let index = 0; index <= PAGE_SIZE; index += 1) {
    expectedIds.push((await createRequestedMatch(server, partner)).match.id);
    server.clock.advanceTime(MINUTE_MS);
  }

  const firstPage = (await partner.get('/partner/matches')).json();
  const secondPage = (await partner.get(`/partner/matches?cursor=${firstPage.nextCursor}`)).json();

  assert.deepEqual(
    [...firstPage.items, ...secondPage.items].map(({ id }) => id),
    expectedIds,
  );
  assert.equal(firstPage.newCount, PAGE_SIZE + 1);
});
