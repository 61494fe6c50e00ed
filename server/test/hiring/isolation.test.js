import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { buildJobPostFields } from '../../dev/fixtures/hiring.js';
import { createSentOffer, createWorker } from '../support/hiring.js';
import { createPartner } from '../support/matches.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const { partner, post, offer, offerFields, offerPath } = await createSentOffer(server);
const postPath = `/job-posts/${post.id}`;
const otherPartner = await createPartner(server);
const otherWorker = await createWorker(server);

const FOREIGN_OPERATIONS = {
  'another center cannot read the post': () => otherPartner.get(postPath),
  'another center cannot edit the post': () =>
    otherPartner.put(postPath, buildJobPostFields({ pay: 20_000 })),
  'another center cannot close the post': () => otherPartner.post(`${postPath}/close`),
  'another center cannot offer the post': () =>
    otherPartner.put(`/offers/${randomUUID()}`, offerFields),
  'another center cannot read the offer': () => otherPartner.get(offerPath),
  'another center cannot withdraw the offer': () => otherPartner.post(`${offerPath}/withdraw`),
  'another worker cannot read the offer': () => otherWorker.get(offerPath),
  'another worker cannot accept the offer': () => otherWorker.post(`${offerPath}/accept`),
};

for (const [title, sendRequest] of Object.entries(FOREIGN_OPERATIONS)) {
  test(title, async () => {
    const response = await sendRequest();

    assert.equal(response.statusCode, 404);
    assert.deepEqual((await partner.get(offerPath)).json(), offer);
  });
}

test("omits the post from another center's list", async () => {
  assert.deepEqual((await otherPartner.get('/partner/job-posts')).json().items, []);
});

test("omits the offer from others' lists, also when the filters name it", async () => {
  const path = `/offers?${new URLSearchParams(offerFields)}`;

  assert.deepEqual((await otherPartner.get(path)).json().items, []);
  assert.deepEqual((await otherWorker.get(path)).json().items, []);
});

test('does not let a center accept its own offer', async () => {
  assert.equal((await partner.post(`${offerPath}/accept`)).statusCode, 403);
});
