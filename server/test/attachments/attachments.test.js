import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { drawSamplePdf } from '../../dev/fixtures/documents.js';
import { createDraft } from '../support/applications.js';
import { sendApplication } from '../support/delivery.js';
import { createReviewedApplication, putAttachment } from '../support/packets.js';
import { dumpDatabase } from '../support/temporaryDatabase.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const client = await server.createClient();

async function listAttachments(applicationId) {
  return (await client.get(`/applications/${applicationId}/attachments`)).json().items;
}

async function createAttachment(owner = client) {
  const { id: applicationId } = await createDraft(owner);
  return (await putAttachment(owner, { applicationId })).json();
}

async function countPageRows(attachmentId) {
  const sql = 'SELECT count(*) FROM attachment_pages WHERE attachment_id = $1';
  return (await server.database.queryRow(sql, [attachmentId])).count;
}

async function uploadConcurrently(uploadCount, options) {
  const uploads = Array.from({ length: uploadCount }, () => putAttachment(client, options));
  return (await Promise.all(uploads)).map((response) => response.json().code).filter(Boolean);
}

test('lists a photo that was uploaded with a Korean file name', async () => {
  const { id: applicationId } = await createDraft(client);
  const attachmentId = randomUUID();

  await putAttachment(client, {
    attachmentId,
    applicationId,
    kind: 'doctorNote',
    fileName: '소견서.jpg',
  });

  assert.deepEqual(await listAttachments(applicationId), [
    { id: attachmentId, applicationId, kind: 'doctorNote', mimeType: 'image/jpeg', pageCount: 1 },
  ]);
});

test('stores one attachment when the same upload arrives twice at once', async () => {
  const { id: applicationId } = await createDraft(client);

  const errorCodes = await uploadConcurrently(2, { attachmentId: randomUUID(), applicationId });

  assert.deepEqual(errorCodes, []);
  assert.equal((await listAttachments(applicationId)).length, 1);
});

test('accepts 10 of 12 concurrent uploads', async () => {
  const { id: applicationId } = await createDraft(client);

  const errorCodes = await uploadConcurrently(12, { applicationId });

  assert.deepEqual(errorCodes, ['too_many_attachments', 'too_many_attachments']);
  assert.equal((await listAttachments(applicationId)).length, 10);
});

test('accepts 20 pages, and no more, from concurrent uploads', async () => {
  const { id: applicationId } = await createDraft(client);
  const content = await drawSamplePdf({ pageCount: 5, pageSize: [100, 842] });

  const errorCodes = await uploadConcurrently(5, {
    applicationId,
    content,
    mimeType: 'application/pdf',
  });

  assert.deepEqual(errorCodes, ['too_many_pages']);
  assert.equal((await listAttachments(applicationId)).length, 4);
});

test('deletes an attachment with its pages', async () => {
  const { id, applicationId } = await createAttachment();

  const response = await client.delete(`/attachments/${id}`);

  assert.equal(response.statusCode, 204);
  assert.deepEqual(await listAttachments(applicationId), []);
  assert.equal(await countPageRows(id), 0);
});

test('refuses an upload to an application that is no longer a draft', async () => {
  const { applicationId } = await sendApplication(client);

  const response = await putAttachment(client, { applicationId });

  assert.equal(response.json().code, 'application_not_editable');
});

test('refuses a removal from an application that is no longer a draft', async () => {
  const [attachment] = await listAttachments((await sendApplication(client)).applicationId);

  const response = await client.delete(`/attachments/${attachment.id}`);

  assert.equal(response.json().code, 'application_not_editable');
});

test("responds 404 to every operation on another user's attachment", async () => {
  const { id, applicationId } = await createAttachment(await server.createClient());
  const ownDraft = await createDraft(client);

  const responses = await Promise.all([
    client.get(`/applications/${applicationId}/attachments`),
    client.get(`/attachments/${id}/thumbnail`),
    client.get(`/attachments/${id}/pages/1`),
    client.delete(`/attachments/${id}`),
    putAttachment(client, { applicationId }),
    putAttachment(client, { attachmentId: id, applicationId: ownDraft.id }),
  ]);

  assert.deepEqual(new Set(responses.map(({ statusCode }) => statusCode)), new Set([404]));
});

test('responds 404 for a page past the last one', async () => {
  const { id } = await createAttachment();

  const response = await client.get(`/attachments/${id}/pages/2`);

  assert.equal(response.statusCode, 404);
});

test('forbids caching of a page', async () => {
  const { id } = await createAttachment();

  const response = await client.get(`/attachments/${id}/pages/1`);

  assert.equal(response.headers['cache-control'], 'no-store');
});

test('stores no readable page, thumbnail or PDF', async () => {
  await createReviewedApplication(client);

  const dump = await dumpDatabase(server.database);
  const { count: jpegCount } = await server.database.queryRow(
    `SELECT count(*) FROM attachments WHERE position('\\xffd8ffdb'::bytea IN encrypted_thumbnail) > 0`,
  );

  assert.equal(dump.includes('PNG\r\n'), false);
  assert.equal(dump.includes('%PDF-'), false);
  assert.equal(jpegCount, 0);
});

for (const [resourceName, getUrl] of Object.entries({
  draft: (draft) => `/applications/${draft.id}`,
  card: (draft) => `/cards/${draft.cardId}`,
  account: () => '/account',
})) {
  test(`deleting the ${resourceName} deletes the attachments of a draft`, async () => {
    const owner = await server.createClient();
    const draft = await createDraft(owner);
    const attachment = (await putAttachment(owner, { applicationId: draft.id })).json();
    assert.equal(await countPageRows(attachment.id), 1);

    await owner.delete(getUrl(draft));

    assert.equal(await countPageRows(attachment.id), 0);
  });
}
