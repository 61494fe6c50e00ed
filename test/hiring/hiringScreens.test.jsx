import { screen } from '@testing-library/react-native';
import { JobPostEditorScreen } from '@/app/hiring/center/JobPostEditorScreen';
import { JobDetailScreen } from '@/app/hiring/worker/JobDetailScreen';
import { ReceivedOfferScreen } from '@/app/hiring/worker/ReceivedOfferScreen';
import { ResumeEditorScreen } from '@/app/hiring/worker/ResumeEditorScreen';
import { buildJobPostFields, buildResumeFields } from '@/server/dev/fixtures/hiring';
import { buildAccount } from '../support/fixtures';
import { respondWithError } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';

const workerAccount = buildAccount({ role: 'worker' });
const post = buildJobPostFields({
  id: 'post-1',
  status: 'open',
  areaName: '전주시 완산구',
  hoursPerWeek: 14,
  center: { name: '햇살센터', address: '전주시', phone: '0630001234' },
});

const findButton = (name) => screen.findByRole('button', { name });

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

test("calls the center's number from a job", async () => {
  const { adapters, user } = await renderScreen(JobDetailScreen, {
    account: workerAccount,
    params: { jobPostId: post.id },
    handlers: { 'GET /job-posts/post-1': post },
  });

  await user.press(await findButton('Call the center'));

  expect(adapters.linking.callPhone).toHaveBeenCalledWith('0630001234');
});

test('shows the withdrawal when an accept loses to it', async () => {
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
