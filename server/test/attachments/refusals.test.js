import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MAX_ATTACHMENT_BYTE_COUNT } from '@naranhi/domain';
import sharp from 'sharp';
import {
  buildSampleDocument,
  drawIdentityPhoto,
  drawIdentityText,
  drawSamplePdf,
} from '../../dev/fixtures/documents.js';
import { uploadAttachment } from '../../dev/fixtures/packets.js';
import { createRequestSender } from '../../dev/requestSender.js';
import { createDraft } from '../support/applications.js';
import { createReviewedApplication, putAttachment } from '../support/packets.js';
import { startTestServer } from '../support/testServer.js';

const JPEG = 'image/jpeg';
const PNG = 'image/png';
const PDF = 'application/pdf';
const HEIC_HEADER = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');

const server = await startTestServer();
const client = await server.createClient();
const { id: applicationId } = await createDraft(client);

const truncateContent = (content) => content.subarray(0, content.length / 2);
const padPhoto = async (byteCount) => Buffer.concat([await drawIdentityPhoto()], byteCount);

function drawBlankPng(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } })
    .png()
    .toBuffer();
}

async function drawEncryptedPdf(passwords) {
  const document = await buildSampleDocument();
  document.encrypt(passwords);
  return document.save();
}

async function drawPdfWithoutKoreanFont() {
  const document = await buildSampleDocument();
  const { context } = document;
  context.register(context.obj({ Type: 'Font', Subtype: 'CIDFontType2', BaseFont: 'Gulim' }));
  return document.save();
}

for (const [description, mimeType, createContent, expectedCode] of [
  [
    'a file of 10 MB and 1 byte',
    JPEG,
    () => padPhoto(MAX_ATTACHMENT_BYTE_COUNT + 1),
    'file_too_large',
  ],
  ['an empty file', JPEG, () => Buffer.alloc(0), 'file_empty'],
  ['a text file', 'text/plain', () => Buffer.from('소견서'), 'file_type_unsupported'],
  ['HEIC content stated as JPEG', JPEG, () => HEIC_HEADER, 'file_is_heic'],
  ['PDF content stated as JPEG', JPEG, drawSamplePdf, 'file_type_mismatch'],
  ['JPEG content stated as PDF', PDF, drawIdentityPhoto, 'file_type_mismatch'],
  ['a truncated JPEG', JPEG, () => drawIdentityPhoto().then(truncateContent), 'file_damaged'],
  ['a truncated PNG', PNG, () => drawIdentityText().then(truncateContent), 'file_damaged'],
  ['a truncated PDF', PDF, () => drawSamplePdf().then(truncateContent), 'file_damaged'],
  ['a PDF without objects', PDF, () => Buffer.from('%PDF-1.7\n%%EOF'), 'file_damaged'],
  ['an image of over 50 megapixels', PNG, () => drawBlankPng(10_000, 5001), 'image_too_large'],
  ['a blank image', PNG, () => drawBlankPng(800, 600), 'file_blank'],
  ['an image of one pixel', PNG, () => drawBlankPng(1, 1), 'file_blank'],
  ['a PDF of 21 pages', PDF, () => drawSamplePdf({ pageCount: 21 }), 'too_many_pages'],
  [
    'a PDF with a user password',
    PDF,
    () => drawEncryptedPdf({ userPassword: '400315' }),
    'pdf_encrypted',
  ],
  [
    'a PDF with an owner password',
    PDF,
    () => drawEncryptedPdf({ ownerPassword: 'clinic' }),
    'pdf_encrypted',
  ],
  ['a PDF that lacks its Korean font', PDF, drawPdfWithoutKoreanFont, 'pdf_font_missing'],
]) {
  test(`refuses ${description} with ${expectedCode}`, async () => {
    const content = await createContent();

    const response = await putAttachment(client, { applicationId, mimeType, content });

    assert.equal(response.json().code, expectedCode);
  });
}

test('accepts a file of exactly 10 MB', async () => {
  const content = await padPhoto(MAX_ATTACHMENT_BYTE_COUNT);

  const response = await putAttachment(client, { applicationId, content });

  assert.equal(response.statusCode, 200);
});

test('refuses a file of 30 MB over HTTP', async () => {
  const baseUrl = await server.app.listen({ host: '127.0.0.1', port: 0 });
  const sendRequest = createRequestSender(baseUrl, client.token);
  const content = await padPhoto(3 * MAX_ATTACHMENT_BYTE_COUNT);

  await assert.rejects(uploadAttachment(sendRequest, { applicationId, content }), /file_too_large/);
});

test('keeps the draft and its packet after a refusal', async () => {
  const { application, packet } = await createReviewedApplication(client);
  const content = truncateContent(await drawIdentityPhoto());

  await putAttachment(client, { applicationId: application.id, content });

  assert.deepEqual((await client.post(`/applications/${application.id}/packet`)).json(), packet);
});

test('names an invalid field', async () => {
  const response = await putAttachment(client, { applicationId, kind: 'passport' });

  assert.deepEqual(response.json().fieldErrors, { kind: 'invalid_format' });
});

test('requires a file', async () => {
  const form = new FormData();
  form.append('applicationId', applicationId);
  form.append('kind', 'doctorNote');

  const response = await client.put(`/attachments/${randomUUID()}`, form);

  assert.deepEqual(response.json().fieldErrors, { file: 'required' });
});

test('responds 400 to a body that is not multipart', async () => {
  const response = await client.put(`/attachments/${randomUUID()}`, { applicationId });

  assert.equal(response.statusCode, 400);
});

test('responds 400 to a multipart body that ends inside the file', async () => {
  const body = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc';
  const headers = { 'content-type': 'multipart/form-data; boundary=b' };

  const response = await client.put(`/attachments/${randomUUID()}`, body, headers);

  assert.equal(response.statusCode, 400);
});
