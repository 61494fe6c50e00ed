import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, describe, test } from 'node:test';
import sharp from 'sharp';
import { buildApplicationFields } from '../dev/fixtures/applications.js';
import { buildCardFields } from '../dev/fixtures/cards.js';
import { drawSamplePdf } from '../dev/fixtures/documents.js';
import { reviewDraft } from '../dev/fixtures/packets.js';
import { createSignedInUser } from '../dev/fixtures/users.js';
import confirmAllBranches from '../dev/seeds/13-branchConfirmations.js';
import { createHylafaxSender } from '../src/adapters/hylafax/index.js';
import { waitUntil } from '../test/support/waitUntil.js';
import { startDeployment } from './support/deployment.js';
import { compareReceivedPages, OUTPUT_DIRECTORY } from './support/pages.js';
import { listSpoolFiles, setReceiverAnswering } from './support/spool.js';

// A call runs in real time, at up to 14,400 bit/s.
const CALL_WAIT_OPTIONS = { timeoutMs: 900_000, intervalMs: 500 };
const MIN_PAGE_SIMILARITY = 0.9;

const deployment = await startDeployment();
const { dependencies } = deployment;
await confirmAllBranches(dependencies);

async function sendApplication() {
  const { token } = await createSignedInUser(dependencies, { role: 'family' });
  const sendRequest = deployment.createSender(token);
  const { id: cardId } = await sendRequest('PUT', `/cards/${randomUUID()}`, buildCardFields());
  const applicationId = randomUUID();
  const path = `/applications/${applicationId}`;
  await sendRequest('PUT', path, buildApplicationFields({ cardId }));
  const packet = await reviewDraft(sendRequest, applicationId);
  const pdf = Buffer.from(await sendRequest('GET', `${path}/packet`));
  await sendRequest('POST', `${path}/send`, { packetId: packet.id });

  const waitForDelivery = (isExpected) =>
    waitUntil(async () => {
      const delivery = await sendRequest('GET', `${path}/delivery`);
      return isExpected(delivery) && delivery;
    }, CALL_WAIT_OPTIONS);
  return { pdf, pageCount: packet.pageCount, waitForDelivery };
}

const hasFinishedAttempt = ({ attempts, status }) => attempts > 0 && status !== 'sending';
const isSpoolEmpty = () => listSpoolFiles('tmp', 'docq', 'sendq', 'doneq').length === 0;

describe('a fax that is delivered while the server is down', () => {
  let application;
  let delivery;

  before(async () => {
    application = await sendApplication();
    await application.waitForDelivery(({ faxId }) => faxId);
    await deployment.killServer();
    await waitUntil(() => listSpoolFiles('doneq').length > 0, CALL_WAIT_OPTIONS);
    await deployment.startServer();
    delivery = await application.waitForDelivery(hasFinishedAttempt);
  });

  test('becomes sent after the restart, with one attempt', () => {
    assert.deepEqual([delivery.status, delivery.attempts], ['sent', 1]);
  });

  test('arrives complete, at fine resolution', async () => {
    const { pages, width, height } = await sharp(listSpoolFiles('recvq')[0]).metadata();

    assert.deepEqual({ pages, width }, { pages: application.pageCount, width: 1728 });
    assert.ok(height > 2200, `A page has ${height} lines`);
  });

  test('arrives with the ink of each reviewed page', async (context) => {
    const similarities = await compareReceivedPages(listSpoolFiles('recvq')[0], application.pdf);

    context.diagnostic(`Similarities: ${similarities.map((value) => value.toFixed(3)).join(', ')}`);
    context.diagnostic(`Received pages: ${OUTPUT_DIRECTORY}`);
    assert.ok(Math.min(...similarities) > MIN_PAGE_SIMILARITY);
  });

  test('leaves no document and no job in the spool', async () => {
    await assert.doesNotReject(waitUntil(isSpoolEmpty));
  });
});

describe('a number that does not answer', () => {
  before(() => setReceiverAnswering(false));

  test('counts as a failed attempt, and the application is queued for a retry', async () => {
    const { waitForDelivery } = await sendApplication();

    const { status, failedAttemptCount } = await waitForDelivery(hasFinishedAttempt);

    assert.deepEqual({ status, failedAttemptCount }, { status: 'queued', failedAttemptCount: 1 });
  });

  test('leaves no document and no job in the spool', async () => {
    await assert.doesNotReject(waitUntil(isSpoolEmpty));
  });

  test('cancel turns a pending job into a failed one', async () => {
    const faxSender = createHylafaxSender(dependencies.config.hylafax, dependencies);
    const faxId = await faxSender.send('0630000001', await drawSamplePdf());
    assert.equal(await faxSender.getStatus(faxId), 'pending');

    await faxSender.cancel(faxId);

    assert.equal(await faxSender.getStatus(faxId), 'failed');
  });
});

test('a faxId that the spool lacks is unknown, and cancelling it succeeds', async () => {
  const faxSender = createHylafaxSender(dependencies.config.hylafax, dependencies);

  await faxSender.cancel('missing');

  assert.equal(await faxSender.getStatus('missing'), 'unknown');
});
