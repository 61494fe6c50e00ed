import { MAX_CARD_COUNT, MAX_OPEN_MATCHES_PER_CARD } from '@naranhi/domain';
import { PAGE_SIZE } from '../../database/pagination.js';

// $1 is the current time. An overdue request reads as expired before the job has updated its row.
const SELECT_MATCHES = `
  SELECT matches.id, card_id, center_id, cancelled_by, service_type, preferred_days, note,
    matches.created_at, expires_at, responded_at,
    CASE WHEN status = 'requested' AND expires_at <= $1 THEN 'expired' ELSE status END AS status,
    json_build_object('name', centers.name, 'address', centers.address, 'phone', centers.phone)
      AS center,
    json_build_object('name', card.name, 'grade', card.grade, 'regionCode', card.region_code,
      'neighborhood', card.neighborhood, 'address', card.address, 'phone', users.phone) AS card
  FROM matches
  JOIN centers ON centers.id = center_id
  LEFT JOIN family_cards AS card ON card.id = card_id
  LEFT JOIN users ON users.id = matches.owner_id`;

const IS_NEW = `status = 'requested' AND expires_at > $1`;
const OLDEST_FIRST = { direction: 'ASC', comparator: '>' };
const NEWEST_FIRST = { direction: 'DESC', comparator: '<' };
const CLAUSES_BY_GROUP = {
  new: { condition: IS_NEW, ...OLDEST_FIRST },
  accepted: { condition: `status = 'accepted'`, ...NEWEST_FIRST },
  past: { condition: `status <> 'accepted' AND NOT (${IS_NEW})`, ...NEWEST_FIRST },
};

/** Takes `ownerId` or `centerId`. Returns null unless `matchId` belongs to it. */
export function findMatch(database, { matchId, ownerId, centerId, now }) {
  return database.queryRow(
    `${SELECT_MATCHES} WHERE matches.id = $2 AND (matches.owner_id = $3 OR center_id = $4)`,
    [now, matchId, ownerId, centerId],
  );
}

/** Returns every open match of `ownerId`, followed by the most recent others. */
export function listFamilyMatches(database, { ownerId, now }) {
  return database.queryRows(
    `${SELECT_MATCHES} WHERE matches.owner_id = $2
     ORDER BY (status = 'accepted' OR ${IS_NEW}) DESC, matches.created_at DESC, matches.id LIMIT $3`,
    [now, ownerId, MAX_CARD_COUNT * MAX_OPEN_MATCHES_PER_CARD],
  );
}

export async function listCenterMatches(database, { centerId, group, after, now }) {
  const { condition, direction, comparator } = CLAUSES_BY_GROUP[group];
  const { rows } = await database.query(
    `${SELECT_MATCHES} WHERE center_id = $2 AND ${condition}
       AND ($3::timestamptz IS NULL OR (matches.created_at, matches.id) ${comparator} ($3, $4))
     ORDER BY matches.created_at ${direction}, matches.id ${direction} LIMIT $5`,
    [now, centerId, after.createdAt, after.id, PAGE_SIZE + 1],
  );
  return rows;
}

export async function countNewMatches(database, { centerId, now }) {
  const { count } = await database.queryRow(
    `SELECT count(*) FROM matches WHERE center_id = $2 AND ${IS_NEW}`,
    [now, centerId],
  );
  return count;
}

export async function countOpenMatches(database, cardId) {
  const { count } = await database.queryRow(
    `SELECT count(*) FROM matches WHERE card_id = $1 AND status IN ('requested', 'accepted')`,
    [cardId],
  );
  return count;
}

export async function hasMatch(database, matchId) {
  const rowCount = await database.execute('SELECT FROM matches WHERE id = $1', [matchId]);
  return rowCount === 1;
}
