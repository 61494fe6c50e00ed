import { screen, waitFor } from '@testing-library/react-native';
import { buildApplication, renderApplicationScreen } from '../support/applications';

export const NEW_RESIDENT_NUMBER = '380701-1999990';

export async function renderForm(overrides, options) {
  const application = buildApplication(overrides);
  const result = await renderApplicationScreen('ApplicationForm', { application, ...options });
  await screen.findByRole('button', { name: 'Close the form' });
  return result;
}

export async function renderWithTypedNumber(residentNumber, options) {
  const result = await renderForm({ step: 'applicant' }, options);
  await result.user.paste(screen.getByLabelText('Resident number'), residentNumber);
  return result;
}

export async function waitForSavedBody(api) {
  await waitFor(() => expect(api.listRequests('PUT /applications')).not.toHaveLength(0));
  return api.listRequests('PUT /applications').at(-1).body;
}
