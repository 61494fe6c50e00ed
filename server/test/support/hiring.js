import assert from 'node:assert/strict';
import { buildJobPostFields, buildResumeFields } from '../../dev/fixtures/hiring.js';
import { createPartner } from './matches.js';
import { createRecord } from './records.js';

export function createJobPost(partner, overrides) {
  return createRecord(partner, '/job-posts', buildJobPostFields(overrides));
}

/** Returns a care worker's client with her `resume`, which is visible by default. */
export async function createWorker(server, overrides) {
  const client = await server.createClient('worker');
  const response = await client.put('/resume', buildResumeFields(overrides));
  assert.equal(response.statusCode, 200, response.body);
  return { ...client, resume: response.json() };
}

/** Returns the `partner` and `worker` clients, the `post`, the `offer` and its `offerPath`. */
export async function createSentOffer(server) {
  const partner = await createPartner(server);
  const worker = await createWorker(server);
  const post = await createJobPost(partner);
  const offerFields = { jobPostId: post.id, workerId: worker.account.id };
  const offer = await createRecord(partner, '/offers', offerFields);
  return { partner, worker, post, offer, offerFields, offerPath: `/offers/${offer.id}` };
}
