import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSentOffer } from '../support/hiring.js';
import { createPopulatedFamily } from '../support/populatedAccount.js';
import { dumpDatabase } from '../support/temporaryDatabase.js';
import { startTestServer } from '../support/testServer.js';

/** Asserts that each of `values` is in a dump before `client` is deleted, and none is afterwards. */
async function assertErasedByDeletion(server, client, values) {
  const identifiers = [client.account.id, client.account.phone, ...values];
  const listPresent = (dump) => identifiers.filter((identifier) => dump.includes(identifier));
  assert.deepEqual(listPresent(await dumpDatabase(server.database)), identifiers);

  await client.delete('/account');

  assert.deepEqual(listPresent(await dumpDatabase(server.database)), []);
}

test('a dump holds nothing that identifies a deleted family or its recipients', async (context) => {
  const server = await startTestServer({ context });
  const { family, card, match } = await createPopulatedFamily(server);

  await assertErasedByDeletion(server, family, [
    card.id,
    card.name,
    card.birthDate,
    card.address,
    match.note,
    '박영호',
  ]);
});

test('no encrypted record or result of a deleted family remains', async (context) => {
  const server = await startTestServer({ context });
  const { family } = await createPopulatedFamily(server);

  await family.delete('/account');

  for (const table of [
    'applications',
    'attachments',
    'attachment_pages',
    'packets',
    'test_results',
    'voice_results',
  ]) {
    assert.equal(await server.database.queryRow(`SELECT FROM ${table}`), null, table);
  }
});

test('a dump holds nothing that identifies a deleted care worker', async (context) => {
  const server = await startTestServer({ context });
  const { worker, offerPath } = await createSentOffer(server);
  await worker.post(`${offerPath}/accept`);

  await assertErasedByDeletion(server, worker, [worker.resume.name, worker.resume.licenceNo]);
});

test("a dump holds nothing that identifies a center's deleted account", async (context) => {
  const server = await startTestServer({ context });
  const { partner } = await createSentOffer(server);

  await assertErasedByDeletion(server, partner, [partner.claim.contactName]);
});
