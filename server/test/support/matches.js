import assert from 'node:assert/strict';
import { insertCenter } from '../../dev/fixtures/centers.js';
import { buildClaimFields, buildMatchFields } from '../../dev/fixtures/matches.js';
import { reviewClaim } from '../../src/modules/partners/reviewService.js';
import { createCard } from './cards.js';
import { createRecord } from './records.js';

/** Returns the types of the notifications of `client` about `record`, sorted by name. */
export async function listRecordNotificationTypes(client, record) {
  const { items } = (await client.get('/notifications')).json();
  return items
    .filter(({ targetId }) => targetId === record.id)
    .map(({ type }) => type)
    .sort();
}

/** Returns a client with `centerId` and a pending `claim`. Without `centerId`, the center is new. */
export async function createClaimant(server, centerId) {
  const client = await server.createClient('center');
  const fields = buildClaimFields({
    centerId: centerId ?? (await insertCenter(server.database)).id,
  });
  const claim = await createRecord(client, '/center-claims', fields);
  return { ...client, centerId: claim.centerId, claim };
}

/** Returns a client with `centerId` and an approved `claim`. */
export async function createPartner(server) {
  const partner = await createClaimant(server);
  await reviewClaim(server, { claimId: partner.claim.id, operatorId: null, action: 'approve' });
  return partner;
}

export function requestMatch(family, overrides) {
  return createRecord(family, '/matches', buildMatchFields(overrides));
}

/** Returns the `family` and `partner` clients, the `card`, the `match` and its `matchPath`. */
export async function createRequestedMatch(server, existingPartner) {
  const partner = existingPartner ?? (await createPartner(server));
  const family = await server.createClient();
  const card = await createCard(family);
  const match = await requestMatch(family, { cardId: card.id, centerId: partner.centerId });
  return { family, partner, card, match, matchPath: `/matches/${match.id}` };
}

export async function createAcceptedMatch(server, existingPartner) {
  const scenario = await createRequestedMatch(server, existingPartner);
  const response = await scenario.partner.post(`${scenario.matchPath}/accept`);
  assert.equal(response.statusCode, 200, response.body);
  return scenario;
}
