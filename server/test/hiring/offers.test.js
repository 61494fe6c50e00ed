import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { buildJobPostFields, buildResumeFields } from '../../dev/fixtures/hiring.js';
import { createSentOffer, createWorker } from '../support/hiring.js';
import { listRecordNotificationTypes } from '../support/matches.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

test('notifies the worker once when an offer is repeated', async () => {
  const { partner, worker, offer, offerFields, offerPath } = await createSentOffer(server);

  const response = await partner.put(offerPath, offerFields);

  assert.equal(response.json().status, 'sent');
  assert.deepEqual(await listRecordNotificationTypes(worker, offer), ['offerReceived']);
});

test('omits the phone and masks the licence number before the worker accepts', async () => {
  const { offer } = await createSentOffer(server);

  assert.deepEqual([offer.resume.phone, offer.resume.licenceNo], [undefined, '2015-*******']);
});

test('shows the phone and the full licence number after the worker accepts', async () => {
  const { partner, worker, offerPath } = await createSentOffer(server);

  await worker.post(`${offerPath}/accept`);

  const { resume } = (await partner.get(offerPath)).json();
  assert.deepEqual([resume.phone, resume.licenceNo], [worker.account.phone, '2015-0012345']);
});

test('omits a hidden résumé from a declined offer', async () => {
  const { partner, worker, offerPath } = await createSentOffer(server);

  await worker.post(`${offerPath}/decline`);
  await worker.put('/resume', buildResumeFields({ visible: false }));

  assert.equal((await partner.get(offerPath)).json().resume, null);
});

for (const [action, status, notificationType] of [
  ['accept', 'accepted', 'offerAccepted'],
  ['decline', 'declined', 'offerDeclined'],
]) {
  test(`notifies the center once when ${action} is repeated`, async () => {
    const { partner, worker, offer, offerPath } = await createSentOffer(server);

    await worker.post(`${offerPath}/${action}`);
    const response = await worker.post(`${offerPath}/${action}`);

    assert.equal(response.json().status, status);
    assert.deepEqual(await listRecordNotificationTypes(partner, offer), [notificationType]);
  });
}

test('notifies the worker of a withdrawal', async () => {
  const { partner, worker, offer, offerPath } = await createSentOffer(server);

  await partner.post(`${offerPath}/withdraw`);

  assert.deepEqual(await listRecordNotificationTypes(worker, offer), [
    'offerReceived',
    'offerWithdrawn',
  ]);
});

test('notifies the worker only of a save that changes the post', async () => {
  const { partner, worker, post, offer } = await createSentOffer(server);

  await partner.put(`/job-posts/${post.id}`, buildJobPostFields());
  await partner.put(`/job-posts/${post.id}`, buildJobPostFields({ pay: 12_500 }));

  assert.deepEqual(await listRecordNotificationTypes(worker, offer), [
    'offerChanged',
    'offerReceived',
  ]);
});

test('refuses a second open offer for the same post and worker', async () => {
  const { partner, offerFields } = await createSentOffer(server);

  const response = await partner.put(`/offers/${randomUUID()}`, offerFields);

  assert.equal(response.json().code, 'offer_already_open');
});

test('refuses an offer to a worker whose résumé is hidden', async () => {
  const { partner, post } = await createSentOffer(server);
  const { workerId } = (await createWorker(server, { visible: false })).resume;

  const response = await partner.put(`/offers/${randomUUID()}`, { jobPostId: post.id, workerId });

  assert.equal(response.statusCode, 404);
});

test('withdraws a sent offer when its post closes', async () => {
  const { partner, worker, post, offer, offerPath } = await createSentOffer(server);

  await partner.post(`/job-posts/${post.id}/close`);

  assert.equal((await worker.get(offerPath)).json().status, 'withdrawn');
  assert.ok((await listRecordNotificationTypes(worker, offer)).includes('offerWithdrawn'));
});

test('keeps an accepted offer when its post closes', async () => {
  const { partner, worker, post, offerPath } = await createSentOffer(server);
  await worker.post(`${offerPath}/accept`);

  await partner.post(`/job-posts/${post.id}/close`);

  assert.equal((await worker.get(offerPath)).json().status, 'accepted');
});

test("counts the offers of each of a center's posts", async () => {
  const { partner } = await createSentOffer(server);

  const [post] = (await partner.get('/partner/job-posts')).json().items;

  assert.deepEqual(post.offerCounts, { sent: 1, accepted: 0 });
});

test('declines a sent offer and notifies the center when the worker deletes her account', async () => {
  const { partner, worker, offer, offerPath } = await createSentOffer(server);

  await worker.delete('/account');

  assert.equal((await partner.get(offerPath)).json().status, 'declined');
  assert.deepEqual(await listRecordNotificationTypes(partner, offer), ['offerCancelled']);
});

test('anonymizes an accepted offer when the worker deletes her account', async () => {
  const { partner, worker, offerPath } = await createSentOffer(server);
  await worker.post(`${offerPath}/accept`);

  await worker.delete('/account');

  const { workerId, resume } = (await partner.get(offerPath)).json();
  assert.deepEqual({ workerId, resume }, { workerId: null, resume: null });
});
