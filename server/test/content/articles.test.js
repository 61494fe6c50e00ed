import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { buildArticleFields } from '../../dev/fixtures/content.js';
import { HOUR_MS, startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const operator = await server.createClient('operator');
const reader = await server.createClient();

const saveArticle = async (overrides, id = randomUUID()) =>
  (await operator.put(`/articles/${id}`, buildArticleFields(overrides))).json();
const findListItem = async (client, url, id) =>
  (await client.get(url)).json().items.find((item) => item.id === id);

test('lists a published article with its first paragraph', async () => {
  const { id } = await saveArticle();

  assert.equal(
    (await findListItem(reader, '/articles?category=health', id)).summary,
    '욕실 바닥을 말려 두세요.',
  );
});

test('lists a case only under its own category', async () => {
  const { id } = await saveArticle({ category: 'case' });

  assert.equal(await findListItem(reader, '/articles', id), undefined);
  assert.ok(await findListItem(reader, '/articles?category=case', id));
});

test('hides an article from readers once it is unpublished', async () => {
  const { id } = await saveArticle();

  await saveArticle({ isPublished: false }, id);

  assert.equal(await findListItem(reader, '/articles', id), undefined);
  assert.equal((await reader.get(`/articles/${id}`)).statusCode, 404);
});

test('lists an unpublished article for the operator', async () => {
  const { id } = await saveArticle({ isPublished: false });

  assert.equal((await findListItem(operator, '/operator/articles', id)).publishedAt, null);
});

test('keeps publishedAt when a published article is edited', async () => {
  const { id, publishedAt } = await saveArticle();
  server.clock.advanceTime(HOUR_MS);

  assert.equal((await saveArticle({ title: '새 제목' }, id)).publishedAt, publishedAt);
});

test('logs the operator who saved an article', async () => {
  const { id } = await saveArticle();

  const action = await server.database.queryRow(
    'SELECT operator_id FROM operator_actions WHERE target_id = $1',
    [id],
  );

  assert.equal(action.operatorId, operator.account.id);
});

test('refuses a write from a reader', async () => {
  assert.equal(
    (await reader.put(`/articles/${randomUUID()}`, buildArticleFields())).statusCode,
    403,
  );
});
