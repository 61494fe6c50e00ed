import { validateEvent } from '@naranhi/domain';
import { ApiError, assertValid, NotFoundError, ValidationError } from '../../errors.js';
import { logOperatorAction } from '../operatorActions/repository.js';
import * as repository from './repository.js';

export async function getEvent({ database, clock }, { eventId, user }) {
  const event = await repository.findEvent(database, { eventId, user, now: clock.now() });
  if (!event) throw new NotFoundError('Event');
  return event;
}

export async function saveEvent(dependencies, { eventId, user, fields }) {
  assertValid(validateEvent(fields));
  const now = dependencies.clock.now();

  await dependencies.database.runTransaction(async (transaction) => {
    if (!(await repository.upsertEvent(transaction, { ...fields, eventId, now }))) {
      throw new ValidationError({ maxEntries: 'entry_limit_below_count' });
    }
    await logOperatorAction(transaction, {
      operatorId: user.id,
      action: 'saveEvent',
      targetId: eventId,
      details: { isPublished: fields.isPublished },
      createdAt: now,
    });
  });
  return getEvent(dependencies, { eventId, user });
}

/** A repeated join succeeds and adds no entry. */
export async function joinEvent(dependencies, { eventId, user }) {
  const event = await getEvent(dependencies, { eventId, user });
  if (event.hasJoined) return event;
  if (event.phase !== 'open')
    throw new ApiError(409, 'event_not_open', `The event's phase is ${event.phase}`);

  await dependencies.database.runTransaction(async (transaction) => {
    const entry = { eventId, userId: user.id, createdAt: dependencies.clock.now() };
    const isNewEntry = await repository.insertEntry(transaction, entry);
    if (isNewEntry && !(await repository.incrementEntryCount(transaction, eventId))) {
      throw new ApiError(
        409,
        'event_full',
        `The event has reached maxEntries (${event.maxEntries})`,
      );
    }
  });
  return getEvent(dependencies, { eventId, user });
}
