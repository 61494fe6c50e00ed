import { VOICE_BANDS } from '@naranhi/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { VoiceHistoryScreen } from '@/app/voice/results/VoiceHistoryScreen';
import { VoiceResultScreen } from '@/app/voice/results/VoiceResultScreen';
import { buildVoiceResult } from '@/server/dev/fixtures/voiceScores';
import { buildList } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';

async function renderResult(overrides) {
  const rendering = await renderScreen(VoiceResultScreen, {
    params: { resultId: 'result-1' },
    handlers: {
      'GET /voice-results': buildList([buildVoiceResult(overrides)]),
      'DELETE /voice-results/result-1': '',
    },
  });
  await screen.findByText('Warning signal in the speech');
  return rendering;
}

test.each(VOICE_BANDS)('says that %s is not a diagnosis', async (estimate) => {
  await renderResult({ estimate });

  expect(screen.getByText(/not a diagnosis.*visit a medical institution/)).toBeOnTheScreen();
});

test('says that low does not rule out dementia', async () => {
  await renderResult({ estimate: 'low' });

  expect(screen.getByText(/does not rule out dementia/)).toBeOnTheScreen();
});

test('explains a result that only the reading rate raised', async () => {
  const measurements = { meanPauseSeconds: 0.7, pauseRatio: 0.3, syllablesPerSecond: 2.5 };
  await renderResult({ estimate: 'moderate', measurements });

  expect(screen.getByText(/but the reading was slow/)).toBeOnTheScreen();
});

test('explains a moderate result whose measurements are both in range', async () => {
  const measurements = { meanPauseSeconds: 1.05, pauseRatio: 0.37, syllablesPerSecond: null };
  await renderResult({ estimate: 'moderate', measurements });

  expect(screen.getByText(/weighed together/)).toBeOnTheScreen();
});

test('shows a caution for a speech factor', async () => {
  await renderResult({ speechFactors: ['stroke'] });

  expect(screen.getByText(/A stroke can slow speech/)).toBeOnTheScreen();
});

test('calls the dementia helpline', async () => {
  const { adapters, user } = await renderResult();

  await user.press(screen.getByRole('button', { name: 'Call the dementia helpline' }));

  expect(adapters.linking.callPhone).toHaveBeenCalledWith('1899-9988');
});

test('Done closes the result', async () => {
  const { user } = await renderResult();

  await user.press(screen.getByRole('button', { name: 'Done' }));

  await waitFor(() =>
    expect(
      screen.queryByText('Warning signal in the speech', { includeHiddenElements: true }),
    ).toBeNull(),
  );
});

test('deletes a result only after confirmation', async () => {
  const { api, user } = await renderResult();

  await user.press(screen.getByRole('button', { name: 'Delete this result' }));
  expect(api.listRequests('DELETE')).toEqual([]);
  await user.press(screen.getByRole('button', { name: 'Delete' }));

  expect(await screen.findByText('Result deleted.')).toBeOnTheScreen();
});

test("charts only the selected person's results, oldest first", async () => {
  const results = [
    buildVoiceResult({ id: 'new', cardId: 'card-1' }),
    buildVoiceResult({ id: 'own', estimate: 'elevated' }),
    buildVoiceResult({
      id: 'old',
      cardId: 'card-1',
      estimate: 'low',
      createdAt: '2026-07-01T20:00:00Z',
    }),
  ];
  await renderScreen(VoiceHistoryScreen, {
    params: { cardId: 'card-1' },
    handlers: { 'GET /voice-results': buildList(results) },
  });

  expect(await screen.findByLabelText('Jul 2, 2026: Low; Jan 9, 2027: Moderate')).toBeOnTheScreen();
});
