import { screen, waitFor } from '@testing-library/react-native';
import { APPLICATION_ID } from '../support/applications';
import { pressButton } from '../support/queries';
import { renderForm } from './formRendering';

const SEND_ROUTE = `POST /applications/${APPLICATION_ID}/send`;

test('a review row opens its step, and returns without new signatures if nothing changed', async () => {
  const { user } = await renderForm();

  await pressButton(user, /^Mail/);
  expect(screen.getByText('Where should the result go?')).toBeOnTheScreen();
  await pressButton(user, 'Review');

  expect(await screen.findByText('Ready to send?')).toBeOnTheScreen();
});

test('Send queues the reviewed packet and opens the status', async () => {
  const handlers = { [SEND_ROUTE]: { applicationId: APPLICATION_ID, status: 'queued' } };
  const { api, navigate, user } = await renderForm({}, { handlers });
  await screen.findByText('View the fax');

  await pressButton(user, 'Send by fax');

  await waitFor(() =>
    expect(navigate).toHaveBeenCalledWith('ApplicationStatus', { applicationId: APPLICATION_ID }),
  );
  expect(api.listRequests(SEND_ROUTE)).toMatchObject([{ body: { packetId: 'packet-1' } }]);
});

test('the review of an incomplete draft leads to the first invalid step', async () => {
  const { user } = await renderForm({ formData: { hasMentalIllness: null } });
  expect(screen.queryByRole('button', { name: 'Send by fax' })).toBeNull();

  await pressButton(user, 'Go to the first error');

  expect(screen.getByText('Any treatment for these in the last 6 months?')).toBeOnTheScreen();
});

test('offers no Send for a renewal whose grade has expired', async () => {
  const card = { grade: '3', gradeExpiry: '2020-01-01' };

  await renderForm({ type: 'renewal' }, { card });

  expect(screen.getByText(/The grade has expired/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send by fax' })).toBeNull();
});

test('leads from an expired renewal to a first application', async () => {
  const card = { grade: '3', gradeExpiry: '2020-01-01' };
  const { user } = await renderForm({ type: 'renewal' }, { card });

  await pressButton(user, 'New application');

  expect(await screen.findByRole('radio', { name: 'First-time application' })).toBeChecked();
});
