/** One attempt and three automatic retries. */
export const MAX_FAX_ATTEMPT_COUNT = 4;

export const DELIVERY_STATUSES = ['queued', 'sending', 'sent', 'failed'];
export const DELIVERY_FAILURE_REASONS = [
  'attemptsExhausted',
  'branchUnconfirmed',
  'outcomeUnknown',
];
export const FAX_ATTEMPT_STATUSES = [
  'pending',
  'delivered',
  'failed',
  'rejected',
  'timedOut',
  'interrupted',
  'cancelled',
];

export function isDeliveryInProgress({ status }) {
  return status === 'queued' || status === 'sending';
}
