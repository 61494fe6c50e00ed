import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { insertCenter } from '../../dev/fixtures/centers.js';
import { buildClaimFields, buildRegistrationFields } from '../../dev/fixtures/matches.js';
import { createClaimant, createPartner, listRecordNotificationTypes } from '../support/matches.js';
import { createRecord } from '../support/records.js';
import { dumpDatabase } from '../support/temporaryDatabase.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const operator = await server.createClient('operator');

const getClaim = async (client) => (await client.get('/center-claim')).json().claim;
const reviewClaim = (claim, action, body) =>
  operator.post(`/center-claims/${claim.id}/${action}`, body);

async function putClaim(fields) {
  const client = await server.createClient('center');
  return (await client.put(`/center-claims/${randomUUID()}`, fields)).json();
}

test('returns no claim for a new account', async () => {
  assert.equal(await getClaim(await server.createClient('center')), null);
});

test('notifies an operator once when a claim is repeated', async () => {
  const newOperator = await server.createClient('operator');
  const { put, claim, centerId } = await createClaimant(server);

  await put(`/center-claims/${claim.id}`, buildClaimFields({ centerId }));

  assert.deepEqual(await listRecordNotificationTypes(newOperator, claim), ['claimSubmitted']);
});

test('makes the center a partner and notifies the account on approval', async () => {
  const claimant = await createClaimant(server);

  await reviewClaim(claimant.claim, 'approve');

  assert.equal((await operator.get(`/centers/${claimant.centerId}`)).json().isPartner, true);
  assert.deepEqual(await listRecordNotificationTypes(claimant, claimant.claim), ['claimApproved']);
});

test('logs a repeated review once', async () => {
  const { claim } = await createClaimant(server);

  await reviewClaim(claim, 'approve');
  await reviewClaim(claim, 'approve');

  const { rows } = await server.database.query(
    'SELECT operator_id, action FROM operator_actions WHERE target_id = $1',
    [claim.id],
  );
  assert.deepEqual(rows, [{ operatorId: operator.account.id, action: 'approveCenterClaim' }]);
});

test('shows the account why its claim was rejected', async () => {
  const claimant = await createClaimant(server);

  await reviewClaim(claimant.claim, 'reject', { reason: 'unverified' });

  const { status, reason } = await getClaim(claimant);
  assert.deepEqual({ status, reason }, { status: 'rejected', reason: 'unverified' });
});

test('lets a rejected account claim again', async () => {
  const claimant = await createClaimant(server);
  await reviewClaim(claimant.claim, 'reject', { reason: 'unverified' });

  await createRecord(claimant, '/center-claims', buildClaimFields({ centerId: claimant.centerId }));

  assert.equal((await getClaim(claimant)).status, 'pending');
});

test('approves one of two claims of a center and rejects the other', async () => {
  const first = await createClaimant(server);
  const second = await createClaimant(server, first.centerId);

  await Promise.all([reviewClaim(first.claim, 'approve'), reviewClaim(second.claim, 'approve')]);

  const statuses = [(await getClaim(first)).status, (await getClaim(second)).status];
  assert.deepEqual(statuses.sort(), ['approved', 'rejected']);
});

test('refuses a claim of a center that another account acts for', async () => {
  const { centerId } = await createPartner(server);

  assert.equal((await putClaim(buildClaimFields({ centerId }))).code, 'center_already_claimed');
});

test('keeps an approved claim when its account sends another', async () => {
  const partner = await createPartner(server);

  const response = await partner.put(`/center-claims/${randomUUID()}`, buildRegistrationFields());

  assert.equal(response.statusCode, 409);
  assert.equal((await getClaim(partner)).status, 'approved');
});

test('hides a claim from another account', async () => {
  const claimPath = `/center-claims/${(await createClaimant(server)).claim.id}`;
  const otherClient = await server.createClient('center');

  assert.equal((await otherClient.put(claimPath, buildRegistrationFields())).statusCode, 404);
  assert.equal((await otherClient.delete(claimPath)).statusCode, 404);
});

test('does not let an account approve its own claim', async () => {
  const { post, claim } = await createClaimant(server);

  assert.equal((await post(`/center-claims/${claim.id}/approve`)).statusCode, 403);
});

test('lists a registered center only while its claim is approved', async () => {
  const claim = await putClaim(buildRegistrationFields());
  const getStatusCode = async () => (await operator.get(`/centers/${claim.centerId}`)).statusCode;

  assert.equal(await getStatusCode(), 404);
  await reviewClaim(claim, 'approve');
  assert.equal(await getStatusCode(), 200);
  await reviewClaim(claim, 'revoke', { reason: 'centerClosed' });
  assert.equal(await getStatusCode(), 404);
});

test('erases a registered center when its claim is withdrawn', async () => {
  const client = await server.createClient('center');
  const name = '취소할 재가센터';
  const claim = await createRecord(client, '/center-claims', buildRegistrationFields({ name }));

  await client.delete(`/center-claims/${claim.id}`);

  assert.equal((await dumpDatabase(server.database)).includes(name), false);
});

test('refuses to register the institution code of a listed center', async () => {
  await insertCenter(server.database, { institutionCode: '35211100012' });

  const response = await putClaim(buildRegistrationFields({ institutionCode: '3-52111-00012' }));

  assert.deepEqual(response.fieldErrors, { institutionCode: 'center_already_listed' });
});

test('refuses to approve a second registration of one institution code', async () => {
  const fields = buildRegistrationFields();
  const [firstClaim, secondClaim] = [await putClaim(fields), await putClaim(fields)];
  await reviewClaim(firstClaim, 'approve');

  assert.equal((await reviewClaim(secondClaim, 'approve')).json().code, 'center_already_listed');
});

test('names each missing field of a registration', async () => {
  assert.deepEqual((await putClaim(buildClaimFields())).fieldErrors, {
    name: 'required',
    institutionCode: 'invalid_institution_code',
    address: 'required',
    types: 'selection_required',
  });
});

test("searches claims by the literal text of the center's name", async () => {
  await putClaim(buildRegistrationFields({ name: '안심 재가센터' }));
  const claim = await putClaim(buildRegistrationFields({ name: '100% 안심 센터' }));

  const response = await operator.get(`/center-claims?name=${encodeURIComponent('%안심')}`);

  assert.deepEqual(response.json().items, [claim]);
});
