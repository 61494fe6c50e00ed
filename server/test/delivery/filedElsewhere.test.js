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

/** The fax fails on 2027-01-09, and the server's date is then 2027-01-14. */
async function createFailedApplication() {
  const application = await createApplicationWithStatus(server, 'failed');
  server.clock.advanceTime(5 * DAY_MS);
  const path = `${application.url}/filed-elsewhere`;
  return {
    ...application,
    markFiled: (filedDate) => application.client.put(path, { filedDate }),
    unmarkFiled: () => application.client.delete(path),
  };
}

async function createFiledApplication() {
  const application = await createFailedApplication();
  assert.equal((await application.markFiled('2027.1.12')).statusCode, 200);
  return application;
}

test('makes a failed application sent', async () => {
  const { readDelivery } = await createFiledApplication();

  const { status, filedElsewhereDate } = await readDelivery();

  assert.deepEqual([status, filedElsewhereDate], ['sent', '2027-01-12']);
});

test('keeps the erasure date of the failure', async () => {
  const { readDelivery } = await createFiledApplication();

  assert.equal((await readDelivery()).erasureDate, '2027-02-08');
});

test('removes the failure notification', async () => {
  const { client } = await createFiledApplication();

  assert.deepEqual(await listNotificationTypes(server, client), []);
});

test('starts the follow-up on the corrected date', async () => {
  const { client, url, markFiled } = await createFiledApplication();

  await markFiled('20270113');

  assert.equal((await client.get(`${url}/follow-up`)).json().sentDate, '2027-01-13');
});

for (const [title, dayCount, expectedTypes] of [
  ['does not ask for the result 30 days after the failure', 25, []],
  ['asks for the result 30 days after the filing', 28, ['decisionReminder']],
]) {
  test(title, async () => {
    const { client } = await createFiledApplication();
    server.clock.advanceTime(dayCount * DAY_MS);

    await tasks.sendDecisionReminders(server.dependencies);

    assert.deepEqual(await listNotificationTypes(server, client), expectedTypes);
  });
}

for (const [filedDate, errorCode] of [
  ['2027-01-08', 'date_before_draft'],
  ['2027-01-15', 'date_in_future'],
  ['2027-02-30', 'invalid_date'],
]) {
  test(`refuses the date ${filedDate} with ${errorCode}`, async () => {
    const { markFiled } = await createFailedApplication();

    assert.deepEqual((await markFiled(filedDate)).json().fieldErrors, { filedDate: errorCode });
  });
}

for (const status of ['queued', 'sending', 'sent']) {
  test(`refuses a fax that is ${status}`, async () => {
    const { client, url } = await createApplicationWithStatus(server, status);

    const response = await client.put(`${url}/filed-elsewhere`, { filedDate: '2027-01-09' });

    assert.equal(response.json().code, 'delivery_status_changed');
  });
}

test('the anonymized record has the date of the filing', async () => {
  const { client } = await createFiledApplication();

  await client.delete('/account');

  const { sentAt } = await server.database.queryRow('SELECT sent_at FROM anonymized_applications');
  assert.deepEqual(sentAt, new Date('2027-01-12T00:00+09:00'));
});

test('a late delivery event replaces the filing', async () => {
  const { readDelivery } = await createFiledApplication();
  const { faxId } = server.faxSender.listJobs().at(-1);

  await server.faxSender.emitEvent({ faxId, status: 'delivered' });

  const { status, filedElsewhereDate } = await readDelivery();
  assert.deepEqual([status, filedElsewhereDate], ['sent', null]);
});

test('undoing restores the failure', async () => {
  const { unmarkFiled } = await createFiledApplication();

  const { status, failureReason, filedElsewhereDate } = (await unmarkFiled()).json();

  assert.deepEqual(
    [status, failureReason, filedElsewhereDate],
    ['failed', 'attemptsExhausted', null],
  );
});

test('undoing deletes the follow-up', async () => {
  const { client, url, markFiled, unmarkFiled } = await createFiledApplication();
  await client.patch(`${url}/follow-up`, { isReceiptConfirmed: true });
  await client.put(`${url}/doctor-note`);

  await unmarkFiled();

  await markFiled('2027-01-14');
  const { isReceiptConfirmed, doctorNotes } = (await client.get(`${url}/follow-up`)).json();
  assert.deepEqual([isReceiptConfirmed, doctorNotes], [false, []]);
});

test('cannot be undone after the result is recorded', async () => {
  const { client, url, unmarkFiled } = await createFiledApplication();
  await client.put(`${url}/decision`, buildDecisionFields('2027-01-14'));

  assert.equal((await unmarkFiled()).json().code, 'filing_not_reversible');
});

test('undoing does not fail a delivered fax', async () => {
  const { client, url } = await createApplicationWithStatus(server, 'sent');

  const response = await client.delete(`${url}/filed-elsewhere`);

  assert.equal(response.json().code, 'delivery_status_changed');
});
