import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../support/queries';
import { renderForm } from './formRendering';

describe('after the filer changes', () => {
  async function renderWithChangedFiler() {
    const formData = { guardian: { status: 'none' }, mail: { addressee: 'applicant' } };
    const result = await renderForm({ formData });
    await screen.findByText('ID (1)');
    await pressButton(result.user, /^Filed by/);
    await result.user.press(screen.getByRole('radio', { name: 'The applicant' }));
    await pressButton(result.user, 'Review');
    return result;
  }

  test('the attached ID blocks the review', async () => {
    const { user } = await renderWithChangedFiler();

    await pressButton(user, 'Review');

    expect(screen.getByText('Check that the ID belongs to the person filing.')).toBeOnTheScreen();
  });

  test('the draft syncs the unconfirmed ID', async () => {
    const { api } = await renderWithChangedFiler();

    await waitFor(() =>
      expect(api.listRequests('PUT').at(-1).body.unconfirmedFileIds).toEqual(['file-1']),
    );
  });

  test('another device also asks to confirm the ID', async () => {
    await renderForm({ step: 'attachments', unconfirmedFileIds: ['file-1'] });

    expect(await screen.findByRole('button', { name: "It's 박영호's ID" })).toBeOnTheScreen();
  });

  test('confirming the ID continues to the signatures', async () => {
    const { user } = await renderWithChangedFiler();

    await pressButton(user, "It's 김순자's ID");
    await pressButton(user, 'Review');

    expect(await screen.findByText('Sign the form')).toBeOnTheScreen();
  });
});
