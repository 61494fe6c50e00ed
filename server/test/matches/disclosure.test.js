import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { buildMatchFields } from '../../dev/fixtures/matches.js';
import { createCard } from '../support/cards.js';
import {
  createAcceptedMatch,
  createPartner,
  createRequestedMatch,
  listRecordNotificationTypes,
  requestMatch,
} from '../support/matches.js';
import { dumpDatabase } from '../support/temporaryDatabase.js';
import { DAY_MS, startTestServer } from '../support/testServer.js';

const server = await startTestServer();

test('shows the center only the name, grade and area before it accepts', async () => {
  const { partner, matchPath } = await createRequestedMatch(server);
  const expected = { name: '김순자', grade: 'none', area: '전주시 완산구 효자동1가' };

  assert.deepEqual((await partner.get(matchPath)).json().recipient, expected);
  assert.deepEqual((await partner.get('/partner/matches')).json().items[0].recipient, expected);
});

test('shows the center the address and the contact number after it accepts', async () => {
  const { family, partner, card, matchPath } = await createAcceptedMatch(server);

  const { address, phone } = (await partner.get(matchPath)).json().recipient;

  assert.deepEqual({ address, phone }, { address: card.address, phone: family.account.phone });
});

test("shows the family the center's number", async () => {
  const { family, matchPath } = await createAcceptedMatch(server);

  assert.equal((await family.get(matchPath)).json().center.phone, '0630001234');
});

const ACCESS_ENDINGS = [
  [
    'a cancellation',
    createAcceptedMatch,
    ({ family, matchPath }) => family.post(`${matchPath}/cancel`),
  ],
  ['card deletion', createAcceptedMatch, ({ family, card }) => family.delete(`/cards/${card.id}`)],
  ['account deletion', createAcceptedMatch, ({ family }) => family.delete('/account')],
  [
    'declining',
    createRequestedMatch,
    ({ partner, matchPath }) => partner.post(`${matchPath}/decline`),
  ],
  ['expiry', createRequestedMatch, () => server.clock.advanceTime(7 * DAY_MS)],
];

for (const [cause, createMatch, endMatch] of ACCESS_ENDINGS) {
  test(`shows the center nothing of the family after ${cause}`, async () => {
    const scenario = await createMatch(server);

    await endMatch(scenario);

    const { recipient, note, cardId } = (await scenario.partner.get(scenario.matchPath)).json();
    assert.deepEqual({ recipient, note, cardId }, { recipient: null, note: '', cardId: null });
  });
}

test('cancels an open match and notifies the center on account deletion', async () => {
  const { family, partner, match, matchPath } = await createRequestedMatch(server);

  await family.delete('/account');

  assert.equal((await partner.get(matchPath)).json().status, 'cancelled');
  assert.ok((await listRecordNotificationTypes(partner, match)).includes('matchCancelled'));
});

test("erases the note of a deleted card's match and keeps the other card's match", async () => {
  const { family, partner, match } = await createRequestedMatch(server);
  const otherCard = await createCard(family);
  const note = '장모님은 당뇨가 있으세요';
  await requestMatch(family, { cardId: otherCard.id, centerId: partner.centerId, note });

  await family.delete(`/cards/${otherCard.id}`);

  assert.equal((await dumpDatabase(server.database)).includes(note), false);
  assert.deepEqual((await family.get('/matches')).json().items, [match]);
});

test('hides a match from another center', async () => {
  const { matchPath } = await createRequestedMatch(server);
  const otherPartner = await createPartner(server);

  assert.equal((await otherPartner.get(matchPath)).statusCode, 404);
  assert.equal((await otherPartner.post(`${matchPath}/accept`)).statusCode, 404);
  assert.deepEqual((await otherPartner.get('/partner/matches')).json().items, []);
});

test('hides a match from another family', async () => {
  const { partner, matchPath } = await createRequestedMatch(server);
  const otherFamily = await server.createClient();
  const { id: cardId } = await createCard(otherFamily);
  const fields = buildMatchFields({ cardId, centerId: partner.centerId });

  assert.equal((await otherFamily.get(matchPath)).statusCode, 404);
  assert.equal((await otherFamily.put(matchPath, fields)).statusCode, 404);
  assert.equal((await otherFamily.post(`${matchPath}/cancel`)).statusCode, 404);
});

test("refuses a request for another family's card", async () => {
  const { partner, card } = await createRequestedMatch(server);
  const otherFamily = await server.createClient();
  const fields = buildMatchFields({ cardId: card.id, centerId: partner.centerId });

  assert.equal((await otherFamily.put(`/matches/${randomUUID()}`, fields)).statusCode, 404);
});
