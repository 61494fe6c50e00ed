import { validateArticle } from '@naranhi/domain';
import { assertValid } from '../../errors.js';
import { logOperatorAction } from '../operatorActions/repository.js';
import { upsertArticle } from './repository.js';

export function saveArticle({ database, clock }, { articleId, operatorId, fields }) {
  assertValid(validateArticle(fields));
  const now = clock.now();
  return database.runTransaction(async (transaction) => {
    await logOperatorAction(transaction, {
      operatorId,
      action: 'saveArticle',
      targetId: articleId,
      details: { isPublished: fields.isPublished },
      createdAt: now,
    });
    return upsertArticle(transaction, { ...fields, articleId, now });
  });
}
