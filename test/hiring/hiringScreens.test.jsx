import { screen } from '@testing-library/react-native';
import { JobPostEditorScreen } from '@/app/hiring/center/JobPostEditorScreen';
import { NewOfferScreen } from '@/app/hiring/center/NewOfferScreen';
import { SentOfferScreen } from '@/app/hiring/center/SentOfferScreen';
import { WorkerDetailScreen } from '@/app/hiring/center/WorkerDetailScreen';
import { JobDetailScreen } from '@/app/hiring/worker/JobDetailScreen';
import { ReceivedOfferScreen } from '@/app/hiring/worker/ReceivedOfferScreen';
import { ResumeEditorScreen } from '@/app/hiring/worker/ResumeEditorScreen';
import { buildJobPostFields, buildResumeFields } from '@/server/dev/fixtures/hiring';
import { buildAccount } from '../support/fixtures';
import { buildList, respondWithError } from '../support/mockApi';
import { findButton } from '../support/queries';
import { renderScreen } from '../support/renderScreen';

const workerAccount = buildAccount({ role: 'worker' });
const post = buildJobPostFields({
  id: 'post-1',
  status: 'open',
  areaName: '전주시 완산구',
  hoursPerWeek: 14,
  center: { name: '햇살센터', address: '전주시', phone: '0630001234' },
});

function renderJobPostEditor() {
  return renderScreen(JobPostEditorScreen, {
    account: buildAccount({ role: 'center' }),
    params: { jobPostId: post.id },
    handlers: { 'GET /job-posts/post-1': post },
  });
}

test('keeps the typed pay and explains the unit when it is out of range', async () => {
  const { user } = await renderJobPostEditor();

  await user.paste(await screen.findByLabelText('Pay in won'), '230만원');
  await user.press(await findButton('Save'));

  expect(await screen.findByText(/For monthly pay, change the unit/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Pay in won')).toHaveDisplayValue('230만원');
});

test('clears the range error when the pay unit changes', async () => {
  const { user } = await renderJobPostEditor();
  await user.paste(await screen.findByLabelText('Pay in won'), '230만원');
  await user.press(await findButton('Save'));

  await user.press(screen.getByRole('radio', { name: 'Monthly' }));

  expect(await screen.findByText('₩2,300,000 a month')).toBeOnTheScreen();
});

test('keeps the saved weekly hours until the schedule changes', async () => {
  const { user } = await renderJobPostEditor();
  expect(await screen.findByLabelText('Hours per week')).toHaveDisplayValue('14');

  await user.press(screen.getByRole('checkbox', { name: 'Saturday' }));

  expect(screen.getByLabelText('Hours per week')).toHaveDisplayValue('18');
});

test('says that an end time before the start is on the next day', async () => {
  const { user } = await renderJobPostEditor();

  await user.paste(await screen.findByLabelText('End time'), '6');

  expect(screen.getByText('6:00 AM next day')).toBeOnTheScreen();
});

test("shows an offer's new status after returning to the worker's résumé", async () => {
  const offer = { id: 'offer-1', status: 'sent', jobPost: post };
  const { api, user } = await renderScreen(WorkerDetailScreen, {
    account: buildAccount({ role: 'center' }),
    params: { resumeId: 'resume-1' },
    screens: { SentOffer: SentOfferScreen },
    handlers: {
      'GET /resumes/resume-1': buildResumeFields({ workerId: 'worker-1', areaNames: [] }),
      'GET /offers': buildList([offer]),
    },
  });
  await user.press(await findButton(/Awaiting reply/));
  api.handlers['GET /offers'] = buildList([{ ...offer, status: 'accepted' }]);

  await user.press(await findButton('Back'));

  expect(await findButton(/Accepted/)).toBeOnTheScreen();
});

test('opens the existing offer of a post instead of sending a second one', async () => {
  const { navigate, user } = await renderScreen(NewOfferScreen, {
    account: buildAccount({ role: 'center' }),
    params: { workerId: 'worker-1', name: '이정숙' },
    handlers: {
      'GET /partner/job-posts': buildList([post]),
      'GET /offers': buildList([{ id: 'offer-1', jobPostId: post.id, status: 'sent' }]),
    },
  });

  await user.press(await findButton(/Awaiting reply/));

  expect(navigate).toHaveBeenCalledWith('SentOffer', { offerId: 'offer-1' });
});

test('leads from a declined offer to the worker search', async () => {
  const { navigate, user } = await renderScreen(SentOfferScreen, {
    account: buildAccount({ role: 'center' }),
    params: { offerId: 'offer-1' },
    handlers: {
      'GET /offers/offer-1': { status: 'declined', workerId: 'worker-1', jobPost: post },
    },
  });

  await user.press(await findButton('Find care workers'));

  expect(navigate).toHaveBeenCalledWith('Tabs', { screen: 'WorkersTab' });
});

test("calls the center's number from a job", async () => {
  const { adapters, user } = await renderScreen(JobDetailScreen, {
    account: workerAccount,
    params: { jobPostId: post.id },
    handlers: { 'GET /job-posts/post-1': post },
  });

  await user.press(await findButton('Call the center'));

  expect(adapters.linking.callPhone).toHaveBeenCalledWith('0630001234');
});

test('shows the withdrawal when accepting returns offer_withdrawn', async () => {
  const { api, user } = await renderScreen(ReceivedOfferScreen, {
    account: workerAccount,
    params: { offerId: 'offer-1' },
    handlers: {
      'GET /offers/offer-1': { status: 'sent', jobPost: post },
      'POST /offers/offer-1/accept': respondWithError(409, 'offer_withdrawn'),
    },
  });
  await user.press(await findButton('Accept'));
  api.handlers['GET /offers/offer-1'] = { status: 'withdrawn', jobPost: post };

  await user.press(await findButton('Accept offer'));

  expect(await screen.findByText('This offer was withdrawn')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Accept/ })).toBeNull();
});

test('leads from a withdrawn offer to the job list', async () => {
  const { navigate, user } = await renderScreen(ReceivedOfferScreen, {
    account: workerAccount,
    params: { offerId: 'offer-1' },
    handlers: { 'GET /offers/offer-1': { status: 'withdrawn', jobPost: post } },
  });

  await user.press(await findButton('Browse jobs'));

  expect(navigate).toHaveBeenCalledWith('Tabs', { screen: 'JobsTab' });
});

test('keeps the other fields when one step of the résumé is edited', async () => {
  const resume = buildResumeFields();
  const { api, user } = await renderScreen(ResumeEditorScreen, {
    account: workerAccount,
    params: { stepName: 'identity' },
    handlers: { 'GET /resume': { resume }, 'PUT /resume': resume },
  });

  await user.press(await findButton('Increase Experience'));
  await user.press(await findButton('Save'));

  await screen.findByText('Résumé saved.');
  expect(api.listRequests('PUT /resume')[0].body).toEqual({ ...resume, years: 9 });
});
