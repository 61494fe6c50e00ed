import { addDays, getSeoulDate } from '@naranhi/domain';
import { screen } from '@testing-library/react-native';
import { buildApplication, renderApplicationScreen } from '../support/applications';
import { buildList } from '../support/mockApi';
import { pressButton } from '../support/queries';

const SENT_APPLICATION = buildApplication({
  status: 'sent',
  finishedAt: '2027-01-09T03:00:00.000Z',
});

const getDateIn = (dayCount) => addDays(getSeoulDate(Date.now()), dayCount);

function renderStartWithExpiry(gradeExpiry) {
  return renderApplicationScreen('ApplicationStart', { card: { grade: '3', gradeExpiry } });
}

test('offers only a first application without a grade', async () => {
  await renderApplicationScreen('ApplicationStart');

  expect(await screen.findByRole('radio')).toHaveAccessibleName('First-time application');
});

test('shows the opening date instead of a renewal that is not open', async () => {
  await renderStartWithExpiry('2099-04-01');

  expect(await screen.findByText('Renewal opens on Jan 1, 2099')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Renewal' })).toBeNull();
});

test('offers a late renewal with a button that calls the insurer', async () => {
  const { adapters, user } = await renderStartWithExpiry(getDateIn(10));

  await pressButton(user, 'Call 1577-1000');

  expect(adapters.linking.callPhone).toHaveBeenCalledWith('1577-1000');
  expect(screen.getByRole('radio', { name: 'Renewal' })).toBeChecked();
});

test('asks for a missing expiry date, then recommends the renewal', async () => {
  const { user } = await renderStartWithExpiry(null);

  await user.paste(await screen.findByLabelText('Grade expiry date'), getDateIn(60));
  await pressButton(user, 'Save the date');

  expect(await screen.findByRole('radio', { name: 'Renewal' })).toBeChecked();
});

test('warns before a second application of the same type', async () => {
  const { user } = await renderApplicationScreen('ApplicationStart', {
    application: { ...SENT_APPLICATION, finishedAt: new Date().toISOString() },
  });

  await pressButton(user, 'Start the form');
  expect(screen.getByText('You already have this application')).toBeOnTheScreen();
  await pressButton(user, 'Start another anyway');

  expect(await screen.findByText('Who is filing?')).toBeOnTheScreen();
});

test("opens a deleted card's application as a record with its erasure date", async () => {
  const { user } = await renderApplicationScreen('ApplicationHistory', {
    application: SENT_APPLICATION,
    handlers: { 'GET /cards': buildList([]) },
  });

  await pressButton(user, /Card deleted/);

  expect(await screen.findByText(/erased on Feb 8, 2027/)).toBeOnTheScreen();
  expect(screen.queryByText('Edit')).toBeNull();
});
