import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildDecisionFields } from '../../dev/fixtures/delivery.js';
import { tasks } from '../../src/modules/followUps/jobs.js';
import {
  createApplicationWithStatus,
  listNotificationTypes,
  startDeliveryServer,
} from '../support/delivery.js';
import { DAY_MS } from '../support/testServer.js';

const server = await startDeliveryServer();

/** Runs `task` twice a day for 35 days. Returns the day number of each notification it sends. */
async function listReminderDays(task, client) {
  const initialCount = (await listNotificationTypes(server, client)).length;
  const reminderDays = [];
  for (let day = 1; day <= 35; day += 1) {
    server.clock.advanceTime(DAY_MS);
    await task(server.dependencies);
    await task(server.dependencies);
    const reminderCount = (await listNotificationTypes(server, client)).length - initialCount;
    while (reminderDays.length < reminderCount) reminderDays.push(day);
  }
  return reminderDays;
}

test('has no follow-up before the fax is sent', async () => {
  const { client, url } = await createApplicationWithStatus(server, 'queued');

  const response = await client.patch(`${url}/follow-up`, { isReceiptConfirmed: true });

  assert.equal(response.json().code, 'delivery_status_changed');
});

test('stores a typed visit date and keeps the other answers', async () => {
  const { client, url } = await createApplicationWithStatus(server, 'sent');
  await client.patch(`${url}/follow-up`, { isReceiptConfirmed: true });

  await client.patch(`${url}/follow-up`, { visitDate: '2027.1.15' });

  const { isReceiptConfirmed, visitDate } = (await client.get(`${url}/follow-up`)).json();
  assert.deepEqual([isReceiptConfirmed, visitDate], [true, '2027-01-15']);
});

test('refuses a visit date before the application', async () => {
  const { client, url } = await createApplicationWithStatus(server, 'sent');

  const response = await client.patch(`${url}/follow-up`, { visitDate: '20270108' });

  assert.deepEqual(response.json().fieldErrors, { visitDate: 'date_before_application' });
});

test('reminds once on the day before the visit, as rescheduled', async () => {
  const { client, url } = await createApplicationWithStatus(server, 'sent');
  await client.patch(`${url}/follow-up`, { visitDate: '2027-01-12' });
  await client.patch(`${url}/follow-up`, { visitDate: '2027-01-15' });

  assert.deepEqual(await listReminderDays(tasks.sendVisitReminders, client), [5]);
});

test('sends no reminder for a cleared visit date', async () => {
  const { client, url } = await createApplicationWithStatus(server, 'sent');
  await client.patch(`${url}/follow-up`, { visitDate: '2027-01-15' });
  await client.patch(`${url}/follow-up`, { visitDate: null });

  assert.deepEqual(await listReminderDays(tasks.sendVisitReminders, client), []);
});

test('asks for the result once, on the expected decision date', async () => {
  const { client } = await createApplicationWithStatus(server, 'sent');

  assert.deepEqual(await listReminderDays(tasks.sendDecisionReminders, client), [30]);
});

test('does not ask for a result that is recorded', async () => {
  const { client, url } = await createApplicationWithStatus(server, 'sent');
  await client.put(`${url}/decision`, buildDecisionFields('2027-01-09'));

  assert.deepEqual(await listReminderDays(tasks.sendDecisionReminders, client), []);
});

test('sends no reminder after the card is deleted', async () => {
  const { client, cardId } = await createApplicationWithStatus(server, 'sent');
  await client.delete(`/cards/${cardId}`);

  assert.deepEqual(await listReminderDays(tasks.sendDecisionReminders, client), []);
});

test('is readable but not writable after the card is deleted', async () => {
  const { client, cardId, url } = await createApplicationWithStatus(server, 'sent');
  await client.delete(`/cards/${cardId}`);

  const response = await client.patch(`${url}/follow-up`, { isReceiptConfirmed: true });

  assert.equal(response.json().code, 'application_card_deleted');
  assert.equal((await client.get(`${url}/follow-up`)).json().isReceiptConfirmed, false);
});

test("returns 404 for another user's follow-up", async () => {
  const { url } = await createApplicationWithStatus(server, 'sent');
  const otherClient = await server.createClient();

  const responses = await Promise.all([
    otherClient.get(`${url}/follow-up`),
    otherClient.patch(`${url}/follow-up`, { isReceiptConfirmed: true }),
    otherClient.put(`${url}/decision`, buildDecisionFields('2027-01-09')),
    otherClient.put(`${url}/doctor-note`),
  ]);

  assert.deepEqual(
    responses.map(({ statusCode }) => statusCode),
    [404, 404, 404, 404],
  );
});
