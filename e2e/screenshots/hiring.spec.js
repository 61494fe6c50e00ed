import { test } from '@playwright/test';
import { TEST_PHONES_BY_ROLE } from '../../server/dev/testLogins.js';
import { createUser } from '../support/api.js';
import {
  getButton,
  getInput,
  getText,
  navigateTo,
  openApp,
  tapButton,
  tapCheckbox,
  tapRadio,
  tapTab,
} from '../support/app.js';
import { captureAllStates, captureQueryStates, captureScreen } from '../support/capture.js';
import { createJobPost, createOffer, createPartner, createWorker } from '../support/consoles.js';

const NIGHT_POST = {
  title: '요양원 야간 전담',
  serviceType: 'nursingHome',
  pay: 2_500_000,
  payUnit: 'monthly',
  weekdays: ['tue', 'thu', 'sat'],
  startTime: '21:00',
  endTime: '09:00',
  hoursPerWeek: 30,
};

/** Returns a partner and a worker with one accepted and one unanswered offer. */
async function createOfferHistory() {
  const partner = await createPartner();
  const worker = await createWorker();
  const acceptedOffer = await createOffer(partner, worker, NIGHT_POST);
  await worker.sendRequest('POST', `/offers/${acceptedOffer.id}/accept`);
  return { partner, worker, sentOffer: await createOffer(partner, worker) };
}

test('job post editor', async ({ page }) => {
  await openApp(page, await createPartner());
  await tapTab(page, 'Jobs');
  await getText(page, 'No open posts').waitFor();
  await captureScreen(page, 'job-posts/empty');
  await tapRadio(page, 'Closed');
  await captureScreen(page, 'job-posts/closed-empty');
  await tapRadio(page, 'Offers sent');
  await captureScreen(page, 'job-posts/offers-empty');
  await tapRadio(page, 'Open');

  await tapButton(page, 'Post a job');
  await getInput(page, 'Start time').fill('0900');
  await getInput(page, 'Title').focus();
  await captureScreen(page, 'job-posts/editor');

  await getInput(page, 'Pay in won').fill('230만원');
  await tapButton(page, 'Publish');
  await captureScreen(page, 'job-posts/editor-invalid');
  await captureQueryStates(page, 'job-posts/editor');
});

test("a center's posts and offers", async ({ page }) => {
  await openApp(page, (await createOfferHistory()).partner);
  await tapTab(page, 'Jobs');
  await getButton(page, /awaiting reply/).waitFor();
  await captureAllStates(page, 'job-posts/list');

  await tapButton(page, /awaiting reply/);
  await captureAllStates(page, 'job-posts/detail');
  await tapButton(page, 'Offers for this post');
  await captureAllStates(page, 'job-posts/post-offers');

  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
  await tapRadio(page, 'Offers sent');
  await captureScreen(page, 'job-posts/offers');

  await tapButton(page, /Awaiting reply/);
  await captureAllStates(page, 'job-posts/offer-sent');

  await tapButton(page, 'Back');
  await tapButton(page, /Accepted/);
  await captureScreen(page, 'job-posts/offer-accepted');

  await tapButton(page, /요양원 야간 전담/);
  await tapButton(page, 'Close this post');
  await tapButton(page, 'Close post');
  await getButton(page, 'Post this job again').waitFor();
  await captureScreen(page, 'job-posts/detail-closed');
});

test('worker search', async ({ page }) => {
  await openApp(page, await createUser('center', TEST_PHONES_BY_ROLE.center));
  await tapTab(page, 'Workers');
  await getButton(page, /이정숙/).waitFor();
  await captureAllStates(page, 'workers/list');

  await tapButton(page, 'Service');
  await tapRadio(page, 'Short stay');
  await getButton(page, 'Clear filters').waitFor();
  await captureScreen(page, 'workers/empty');
});

