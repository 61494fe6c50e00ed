import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildBranchRouteFields } from '../../dev/fixtures/delivery.js';
import {
  BRANCH_FAX_NUMBER,
  createApplicationWithStatus,
  failAttempts,
  listNotificationTypes,
  runJobsAfter,
  sendApplication,
  startDeliveryServer,
} from '../support/delivery.js';
import { HOUR_MS, MINUTE_MS } from '../support/testServer.js';

const ROUTE_URL = '/branch-routes/52111';

const server = await startDeliveryServer({ hasConfirmedBranches: false });

const listDialedNumbers = () => server.faxSender.listJobs().map(({ faxNumber }) => faxNumber);

async function confirmRoute(overrides) {
  const operator = await server.createClient('operator');
  return operator.put(ROUTE_URL, buildBranchRouteFields(overrides));
}

async function createApplicationWithCorrectedNumber() {
  await confirmRoute({ faxNumber: BRANCH_FAX_NUMBER });
  const application = await createApplicationWithStatus(server, 'queued');
  await failAttempts(server, 1);
  await confirmRoute({ faxNumber: '063-000-0002' });
  await runJobsAfter(server, 10 * MINUTE_MS);
  return application;
}

test('reports a bundled number as unconfirmed', async () => {
  const client = await server.createClient();

  assert.deepEqual((await client.get(ROUTE_URL)).json(), {
    regionCode: '52111',
    districtName: '전북특별자치도 전주시 완산구',
    branchCode: '0601',
    branchName: '전주남부지사',
    faxNumber: BRANCH_FAX_NUMBER,
    isConfirmed: false,
  });
});

test('returns 404 for an unknown district', async () => {
  const operator = await server.createClient('operator');

  const response = await operator.put('/branch-routes/00000', buildBranchRouteFields());

  assert.equal(response.statusCode, 404);
});

test('routes by the actual address when it differs from the registered one', async () => {
  const actualAddress = { address: '서울특별시 종로구 청운동 1', regionCode: '11110' };
  const formData = { applicant: { livesAtRegisteredAddress: false, actualAddress } };

  const delivery = await sendApplication(await server.createClient(), { formData });

  assert.equal(delivery.insurerBranch, '종로지사');
});

test('keeps an application queued and undialed while its number is unconfirmed', async () => {
  const { readDelivery } = await createApplicationWithStatus(server, 'queued');

  await runJobsAfter(server, 48 * HOUR_MS - 1);

  const { status, confirmationDeadline } = await readDelivery();
  assert.deepEqual([status, confirmationDeadline], ['queued', '2027-01-11T03:00:00.000Z']);
  assert.deepEqual(listDialedNumbers(), []);
});

test('fails an application whose number stays unconfirmed for 48 hours', async () => {
  const { client, readDelivery } = await createApplicationWithStatus(server, 'queued');

  await runJobsAfter(server, 48 * HOUR_MS);

  assert.equal((await readDelivery()).failureReason, 'branchUnconfirmed');
  assert.deepEqual(await listNotificationTypes(server, client), ['applicationFailed']);
});

test('notifies an operator once for two applications to one district', async () => {
  const operator = await server.createClient('operator');

  await createApplicationWithStatus(server, 'queued');
  await createApplicationWithStatus(server, 'queued');

  assert.deepEqual(await listNotificationTypes(server, operator), ['branchConfirmationNeeded']);
});

test('lists every district, with the waiting applications first', async () => {
  await createApplicationWithStatus(server, 'queued');
  const operator = await server.createClient('operator');

  const { items } = (await operator.get('/branch-routes')).json();

  assert.deepEqual([items.length, items[0].regionCode, items[0].waitingCount], [256, '52111', 1]);
});

test('releases a waiting application to the number as corrected', async () => {
  await createApplicationWithStatus(server, 'queued');
  await server.runJobs();

  await confirmRoute({ faxNumber: '(０６３) 000-0002' });
  await server.runJobs();

  assert.deepEqual(listDialedNumbers(), ['0630000002']);
});

test('dials a corrected number from the next retry on', async () => {
  await createApplicationWithCorrectedNumber();

  assert.deepEqual(listDialedNumbers(), [BRANCH_FAX_NUMBER, '0630000002']);
});

test('does not count a late delivery to the number that was corrected', async () => {
  const { readDelivery } = await createApplicationWithCorrectedNumber();
  const [{ faxId }] = server.faxSender.listJobs();

  await server.faxSender.emitEvent({ faxId, status: 'delivered' });

  assert.equal((await readDelivery()).status, 'sending');
});

test('dials again if the number was corrected while the delivered fax was in progress', async () => {
  await confirmRoute({ faxNumber: BRANCH_FAX_NUMBER });
  await createApplicationWithStatus(server, 'sending');
  await confirmRoute({ faxNumber: '063-000-0002' });

  await server.faxSender.finishJobs();
  await runJobsAfter(server, server.config.faxRetryDelayMs);

  assert.deepEqual(listDialedNumbers(), [BRANCH_FAX_NUMBER, '0630000002']);
});

test('logs a correction with the previous number', async () => {
  await confirmRoute();

  const { details } = await server.database.queryRow('SELECT details FROM operator_actions');

  assert.deepEqual(details, {
    branchName: '전주남부지사',
    faxNumber: '0630000001',
    previousFaxNumber: BRANCH_FAX_NUMBER,
  });
});

for (const faxNumber of ['279-1720', '010-0000-0001']) {
  test(`refuses the fax number ${faxNumber}`, async () => {
    const response = await confirmRoute({ faxNumber });

    assert.deepEqual(response.json().fieldErrors, { faxNumber: 'invalid_fax_number' });
  });
}

test('refuses a confirmation from a family', async () => {
  const client = await server.createClient();

  assert.equal((await client.put(ROUTE_URL, buildBranchRouteFields())).statusCode, 403);
});
