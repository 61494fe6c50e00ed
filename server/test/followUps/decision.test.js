import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildCardFields } from '../../dev/fixtures/cards.js';
import { buildDecisionFields } from '../../dev/fixtures/delivery.js';
import { RENEWABLE_GRADE } from '../support/applications.js';
import { createApplicationWithStatus, startDeliveryServer } from '../support/delivery.js';

const server = await startDeliveryServer();

async function createSentApplication(overrides = { type: 'renewal' }) {
  const { client, cardId, url } = await createApplicationWithStatus(server, 'sent', overrides);
  return {
    client,
    cardId,
    putDecision: (fields) =>
      client.put(`${url}/decision`, buildDecisionFields('2027-01-09', fields)),
    async readCardGrade() {
      const { grade, gradeExpiry } = (await client.get(`/cards/${cardId}`)).json();
      return { grade, gradeExpiry };
    },
  };
}

test('a grant updates the card', async () => {
  const { putDecision, readCardGrade } = await createSentApplication();

  await putDecision({ grade: '2', gradeExpiry: '2031.3.10' });

  assert.deepEqual(await readCardGrade(), { grade: '2', gradeExpiry: '2031-03-10' });
});

test('a grant without an expiry date clears the old date', async () => {
  const { putDecision, readCardGrade } = await createSentApplication();

  await putDecision({ grade: '2', gradeExpiry: '' });

  assert.deepEqual(await readCardGrade(), { grade: '2', gradeExpiry: null });
});

test('a granted benefit change without an expiry date keeps the date on the card', async () => {
  const { putDecision, readCardGrade } = await createSentApplication({
    type: 'change',
    changeType: 'benefit',
  });

  await putDecision({ grade: '3', gradeExpiry: '' });

  assert.deepEqual(await readCardGrade(), RENEWABLE_GRADE);
});

test('a grant needs a grade', async () => {
  const { putDecision } = await createSentApplication();

  const response = await putDecision({ grade: null });

  assert.deepEqual(response.json().fieldErrors, { grade: 'selection_required' });
});

test('a refusal leaves the card unchanged', async () => {
  const { putDecision, readCardGrade } = await createSentApplication();

  await putDecision({ decision: 'refused' });

  assert.deepEqual(await readCardGrade(), RENEWABLE_GRADE);
});

test('the application list shows the decision', async () => {
  const { client, putDecision } = await createSentApplication();

  await putDecision({ decision: 'refused' });

  assert.equal((await client.get('/applications')).json().items[0].decision, 'refused');
});

test("correcting a grant to a refusal restores the card's earlier grade", async () => {
  const { putDecision, readCardGrade } = await createSentApplication();
  await putDecision({ grade: '1' });
  await putDecision({ grade: '2' });

  await putDecision({ decision: 'refused' });

  assert.deepEqual(await readCardGrade(), RENEWABLE_GRADE);
});

test('correcting an old grant leaves a newer grade on the card', async () => {
  const { client, cardId, putDecision, readCardGrade } = await createSentApplication();
  const newerGrade = { grade: '1', gradeExpiry: '2032-01-01' };
  await putDecision({ grade: '4' });
  await client.put(`/cards/${cardId}`, buildCardFields(newerGrade));

  await putDecision({ grade: '5' });

  assert.deepEqual(await readCardGrade(), newerGrade);
});
