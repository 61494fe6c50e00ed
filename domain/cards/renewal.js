import { addDays, countDaysBetween } from '../dates.js';

// 노인장기요양보험법 시행규칙 article 8: a renewal is filed from 90 to 30 days before expiry.
const RENEWAL_OPENING_DAYS = 90;
const RENEWAL_CLOSING_DAYS = 30;

export function getRenewalStatus(daysUntilExpiry) {
  if (daysUntilExpiry > RENEWAL_OPENING_DAYS) return 'notOpen';
  if (daysUntilExpiry >= RENEWAL_CLOSING_DAYS) return 'open';
  return daysUntilExpiry >= 0 ? 'late' : 'expired';
}

/** Returns null if `card` has no grade or no expiry date. */
export function getRenewalWindow(card, today) {
  if (card.grade === 'none' || !card.gradeExpiry) return null;

  const daysUntilExpiry = countDaysBetween(today, card.gradeExpiry);
  return {
    status: getRenewalStatus(daysUntilExpiry),
    openingDate: addDays(card.gradeExpiry, -RENEWAL_OPENING_DAYS),
    closingDate: addDays(card.gradeExpiry, -RENEWAL_CLOSING_DAYS),
    daysUntilClosing: daysUntilExpiry - RENEWAL_CLOSING_DAYS,
    daysUntilExpiry,
  };
}
