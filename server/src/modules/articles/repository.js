import { PAGE_SIZE } from '../../database/pagination.js';

const LIST_COLUMNS = 'id, category, title, left(body, 300) AS opening, created_at, published_at';
const CATEGORY_CONDITION = `(category = $1 OR ($1 IS NULL AND category <> 'case'))`;

export function listPublishedArticles(database, { category, after }) {
  return database.queryRows(
    `SELECT ${LIST_COLUMNS} FROM articles
     WHERE ${CATEGORY_CONDITION} AND published_at IS NOT NULL
       AND ($2::timestamptz IS NULL OR (published_at, id) < ($2, $3))
     ORDER BY published_at DESC, id DESC LIMIT ${PAGE_SIZE + 1}`,
    [category, after.publishedAt, after.id],
  );
}

export async function listAllArticles(database, { category, after }) {
  const { rows } = await database.query(
    `SELECT ${LIST_COLUMNS} FROM articles
     WHERE ${CATEGORY_CONDITION} AND ($2::timestamptz IS NULL OR (created_at, id) < ($2, $3))
     ORDER BY created_at DESC, id DESC LIMIT $4`,
    [category, after.createdAt, after.id, PAGE_SIZE + 1],
  );
  return rows;
}

export function findArticle(database, { articleId, includesUnpublished }) {
  return database.queryRow(
    `SELECT id, category, title, body, published_at FROM articles
     WHERE id = $1 AND ($2 OR published_at IS NOT NULL)`,
    [articleId, includesUnpublished],
  );
}

/** Editing a published article keeps its `publishedAt`. */
export function upsertArticle(database, { articleId, category, title, body, isPublished, now }) {
  return database.queryRow(
    `INSERT INTO articles (id, category, title, body, created_at, published_at)
     VALUES ($1, $2, $3, $4, $5, CASE WHEN $6 THEN $5::timestamptz END)
     ON CONFLICT (id) DO UPDATE SET category = $2, title = $3, body = $4,
       published_at = CASE WHEN $6 THEN coalesce(articles.published_at, $5) END
     RETURNING id, category, title, body, published_at`,
    [articleId, category, title, body, now, isPublished],
  );
}
