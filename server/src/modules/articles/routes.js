import { getArticleSummary } from '@naranhi/domain';
import { definePagination, newestFirstPagination } from '../../database/pagination.js';
import { NotFoundError } from '../../errors.js';
import { timestampSchema, uuidSchema } from '../../schemas.js';
import { findArticle, listAllArticles, listPublishedArticles } from './repository.js';
import * as schemas from './schemas.js';
import { saveArticle } from './service.js';

const operatorConfig = { roles: ['operator'] };
const publicationPagination = definePagination({ publishedAt: timestampSchema, id: uuidSchema });

export default async function registerArticleRoutes(app) {
  const { database } = app.dependencies;

  function createListHandler(listRows, pagination) {
    return async ({ query: { category, cursor } }) => {
      const rows = await listRows(database, { category, after: pagination.decodeCursor(cursor) });
      return pagination.buildPage(
        rows.map((row) => ({ ...row, summary: getArticleSummary(row.opening) })),
      );
    };
  }

  app.get(
    '/articles',
    { schema: schemas.listArticles },
    createListHandler(listPublishedArticles, publicationPagination),
  );

  app.get(
    '/operator/articles',
    { schema: schemas.listOperatorArticles, config: operatorConfig },
    createListHandler(listAllArticles, newestFirstPagination),
  );

  app.get('/articles/:id', { schema: schemas.getArticle }, async ({ params, user }) => {
    const article = await findArticle(database, {
      articleId: params.id,
      includesUnpublished: user.role === 'operator',
    });
    if (!article) throw new NotFoundError('Article');
    return article;
  });

  app.put(
    '/articles/:id',
    { schema: schemas.saveArticle, config: operatorConfig },
    async ({ params, user, body }) =>
      saveArticle(app.dependencies, { articleId: params.id, operatorId: user.id, fields: body }),
  );
}
