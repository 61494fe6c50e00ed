import { listJobPostsByIds } from '../jobPosts/repository.js';
import { listResumesWithPhone } from '../resumes/repository.js';
import { buildFullResume, buildMaskedResume } from '../resumes/views.js';

/** Decides what a center sees of a care worker through its offer. */
function discloseResume({ status }, resume) {
  if (!resume) return null;
  if (status === 'accepted') return buildFullResume(resume);
  return status === 'sent' || resume.visible ? buildMaskedResume(resume) : null;
}

/** Adds `jobPost` and `resume` to each of `offers`. */
export async function buildOfferViews(database, offers) {
  const posts = await listJobPostsByIds(
    database,
    offers.map(({ jobPostId }) => jobPostId),
  );
  const resumes = await listResumesWithPhone(
    database,
    offers.map(({ workerId }) => workerId),
  );
  return offers.map((offer) => {
    const resume = resumes.find(({ workerId }) => workerId === offer.workerId);
    const jobPost = posts.find(({ id }) => id === offer.jobPostId);
    return { ...offer, jobPost, resume: discloseResume(offer, resume) };
  });
}
