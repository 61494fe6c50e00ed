import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_FAX_ATTEMPT_COUNT } from '@naranhi/domain';
import { reviewDraft } from '../../dev/fixtures/packets.js';
import { getApplication } from '../../src/modules/applications/service.js';
import { tasks } from '../../src/modules/erasure/jobs.js';
import { deliverQueuedFaxes, failAttempts, startDeliveryServer } from '../support/delivery.js';
import { createReviewedApplication, putAttachment, toRequestSender } from '../support/packets.js';
import { DAY_MS } from '../support/testServer.js';

const ALL_SENSITIVE_PARTS = ['residentNumbers', 'signatures', 'attachments', 'packet'];

// The clock starts at noon on 2027-01-09 in Seoul.
const server = await startDeliveryServer();

async function createApplication(status) {
  const client = await server.createClient();
  const { application, packet } = await createReviewedApplication(client);
  const url = `/applications/${application.id}`;
  if (status !== 'draft') await client.post(`${url}/send`, { packetId: packet.id });
  if (status === 'sending') await server.runJobs();
  if (status === 'sent') await deliverQueuedFaxes(server);
  if (status === 'failed') await failAttempts(server, MAX_FAX_ATTEMPT_COUNT);

  const key = { applicationId: application.id, ownerId: client.account.id };
  assert.equal((await getApplication(server, key)).status, status);
  return { client, url, key };
}

async function runErasureAt(seoulDateTime) {
  server.clock.advanceTime(new Date(`${seoulDateTime}+09:00`) - server.clock.now());
  await tasks.eraseExpiredApplications(server.dependencies);
}

async function listSensitiveParts(key) {
  const { formData, signatures } = await getApplication(server, key);
  const parts = {
    residentNumbers: formData.applicant.residentNumber || formData.agent.residentNumber,
    signatures: signatures.applicant || signatures.agent,
    ...(await server.database.queryRow(
      `SELECT EXISTS (SELECT FROM attachments WHERE application_id = $1) AS attachments,
         EXISTS (SELECT FROM packets WHERE application_id = $1) AS packet`,
      [key.applicationId],
    )),
  };
  return Object.keys(parts).filter((name) => parts[name]);
}

for (const [status, previousDate, erasureDate] of [
  ['draft', '2027-04-08', '2027-04-09'],
  ['sent', '2027-02-07', '2027-02-08'],
  ['failed', '2027-02-07', '2027-02-08'],
]) {
  test(`keeps a ${status} application whole until its erasure date`, async () => {
    const { key } = await createApplication(status);

    await runErasureAt(`${previousDate}T23:59`);

    assert.deepEqual(await listSensitiveParts(key), ALL_SENSITIVE_PARTS);
  });

  test(`erases a ${status} application on the date that the user was told`, async () => {
    const { client, url, key } = await createApplication(status);
    assert.equal((await client.get(url)).json().erasureDate, erasureDate);

    await runErasureAt(`${erasureDate}T00:02`);

    assert.deepEqual(await listSensitiveParts(key), []);
  });
}

for (const status of ['queued', 'sending']) {
  test(`keeps the packet of a ${status} application, whose retention has not begun`, async () => {
    const { key } = await createApplication(status);

    await runErasureAt('2027-12-01T00:02');

    assert.deepEqual(await listSensitiveParts(key), ALL_SENSITIVE_PARTS);
  });
}

test('keeps the other fields', async () => {
  const { key } = await createApplication('sent');

  await runErasureAt('2027-02-08T00:02');

  const { status, formData, erasedAt } = await getApplication(server, key);
  assert.deepEqual(
    [status, formData.applicant.name, erasedAt],
    ['sent', '김순자', server.clock.now()],
  );
});

test('an upload restarts the idle period of a draft', async () => {
  const { client, key } = await createApplication('draft');
  server.clock.advanceTime(DAY_MS);
  await putAttachment(client, key);

  await runErasureAt('2027-04-09T00:02');

  assert.equal((await getApplication(server, key)).erasedAt, null);
});

test('an erased draft asks for the erased parts again', async () => {
  const { client, url } = await createApplication('draft');
  await runErasureAt('2027-04-09T00:02');
  const signedInClient = await server.createClient('family', client.account.phone);

  const { fieldErrors } = (await signedInClient.post(`${url}/packet`)).json();

  assert.deepEqual(Object.keys(fieldErrors), [
    'applicant.residentNumber',
    'agent.residentNumber',
    'attachments.identityDocument',
    'signatures.applicant',
    'signatures.agent',
  ]);
});

test("erases a doctor's note 30 days after its own delivery", async () => {
  const { client, url, key } = await createApplication('sent');
  server.clock.advanceTime(10 * DAY_MS);
  const note = (await client.put(`${url}/doctor-note`)).json();
  const packet = await reviewDraft(toRequestSender(client), note.id, 'doctorNote');
  await client.post(`/applications/${note.id}/send`, { packetId: packet.id });
  await deliverQueuedFaxes(server);
  const noteKey = { ...key, applicationId: note.id };

  await runErasureAt('2027-02-17T00:02');
  assert.deepEqual(await listSensitiveParts(noteKey), ['attachments', 'packet']);

  await runErasureAt('2027-02-18T00:02');
  assert.deepEqual(await listSensitiveParts(noteKey), []);
});