test('job list', async ({ page }) => {
  await openApp(page, await createWorker({ areas: ['52111'], visible: false }));
  await getButton(page, /₩/).first().waitFor();
  await captureAllStates(page, 'jobs/list');

  await tapRadio(page, 'All jobs');
  await tapButton(page, 'Service');
  await tapRadio(page, 'Short stay');
  await getButton(page, 'See all jobs').waitFor();
  await captureScreen(page, 'jobs/list-empty');
  await tapRadio(page, 'For me');

  await getButton(page, /₩/).first().click();
  await captureScreen(page, 'jobs/detail');
  await captureQueryStates(page, 'jobs/detail');
});

test('worker detail', async ({ page }) => {
  const { partner, worker } = await createOfferHistory();
  await openApp(page, partner);
  await navigateTo(page, 'WorkerDetail', { resumeId: worker.resume.id });
  await getButton(page, /Awaiting reply/).waitFor();
  await captureAllStates(page, 'workers/detail');

  await tapButton(page, 'Send an offer');
  await captureAllStates(page, 'workers/new-offer');
});

test('offers without a post, and a post without offers', async ({ page }) => {
  const partner = await createPartner();
  const { account, resume } = await createWorker();
  await openApp(page, partner);
  await navigateTo(page, 'NewOffer', { workerId: account.id, name: resume.name });
  await captureScreen(page, 'workers/new-offer-empty');

  const { id: jobPostId } = await createJobPost(partner);
  await navigateTo(page, 'JobPostOffers', { jobPostId });
  await captureScreen(page, 'job-posts/post-offers-empty');
});

test('résumé editor', async ({ page }) => {
  await openApp(page, await createUser('worker'));
  await getButton(page, 'Write my résumé').waitFor();
  await captureScreen(page, 'jobs/list-without-resume');
  await tapTab(page, 'Offers');
  await captureScreen(page, 'jobs/offers-empty');
  await tapTab(page, 'Résumé');
  await captureScreen(page, 'resume/empty');

  await tapButton(page, 'Write my résumé');
  await getInput(page, 'Name').fill('이정숙');
  await captureScreen(page, 'resume/step-1');

  await getInput(page, 'License number').fill('2015-0012345');
  await tapButton(page, 'Next');
  await tapButton(page, 'Add an area');
  await captureAllStates(page, 'resume/provinces', ['areas']);
  await tapRadio(page, '전북특별자치도');
  await captureScreen(page, 'resume/districts');
  await tapRadio(page, '전주시 완산구');
  await captureScreen(page, 'resume/step-2');

  await tapButton(page, 'Next');
  await tapCheckbox(page, 'Home care');
  await captureScreen(page, 'resume/step-3');
  await tapButton(page, 'Next');
  await captureScreen(page, 'resume/step-4');
  await tapButton(page, 'Next');
  await captureScreen(page, 'resume/step-5');
  await captureQueryStates(page, 'resume/editor');
});

test("a care worker's offers and résumé", async ({ page }) => {
  const { partner, worker, sentOffer } = await createOfferHistory();
  await openApp(page, worker);
  await tapTab(page, 'Résumé');
  await captureAllStates(page, 'resume/overview');
  await tapButton(page, 'What centers see');
  await captureAllStates(page, 'resume/preview');
  await tapButton(page, 'Back');
  await tapTab(page, 'Offers');
  await captureScreen(page, 'jobs/offers');

  await tapButton(page, /Accepted/);
  await captureAllStates(page, 'jobs/offer-accepted');

  await tapButton(page, 'Back');
  await tapButton(page, /Please reply/);
  await captureScreen(page, 'jobs/offer-sent');
  await tapButton(page, 'Accept');
  await captureScreen(page, 'jobs/offer-accept');

  await partner.sendRequest('POST', `/offers/${sentOffer.id}/withdraw`);
  await tapButton(page, 'Accept offer');
  await getText(page, 'This offer was withdrawn').waitFor();
  await captureScreen(page, 'jobs/offer-withdrawn');
  await tapButton(page, 'Back');
  await captureQueryStates(page, 'jobs/offers');
});
