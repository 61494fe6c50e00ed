export const OFFER_STATUSES = ['sent', 'accepted', 'declined', 'withdrawn'];

/** A job post and a worker have at most one open offer. */
export function isOfferOpen({ status }) {
  return status === 'sent' || status === 'accepted';
}
