import { screen } from '@testing-library/react-native';
import { ArticleScreen } from '@/app/content/ArticleScreen';
import { EventScreen } from '@/app/content/EventScreen';
import { NewsScreen } from '@/app/content/NewsScreen';
import { EventEditorScreen } from '@/app/content/publishing/EventEditorScreen';
import { buildArticleFields, buildEventFields } from '@/server/dev/fixtures/content';
import { buildList } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';

const publishedAt = '2027-01-09T03:00:00.000Z';
const article = { id: 'article-1', publishedAt, ...buildArticleFields() };
const event = {
  id: 'event-1',
  publishedAt,
  phase: 'open',
  remainingEntries: 3,
  hasJoined: false,
  ...buildEventFields(new Date(publishedAt)),
};

test('requests the articles of the selected category', async () => {
  const handlers = {
    'GET /articles': ({ params }) => buildList(params.category === 'health' ? [article] : []),
  };
  const { user } = await renderScreen(NewsScreen, { handlers });

  await user.press(await screen.findByRole('radio', { name: 'Health' }));

  expect(await screen.findByText(article.title)).toBeOnTheScreen();
});

test('reads a Korean article aloud in Korean, without its markup', async () => {
  const { adapters, user } = await renderScreen(ArticleScreen, {
    params: { articleId: article.id },
    handlers: { 'GET /articles/article-1': article },
  });

  await user.press(await screen.findByRole('button', { name: 'Read aloud' }));

  expect(adapters.speech.speak).toHaveBeenCalledWith(
    '겨울철 낙상 예방\n욕실 바닥을 말려 두세요.\n살펴볼 곳\n문턱',
    expect.objectContaining({ language: 'ko' }),
  );
});

test('reads an event aloud', async () => {
  const { adapters, user } = await renderScreen(EventScreen, {
    params: { eventId: event.id },
    handlers: { 'GET /events/event-1': event },
  });

  await user.press(await screen.findByRole('button', { name: 'Read aloud' }));

  expect(adapters.speech.speak.mock.lastCall[0]).toContain(event.title);
});

test.each([
  [{ remainingEntries: 0 }, 'All entries are taken.'],
  [{ phase: 'ended' }, 'This event has ended.'],
  [{ phase: 'upcoming' }, 'You can join once it starts.'],
])('replaces Join with a notice for an event with %j', async (overrides, expectedNotice) => {
  await renderScreen(EventScreen, {
    params: { eventId: event.id },
    handlers: { 'GET /events/event-1': { ...event, ...overrides } },
  });

  expect(await screen.findByText(expectedNotice)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Join' })).toBeNull();
});

test('shows an inline error for an event that ends before it starts', async () => {
  const { api, user } = await renderScreen(EventEditorScreen, {
    params: { id: event.id },
    handlers: { 'GET /events/event-1': event },
  });

  await user.paste(await screen.findByLabelText('End date'), '20261231');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText("The end date can't be before the start date.")).toBeOnTheScreen();
  expect(api.listRequests('PUT')).toEqual([]);
});
