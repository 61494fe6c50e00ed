import { randomBytes } from 'node:crypto';

// HylaFAX reuses job numbers, so a faxId is our own tag: the submission time and a random suffix.
const FAX_ID_PATTERN = /naranhi-(\d{13})-[0-9a-f]{12}/;

export function generateFaxId(now) {
  return `naranhi-${now.getTime()}-${randomBytes(6).toString('hex')}`;
}

/** Returns the faxId in a job tag or a file name, or undefined. */
export function findFaxId(text) {
  return FAX_ID_PATTERN.exec(text)?.[0];
}

export function getFaxAgeMs(faxId, now) {
  return now.getTime() - Number(FAX_ID_PATTERN.exec(faxId)[1]);
}
