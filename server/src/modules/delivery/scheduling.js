import { enqueueJob } from '../../jobs/queue.js';
import { listDueDeliveries } from './repository.js';

export function scheduleNextStep(database, { applicationId, dueAt }, now) {
  const options = { delayMs: Math.max(dueAt - now, 0), jobKey: `delivery:${applicationId}` };
  return enqueueJob(database, 'advanceDelivery', { applicationId }, options);
}

/** Schedules every delivery that is due, or only those to the district `regionCode`. */
export async function scheduleDueDeliveries(database, { now, regionCode }) {
  for (const delivery of await listDueDeliveries(database, { now, regionCode })) {
    await scheduleNextStep(database, delivery, now);
  }
}

export function scheduleFaxCancellation(database, faxId) {
  return enqueueJob(database, 'cancelFax', { faxId });
}
