import {
  getSeoulDate,
  MAX_CARD_COUNT,
  normalizeFamilyCard,
  validateFamilyCard,
} from '@naranhi/domain';
import { runDeletionHandlers } from '../../deletion.js';
import { ApiError, assertValid, NotFoundError } from '../../errors.js';
import { locateAddress } from '../addresses/service.js';
import * as repository from './repository.js';

/** Throws a 404 unless `cardId` is a current card of `ownerId`. */
export async function getCard(database, { cardId, ownerId }) {
  const card = await repository.findCard(database, { cardId, ownerId });
  if (!card) throw new NotFoundError('Card');
  return card;
}

export async function saveCard(dependencies, { cardId, ownerId, fields }) {
  const { database, clock } = dependencies;
  const now = clock.now();
  assertValid(validateFamilyCard(fields, getSeoulDate(now)));
  const location = await locateAddress(dependencies, fields);

  if ((await repository.countOtherCards(database, { cardId, ownerId })) >= MAX_CARD_COUNT) {
    throw new ApiError(409, 'too_many_cards', `An account holds at most ${MAX_CARD_COUNT} cards`);
  }

  const card = await repository.upsertCard(database, {
    ...normalizeFamilyCard(fields),
    ...location,
    id: cardId,
    ownerId,
    createdAt: now,
  });
  if (!card) throw new NotFoundError('Card');
  return card;
}

export function deleteCard(dependencies, { cardId, ownerId }) {
  const { database, clock } = dependencies;
  return database.runTransaction(async (transaction) => {
    const deletedAt = clock.now();
    if (!(await repository.markCardDeleted(transaction, { cardId, ownerId, deletedAt }))) {
      throw new NotFoundError('Card');
    }
    await runDeletionHandlers('handleCardDeletion', dependencies, {
      transaction,
      cardId,
      userId: ownerId,
    });
  });
}
