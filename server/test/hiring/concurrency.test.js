import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createJobPost, createSentOffer, createWorker } from '../support/hiring.js';
import { raceForRow } from '../support/lockQueue.js';
import { createPartner } from '../support/matches.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const { database } = server;

async function createOfferRace() {
  const { partner, worker, offer, offerPath } = await createSentOffer(server);
  return {
    accept: () => worker.post(`${offerPath}/accept`),
    withdraw: () => partner.post(`${offerPath}/withdraw`),
    runRace: (...operations) => raceForRow(database, { table: 'offers', id: offer.id }, operations),
  };
}

async function createPostRace() {
  const partner = await createPartner(server);
  const worker = await createWorker(server);
  const { id } = await createJobPost(partner);
  const offerFields = { jobPostId: id, workerId: worker.account.id };
  return {
    worker,
    sendOffer: () => partner.put(`/offers/${randomUUID()}`, offerFields),
    closePost: () => partner.post(`/job-posts/${id}/close`),
    runRace: (...operations) => raceForRow(database, { table: 'job_posts', id }, operations),
  };
}

test('tells the center when its withdrawal loses to an accept', async () => {
  const { runRace, accept, withdraw } = await createOfferRace();

  const [acceptResponse, withdrawResponse] = await runRace(accept, withdraw);

  assert.equal(acceptResponse.json().status, 'accepted');
  assert.equal(withdrawResponse.json().code, 'offer_accepted');
});

test('tells the worker when her accept loses to a withdrawal', async () => {
  const { runRace, withdraw, accept } = await createOfferRace();

  const [withdrawResponse, acceptResponse] = await runRace(withdraw, accept);

  assert.equal(withdrawResponse.json().status, 'withdrawn');
  assert.equal(acceptResponse.json().code, 'offer_withdrawn');
});

test('withdraws an offer that is just ahead of the closing of its post', async () => {
  const { worker, runRace, sendOffer, closePost } = await createPostRace();

  await runRace(sendOffer, closePost);

  assert.equal((await worker.get('/offers')).json().items[0].status, 'withdrawn');
});

test('refuses an offer that is just behind the closing of its post', async () => {
  const { runRace, closePost, sendOffer } = await createPostRace();

  const [, offerResponse] = await runRace(closePost, sendOffer);

  assert.equal(offerResponse.json().code, 'job_post_closed');
});

test('sends one of 20 concurrent offers for the same post and worker', async () => {
  const { worker, sendOffer } = await createPostRace();

  await Promise.all(Array.from({ length: 20 }, sendOffer));

  assert.equal((await worker.get('/offers')).json().items.length, 1);
});
