import { recordFaxEvent } from './outcomes.js';
import { scheduleDueDeliveries } from './scheduling.js';

export async function startModule(dependencies) {
  const { faxSender, database, clock } = dependencies;
  faxSender.subscribe((event) => recordFaxEvent(dependencies, event));
  await scheduleDueDeliveries(database, { now: clock.now() });
}
