// A failed fax that the family filed in person, by mail or online continues as a sent application.
import { getSeoulDate, parseDate, validateFiledDate } from '@naranhi/domain';
import { ApiError, assertValid, NotFoundError } from '../../errors.js';
import { deleteFollowUp, hasDecisionOrFaxedNote } from '../followUps/repository.js';
import { deleteOutcomeNotification } from './notifications.js';
import { saveFiledElsewhereDate } from './repository.js';
import { assertStatus, changeAndGetDelivery } from './service.js';

/** Repeating the request corrects the date. */
export function markFiledElsewhere(dependencies, key, fields) {
  const now = dependencies.clock.now();
  return changeAndGetDelivery(dependencies, key, async (transaction, delivery) => {
    if (delivery.parentId) throw new NotFoundError('Application');
    if (!delivery.filedElsewhereDate) assertStatus(delivery, ['failed']);
    const createdDate = getSeoulDate(delivery.createdAt);
    assertValid(validateFiledDate(fields, { createdDate, today: getSeoulDate(now) }));

    const filedDate = parseDate(fields.filedDate);
    await saveFiledElsewhereDate(transaction, { ...key, filedDate, updatedAt: now });
    await deleteOutcomeNotification(transaction, delivery);
  });
}

/** Makes the application `failed` again, without its follow-up. */
export function unmarkFiledElsewhere(dependencies, key) {
  const updatedAt = dependencies.clock.now();
  return changeAndGetDelivery(dependencies, key, async (transaction, delivery) => {
    if (!delivery.filedElsewhereDate) return assertStatus(delivery, ['failed']);
    if (await hasDecisionOrFaxedNote(transaction, key.applicationId)) {
      const message = "The application has a decision or a faxed doctor's note";
      throw new ApiError(409, 'filing_not_reversible', message);
    }
    await deleteFollowUp(transaction, key.applicationId);
    await saveFiledElsewhereDate(transaction, { ...key, filedDate: null, updatedAt });
  });
}
