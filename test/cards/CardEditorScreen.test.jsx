import { screen } from '@testing-library/react-native';
import { CardEditorScreen } from '@/app/cards/CardEditorScreen';
import { buildCard } from '../support/fixtures';
import { buildList } from '../support/mockApi';
import { readOutboxEntries } from '../support/outbox';
import { renderScreen } from '../support/renderScreen';

async function renderExistingCard() {
  const result = await renderScreen(CardEditorScreen, {
    params: { cardId: 'card-1' },
    handlers: { 'GET /cards': buildList([buildCard()]) },
  });
  await screen.findByLabelText('Name');
  return result;
}

test('keeps the typed text and shows an inline error for an invalid date', async () => {
  const { user } = await renderScreen(CardEditorScreen);

  await user.paste(screen.getByLabelText('Date of birth'), '19440230');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText(/Enter a real date/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Date of birth')).toHaveDisplayValue('19440230');
});

test('writes the normalized card to the outbox', async () => {
  const { adapters, user } = await renderExistingCard();

  await user.paste(screen.getByLabelText('Date of birth'), '1944.3.1');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(readOutboxEntries(adapters)).toMatchObject([
    { id: 'card-1', method: 'PUT', body: { birthDate: '1944-03-01' } },
  ]);
});

test('deletes a card only after confirmation', async () => {
  const { adapters, user } = await renderExistingCard();

  await user.press(screen.getByRole('button', { name: 'Delete this card' }));
  expect(readOutboxEntries(adapters)).toEqual([]);
  await user.press(screen.getByRole('button', { name: 'Delete' }));

  expect(readOutboxEntries(adapters)).toMatchObject([{ id: 'card-1', method: 'DELETE' }]);
});

test('asks before leaving with unsaved changes', async () => {
  const { user } = await renderExistingCard();

  await user.paste(screen.getByLabelText('Name'), '김순희');
  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});
