import { addDays, getSeoulDate } from '../dates.js';

export const FINISHED_RETENTION_DAYS = 30;
export const IDLE_DRAFT_RETENTION_DAYS = 90;

/**
 * Returns the date on which resident numbers, signatures, attachments and the PDF are erased, or
 * null while the fax is in progress.
 */
export function getErasureDate({ status, updatedAt, finishedAt }) {
  if (status === 'draft') return addDays(getSeoulDate(updatedAt), IDLE_DRAFT_RETENTION_DAYS);
  const isFinished = ['sent', 'failed'].includes(status) && Boolean(finishedAt);
  return isFinished ? addDays(getSeoulDate(finishedAt), FINISHED_RETENTION_DAYS) : null;
}
