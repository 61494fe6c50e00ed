import { ApiError, NotFoundError } from '../../errors.js';
import { JobPostClosedError } from '../jobPosts/errors.js';
import { lockJobPost } from '../jobPosts/repository.js';
import { notifyUser } from '../notifications/service.js';
import { notifyCenter } from '../partners/access.js';
import { lockResume } from '../resumes/repository.js';
import * as repository from './repository.js';
import { buildOfferViews } from './views.js';

function notifyOfferWorker(transaction, { id, workerId }, { type, now }) {
  return notifyUser(transaction, { userId: workerId, type, targetId: id, createdAt: now });
}

const NOTIFICATIONS_BY_STATUS = {
  accepted: { type: 'offerAccepted', notifyOtherSide: notifyCenter },
  declined: { type: 'offerDeclined', notifyOtherSide: notifyCenter },
  withdrawn: { type: 'offerWithdrawn', notifyOtherSide: notifyOfferWorker },
};

/** Throws a 404 unless `offerId` is an offer of `viewer`: `{ centerId }` or `{ workerId }`. */
export async function getOffer(database, { offerId, viewer }) {
  const offer = await repository.findOffer(database, { offerId, viewer });
  if (!offer) throw new NotFoundError('Offer');
  const [view] = await buildOfferViews(database, [offer]);
  return view;
}

export function sendOffer({ database, clock }, { offerId, centerId, jobPostId, workerId }) {
  const now = clock.now();
  const offerKey = { offerId, viewer: { centerId } };

  return database.runTransaction(async (transaction) => {
    const post = await lockJobPost(transaction, { jobPostId, centerId });
    if (!post) throw new NotFoundError('Job post');
    if (await repository.hasOffer(transaction, offerId)) return getOffer(transaction, offerKey);
    if (post.status === 'closed') throw new JobPostClosedError();

    const resume = await lockResume(transaction, workerId);
    if (!resume?.visible) throw new NotFoundError('Resume');

    const fields = { offerId, jobPostId, centerId, workerId, createdAt: now };
    const offer = await repository.insertOffer(transaction, fields);
    if (!offer) {
      throw new ApiError(409, 'offer_already_open', 'workerId has an open offer for jobPostId');
    }
    await notifyOfferWorker(transaction, offer, { type: 'offerReceived', now });
    return getOffer(transaction, offerKey);
  });
}

/** A repeated status change succeeds. One that lost to another change gets a 409 that names it. */
export function changeOfferStatus({ database, clock }, { offerId, viewer, status }) {
  const { type, notifyOtherSide } = NOTIFICATIONS_BY_STATUS[status];

  return database.runTransaction(async (transaction) => {
    const updatedOffer = await repository.updateSentOffer(transaction, { offerId, viewer, status });
    if (updatedOffer) await notifyOtherSide(transaction, updatedOffer, { type, now: clock.now() });

    const offer = await getOffer(transaction, { offerId, viewer });
    if (offer.status === status) return offer;
    throw new ApiError(409, `offer_${offer.status}`, `The offer is already ${offer.status}`);
  });
}

export async function withdrawJobPostOffers(transaction, { jobPostIds, now }) {
  for (const offer of await repository.withdrawSentOffers(transaction, jobPostIds)) {
    await notifyOfferWorker(transaction, offer, { type: 'offerWithdrawn', now });
  }
}

export async function notifyJobPostChange(transaction, { jobPostId, now }) {
  for (const offer of await repository.listSentAndAcceptedOffers(transaction, jobPostId)) {
    await notifyOfferWorker(transaction, offer, { type: 'offerChanged', now });
  }
}
