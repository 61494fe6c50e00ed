import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, countDaysBetween, getSeoulDate } from '@naranhi/domain';
import { buildDecisionFields } from '../../dev/fixtures/delivery.js';
import { tasks } from '../../src/modules/renewalReminders/jobs.js';
import { createDraft, RENEWABLE_GRADE } from '../support/applications.js';
import { createCard } from '../support/cards.js';
import { createApplicationWithStatus, startDeliveryServer } from '../support/delivery.js';
import { DAY_MS } from '../support/testServer.js';

const TODAY = '2027-01-09';

const server = await startDeliveryServer();

/** Runs the job daily until `gradeExpiry`. Returns each reminder's number of days before it. */
async function listReminderDays(gradeExpiry) {
  while (getSeoulDate(server.clock.now()) <= gradeExpiry) {
    await tasks.sendRenewalReminders(server.dependencies);
    server.clock.advanceTime(DAY_MS);
  }
  const { rows } = await server.database.query(
    "SELECT created_at FROM notifications WHERE type LIKE 'renewal%' ORDER BY created_at",
  );
  return rows.map(({ createdAt }) => countDaysBetween(getSeoulDate(createdAt), gradeExpiry));
}

async function createExpiringCard(daysUntilExpiry) {
  const client = await server.createClient();
  const gradeExpiry = addDays(TODAY, daysUntilExpiry);
  return { client, card: await createCard(client, { grade: '3', gradeExpiry }) };
}

test('reminds 90, 60, 45 and 33 days before expiry, once each', async () => {
  const { card } = await createExpiringCard(95);

  assert.deepEqual(await listReminderDays(card.gradeExpiry), [90, 60, 45, 33]);
});

test('sends one reminder at once for a card that is added between two reminder days', async () => {
  const { card } = await createExpiringCard(50);

  assert.deepEqual(await listReminderDays(card.gradeExpiry), [50, 45, 33]);
});

test('sends one reminder when two processes run the job together', async () => {
  const { card } = await createExpiringCard(33);
  const runJob = () => tasks.sendRenewalReminders(server.dependencies);

  await Promise.all([runJob(), runJob()]);

  assert.deepEqual(await listReminderDays(card.gradeExpiry), [33]);
});

test('sends none for a deleted card', async () => {
  const { client, card } = await createExpiringCard(60);
  await client.delete(`/cards/${card.id}`);

  assert.deepEqual(await listReminderDays(card.gradeExpiry), []);
});

test('sends none after a renewal is sent', async () => {
  await createApplicationWithStatus(server, 'sent', { type: 'renewal' });

  assert.deepEqual(await listReminderDays(RENEWABLE_GRADE.gradeExpiry), []);
});

test('continues while the renewal is a draft', async () => {
  await createDraft(await server.createClient(), { type: 'renewal' });

  assert.deepEqual(await listReminderDays(RENEWABLE_GRADE.gradeExpiry), [60, 45, 33]);
});

test('continues after the renewal fax failed', async () => {
  await createApplicationWithStatus(server, 'failed', { type: 'renewal' });

  assert.deepEqual(await listReminderDays(RENEWABLE_GRADE.gradeExpiry), [60, 45, 33]);
});

test('starts again for the expiry date that a renewal granted', async () => {
  const { client, url } = await createApplicationWithStatus(server, 'sent', { type: 'renewal' });
  const gradeExpiry = '2028-03-10';
  await client.put(`${url}/decision`, buildDecisionFields(TODAY, { gradeExpiry }));
  server.clock.advanceTime(330 * DAY_MS);

  assert.deepEqual(await listReminderDays(gradeExpiry), [90, 60, 45, 33]);
});
