import assert from 'node:assert/strict';
import { test } from 'node:test';
import { reviewDraft } from '../../dev/fixtures/packets.js';
import { createApplicationWithStatus, startDeliveryServer } from '../support/delivery.js';
import { extractPageTexts, getPacketPdf } from '../support/faxPages.js';
import { toRequestSender } from '../support/packets.js';

const server = await startDeliveryServer();

async function createDoctorNoteDraft() {
  const { client, url } = await createApplicationWithStatus(server, 'sent');
  return { client, noteId: (await client.put(`${url}/doctor-note`)).json().id };
}

test('a follow-up is a cover sheet that identifies the applicant, and the note', async () => {
  const { client, noteId } = await createDoctorNoteDraft();

  await reviewDraft(toRequestSender(client), noteId, 'doctorNote');

  const pageTexts = await extractPageTexts(await getPacketPdf(client, noteId));
  assert.equal(pageTexts.length, 2);
  assert.match(pageTexts[0], /의사소견서추가제출.*김순자\(1940\.03\.15\.출생\)/);
});

test('a follow-up requires the note', async () => {
  const { client, noteId } = await createDoctorNoteDraft();

  const response = await client.post(`/applications/${noteId}/packet`);

  assert.deepEqual(response.json().fieldErrors, {
    'attachments.doctorNote': 'attachment_required',
  });
});
