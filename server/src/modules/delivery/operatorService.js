import { definePagination } from '../../database/pagination.js';
import { NotFoundError } from '../../errors.js';
import { timestampSchema, uuidSchema } from '../../schemas.js';
import { logOperatorAction } from '../operatorActions/repository.js';
import { listAttempts } from './attemptRepository.js';
import { listDeliveries, lockDelivery } from './repository.js';
import { assertWritable, describeDelivery, requeueFailedDelivery } from './service.js';

const pagination = definePagination({ updatedAt: timestampSchema, applicationId: uuidSchema });

export async function listFaxes({ database, config }, { status, cursor }) {
  const after = pagination.decodeCursor(cursor);
  const page = pagination.buildPage(await listDeliveries(database, { status, after }));
  const applicationIds = page.items.map(({ applicationId }) => applicationId);
  const attempts = await listAttempts(database, applicationIds);

  const items = page.items.map((delivery) => {
    const history = attempts.filter(
      ({ applicationId }) => applicationId === delivery.applicationId,
    );
    const isRetryable =
      delivery.status === 'failed' && !delivery.erasedAt && !delivery.isCardDeleted;
    return { ...describeDelivery(config, delivery, history), isRetryable };
  });
  return { ...page, items };
}

export function retryFax(dependencies, { applicationId, operatorId }) {
  const { database, clock } = dependencies;
  return database.runTransaction(async (transaction) => {
    const delivery = await lockDelivery(transaction, applicationId);
    if (!delivery || delivery.status === 'draft') throw new NotFoundError('Fax');
    assertWritable(delivery);

    if (await requeueFailedDelivery(dependencies, transaction, delivery)) {
      await logOperatorAction(transaction, {
        operatorId,
        action: 'retryFax',
        targetId: applicationId,
        createdAt: clock.now(),
      });
    }
  });
}
