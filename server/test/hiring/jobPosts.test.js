import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { buildJobPostFields } from '../../dev/fixtures/hiring.js';
import { PAGE_SIZE } from '../../src/database/pagination.js';
import { createJobPost } from '../support/hiring.js';
import { createPartner } from '../support/matches.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const partner = await createPartner(server);
const worker = await server.createClient('worker');

const listIds = ({ items }) => items.map(({ id }) => id);
const searchJobs = async (query) => (await worker.get(`/job-posts?${query}`)).json();

async function putJobPost(overrides, id = randomUUID()) {
  return (await partner.put(`/job-posts/${id}`, buildJobPostFields(overrides))).json();
}

for (const pay of ['13,000', '13000원', 13_000]) {
  test(`stores the pay ${JSON.stringify(pay)} as 13000`, async () => {
    assert.equal((await putJobPost({ pay })).pay, 13_000);
  });
}

test('names each invalid field', async () => {
  const { fieldErrors } = await putJobPost({ title: ' ', pay: '협의', startTime: '25:00' });

  assert.deepEqual(fieldErrors, {
    title: 'required',
    pay: 'invalid_pay',
    startTime: 'invalid_shift_time',
  });
});

test('refuses an area that is not a district', async () => {
  const { fieldErrors } = await putJobPost({ area: '99999' });

  assert.deepEqual(fieldErrors, { area: 'selection_required' });
});

test('updates the same post when a PUT is repeated', async () => {
  const post = await createJobPost(partner);

  assert.deepEqual(await putJobPost({ pay: 14_000 }, post.id), { ...post, pay: 14_000 });
});

test('refuses to edit a closed post', async () => {
  const post = await createJobPost(partner);
  await partner.post(`/job-posts/${post.id}/close`);

  assert.equal((await putJobPost({}, post.id)).code, 'job_post_closed');
});

test('filters the job list by any of the areas and any of the service types', async () => {
  const firstPost = await createJobPost(partner, { area: '11110', serviceType: 'homeBathing' });
  const secondPost = await createJobPost(partner, { area: '11140', serviceType: 'shortStay' });
  await createJobPost(partner, { area: '11110', serviceType: 'nursingHome' });
  await createJobPost(partner, { area: '11170', serviceType: 'homeBathing' });

  const page = await searchJobs(
    'areas=11110&areas=11140&serviceTypes=homeBathing&serviceTypes=shortStay',
  );

  assert.deepEqual(new Set(listIds(page)), new Set([firstPost.id, secondPost.id]));
});

test('omits a closed post from the job list', async () => {
  const post = await createJobPost(partner, { area: '11200' });

  await partner.post(`/job-posts/${post.id}/close`);

  assert.deepEqual((await searchJobs('areas=11200')).items, []);
});

test('pages posts of one instant without skipping or repeating', async () => {
  const posts = await Promise.all(
    Array.from({ length: PAGE_SIZE + 1 }, () => createJobPost(partner, { area: '11680' })),
  );

  const firstPage = await searchJobs('areas=11680');
  const secondPage = await searchJobs(`areas=11680&cursor=${firstPage.nextCursor}`);

  const pagedIds = [...listIds(firstPage), ...listIds(secondPage)];
  assert.deepEqual(pagedIds.sort(), listIds({ items: posts }).sort());
});

test("gives a care worker the center's number", async () => {
  const post = await createJobPost(partner);

  assert.equal((await worker.get(`/job-posts/${post.id}`)).json().center.phone, '0630001234');
});
