import { getArticleSummary } from '@naranhi/domain';
import { definePagination, createdAtPagination } from '../../database/pagination.js';
import { NotFoundError } from '../../errors.js';
import { allowRoles } from '../../routeOptions.js';
import { timestampSchema, uuidSchema } from '../../schemas.js';
import { findArticle, listAllArticles, listPublishedArticles } from './repository.js';
import * as schemas from './schemas.js';
import { saveArticle } from './service.js';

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
    allowRoles(['operator'], schemas.listOperatorArticles),
    createListHandler(listAllArticles, createdAtPagination),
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
    allowRoles(['operator'], schemas.saveArticle),
    async ({ params, user, body }) =>
      saveArticle(app.dependencies, { articleId: params.id, operatorId: user.id, fields: body }),
  );
}
