// The ways in which open matches end. Each runs in its caller's transaction and notifies the other side.
import { notifyUser } from '../notifications/service.js';
import { notifyCenter } from '../partners/access.js';
import { cancelOpenMatches, expireOverdueMatches } from './writeRepository.js';

export async function notifyMatchOwner(transaction, match, { type, now }) {
  const { id: targetId, ownerId: userId } = match;
  if (userId) await notifyUser(transaction, { userId, type, targetId, createdAt: now });
}

/** Cancels the open matches of `ownerId`. `matchId` or `cardId` narrows them. */
export async function cancelFamilyMatches(transaction, { ownerId, matchId, cardId, now }) {
  for (const match of await cancelOpenMatches(transaction, { ownerId, matchId, cardId, now })) {
    await notifyCenter(transaction, match, { type: 'matchCancelled', now });
  }
}

export async function cancelCenterMatches(transaction, { centerId, now }) {
  for (const match of await cancelOpenMatches(transaction, { centerId, now })) {
    await notifyMatchOwner(transaction, match, { type: 'matchEnded', now });
  }
}

export async function expireMatches(transaction, { cardId, now }) {
  for (const match of await expireOverdueMatches(transaction, { cardId, now })) {
    await notifyMatchOwner(transaction, match, { type: 'matchExpired', now });
    await notifyCenter(transaction, match, { type: 'matchUnanswered', now });
  }
}
