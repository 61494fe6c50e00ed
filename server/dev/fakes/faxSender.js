import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';

/** `rejected` refuses the job, and `pending` accepts it and never finishes. */
export const FAX_OUTCOMES = ['delivered', 'failed', 'rejected', 'pending'];

const EVENT_REPEAT_INTERVAL_MS = 100;
const MAX_EVENT_REPEAT_COUNT = 600;

/**
 * Saves each PDF in `outputDirectory` instead of dialing, and reports the outcome after
 * `transmissionMs`. Without `transmissionMs`, a job is pending until a test calls `finishJobs`.
 */
export function createFakeFaxSender({
  logger,
  outputDirectory,
  transmissionMs,
  defaultOutcome = 'delivered',
}) {
  if (!FAX_OUTCOMES.includes(defaultOutcome)) {
    throw new Error(`FAX_OUTCOME is ${defaultOutcome}; expected one of ${FAX_OUTCOMES.join(', ')}`);
  }
  const jobsByFaxId = new Map();
  const outcomesByFaxNumber = new Map();
  let listener = null;

  async function savePdf(faxId, pdf) {
    const faxPath = resolve(outputDirectory, `${faxId}.pdf`);
    await mkdir(outputDirectory, { recursive: true });
    await writeFile(faxPath, pdf);
    logger.info({ faxPath }, 'Fax saved');
  }

  async function emitUntilRecorded(event, repeatCount = 0) {
    const isRecorded = await listener?.(event).catch((error) => {
      logger.warn({ err: error }, 'Recording a fax event failed');
    });
    if (isRecorded || !listener || repeatCount === MAX_EVENT_REPEAT_COUNT) return;
    setTimeout(emitUntilRecorded, EVENT_REPEAT_INTERVAL_MS, event, repeatCount + 1).unref();
  }

  async function finishJob(job) {
    if (job.status !== 'pending' || job.outcome === 'pending') return;
    job.status = job.outcome;
    await emitUntilRecorded({ faxId: job.faxId, status: job.status });
  }

  return {
    async send(faxNumber, pdf) {
      const outcome = outcomesByFaxNumber.get(faxNumber) ?? defaultOutcome;
      if (outcome === 'rejected') throw new Error('The fake FaxSender is set to reject jobs');

      const job = { faxId: randomUUID(), faxNumber, outcome, status: 'pending' };
      if (outputDirectory) await savePdf(job.faxId, pdf);
      else job.pdf = pdf;
      jobsByFaxId.set(job.faxId, job);
      if (transmissionMs !== undefined) setTimeout(finishJob, transmissionMs, job).unref();
      return job.faxId;
    },
    getStatus: async (faxId) => jobsByFaxId.get(faxId)?.status ?? 'unknown',
    async cancel(faxId) {
      const job = jobsByFaxId.get(faxId);
      if (job?.status === 'pending') job.status = 'failed';
    },
    subscribe(newListener) {
      listener = newListener;
    },
    close() {
      listener = null;
    },

    setOutcome: (faxNumber, outcome) => outcomesByFaxNumber.set(faxNumber, outcome),
    listJobs: () => [...jobsByFaxId.values()],
    clearJobs: () => jobsByFaxId.clear(),
    finishJobs: () => Promise.all([...jobsByFaxId.values()].map(finishJob)),
    emitEvent: (event) => listener(event),
  };
}
