import { addDays } from '@naranhi/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { DecisionScreen } from '@/app/delivery/followUp/DecisionScreen';
import { ApplicationStatusScreen } from '@/app/delivery/status/ApplicationStatusScreen';
import { respondWithError } from '../support/mockApi';
import { findButton } from '../support/queries';
import { renderScreen } from '../support/renderScreen';
import { buildDelivery, buildFollowUp } from './fixtures';

jest.mock('@/hooks/useToday', () => ({ useToday: () => '2027-01-09' }));

const PATH = '/applications/application-1';
const QUEUED = { status: 'queued', finishedAt: null };
const FAILED = { status: 'failed', failureReason: 'attemptsExhausted' };

async function renderStatus({ delivery, followUp, handlers } = {}) {
  const result = await renderScreen(ApplicationStatusScreen, {
    params: { applicationId: 'application-1' },
    screens: { ApplicationDecision: DecisionScreen },
    handlers: {
      [`GET ${PATH}/delivery`]: buildDelivery(delivery),
      [`GET ${PATH}/follow-up`]: buildFollowUp(followUp),
      ...handlers,
    },
  });
  return { ...result, pressButton: async (name) => result.user.press(await findButton(name)) };
}

test('shows the branch, the delivery time in Seoul and the erasure date', async () => {
  await renderStatus();

  expect(await screen.findByText('전주남부지사 · Jan 9, 2:14 PM')).toBeOnTheScreen();
  expect(screen.getByText(/Feb 8, 2020.*erase|erase.*Feb 8, 2020/)).toBeOnTheScreen();
});

test('shows the time of the next retry and the remaining tries', async () => {
  const nextAttemptAt = '2020-01-09T05:24:00.000Z';
  await renderStatus({ delivery: { ...QUEUED, failedAttemptCount: 1, nextAttemptAt } });

  expect(await screen.findByText(/Jan 9, 2:24 PM. 3 tries are left/)).toBeOnTheScreen();
});

test('explains a cancellation that is refused with delivery_status_changed', async () => {
  const { pressButton } = await renderStatus({
    delivery: QUEUED,
    handlers: {
      [`POST ${PATH}/return-to-draft`]: respondWithError(409, 'delivery_status_changed'),
    },
  });

  await pressButton('Cancel the fax');
  await pressButton('Cancel and edit');

  expect(await screen.findByText(/status has changed in the meantime/)).toBeOnTheScreen();
});

test('shows the offline message when a retry cannot reach the server', async () => {
  const { pressButton } = await renderStatus({ delivery: FAILED });

  await pressButton('Send again');

  expect(await screen.findByText("You're offline; we'll keep your draft.")).toBeOnTheScreen();
});

test('opens an erased failure as a draft', async () => {
  const { navigate, pressButton } = await renderStatus({
    delivery: { ...FAILED, erasedAt: '2020-02-08T00:00:00.000Z' },
    handlers: { [`POST ${PATH}/return-to-draft`]: buildDelivery({ status: 'draft' }) },
  });

  await pressButton('Fill in the erased parts');

  await waitFor(() =>
    expect(navigate).toHaveBeenCalledWith('ApplicationForm', { applicationId: 'application-1' }),
  );
});

test('undoing a filing shows the failure again', async () => {
  const { pressButton } = await renderStatus({
    delivery: { filedElsewhereDate: '2020-01-10' },
    handlers: { [`DELETE ${PATH}/filed-elsewhere`]: buildDelivery(FAILED) },
  });

  await pressButton(/^Filed another way/);
  await pressButton("It isn't filed yet");

  expect(await screen.findByText("We couldn't send your fax")).toBeOnTheScreen();
});

test('offers no follow-up action when the card is deleted', async () => {
  await renderStatus({ delivery: { isCardDeleted: true } });
  await screen.findByText('Home visit');

  expect(screen.queryByRole('button', { name: /Call|visit|note|Result/ })).toBeNull();
});

test('keeps the typed visit date when saving fails', async () => {
  const { user, pressButton } = await renderStatus({ followUp: { isReceiptConfirmed: true } });
  await pressButton('Enter the visit date');

  await user.paste(screen.getByLabelText('Visit date'), '20200115');
  await pressButton('Save');

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Visit date')).toHaveDisplayValue('20200115');
});

test.each([
  [30, /^Expected by/],
  [31, /^It can be extended until/],
  [61, /^It's overdue/],
])('describes the pending result %i days after delivery', async (dayCount, expectedText) => {
  await renderStatus({ followUp: { sentDate: addDays('2027-01-09', -dayCount) } });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('says when the appeal period has ended', async () => {
  await renderStatus({ followUp: { decision: 'refused', decisionDate: '2020-02-01' } });

  expect(await screen.findByText('The appeal period ended on May 1, 2020')).toBeOnTheScreen();
});

test('does not save an approval without a grade', async () => {
  const { api, user, pressButton } = await renderStatus();
  await pressButton(/^Result/);

  await user.press(screen.getByRole('radio', { name: 'Approved' }));
  await pressButton('Save');

  expect(await screen.findByText('Please choose.')).toBeOnTheScreen();
  expect(api.listRequests('PUT')).toEqual([]);
});
