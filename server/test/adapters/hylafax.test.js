// `npm run test:telecom` covers the hfaxd protocol, against the real daemon.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { generateFaxId } from '../../src/adapters/hylafax/faxId.js';
import { processFinishedJobs } from '../../src/adapters/hylafax/finishedJobs.js';
import { createLogger } from '../../src/logger.js';

const logger = createLogger({ logLevel: 'silent' });
const now = new Date('2027-01-09T03:00:00Z');
const recentJob = { faxId: generateFaxId(now), isDelivered: true };
const oldJob = { faxId: generateFaxId(new Date('2027-01-09T01:59:00Z')), isDelivered: false };

const getFileName = (job) => `doc-${job.faxId}.pdf`;
const failToRecord = () => Promise.reject(new Error('The database is unreachable'));

/** Polls a spool that holds a document for `recentJob` and one for `oldJob`. */
async function pollSpool({ activeJobs = [], finishedJobs = [], listener = async () => true }) {
  const deletedJobs = [];
  const deletedDocuments = [];
  const session = {
    listActiveJobs: async () => activeJobs,
    listFinishedJobs: async () => finishedJobs,
    listDocuments: async () => [recentJob, oldJob].map(getFileName),
    deleteJob: async (job) => deletedJobs.push(job),
    deleteDocument: async (fileName) => deletedDocuments.push(fileName),
  };
  await processFinishedJobs(session, { listener, logger, now });
  return { deletedJobs, deletedDocuments };
}

test('reports each finished job with its outcome', async () => {
  const events = [];

  await pollSpool({
    finishedJobs: [recentJob, oldJob],
    listener: async (event) => events.push(event),
  });

  assert.deepEqual(events, [
    { faxId: recentJob.faxId, status: 'delivered' },
    { faxId: oldJob.faxId, status: 'failed' },
  ]);
});

test('deletes a job whose event was recorded', async () => {
  const { deletedJobs } = await pollSpool({ finishedJobs: [recentJob] });

  assert.deepEqual(deletedJobs, [recentJob]);
});

test('keeps a job that no attempt refers to for one hour', async () => {
  const { deletedJobs } = await pollSpool({
    finishedJobs: [recentJob, oldJob],
    listener: async () => false,
  });

  assert.deepEqual(deletedJobs, [oldJob]);
});

test('keeps a job of any age while its event cannot be recorded', async () => {
  const { deletedJobs } = await pollSpool({ finishedJobs: [oldJob], listener: failToRecord });

  assert.deepEqual(deletedJobs, []);
});

test("deletes a finished job's document, and keeps an active job's", async () => {
  const { deletedDocuments } = await pollSpool({ finishedJobs: [recentJob], activeJobs: [oldJob] });

  assert.deepEqual(deletedDocuments, [getFileName(recentJob)]);
});

test('deletes a document without a job after one hour', async () => {
  const { deletedDocuments } = await pollSpool({});

  assert.deepEqual(deletedDocuments, [getFileName(oldJob)]);
});
