import { isDeepStrictEqual } from 'node:util';
import { normalizeJobPost, validateJobPost } from '@naranhi/domain';
import { assertValid, NotFoundError } from '../../errors.js';
import { countOffersByJobPost } from '../offers/repository.js';
import { notifyJobPostChange, withdrawJobPostOffers } from '../offers/service.js';
import { PartnerRequiredError } from '../partners/access.js';
import { lockPartnerCenter } from '../partners/centerRepository.js';
import { assertKnownAreas } from './areas.js';
import { JobPostClosedError } from './errors.js';
import * as repository from './repository.js';

/** A care worker can read every post. With `centerId`, another center's post is a 404. */
export async function getJobPost(database, { jobPostId, centerId }) {
  const [post] = await repository.listJobPostsByIds(database, [jobPostId]);
  if (!post || (centerId && post.centerId !== centerId)) throw new NotFoundError('Job post');
  return post;
}

export async function listPartnerJobPosts(database, { centerId, status, after }) {
  const posts = await repository.listCenterJobPosts(database, { centerId, status, after });
  const counts = await countOffersByJobPost(
    database,
    posts.map(({ id }) => id),
  );
  return posts.map((post) => ({ ...post, offerCounts: counts.get(post.id) }));
}

function hasChanges(previousPost, post) {
  return repository.EDITABLE_FIELDS.some(
    (field) => !isDeepStrictEqual(previousPost[field], post[field]),
  );
}

export async function saveJobPost({ database, clock }, { jobPostId, centerId, fields }) {
  assertValid(validateJobPost(fields));
  assertKnownAreas([fields.area], 'area');
  const now = clock.now();
  const post = { ...normalizeJobPost(fields), id: jobPostId, centerId, createdAt: now };

  return database.runTransaction(async (transaction) => {
    if (!(await lockPartnerCenter(transaction, centerId))) throw new PartnerRequiredError();
    const previousPost = await repository.lockJobPost(transaction, { jobPostId, centerId });
    if (previousPost?.status === 'closed') throw new JobPostClosedError();

    await repository.upsertJobPost(transaction, post);
    if (previousPost && hasChanges(previousPost, post)) {
      await notifyJobPostChange(transaction, { jobPostId, now });
    }
    return getJobPost(transaction, { jobPostId, centerId });
  });
}

/** Closes every open post of `centerId`, or only `jobPostId`, and withdraws their open offers. */
export async function closeJobPosts(transaction, { centerId, jobPostId, now }) {
  const jobPostIds = await repository.closeOpenJobPosts(transaction, { centerId, jobPostId });
  await withdrawJobPostOffers(transaction, { jobPostIds, now });
}

export function closeJobPost({ database, clock }, { jobPostId, centerId }) {
  return database.runTransaction(async (transaction) => {
    await closeJobPosts(transaction, { centerId, jobPostId, now: clock.now() });
    return getJobPost(transaction, { jobPostId, centerId });
  });
}
