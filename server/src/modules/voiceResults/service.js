import { ApiError, NotFoundError } from '../../errors.js';
import { recordConsent } from '../account/repository.js';
import { getCard } from '../cards/service.js';
import * as repository from './repository.js';

export async function getVoiceResult(database, resultKey) {
  const result = await repository.findVoiceResult(database, resultKey);
  if (!result) throw new NotFoundError('Voice result');
  return result;
}

/** A repeated `resultKey.resultId` returns the stored result without scoring again. */
export async function createVoiceResult({ database, clock, voiceScorer }, resultKey, upload) {
  const storedResult = await repository.findVoiceResult(database, resultKey);
  if (storedResult) return storedResult;

  const { resultId, ownerId } = resultKey;
  const { files, ...fields } = upload;
  const now = clock.now();
  if (fields.cardId) await getCard(database, { cardId: fields.cardId, ownerId });
  await recordConsent(database, {
    userId: ownerId,
    kind: 'voice',
    subjectId: resultId,
    grantedAt: now,
  });

  const { failure, ...score } = await voiceScorer.score({ ...files, language: fields.language });
  if (failure) {
    const { code, part, reason } = failure;
    throw new ApiError(422, code, `${part} failed the quality check ${reason}`, { [part]: reason });
  }

  await repository.insertVoiceResult(database, {
    ...fields,
    ...score,
    id: resultId,
    ownerId,
    createdAt: now,
  });
  return getVoiceResult(database, resultKey);
}

export async function deleteVoiceResult(database, resultKey) {
  const isDeleted = await repository.deleteVoiceResult(database, resultKey);
  if (!isDeleted) throw new NotFoundError('Voice result');
}
