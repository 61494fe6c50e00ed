import { randomUUID } from 'node:crypto';
import { upsertArticle } from '../../src/modules/articles/repository.js';
import { upsertEvent } from '../../src/modules/events/repository.js';
import { buildEventFields } from '../fixtures/content.js';
import { CARE_ARTICLES } from './content/careArticles.js';
import { CASES } from './content/cases.js';
import { DAILY_LIFE_ARTICLES } from './content/dailyLifeArticles.js';
import { EVENTS } from './content/events.js';

const DAY_MS = 86_400_000;

export default async function seedContent({ database, clock }) {
  if (await database.queryRow('SELECT 1 FROM articles LIMIT 1')) return;

  const now = clock.now();
  const articles = [...CARE_ARTICLES, ...DAILY_LIFE_ARTICLES, ...CASES];
  await database.runTransaction(async (transaction) => {
    for (const [index, article] of articles.entries()) {
      // Each category's second article is older, so that the newest ones span the categories.
      const ageInDays = index + (index % 2) * articles.length;
      await upsertArticle(transaction, {
        ...article,
        articleId: randomUUID(),
        isPublished: true,
        now: new Date(now - ageInDays * DAY_MS),
      });
    }
    for (const event of EVENTS) {
      await upsertEvent(transaction, {
        ...buildEventFields(now, event),
        eventId: randomUUID(),
        now,
      });
    }
  });
}
