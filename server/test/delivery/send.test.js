import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildApplicationFields } from '../../dev/fixtures/applications.js';
import {
  BRANCH_FAX_NUMBER,
  createApplicationWithStatus,
  deliverQueuedFaxes,
  getDelivery,
  listNotificationTypes,
  startDeliveryServer,
} from '../support/delivery.js';
import { createReviewedApplication, putAttachment } from '../support/packets.js';

const server = await startDeliveryServer();

async function createReviewedDraft() {
  const client = await server.createClient();
  const { application, packet } = await createReviewedApplication(client);
  const url = `/applications/${application.id}`;
  const postSend = () => client.post(`${url}/send`, { packetId: packet.id });
  return { client, application, packet, url, postSend };
}

test('moves from queued through sending to sent', async () => {
  const { readDelivery } = await createApplicationWithStatus(server, 'queued');

  const statuses = [(await readDelivery()).status];
  await server.runJobs();
  statuses.push((await readDelivery()).status);
  await server.faxSender.finishJobs();
  statuses.push((await readDelivery()).status);

  assert.deepEqual(statuses, ['queued', 'sending', 'sent']);
});

test('reports the branch, fax number, fax id, attempts and erasure date', async () => {
  const { readDelivery } = await createApplicationWithStatus(server, 'sent');

  const { insurerBranch, faxNumber, faxId, attempts, erasureDate } = await readDelivery();

  assert.deepEqual(
    { insurerBranch, faxNumber, faxId, attempts, erasureDate },
    {
      insurerBranch: '전주남부지사',
      faxNumber: BRANCH_FAX_NUMBER,
      faxId: server.faxSender.listJobs()[0].faxId,
      attempts: 1,
      erasureDate: '2027-02-08',
    },
  );
});

test('notifies the owner once when the fax is sent', async () => {
  const { client } = await createApplicationWithStatus(server, 'sent');

  assert.deepEqual(await listNotificationTypes(server, client), ['applicationSent']);
});

test('faxes exactly the bytes that were reviewed', async () => {
  const { client, url, postSend } = await createReviewedDraft();
  const reviewedPdf = (await client.get(`${url}/packet`)).rawPayload;

  await postSend();
  await server.runJobs();

  assert.ok(server.faxSender.listJobs()[0].pdf.equals(reviewedPdf));
});

test('queues one fax for concurrent send requests', async () => {
  const { postSend } = await createReviewedDraft();

  const responses = await Promise.all([postSend(), postSend(), postSend()]);
  await deliverQueuedFaxes(server);

  assert.deepEqual(
    responses.map(({ statusCode }) => statusCode),
    [200, 200, 200],
  );
  assert.equal(server.faxSender.listJobs().length, 1);
});

test('dials nothing when the send request is repeated after delivery', async () => {
  const { postSend } = await createReviewedDraft();
  await postSend();
  await deliverQueuedFaxes(server);

  const response = await postSend();
  await server.runJobs();

  assert.equal(response.json().status, 'sent');
  assert.equal(server.faxSender.listJobs().length, 1);
});

test('refuses a packet that was reviewed before the form changed', async () => {
  const { client, application, url, postSend } = await createReviewedDraft();
  const formData = { hasMentalIllness: true };
  await client.put(url, buildApplicationFields({ cardId: application.cardId, formData }));

  assert.equal((await postSend()).json().code, 'packet_outdated');
  assert.equal((await getDelivery(client, application.id)).status, 'draft');
});

test('refuses a packet that was reviewed before an attachment was added', async () => {
  const { client, application, postSend } = await createReviewedDraft();
  await putAttachment(client, { applicationId: application.id, kind: 'doctorNote' });

  assert.equal((await postSend()).json().code, 'packet_outdated');
});

test("refuses another application's packet", async () => {
  const { client, url } = await createReviewedDraft();
  const { packet: otherPacket } = await createReviewedApplication(client);

  const response = await client.post(`${url}/send`, { packetId: otherPacket.id });

  assert.equal(response.json().code, 'packet_outdated');
});

test('does not queue a cancelled application when a delayed send request arrives', async () => {
  const { client, url, postSend } = await createReviewedDraft();
  await postSend();
  await client.post(`${url}/return-to-draft`);

  assert.equal((await postSend()).json().code, 'packet_outdated');
});

test("returns 404 for another user's application", async () => {
  const { packet, url } = await createReviewedDraft();
  const otherClient = await server.createClient();

  const responses = await Promise.all([
    otherClient.get(`${url}/delivery`),
    otherClient.post(`${url}/send`, { packetId: packet.id }),
    otherClient.post(`${url}/retry`),
    otherClient.post(`${url}/return-to-draft`),
  ]);

  assert.deepEqual(
    responses.map(({ statusCode }) => statusCode),
    [404, 404, 404, 404],
  );
});
