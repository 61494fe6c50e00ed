import { addDays, getSeoulDate } from '@naranhi/domain';
import { act, screen } from '@testing-library/react-native';
import { CardDetailScreen } from '@/app/cards/CardDetailScreen';
import { HomeScreen } from '@/app/home/HomeScreen';
import { createMockAdapters } from '../support/adapters';
import { buildCard } from '../support/fixtures';
import { buildList, respondWithError } from '../support/mockApi';
import { writeOutboxEntries } from '../support/outbox';
import { renderScreen } from '../support/renderScreen';

test('loads the cards on Retry after an error', async () => {
  const { api, user } = await renderScreen(HomeScreen, {
    handlers: { 'GET /cards': respondWithError(500, 'internal_error') },
  });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.handlers['GET /cards'] = buildList([]);

  await user.press(retryButton);

  expect(await screen.findByText('Add the person you care for')).toBeOnTheScreen();
});

test('opens a shortcut for the selected card', async () => {
  const cards = [buildCard(), buildCard({ id: 'card-2', name: '박영호' })];
  const { navigate, user } = await renderScreen(HomeScreen, {
    handlers: { 'GET /cards': buildList(cards) },
  });

  await user.press(await screen.findByRole('button', { name: "Open 박영호's card" }));
  await user.press(screen.getByRole('button', { name: 'Costs' }));

  expect(navigate).toHaveBeenLastCalledWith('CostCalculator', { cardId: 'card-2' });
});

test('selects a card by its name', async () => {
  const cards = [buildCard(), buildCard({ id: 'card-2', name: '박영호' })];
  const { navigate, user } = await renderScreen(HomeScreen, {
    handlers: { 'GET /cards': buildList(cards) },
  });

  await user.press(await screen.findByRole('radio', { name: '박영호' }));
  await user.press(screen.getByRole('button', { name: 'Costs' }));

  expect(navigate).toHaveBeenLastCalledWith('CostCalculator', { cardId: 'card-2' });
});

test('shows the offline banner when the connection drops', async () => {
  const { adapters } = await renderScreen(HomeScreen, {
    handlers: { 'GET /cards': buildList([]) },
  });

  await act(async () => adapters.network.setOnline(false));

  expect(screen.getByText("You're offline; we'll keep your draft.")).toBeOnTheScreen();
});

test('shows a rejected write with its cause', async () => {
  const adapters = createMockAdapters();
  const rejection = { code: 'too_many_cards', fieldErrors: {} };
  const entries = [
    { resource: 'cards', id: 'card-1', method: 'PUT', body: buildCard(), revision: 1, rejection },
  ];
  writeOutboxEntries(adapters, entries);

  await renderScreen(HomeScreen, { adapters });

  expect(await screen.findByText('An account can hold up to 50 family cards.')).toBeOnTheScreen();
});

test('offers a call to the insurer after the renewal deadline', async () => {
  const card = buildCard({ grade: '3', gradeExpiry: addDays(getSeoulDate(Date.now()), 10) });
  const { adapters, user } = await renderScreen(CardDetailScreen, {
    params: { cardId: card.id },
    handlers: { 'GET /cards': buildList([card]) },
  });

  await user.press(await screen.findByRole('button', { name: /Call the insurer/ }));

  expect(adapters.linking.callPhone).toHaveBeenCalledWith('1577-1000');
});
