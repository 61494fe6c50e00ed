import assert from 'node:assert/strict';
import { test } from 'node:test';
import { insertStandInPacket } from '../../dev/fixtures/reviewedDrafts.js';
import { createDraft } from '../support/applications.js';
import { DAY_MS, startTestServer } from '../support/testServer.js';

const server = await startTestServer({ environment: { FAXES_PER_ACCOUNT_DAY: 1 } });

/** Returns a function that sends a new reviewed draft of `client`. */
async function prepareSend(client) {
  const { id } = await createDraft(client);
  const packetId = await insertStandInPacket(server, id);
  return () => client.post(`/applications/${id}/send`, { packetId });
}

async function createClientAtLimit() {
  const client = await server.createClient();
  const sendFirstFax = await prepareSend(client);
  await sendFirstFax();
  return { client, sendFirstFax };
}

test('refuses a fax beyond the daily limit', async () => {
  const { client } = await createClientAtLimit();
  const sendFax = await prepareSend(client);

  const response = await sendFax();

  assert.deepEqual([response.statusCode, response.json().code], [429, 'too_many_faxes']);
});

test('applies the limit to concurrent requests', async () => {
  const client = await server.createClient();
  const senders = await Promise.all([1, 2, 3].map(() => prepareSend(client)));

  const responses = await Promise.all(senders.map((sendFax) => sendFax()));

  assert.deepEqual(responses.map(({ statusCode }) => statusCode).sort(), [200, 429, 429]);
});

test('accepts a repeated request at the limit', async () => {
  const { sendFirstFax } = await createClientAtLimit();

  assert.equal((await sendFirstFax()).json().status, 'queued');
});

test('accepts the refused draft a day later', async () => {
  const { client } = await createClientAtLimit();
  const sendFax = await prepareSend(client);
  await sendFax();

  server.clock.advanceTime(DAY_MS);

  assert.equal((await sendFax()).json().status, 'queued');
});
