import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { buildAttachmentForm, reviewDraft } from '../../dev/fixtures/packets.js';
import { createDraft } from './applications.js';

/** Adapts a test client to the `sendRequest` function that dev/fixtures/packets.js takes. */
export function toRequestSender(client) {
  return async function sendRequest(method, path, body) {
    const response = await client[method.toLowerCase()](path, body);
    assert.equal(response.statusCode, 200, response.body);
    return response.json();
  };
}

/** Returns the response. The options are `attachmentId` and those of `buildAttachmentForm`. */
export function putAttachment(client, { attachmentId = randomUUID(), ...options }) {
  return client.put(`/attachments/${attachmentId}`, buildAttachmentForm(options));
}

/** Returns `{ application, packet }` for a complete draft that has an ID photo. */
export async function createReviewedApplication(client, overrides) {
  const application = await createDraft(client, overrides);
  return { application, packet: await reviewDraft(toRequestSender(client), application.id) };
}
