import { collectFieldErrors, getSelectionError } from '../fieldErrors.js';
import { getTextError } from '../text.js';

export const ARTICLE_TOPICS = [
  'policy',
  'care',
  'caregiving',
  'health',
  'food',
  'finance',
  'life',
  'culture',
  'arts',
];
export const ARTICLE_CATEGORIES = [...ARTICLE_TOPICS, 'case'];
export const MAX_CONTENT_TITLE_LENGTH = 80;
export const MAX_CONTENT_BODY_LENGTH = 20_000;

export function validateTitleAndBody({ title, body }) {
  return collectFieldErrors({
    title: getTextError(title, { maxLength: MAX_CONTENT_TITLE_LENGTH }),
    body: getTextError(body, { maxLength: MAX_CONTENT_BODY_LENGTH }),
  });
}

export function validateArticle(article) {
  return collectFieldErrors({
    category: getSelectionError(article.category, ARTICLE_CATEGORIES),
    ...validateTitleAndBody(article),
  });
}
