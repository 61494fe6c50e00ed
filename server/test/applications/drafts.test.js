import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { splitResidentNumbers } from '@naranhi/domain';
import { buildApplicationFields } from '../../dev/fixtures/applications.js';
import { buildCardFields } from '../../dev/fixtures/cards.js';
import { MAX_DRAFT_COUNT } from '../../src/modules/applications/saveDraft.js';
import { createDraft, putDraft, readApplication, updateDraft } from '../support/applications.js';
import { createCard } from '../support/cards.js';
import { sendApplication } from '../support/delivery.js';
import { MINUTE_MS, startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const client = await server.createClient();

async function putNewDraft(overrides) {
  const card = await createCard(client);
  return putDraft(client, { id: randomUUID(), cardId: card.id }, overrides);
}

async function createQueuedApplication() {
  const { applicationId: id } = await sendApplication(client);
  return readApplication(client, { id });
}

test('saves an incomplete draft with its step', async () => {
  const card = await createCard(client);
  const id = randomUUID();
  const formData = { applicant: { residentNumber: '4003' } };

  await client.put(`/applications/${id}`, {
    cardId: card.id,
    type: 'first',
    step: 'applicant',
    formData,
  });

  const draft = await readApplication(client, { id });
  assert.deepEqual([draft.status, draft.step], ['draft', 'applicant']);
  assert.equal(draft.formData.applicant.residentNumber, '4003');
});

test('keeps the unconfirmed files when a request omits them', async () => {
  const unconfirmedFileIds = [randomUUID()];
  const draft = await createDraft(client, { unconfirmedFileIds });

  await updateDraft(client, draft);

  assert.deepEqual((await readApplication(client, draft)).unconfirmedFileIds, unconfirmedFileIds);
});

test('creates one draft from concurrent identical requests', async () => {
  const newClient = await server.createClient();
  const draft = { id: randomUUID(), cardId: (await createCard(newClient)).id };

  const responses = await Promise.all([1, 2, 3].map(() => putDraft(newClient, draft)));

  assert.deepEqual(
    responses.map(({ statusCode }) => statusCode),
    [200, 200, 200],
  );
  assert.equal((await newClient.get('/applications')).json().items.length, 1);
});

test('lists the newest application first', async () => {
  const newClient = await server.createClient();
  const olderDraft = await createDraft(newClient);
  server.clock.advanceTime(MINUTE_MS);
  const newerDraft = await createDraft(newClient);

  const { items } = (await newClient.get('/applications')).json();

  assert.deepEqual(
    items.map(({ id }) => id),
    [newerDraft.id, olderDraft.id],
  );
});

test('keeps the resident numbers and signatures that a request omits', async () => {
  const draft = await createDraft(client);
  const { otherFields } = splitResidentNumbers(draft.formData);

  const response = await client.put(`/applications/${draft.id}`, {
    ...draft,
    formData: otherFields,
    signatures: undefined,
  });

  assert.equal(response.statusCode, 200);
  assert.deepEqual(await readApplication(client, draft), draft);
});

test('clears a resident number that a request sends empty', async () => {
  const draft = await createDraft(client);

  await updateDraft(client, draft, { formData: { applicant: { residentNumber: '' } } });

  assert.equal((await readApplication(client, draft)).formData.applicant.residentNumber, '');
});

for (const [title, overrides, expectedErrors] of [
  ['a renewal without a grade', { type: 'renewal' }, { type: 'existing_grade_required' }],
  [
    'a change without a grade or a change type',
    { type: 'change' },
    { type: 'existing_grade_required', changeType: 'selection_required' },
  ],
  [
    'a region code that contradicts the address',
    {
      formData: {
        applicant: { actualAddress: { address: '서울 종로구 효자동', regionCode: '52111' } },
      },
    },
    { 'applicant.actualAddress': 'address_not_selected' },
  ],
  [
    'text of 501 characters',
    { formData: { changeReason: '가'.repeat(501) } },
    { 'formData.changeReason': 'too_long' },
  ],
]) {
  test(`refuses ${title}`, async () => {
    assert.deepEqual((await putNewDraft(overrides)).json().fieldErrors, expectedErrors);
  });
}

test('still saves a renewal draft after its card loses the grade', async () => {
  const draft = await createDraft(client, { type: 'renewal' });
  await client.put(`/cards/${draft.cardId}`, buildCardFields({ grade: 'none' }));

  assert.equal((await putDraft(client, draft, { type: 'renewal' })).statusCode, 200);
});

test('refuses a draft beyond the limit of an account', async () => {
  const newClient = await server.createClient();
  const body = { cardId: (await createCard(newClient)).id, type: 'first', formData: {} };
  const putEmptyDraft = () => newClient.put(`/applications/${randomUUID()}`, body);
  for (let index = 0; index < MAX_DRAFT_COUNT; index += 1) {
    assert.equal((await putEmptyDraft()).statusCode, 200);
  }

  assert.equal((await putEmptyDraft()).json().code, 'too_many_drafts');
});

test('discards a draft', async () => {
  const draft = await createDraft(client);

  await client.delete(`/applications/${draft.id}`);

  assert.equal((await readApplication(client, draft)).code, 'not_found');
});

test("responds 404 to every operation on another user's draft", async () => {
  const draft = await createDraft(client);
  const otherClient = await server.createClient();
  const url = `/applications/${draft.id}`;

  const responses = [
    await otherClient.get(url),
    await otherClient.put(
      url,
      buildApplicationFields({ cardId: (await createCard(otherClient)).id }),
    ),
    await putDraft(otherClient, draft),
    await otherClient.delete(url),
  ];

  assert.deepEqual(
    responses.map(({ statusCode }) => statusCode),
    [404, 404, 404, 404],
  );
  assert.deepEqual(await readApplication(client, draft), draft);
});

test('leaves a sent application unchanged by a stale PUT', async () => {
  const application = await createQueuedApplication();

  const response = await putDraft(client, application, { formData: { hasMentalIllness: true } });

  assert.equal(response.json().code, 'application_not_editable');
  assert.deepEqual(await readApplication(client, application), application);
});

test('refuses to discard a sent application', async () => {
  const application = await createQueuedApplication();

  const response = await client.delete(`/applications/${application.id}`);

  assert.equal(response.json().code, 'application_not_editable');
});

test('keeps a sent application readable after its card is deleted', async () => {
  const application = await createQueuedApplication();

  await client.delete(`/cards/${application.cardId}`);

  assert.deepEqual(await readApplication(client, application), application);
});

test('does not restore the draft of a deleted card from a stale PUT', async () => {
  const draft = await createDraft(client);
  await client.delete(`/cards/${draft.cardId}`);

  await putDraft(client, draft);

  assert.equal((await readApplication(client, draft)).code, 'not_found');
});
