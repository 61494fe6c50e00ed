import assert from 'node:assert/strict';
import { test } from 'node:test';
import { tasks } from '../../src/modules/delivery/jobs.js';
import { createDraft } from '../support/applications.js';
import {
  createApplicationWithStatus,
  deliverQueuedFaxes,
  runJobsAfter,
  startDeliveryServer,
} from '../support/delivery.js';
import { DAY_MS, MINUTE_MS } from '../support/testServer.js';

const server = await startDeliveryServer();

async function listRows(tableName) {
  return (await server.database.query(`SELECT * FROM ${tableName}`)).rows;
}

test('deleting a card deletes its drafts', async () => {
  const client = await server.createClient();
  const draft = await createDraft(client);

  await client.delete(`/cards/${draft.cardId}`);

  assert.deepEqual(await listRows('applications'), []);
});

test('deleting a card lets a queued application finish as a record', async () => {
  const { client, cardId, readDelivery } = await createApplicationWithStatus(server, 'queued');

  await client.delete(`/cards/${cardId}`);
  await deliverQueuedFaxes(server);

  const { status, isCardDeleted } = await readDelivery();
  assert.deepEqual([status, isCardDeleted], ['sent', true]);
});

test('deleting a card makes its failed application read-only', async () => {
  const { client, cardId, url } = await createApplicationWithStatus(server, 'failed');

  await client.delete(`/cards/${cardId}`);

  for (const action of ['retry', 'return-to-draft']) {
    assert.equal((await client.post(`${url}/${action}`)).json().code, 'application_card_deleted');
  }
});

test('deleting the account stops a queued fax and keeps no record of it', async () => {
  const { client } = await createApplicationWithStatus(server, 'queued');

  await client.delete('/account');
  await runJobsAfter(server, MINUTE_MS);

  assert.deepEqual(server.faxSender.listJobs(), []);
  assert.deepEqual(await listRows('anonymized_applications'), []);
});

test('deleting the account cancels the fax job in progress', async () => {
  const { client } = await createApplicationWithStatus(server, 'sending');

  await client.delete('/account');
  await server.runJobs();

  assert.equal(server.faxSender.listJobs()[0].status, 'failed');
});

test('deleting the account keeps only type, branch, status and dates once sent', async () => {
  const { client, url } = await createApplicationWithStatus(server, 'sent');
  await client.patch(`${url}/follow-up`, { isReceiptConfirmed: true });
  const now = server.clock.now();

  await client.delete('/account');

  const [record] = await listRows('anonymized_applications');
  assert.deepEqual(record, {
    id: record.id,
    type: 'first',
    branchName: '전주남부지사',
    status: 'sent',
    createdAt: now,
    sentAt: now,
    anonymizedAt: now,
  });
  for (const tableName of ['applications', 'deliveries', 'fax_attempts', 'follow_ups']) {
    assert.deepEqual(await listRows(tableName), [], tableName);
  }
});

test('removes the anonymized record one year after the account deletion', async () => {
  const { client } = await createApplicationWithStatus(server, 'sent');
  await client.delete('/account');
  const rowCounts = [];

  for (const dayCount of [364, 1]) {
    server.clock.advanceTime(dayCount * DAY_MS);
    await tasks.deleteAnonymizedApplications(server.dependencies);
    rowCounts.push((await listRows('anonymized_applications')).length);
  }

  assert.deepEqual(rowCounts, [1, 0]);
});
