import { findFaxId, getFaxAgeMs } from './faxId.js';

// A process that dies while it submits leaves a document without a job, or a job that no attempt
// refers to. Either is removed at this age.
const ORPHAN_AGE_MS = 3_600_000;

export function getFinalStatus(job) {
  return job.isDelivered ? 'delivered' : 'failed';
}

const includesFax = (jobs, faxId) => jobs.some((job) => job.faxId === faxId);

async function deleteUnusedDocuments(session, { finishedJobs, now }) {
  const paths = await session.listDocuments();
  const activeJobs = await session.listActiveJobs();
  for (const path of paths) {
    const faxId = findFaxId(path);
    const isOrphan = !includesFax(activeJobs, faxId) && getFaxAgeMs(faxId, now) > ORPHAN_AGE_MS;
    if (isOrphan || includesFax(finishedJobs, faxId)) await session.deleteDocument(path);
  }
}

/**
 * Deletes each finished job's documents, and reports the job to `listener`. The job stays in the
 * spool until `listener` has recorded it, so no event is lost while this server is down.
 */
export async function processFinishedJobs(session, { listener, logger, now }) {
  const finishedJobs = await session.listFinishedJobs();
  await deleteUnusedDocuments(session, { finishedJobs, now }).catch((error) =>
    logger.error({ err: error }, 'Deleting a document from the HylaFAX spool failed'),
  );

  for (const job of finishedJobs) {
    const event = { faxId: job.faxId, status: getFinalStatus(job) };
    try {
      const isRecorded = await listener(event);
      if (!isRecorded && getFaxAgeMs(job.faxId, now) <= ORPHAN_AGE_MS) continue;
      await session.deleteJob(job);
      logger.info({ ...event, isRecorded, reason: job.reason }, 'Fax job finished');
    } catch (error) {
      logger.error({ ...event, err: error }, 'Handling a fax event failed');
    }
  }
}
