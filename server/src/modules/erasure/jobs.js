import {
  addDays,
  eraseResidentNumbers,
  FINISHED_RETENTION_DAYS,
  getSeoulDate,
  IDLE_DRAFT_RETENTION_DAYS,
} from '@naranhi/domain';
import { decryptApplication } from '../applications/service.js';
import { deleteAllAttachments } from '../attachments/repository.js';
import { deletePacket } from '../packets/repository.js';
import { lockExpiredApplication, markErased } from './repository.js';

/** A record from before the returned instant has reached its erasure date in Seoul. */
function getCutoff(now, retentionDays) {
  return new Date(`${addDays(getSeoulDate(now), 1 - retentionDays)}T00:00:00+09:00`);
}

/** Returns false if no application is due. */
function eraseNextApplication({ database, cipher, clock }) {
  const now = clock.now();
  return database.runTransaction(async (transaction) => {
    const row = await lockExpiredApplication(transaction, {
      draftCutoff: getCutoff(now, IDLE_DRAFT_RETENTION_DAYS),
      finishedCutoff: getCutoff(now, FINISHED_RETENTION_DAYS),
    });
    if (!row) return false;

    const { id: applicationId, formData } = decryptApplication(cipher, row);
    const encryptedFormData = cipher.encryptJson(eraseResidentNumbers(formData));
    await markErased(transaction, { applicationId, encryptedFormData, erasedAt: now });
    await deleteAllAttachments(transaction, applicationId);
    await deletePacket(transaction, applicationId);
    return true;
  });
}

/** Erases resident numbers, signatures, attachments and the PDF. The other fields stay. */
async function eraseExpiredApplications(dependencies) {
  let erasedCount = 0;
  while (await eraseNextApplication(dependencies)) erasedCount += 1;
  if (erasedCount > 0) dependencies.logger.info({ erasedCount }, 'Erased expired applications');
}

export const tasks = { eraseExpiredApplications };
export const schedules = { eraseExpiredApplications: '2 * * * *' };
