import { randomUUID } from 'node:crypto';
import { buildJobPostFields, buildResumeFields } from '../../server/dev/fixtures/hiring.js';
import { buildMatchFields, buildRegistrationFields } from '../../server/dev/fixtures/matches.js';
import { createCard, createUser } from './api.js';
import { tapButton } from './app.js';

// 익산시, so that the lists of 전주시 hold only the seeded samples.
const HIRING_AREA = '52140';

function createRecord(user, collectionPath, fields) {
  return user.sendRequest('PUT', `${collectionPath}/${randomUUID()}`, fields);
}

/** Creates a center account with `centerId` and the pending `claim` of a new center. */
export async function createClaimant(overrides) {
  const user = await createUser('center');
  const claim = await createRecord(user, '/center-claims', buildRegistrationFields(overrides));
  return { ...user, centerId: claim.centerId, claim };
}

export async function reviewClaim({ claim }, action, reason) {
  const operator = await createUser('operator');
  await operator.sendRequest('POST', `/center-claims/${claim.id}/${action}`, { reason });
}

export async function createPartner(overrides) {
  const partner = await createClaimant(overrides);
  await reviewClaim(partner, 'approve');
  return partner;
}

/** Sends `partner` a request from a new family. */
export async function createRequestedMatch(partner, cardOverrides, matchOverrides) {
  const family = await createUser();
  const card = await createCard(family, cardOverrides);
  const fields = buildMatchFields({
    cardId: card.id,
    centerId: partner.centerId,
    ...matchOverrides,
  });
  return { family, card, match: await createRecord(family, '/matches', fields) };
}

export function createJobPost(partner, overrides) {
  return createRecord(
    partner,
    '/job-posts',
    buildJobPostFields({ area: HIRING_AREA, title: '3등급 어르신 오전 돌봄', ...overrides }),
  );
}

export async function createWorker(overrides) {
  const user = await createUser('worker');
  return {
    ...user,
    resume: await user.sendRequest(
      'PUT',
      '/resume',
      buildResumeFields({ areas: [HIRING_AREA], ...overrides }),
    ),
  };
}

export async function createOffer(partner, worker, postOverrides) {
  const post = await createJobPost(partner, postOverrides);
  return createRecord(partner, '/offers', { jobPostId: post.id, workerId: worker.account.id });
}

export async function openNotification(page, title) {
  await tapButton(page, /^Notifications/);
  await tapButton(page, new RegExp(title));
}
