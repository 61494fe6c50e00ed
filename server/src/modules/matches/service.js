import {
  getMatchExpiry,
  MAX_OPEN_MATCHES_PER_CARD,
  sortSelection,
  validateMatchRequest,
  WEEKDAYS,
} from '@naranhi/domain';
import { ApiError, assertValid, NotFoundError } from '../../errors.js';
import { recordConsent } from '../account/repository.js';
import { lockCard } from '../cards/repository.js';
import { notifyCenter } from '../partners/access.js';
import { lockPartnerCenter } from '../partners/centerRepository.js';
import { cancelFamilyMatches, expireMatches, notifyMatchOwner } from './lifecycle.js';
import { countOpenMatches, findMatch, hasMatch } from './readRepository.js';
import { buildCenterView, buildFamilyView } from './views.js';
import { insertMatch, updateMatchResponse } from './writeRepository.js';

const NOTIFICATION_TYPES_BY_STATUS = { accepted: 'matchAccepted', declined: 'matchDeclined' };

/** Returns `matchId` as `ownerId` or `centerId` may see it, or throws a 404. */
export async function getMatch(database, { matchId, ownerId, centerId, now }) {
  const match = await findMatch(database, { matchId, ownerId, centerId, now });
  if (!match) throw new NotFoundError('Match');
  return centerId ? buildCenterView(match) : buildFamilyView(match);
}

/** A repeated status change succeeds. One that lost to another change gets a 409 that names it. */
async function getMatchWithStatus(database, matchKey, expectedStatus) {
  const match = await getMatch(database, matchKey);
  if (match.status === expectedStatus) return match;
  throw new ApiError(409, `match_${match.status}`, `The match is already ${match.status}`);
}

async function assertCenterAcceptsRequest(transaction, fields) {
  const center = await lockPartnerCenter(transaction, fields.centerId);
  if (!center || center.isHidden) {
    throw new ApiError(409, 'center_not_partner', 'centerId is not a listed partner center');
  }
  assertValid(validateMatchRequest(fields, center.types));
}

async function createMatch(transaction, { matchId, ownerId, fields, now }) {
  const match = {
    ...fields,
    id: matchId,
    ownerId,
    preferredDays: sortSelection(fields.preferredDays, WEEKDAYS),
    createdAt: now,
    expiresAt: getMatchExpiry(now),
  };
  if (!(await insertMatch(transaction, match))) {
    throw new ApiError(409, 'match_already_open', 'cardId has an open match with centerId');
  }
  if ((await countOpenMatches(transaction, match.cardId)) > MAX_OPEN_MATCHES_PER_CARD) {
    const message = `A card has at most ${MAX_OPEN_MATCHES_PER_CARD} open matches`;
    throw new ApiError(409, 'too_many_matches', message);
  }

  const consent = { userId: ownerId, kind: 'centerDisclosure', subjectId: matchId, grantedAt: now };
  await recordConsent(transaction, consent);
  await notifyCenter(transaction, match, { type: 'matchRequested', now });
}

export function requestMatch({ database, clock }, { matchId, ownerId, fields }) {
  const { cardId } = fields;
  const now = clock.now();

  return database.runTransaction(async (transaction) => {
    if (!(await lockCard(transaction, { cardId, ownerId }))) throw new NotFoundError('Card');
    if (!(await hasMatch(transaction, matchId))) {
      await assertCenterAcceptsRequest(transaction, fields);
      // An overdue request that the job has not reached must not block the new one.
      await expireMatches(transaction, { cardId, now });
      await createMatch(transaction, { matchId, ownerId, fields, now });
    }
    return getMatch(transaction, { matchId, ownerId, now });
  });
}

/** `status` is `accepted` or `declined`. */
export function respondToMatch({ database, clock }, { matchId, centerId, status }) {
  const now = clock.now();
  return database.runTransaction(async (transaction) => {
    const match = await updateMatchResponse(transaction, { matchId, centerId, status, now });
    const type = NOTIFICATION_TYPES_BY_STATUS[status];
    if (match) await notifyMatchOwner(transaction, match, { type, now });
    return getMatchWithStatus(transaction, { matchId, centerId, now }, status);
  });
}

export function cancelMatch({ database, clock }, { matchId, ownerId }) {
  const matchKey = { matchId, ownerId, now: clock.now() };
  return database.runTransaction(async (transaction) => {
    await cancelFamilyMatches(transaction, matchKey);
    return getMatchWithStatus(transaction, matchKey, 'cancelled');
  });
}
