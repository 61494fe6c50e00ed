import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { buildJobPostFields } from '../../dev/fixtures/hiring.js';
import { buildProfileFields } from '../../dev/fixtures/matches.js';
import { createSentOffer } from '../support/hiring.js';
import {
  createAcceptedMatch,
  createClaimant,
  createPartner,
  listRecordNotificationTypes,
} from '../support/matches.js';
import { toRequestSender } from '../support/packets.js';
import { dumpDatabase } from '../support/temporaryDatabase.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const operator = await server.createClient('operator');

const getCenter = async ({ centerId }) => (await operator.get(`/centers/${centerId}`)).json();
const revokePartner = ({ claim }) =>
  operator.post(`/center-claims/${claim.id}/revoke`, { reason: 'policyViolation' });

async function assertNoPartnerAccess(client) {
  const id = randomUUID();
  const responses = await Promise.all([
    ...['/partner/matches', '/partner/profile', '/partner/job-posts', '/resumes', '/offers'].map(
      (path) => client.get(path),
    ),
    ...['matches', 'job-posts', 'resumes', 'offers'].map((name) => client.get(`/${name}/${id}`)),
    client.post(`/matches/${id}/accept`),
    client.put('/partner/profile', buildProfileFields()),
    client.put(`/job-posts/${id}`, buildJobPostFields()),
    client.put(`/offers/${id}`, { jobPostId: id, workerId: id }),
  ]);
  const errorCodes = new Set(responses.map((response) => response.json().code));
  assert.deepEqual(errorCodes, new Set(['partner_required']));
}

test('refuses every partner operation while the claim is pending', async () => {
  await assertNoPartnerAccess(await createClaimant(server));
});

test('refuses every partner operation after revocation', async () => {
  const partner = await createPartner(server);

  await revokePartner(partner);

  await assertNoPartnerAccess(partner);
});

for (const [cause, endPartnership] of [
  ['revocation', revokePartner],
  ['account deletion', (partner) => partner.delete('/account')],
]) {
  test(`cancels the matches and notifies the families on ${cause}`, async () => {
    const { family, partner, match, matchPath } = await createAcceptedMatch(server);

    await endPartnership(partner);

    const { status, cancelledBy } = (await family.get(matchPath)).json();
    assert.deepEqual({ status, cancelledBy }, { status: 'cancelled', cancelledBy: 'center' });
    assert.ok((await listRecordNotificationTypes(family, match)).includes('matchEnded'));
  });

  test(`closes the posts, withdraws the offers and notifies the workers on ${cause}`, async () => {
    const { partner, worker, offer, offerPath } = await createSentOffer(server);

    await endPartnership(partner);

    const { status, jobPost } = (await worker.get(offerPath)).json();
    assert.deepEqual([jobPost.status, status], ['closed', 'withdrawn']);
    assert.ok((await listRecordNotificationTypes(worker, offer)).includes('offerWithdrawn'));
  });

  test(`restores the listed center on ${cause}`, async () => {
    const claimant = await createClaimant(server);
    const listedCenter = await getCenter(claimant);
    await toRequestSender(operator)('POST', `/center-claims/${claimant.claim.id}/approve`);
    await toRequestSender(claimant)('PUT', '/partner/profile', buildProfileFields());

    await endPartnership(claimant);

    assert.deepEqual(await getCenter(claimant), listedCenter);
  });

  test(`lets another account claim the center after ${cause}`, async () => {
    const partner = await createPartner(server);

    await endPartnership(partner);

    assert.equal((await createClaimant(server, partner.centerId)).claim.status, 'pending');
  });
}

test("erases the account's own number from the center's profile on account deletion", async () => {
  const partner = await createPartner(server);
  const { phone } = partner.account;
  await toRequestSender(partner)('PUT', '/partner/profile', buildProfileFields({ phone }));

  await partner.delete('/account');

  assert.equal((await dumpDatabase(server.database)).includes(phone), false);
});
