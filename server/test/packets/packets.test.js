import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PDFDocument } from '@cantoo/pdf-lib';
import { drawSamplePdf } from '../../dev/fixtures/documents.js';
import { createDraft } from '../support/applications.js';
import {
  extractPageTexts,
  getPacketPdf,
  getPageBitmap,
  measureOverlap,
} from '../support/faxPages.js';
import { createReviewedApplication, putAttachment } from '../support/packets.js';
import { DAY_MS, startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const client = await server.createClient();
const doctorNote = {
  kind: 'doctorNote',
  mimeType: 'application/pdf',
  content: await drawSamplePdf({ pageCount: 2 }),
};

async function createPacket(applicationId) {
  return (await client.post(`/applications/${applicationId}/packet`)).json();
}

async function createDraftWithPhoto(overrides) {
  const { id: applicationId } = await createDraft(client, overrides);
  const attachment = (await putAttachment(client, { applicationId })).json();
  return { applicationId, attachmentId: attachment.id };
}

test('renders a cover sheet, two form pages and the attachments, all A4', async () => {
  const { applicationId } = await createDraftWithPhoto();
  await putAttachment(client, { applicationId, ...doctorNote });

  const packet = await createPacket(applicationId);

  const document = await PDFDocument.load(await getPacketPdf(client, applicationId));
  const pageSizes = document.getPages().map((page) => page.getSize());
  assert.equal(packet.pageCount, 6);
  assert.deepEqual(pageSizes, Array(6).fill({ width: 595.28, height: 841.89 }));
});

test('states the branch, the page count and the callback number on the cover sheet', async () => {
  const { application } = await createReviewedApplication(client);

  const [coverText] = await extractPageTexts(await getPacketPdf(client, application.id));

  assert.match(coverText, /국민건강보험공단전주남부지사.*회신전화010-0000-5678.*표지포함4쪽/);
});

test('puts the ID first among the attachments, as its preview shows it', async () => {
  const { id: applicationId } = await createDraft(client);
  await putAttachment(client, { applicationId, ...doctorNote });
  const attachment = (await putAttachment(client, { applicationId })).json();
  await createPacket(applicationId);

  const preview = await getPageBitmap(client, `/attachments/${attachment.id}/pages/1`);
  const page = await getPageBitmap(client, `/applications/${applicationId}/packet/pages/4`);

  assert.ok(measureOverlap(page, preview) > 0.95);
  assert.ok(measureOverlap(preview, page) > 0.95);
});

test("leaves a doctor's note out of a benefit change", async () => {
  const { applicationId } = await createDraftWithPhoto({ type: 'change', changeType: 'benefit' });
  await putAttachment(client, { applicationId, kind: 'doctorNote' });

  assert.equal((await createPacket(applicationId)).pageCount, 4);
});

test('names each missing part of an incomplete draft', async () => {
  const draft = await createDraft(client, { formData: { hasMentalIllness: null } });

  const { fieldErrors } = await createPacket(draft.id);

  assert.deepEqual(fieldErrors, {
    hasMentalIllness: 'selection_required',
    'attachments.identityDocument': 'identity_document_required',
  });
});

test('names each field with a character that the font cannot draw', async () => {
  const formData = { applicant: { name: '김순자😀' }, agent: { name: 'สมชาย' } };
  const { applicationId } = await createDraftWithPhoto({ formData });

  const { fieldErrors } = await createPacket(applicationId);

  assert.deepEqual(fieldErrors, {
    'applicant.name': 'unprintable_character',
    'agent.name': 'unprintable_character',
  });
});

test('prints a decomposed name in its composed form', async () => {
  const formData = { applicant: { name: '김순자'.normalize('NFD') } };
  const { application } = await createReviewedApplication(client, { formData });

  const [, formText] = await extractPageTexts(await getPacketPdf(client, application.id));

  assert.match(formText, /김순자/);
});

test('returns one packet to concurrent requests', async () => {
  const { applicationId } = await createDraftWithPhoto();

  const packets = await Promise.all([createPacket(applicationId), createPacket(applicationId)]);

  assert.deepEqual(packets[1], { id: packets[0].id, pageCount: 4, regionCode: '52111' });
});

test('renders the packet again on a later day, with that date', async () => {
  const { application } = await createReviewedApplication(client);
  server.clock.advanceTime(DAY_MS);

  await createPacket(application.id);

  const [coverText] = await extractPageTexts(await getPacketPdf(client, application.id));
  assert.match(coverText, /2027년1월10일/);
});

test('deletes the packet when an attachment is removed', async () => {
  const { applicationId, attachmentId } = await createDraftWithPhoto();
  const packet = await createPacket(applicationId);

  await client.delete(`/attachments/${attachmentId}`);

  assert.equal((await client.get(`/applications/${applicationId}/packet`)).statusCode, 404);
  assert.equal(
    await server.database.queryRow('SELECT id FROM packets WHERE id = $1', [packet.id]),
    null,
  );
});

test('refuses to render an application that is no longer a draft', async () => {
  const { application, packet } = await createReviewedApplication(client);
  await client.post(`/applications/${application.id}/send`, { packetId: packet.id });

  assert.equal((await createPacket(application.id)).code, 'application_not_editable');
});

test('responds 404 for a page past the last one', async () => {
  const { application } = await createReviewedApplication(client);

  const response = await client.get(`/applications/${application.id}/packet/pages/5`);

  assert.equal(response.statusCode, 404);
});

test("responds 404 to every operation on another user's packet", async () => {
  const { application } = await createReviewedApplication(await server.createClient());
  const url = `/applications/${application.id}/packet`;

  const responses = await Promise.all([
    client.post(url),
    client.get(url),
    client.get(`${url}/pages/1`),
  ]);

  assert.deepEqual(
    responses.map(({ statusCode }) => statusCode),
    [404, 404, 404],
  );
});
