// A fax server that outlives the server processes, as HylaFAX does, and misbehaves at random.
import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import Fastify from 'fastify';

const JOB_BEHAVIOR_PERCENTAGES = {
  delivered: 50,
  failed: 36,
  rejected: 5,
  unfinished: 6,
  deliveredDespiteCancellation: 3,
};
const EVENT_BEHAVIOR_PERCENTAGES = { prompt: 45, repeated: 25, late: 15, withheld: 15 };
const MAX_TRANSMISSION_MS = 500;
const EVENT_RETRY_DELAY_MS = 250;
const MAX_EVENT_RETRY_COUNT = 40;

function pickBehavior(percentages) {
  const behaviors = Object.entries(percentages).flatMap(([name, count]) => Array(count).fill(name));
  return behaviors[randomInt(behaviors.length)];
}

/**
 * `postEvent(event)` resolves to whether a server recorded the event, and `isSent(applicationId)`
 * to whether the application's delivery is committed. A late event waits `lateEventDelayMs`.
 */
export async function startFaxSimulator({ postEvent, isSent, lateEventDelayMs }) {
  const jobsByFaxId = new Map();
  const transmissions = [];

  async function postUntilRecorded(event) {
    for (let retryCount = 0; retryCount < MAX_EVENT_RETRY_COUNT; retryCount += 1) {
      if (await postEvent(event).catch(() => false)) return;
      await sleep(EVENT_RETRY_DELAY_MS);
    }
  }

  async function finishJob(job, status) {
    await sleep(randomInt(MAX_TRANSMISSION_MS));
    job.status = status;
    job.eventBehavior = pickBehavior(EVENT_BEHAVIOR_PERCENTAGES);
    const delaysMs = {
      prompt: [0],
      repeated: [0, 0, lateEventDelayMs],
      late: [lateEventDelayMs],
      withheld: [],
    }[job.eventBehavior];
    const event = { faxId: job.faxId, status };
    await Promise.all(delaysMs.map((delayMs) => sleep(delayMs, event).then(postUntilRecorded)));
  }

  function startTransmission(job, status) {
    if (job.isTransmitting) return;
    job.isTransmitting = true;
    transmissions.push(finishJob(job, status));
  }

  const app = Fastify({ forceCloseConnections: true });

  app.post('/jobs', async ({ body: { applicationId } }, reply) => {
    const behavior = pickBehavior(JOB_BEHAVIOR_PERCENTAGES);
    const job = { faxId: randomUUID(), applicationId, behavior, status: 'pending' };
    jobsByFaxId.set(job.faxId, job);
    job.isDialedAfterSent = await isSent(applicationId);

    if (behavior === 'rejected') return reply.code(503).send();
    if (behavior === 'delivered' || behavior === 'failed') startTransmission(job, behavior);
    return { faxId: job.faxId };
  });

  app.get('/jobs/:faxId', async ({ params }) => ({ status: jobsByFaxId.get(params.faxId).status }));

  app.delete('/jobs/:faxId', async ({ params }) => {
    const job = jobsByFaxId.get(params.faxId);
    startTransmission(job, job.behavior === 'unfinished' ? 'failed' : 'delivered');
    return {};
  });

  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    listJobs: () => [...jobsByFaxId.values()],
    waitForEvents: () => Promise.all(transmissions),
    close: () => app.close(),
  };
}
