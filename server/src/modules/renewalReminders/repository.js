// A grade lasts at least a year, so a renewal this close to the expiry date belongs to that date.
const RENEWAL_CYCLE_DAYS = 180;

/**
 * Lists the cards that expire from `firstExpiry` to `lastExpiry`, have no renewal on its way or
 * sent, and have not had the reminder for `reminderDay`.
 */
export async function listCardsToRemind(database, { reminderDay, firstExpiry, lastExpiry }) {
  const { rows } = await database.query(
    `SELECT card.id, card.owner_id, reminder.deduplication_key
     FROM family_cards card,
       concat_ws(':', 'renewal', card.id, card.grade_expiry, $1::integer) reminder (deduplication_key)
     WHERE card.deleted_at IS NULL AND card.grade_expiry BETWEEN $2 AND $3
       AND NOT EXISTS (
         SELECT FROM notifications
         WHERE user_id = card.owner_id AND deduplication_key = reminder.deduplication_key)
       AND NOT EXISTS (
         SELECT FROM applications JOIN deliveries ON application_id = applications.id
         WHERE card_id = card.id AND type = 'renewal' AND parent_id IS NULL AND status <> 'failed'
           AND queued_at >= card.grade_expiry - $4::integer)`,
    [reminderDay, firstExpiry, lastExpiry, RENEWAL_CYCLE_DAYS],
  );
  return rows;
}
