import assert from 'node:assert/strict';
import { test } from 'node:test';
import { reviewDraft } from '../../dev/fixtures/packets.js';
import { createDraft } from '../support/applications.js';
import {
  createApplicationWithStatus,
  deliverQueuedFaxes,
  failAttempts,
  listNotificationTypes,
  startDeliveryServer,
} from '../support/delivery.js';
import { putAttachment, toRequestSender } from '../support/packets.js';
import { MINUTE_MS } from '../support/testServer.js';

const server = await startDeliveryServer();

async function sendWithDoctorNote(client, applicationId) {
  const sendRequest = toRequestSender(client);
  const packet = await reviewDraft(sendRequest, applicationId, 'doctorNote');
  await sendRequest('POST', `/applications/${applicationId}/send`, { packetId: packet.id });
}

async function createQueuedNote() {
  const application = await createApplicationWithStatus(server, 'sent');
  const note = (await application.client.put(`${application.url}/doctor-note`)).json();
  server.clock.advanceTime(MINUTE_MS);
  await sendWithDoctorNote(application.client, note.id);
  return application;
}

test('opens one note for concurrent requests', async () => {
  const { client, url } = await createApplicationWithStatus(server, 'sent');

  await Promise.all([client.put(`${url}/doctor-note`), client.put(`${url}/doctor-note`)]);

  assert.equal((await client.get(`${url}/follow-up`)).json().doctorNotes.length, 1);
});

test('copies the form to the note without resident numbers', async () => {
  const { client, url } = await createApplicationWithStatus(server, 'sent');
  const note = (await client.put(`${url}/doctor-note`)).json();

  const { body } = await client.get(`/applications/${note.id}`);

  assert.match(body, /김순자/);
  assert.doesNotMatch(body, /2999916|1999901/);
});

test('faxes the note and notifies the owner', async () => {
  const { client, url } = await createQueuedNote();

  await deliverQueuedFaxes(server);

  assert.equal((await client.get(`${url}/follow-up`)).json().doctorNotes[0].status, 'sent');
  assert.deepEqual(await listNotificationTypes(server, client), [
    'applicationSent',
    'doctorNoteSent',
  ]);
});

test('keeps the application sent when its note fails', async () => {
  const { client, readDelivery } = await createQueuedNote();

  await failAttempts(server, 4);

  assert.equal((await readDelivery()).status, 'sent');
  assert.deepEqual(await listNotificationTypes(server, client), [
    'applicationSent',
    'doctorNoteFailed',
  ]);
});

test('reports a note that was attached to the application itself', async () => {
  const client = await server.createClient();
  const { id: applicationId } = await createDraft(client);
  await putAttachment(client, { applicationId });
  await sendWithDoctorNote(client, applicationId);
  await deliverQueuedFaxes(server);

  const response = await client.get(`/applications/${applicationId}/delivery`);

  assert.equal(response.json().hasDoctorNote, true);
});

test('refuses a note for a benefit change', async () => {
  const overrides = { type: 'change', changeType: 'benefit' };
  const { client, url } = await createApplicationWithStatus(server, 'sent', overrides);

  assert.equal((await client.put(`${url}/doctor-note`)).json().code, 'doctor_note_not_needed');
});
