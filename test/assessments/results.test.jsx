import { buildTestResult } from '@naranhi/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { TestResultScreen } from '@/app/assessments/results/TestResultScreen';
import { TestSummaryScreen } from '@/app/assessments/summary/TestSummaryScreen';
import { TestsScreen } from '@/app/assessments/tab/TestsScreen';
import {
  buildDetailedAnswers,
  buildDetailedTestFields,
  buildQuickTestFields,
} from '@/server/dev/fixtures/testResults';
import { buildCard } from '../support/fixtures';
import { buildList } from '../support/mockApi';
import { readOutboxEntries } from '../support/outbox';
import { renderScreen } from '../support/renderScreen';
import { queryClient } from '@/services/queryClient';

function buildResult(fields) {
  return {
    ...buildTestResult(fields),
    id: 'result-1',
    kind: fields.kind,
    cardId: 'card-1',
    createdAt: '2027-01-05T03:00:00.000Z',
  };
}

function renderResult(component, { fields = buildDetailedTestFields(), card, handlers } = {}) {
  return renderScreen(component, {
    params: { resultId: 'result-1' },
    handlers: {
      'GET /cards': buildList([buildCard(card)]),
      'GET /test-results': buildList([buildResult(fields)]),
      ...handlers,
    },
  });
}

test('the headline states that grade 5 needs a dementia diagnosis', async () => {
  const answers = buildDetailedAnswers({ faceWashing: 2, leftUpperLimb: 2 });

  await renderResult(TestResultScreen, { fields: buildDetailedTestFields({ answers }) });

  expect(await screen.findByText('Grade 5, if dementia is diagnosed')).toBeOnTheScreen();
});

test('notes that a dementia diagnosis can raise grade 4', async () => {
  const answers = buildDetailedAnswers({ dressing: 2, bathing: 3, toothBrushing: 2, kneeJoint: 2 });
  const fields = buildDetailedTestFields({ answers, hasDementia: true });

  await renderResult(TestResultScreen, { fields });

  expect(await screen.findByText(/can raise this by one grade/)).toBeOnTheScreen();
});

test('a quick result carries the estimate notice', async () => {
  await renderResult(TestResultScreen, { fields: buildQuickTestFields() });

  expect(await screen.findByText(/This is an estimate only/)).toBeOnTheScreen();
});

test.each([
  ['Take the detailed test', 'DetailedTest'],
  ['Apply for a grade', 'ApplicationStart'],
])('"%s" on a quick result opens %s for the same card', async (name, routeName) => {
  const fields = buildQuickTestFields();
  const { navigate, user } = await renderResult(TestResultScreen, { fields });

  await user.press(await screen.findByRole('button', { name }));

  expect(navigate).toHaveBeenCalledWith(routeName, { cardId: 'card-1' });
});

test('deletes a result through the outbox after confirmation', async () => {
  const { adapters, user } = await renderResult(TestResultScreen);

  await user.press(await screen.findByRole('button', { name: 'Delete this result' }));
  await user.press(screen.getByRole('button', { name: 'Delete' }));

  expect(readOutboxEntries(adapters)).toMatchObject([
    { resource: 'test-results', id: 'result-1', method: 'DELETE' },
  ]);
});

test('a name that looks like markup stays text in the printed summary', async () => {
  const card = { name: '<b>김 & "순자"</b>' };
  const { adapters, user } = await renderResult(TestSummaryScreen, { card });
  await screen.findByText(card.name);

  await user.press(screen.getByRole('button', { name: 'Print' }));

  expect(adapters.documents.printHtml).toHaveBeenCalledWith(
    expect.stringContaining('&lt;b&gt;김 &amp; &quot;순자&quot;&lt;/b&gt;'),
  );
});

test('shows an error when sharing the summary fails', async () => {
  const { adapters, user } = await renderResult(TestSummaryScreen);
  adapters.documents.shareHtmlAsPdf.mockRejectedValue(new Error('No space left on device'));

  await user.press(await screen.findByRole('button', { name: 'Share PDF' }));

  expect(await screen.findByText(/couldn't export the summary/)).toBeOnTheScreen();
});

test('the Tests tab lists voice and test results together, newest first', async () => {
  const voiceResult = { id: 'voice-1', estimate: 'low', createdAt: '2027-01-06T03:00:00.000Z' };
  await renderResult(TestsScreen, { handlers: { 'GET /voice-results': buildList([voiceResult]) } });
  await screen.findByText('Low signal');

  const titles = screen.getAllByText(/^(Grade 2|Low signal)$/).map(({ props }) => props.children);

  expect(titles).toEqual(['Low signal', 'Grade 2']);
});

test('the Tests tab omits the results of a deleted card', async () => {
  await renderResult(TestsScreen, { handlers: { 'GET /cards': buildList([]) } });

  expect(await screen.findByText('No results yet')).toBeOnTheScreen();
});

test('a result without a card can be assigned to one', async () => {
  const result = { ...buildResult(buildQuickTestFields()), cardId: null };
  const { user } = await renderResult(TestResultScreen, {
    handlers: { 'GET /test-results': buildList([result]) },
  });

  await user.press(await screen.findByRole('button', { name: 'Choose a person' }));
  await user.press(screen.getByRole('radio', { name: '김순자' }));

  expect(await screen.findByText("It's on the family card.")).toBeOnTheScreen();
});

test('the tab does not report an empty history while the voice results load', async () => {
  await renderResult(TestsScreen, {
    handlers: {
      'GET /test-results': buildList([]),
      'GET /voice-results': () => new Promise(() => {}),
    },
  });

  await waitFor(() => expect(queryClient.getQueryData(['test-results'])).toEqual([]));

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});
