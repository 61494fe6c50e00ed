import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EMPTY_SIGNATURES } from '@naranhi/domain';
import { drawSignature, drawSignatures } from '../../dev/fixtures/applications.js';
import { createDraft, putDraft, readApplication, updateDraft } from '../support/applications.js';
import { createReviewedApplication } from '../support/packets.js';
import { startTestServer } from '../support/testServer.js';

const CHANGED_ANSWER = { formData: { hasMentalIllness: true } };
const BLANK_IMAGE = await drawSignature('');
const DOT_IMAGE = await drawSignature('M100 80h1');

const server = await startTestServer();
const client = await server.createClient();

/** Returns the stored signatures after a PUT with `overrides`. */
async function saveAndReadSignatures(draft, overrides) {
  await updateDraft(client, draft, overrides);
  return (await readApplication(client, draft)).signatures;
}

for (const [title, overrides] of [
  ['an answer', CHANGED_ANSWER],
  ['a resident number', { formData: { agent: { residentNumber: '380701-1999990' } } }],
  ['the type', { type: 'first' }],
]) {
  test(`revokes the signatures when ${title} changes`, async () => {
    const draft = await createDraft(client, { type: 'renewal' });

    const signatures = await saveAndReadSignatures(draft, { type: 'renewal', ...overrides });

    assert.deepEqual(signatures, EMPTY_SIGNATURES);
  });
}

test('does not restore revoked signatures when the request is repeated', async () => {
  const draft = await createDraft(client);
  await updateDraft(client, draft, CHANGED_ANSWER);

  assert.deepEqual(await saveAndReadSignatures(draft, CHANGED_ANSWER), EMPTY_SIGNATURES);
});

test('accepts new signatures in the request that changes the form', async () => {
  const draft = await createDraft(client);
  const signatures = await drawSignatures(1);

  assert.deepEqual(
    await saveAndReadSignatures(draft, { ...CHANGED_ANSWER, signatures }),
    signatures,
  );
});

test('keeps the reviewed packet when only the step changes', async () => {
  const { application } = await createReviewedApplication(client);

  await updateDraft(client, application, { step: 'mail' });

  assert.equal((await client.get(`/applications/${application.id}/packet`)).statusCode, 200);
});

test('invalidates the reviewed packet when a signature is replaced', async () => {
  const { application } = await createReviewedApplication(client);

  await updateDraft(client, application, { signatures: await drawSignatures(1) });

  assert.equal((await client.get(`/applications/${application.id}/packet`)).statusCode, 404);
});

test('refuses text that is not a data URL as a signature', async () => {
  const draft = await createDraft(client);

  const response = await putDraft(client, draft, { signatures: { agent: '김순자' } });

  assert.deepEqual(response.json().fieldErrors, { 'signatures.agent': 'invalid_format' });
});

for (const [title, dataUrl, expectedErrorCode] of [
  ['a blank image', BLANK_IMAGE, 'signature_unreadable'],
  ['one dot', DOT_IMAGE, 'signature_too_small'],
  ['a truncated PNG', 'data:image/png;base64,iVBORw0KGgoAAAAN', 'signature_unreadable'],
]) {
  test(`the review refuses ${title} as a signature`, async () => {
    const { application } = await createReviewedApplication(client);
    await updateDraft(client, application, { signatures: { agent: dataUrl } });

    const response = await client.post(`/applications/${application.id}/packet`);

    assert.deepEqual(response.json().fieldErrors, { 'signatures.agent': expectedErrorCode });
  });
}
