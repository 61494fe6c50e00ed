import assert from 'node:assert/strict';
import { test } from 'node:test';
import { AGENT_RESIDENT_NUMBER, APPLICANT_RESIDENT_NUMBER } from '../../dev/fixtures/formData.js';
import { createDraft, putDraft, readApplication } from '../support/applications.js';
import { confirmAllBranches } from '../support/delivery.js';
import { createReviewedApplication } from '../support/packets.js';
import { dumpDatabase } from '../support/temporaryDatabase.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const client = await server.createClient();

const NUMBER_PATTERN = new RegExp(
  [APPLICANT_RESIDENT_NUMBER, AGENT_RESIDENT_NUMBER]
    .flatMap((number) => [number, number.replace('-', '')])
    .join('|'),
);

/** Saves a draft, has a request refused, and faxes an application. */
async function exerciseApplications() {
  await putDraft(client, await createDraft(client), { type: 'unknown' });

  await confirmAllBranches(server);
  const { application, packet } = await createReviewedApplication(client);
  await client.post(`/applications/${application.id}/send`, { packetId: packet.id });
  await server.runJobs();
  await server.faxSender.finishJobs();
  assert.equal((await readApplication(client, application)).status, 'sent');
}

await exerciseApplications();

test('no resident number appears in a database dump', async () => {
  const dump = await dumpDatabase(server.database);

  assert.ok(dump.includes(client.account.id));
  assert.equal(NUMBER_PATTERN.test(dump), false);
});

test('no resident number appears in the application list', async () => {
  const response = await client.get('/applications');

  assert.equal(response.json().items.length, 2);
  assert.doesNotMatch(response.body, NUMBER_PATTERN);
});

test('no resident number appears in the logs, even of a failed save', async (context) => {
  const [draft] = (await client.get('/applications')).json().items;
  context.mock.method(server.database, 'runTransaction', async () => {
    throw new Error('Connection terminated');
  });

  await putDraft(client, draft);

  const log = server.logLines.join('');
  assert.match(log, /Connection terminated/);
  assert.doesNotMatch(log, NUMBER_PATTERN);
});

test('a response that holds resident numbers forbids caching', async () => {
  const draft = await createDraft(client);

  const response = await client.get(`/applications/${draft.id}`);

  assert.equal(response.headers['cache-control'], 'no-store');
});
