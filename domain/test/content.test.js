import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseArticleBody, parseEventForm, validateEventForm } from '../index.js';

const eventForm = {
  title: '제목',
  body: '본문',
  startsAt: '2027.1.10',
  endsAt: '20270110',
  maxEntries: '1,000명',
};

test('parses headings, lists and paragraphs with CRLF line endings', () => {
  assert.deepEqual(parseArticleBody('# 제목\r\n\r\n- 하나\r\n2) 둘\r\n2027. 1. 9. 기준'), [
    { type: 'heading', text: '제목' },
    { type: 'listItem', marker: '•', text: '하나' },
    { type: 'listItem', marker: '2.', text: '둘' },
    { type: 'paragraph', text: '2027. 1. 9. 기준' },
  ]);
});

test('keeps HTML as paragraph text', () => {
  assert.deepEqual(parseArticleBody('<b>굵게</b>'), [{ type: 'paragraph', text: '<b>굵게</b>' }]);
});

test('a one-day event covers the whole day in Seoul', () => {
  const { startsAt, endsAt } = parseEventForm(eventForm);

  assert.deepEqual([startsAt, endsAt], ['2027-01-09T15:00:00.000Z', '2027-01-10T14:59:59.999Z']);
});

test('accepts an entry limit with a separator and a unit', () => {
  assert.equal(parseEventForm(eventForm).maxEntries, 1000);
});

test('rejects an event that ends before it starts', () => {
  assert.deepEqual(validateEventForm({ ...eventForm, endsAt: '20270109' }), {
    endsAt: 'event_ends_before_start',
  });
});

test('reports only the date error for an invalid date', () => {
  assert.deepEqual(validateEventForm({ ...eventForm, startsAt: '내일' }), {
    startsAt: 'invalid_date',
  });
});
