import { screen, waitFor } from '@testing-library/react-native';
import { SyncEffects } from '@/app/sync/SyncEffects';
import { Button } from '@/components';
import { useCardWrites } from '@/hooks/useCards';
import { useSettingsStore } from '@/stores/settingsStore';
import { renderScreen } from '../support/renderScreen';

function SaveCardScreen() {
  const { saveCard } = useCardWrites();
  return (
    <>
      <Button label="Save" onPress={() => saveCard('card-1', { name: '김순자' })} />
      <SyncEffects />
    </>
  );
}

async function renderWithFullStorage() {
  const context = await renderScreen(SaveCardScreen, { handlers: { 'PUT /cards/card-1': {} } });
  context.adapters.storage.writeText.mockImplementation(() => {
    throw new Error('ENOSPC');
  });
  return context;
}

test('a change that the device cannot store still reaches the server', async () => {
  const { api, user } = await renderWithFullStorage();

  await user.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() =>
    expect(api.listRequests('PUT')).toMatchObject([{ body: { name: '김순자' } }]),
  );
});

test('a change that the device cannot store asks the user to free up storage', async () => {
  const { user } = await renderWithFullStorage();

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText(/free up some storage/)).toBeOnTheScreen();
});

test('a setting that the device cannot store is reported instead of thrown', async () => {
  const { adapters } = await renderWithFullStorage();

  useSettingsStore.setState({ textScale: 1 });

  expect(adapters.crashReporter.reportError).toHaveBeenCalledWith(new Error('ENOSPC'));
});
