import { screen, within } from '@testing-library/react-native';
import { Button, Screen, Sheet } from '@/components';
import { useToast } from '@/contexts/ToastContext';
import { renderScreen } from '../support/renderScreen';

function ScreenWithSheet() {
  const { showToast } = useToast();
  return (
    <Screen title="Editor">
      <Sheet isVisible title="Options">
        <Button label="Copy" onPress={() => showToast('Copied')} />
      </Sheet>
    </Screen>
  );
}

test('an open sheet shows the toast', async () => {
  const { user } = await renderScreen(ScreenWithSheet);

  await user.press(screen.getByRole('button', { name: 'Copy' }));

  expect(within(screen.getByLabelText('Options')).getByText('Copied')).toBeOnTheScreen();
});
