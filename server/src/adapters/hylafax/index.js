import { setTimeout as sleep } from 'node:timers/promises';
import { generateFaxId } from './faxId.js';
import { getFinalStatus, processFinishedJobs } from './finishedJobs.js';
import { runSession } from './session.js';

const findJob = (jobs, faxId) => jobs.find((job) => job.faxId === faxId);

/** A FaxSender for a HylaFAX server. It keeps no state: the spool is the record of every job. */
export function createHylafaxSender(settings, { clock, logger }) {
  const abortController = new AbortController();
  let pollingPromise;

  async function pollFinishedJobs(listener) {
    const { signal } = abortController;
    while (!signal.aborted) {
      await runSession(settings, (session) =>
        processFinishedJobs(session, { listener, logger, now: clock.now() }),
      ).catch((error) => logger.error({ err: error }, 'Polling HylaFAX failed'));
      // The timer rejects only when `close` aborts it.
      await sleep(settings.pollIntervalMs, undefined, { signal }).catch(() => {});
    }
  }

  return {
    async send(faxNumber, pdf) {
      if (!/^\d+$/.test(faxNumber)) throw new Error('faxNumber must hold only digits');
      const faxId = generateFaxId(clock.now());
      await runSession(settings, (session) => session.submitJob({ faxId, faxNumber, pdf }));
      return faxId;
    },

    // A job moves from the active to the finished queue, so this order cannot miss it.
    getStatus: (faxId) =>
      runSession(settings, async (session) => {
        if (findJob(await session.listActiveJobs(), faxId)) return 'pending';
        const job = findJob(await session.listFinishedJobs(), faxId);
        return job ? getFinalStatus(job) : 'unknown';
      }),

    cancel: (faxId) =>
      runSession(settings, async (session) => {
        const job = findJob(await session.listActiveJobs(), faxId);
        if (job) await session.killJob(job);
      }),

    subscribe(listener) {
      pollingPromise = pollFinishedJobs(listener);
    },

    async close() {
      abortController.abort();
      await pollingPromise;
    },
  };
}
