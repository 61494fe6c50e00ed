import { MAX_FAX_ATTEMPT_COUNT } from '@naranhi/domain';

const NOTIFICATION_TYPES_BY_STATUS = { sent: 'applicationSent', failed: 'applicationFailed' };

/** Each of these must hold for no application. */
const VIOLATIONS = {
  'neither sent nor failed': ({ status }) => !(status in NOTIFICATION_TYPES_BY_STATUS),
  'not exactly one matching notification': ({ status, notificationTypes }) =>
    notificationTypes.join() !== NOTIFICATION_TYPES_BY_STATUS[status],
  'dialed after its delivery was recorded': ({ jobs }) => jobs.some((job) => job.isDialedAfterSent),
  'dialed more than four times': ({ jobs }) => jobs.length > MAX_FAX_ATTEMPT_COUNT,
  'sent without a delivered fax': ({ status, jobs }) =>
    status === 'sent' && !jobs.some(isDelivered),
  'delivery missed for an undocumented reason': (application) =>
    listMissedDeliveryCauses(application).includes('unexplained'),
};

function isDelivered(job) {
  return job.status === 'delivered';
}

/** Returns the cause of each delivered fax that did not end the application's dialing as `sent`. */
function listMissedDeliveryCauses({ status, jobs, storedFaxIds }) {
  const deliveredJobs = jobs.filter(isDelivered);
  const missedJobs = status === 'sent' ? deliveredJobs.slice(0, -1) : deliveredJobs;
  return missedJobs.map(({ faxId, behavior }) => {
    if (!storedFaxIds.includes(faxId)) return 'killedBeforeFaxIdWasStored';
    return behavior === 'deliveredDespiteCancellation' ? behavior : 'unexplained';
  });
}

function countValues(values) {
  const counts = {};
  for (const value of values) counts[value] = (counts[value] ?? 0) + 1;
  return counts;
}

/** Compares the database with the simulator's `faxJobs`. */
export async function buildReport(database, faxJobs) {
  const { rows } = await database.query(
    `SELECT id, status,
       ARRAY(SELECT type FROM notifications WHERE target_id = applications.id::text)
         AS notification_types,
       ARRAY(SELECT fax_id FROM fax_attempts WHERE application_id = applications.id) AS stored_fax_ids
     FROM applications`,
  );
  const applications = rows.map((row) => ({
    ...row,
    jobs: faxJobs.filter(({ applicationId }) => applicationId === row.id),
  }));
  const countMissedDeliveries = (status) =>
    countValues(
      applications
        .filter((application) => application.status === status)
        .flatMap(listMissedDeliveryCauses),
    );

  return {
    applications: countValues(applications.map(({ status }) => status)),
    faxJobs: countValues(faxJobs.map(({ behavior }) => behavior)),
    events: countValues(faxJobs.flatMap(({ eventBehavior }) => eventBehavior ?? [])),
    duplicateFaxes: countMissedDeliveries('sent'),
    deliveredButFailed: countMissedDeliveries('failed'),
    violations: countValues(
      applications.flatMap((application) =>
        Object.keys(VIOLATIONS).filter((name) => VIOLATIONS[name](application)),
      ),
    ),
  };
}
