import { cleanup, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DetailedTestScreen } from '@/app/assessments/DetailedTestScreen';
import { EligibilityCheckScreen } from '@/app/assessments/eligibility/EligibilityCheckScreen';
import { listDetailedQuestions } from '@/app/assessments/questions/detailedQuestions';
import { QuickTestScreen } from '@/app/assessments/QuickTestScreen';
import { TestProgressEffects } from '@/app/assessments/TestProgressEffects';
import { i18n } from '@/locales/i18n';
import { createMockAdapters } from '../support/adapters';
import { buildCard } from '../support/fixtures';
import { buildList } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';

const PROGRESS_PATH = 'accounts/account-1/testProgress.json';
const CARD_OPTIONS = {
  params: { cardId: 'card-1' },
  handlers: { 'GET /cards': buildList([buildCard()]) },
};

const getYesOption = () => screen.getByRole('radio', { name: /^Yes/ });
const findStep = (stepNumber) => screen.findByLabelText(new RegExp(`^Step ${stepNumber} of`));

function readUnfinishedTests({ storage }) {
  return JSON.parse(storage.readText(PROGRESS_PATH)).state.tests;
}

async function answerFirstQuickQuestion() {
  const result = await renderScreen(QuickTestScreen, CARD_OPTIONS);
  await result.user.press(getYesOption());
  await findStep(2);
  return result;
}

test('Back returns to the previous question with its answer selected', async () => {
  const { user } = await answerFirstQuickQuestion();

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await findStep(1)).toBeOnTheScreen();
  expect(getYesOption()).toBeChecked();
});

test('a double tap answers one question', async () => {
  const { adapters } = await renderScreen(QuickTestScreen);
  jest.useFakeTimers();

  await fireEvent.press(getYesOption());
  await fireEvent.press(getYesOption());

  jest.useRealTimers();
  expect(readUnfinishedTests(adapters)[0].answers).toEqual({ dressing: 1 });
});

test('reads the question and its options aloud', async () => {
  const { adapters, user } = await renderScreen(QuickTestScreen);

  await user.press(screen.getByRole('button', { name: 'Read aloud' }));

  const [spokenText] = adapters.speech.speak.mock.calls[0];
  expect(spokenText).toMatch(/getting dressed\?.*Yes, they need help/s);
});

test("one card's progress does not apply to another card", async () => {
  const { adapters } = await answerFirstQuickQuestion();
  await cleanup();

  await renderScreen(QuickTestScreen, { adapters, params: { cardId: 'card-2' } });

  expect(await findStep(1)).toBeOnTheScreen();
});

test("a quick test's progress does not apply to the detailed test", async () => {
  const { adapters } = await answerFirstQuickQuestion();
  await cleanup();

  await renderScreen(DetailedTestScreen, { adapters, ...CARD_OPTIONS });

  expect(screen.getByRole('button', { name: 'Start the test' })).toBeOnTheScreen();
});

test('the progress of a deleted card is removed from the phone', async () => {
  const adapters = createMockAdapters();
  const tests = [{ kind: 'quick', cardId: 'card-1', answers: { dressing: 1 } }];
  adapters.storage.writeText(PROGRESS_PATH, JSON.stringify({ state: { tests }, version: 1 }));

  await renderScreen(TestProgressEffects, { adapters, handlers: { 'GET /cards': buildList([]) } });

  await waitFor(() => expect(readUnfinishedTests(adapters)).toEqual([]));
});

test.each(['ko', 'en'])('every detailed question and option has text in %s', (language) => {
  const questions = listDetailedQuestions(i18n.getFixedT(language));

  expect(JSON.stringify(questions)).not.toMatch(/test(Items|Scales|Areas)\.|detailedTest\./);
});

test('the eligibility check takes the age from the card', async () => {
  await renderScreen(EligibilityCheckScreen, CARD_OPTIONS);

  expect(await screen.findByLabelText('Step 1 of 2')).toBeOnTheScreen();
  expect(screen.getByText(/How long have they/)).toBeOnTheScreen();
});

test('under 65 without a listed disease is likely ineligible, with the reason', async () => {
  const { user } = await renderScreen(EligibilityCheckScreen);

  await user.press(screen.getByRole('radio', { name: 'Under 65' }));
  await user.press(await screen.findByRole('radio', { name: 'None of these' }));

  expect(await screen.findByText('Likely ineligible')).toBeOnTheScreen();
  expect(screen.getByText(/needs a listed disease/)).toBeOnTheScreen();
});
