import {
  ARTICLE_CATEGORIES,
  MAX_CONTENT_BODY_LENGTH,
  MAX_CONTENT_TITLE_LENGTH,
} from '@naranhi/domain';
import {
  allowNull,
  booleanSchema,
  cursorSchema,
  defineEnum,
  defineList,
  defineObject,
  defineText,
  idParamsSchema,
  timestampSchema,
  uuidSchema,
} from '../../schemas.js';

const categorySchema = defineEnum(ARTICLE_CATEGORIES);
export const titleSchema = defineText(MAX_CONTENT_TITLE_LENGTH);
export const bodySchema = defineText(MAX_CONTENT_BODY_LENGTH);

const articleProperties = {
  id: uuidSchema,
  category: categorySchema,
  title: titleSchema,
  publishedAt: allowNull(timestampSchema),
};
const articleSchema = defineObject({ ...articleProperties, body: bodySchema });

export const listArticles = {
  operationId: 'listArticles',
  description: 'Without `category`, lists every category except `case`.',
  querystring: defineObject({}, { category: categorySchema, cursor: cursorSchema }),
  response: { 200: defineList(defineObject({ ...articleProperties, summary: bodySchema })) },
};

export const listOperatorArticles = { ...listArticles, operationId: 'listOperatorArticles' };

export const getArticle = {
  operationId: 'getArticle',
  params: idParamsSchema,
  response: { 200: articleSchema },
};

export const saveArticle = {
  operationId: 'saveArticle',
  params: idParamsSchema,
  body: defineObject({
    category: categorySchema,
    title: titleSchema,
    body: bodySchema,
    isPublished: booleanSchema,
  }),
  response: { 200: articleSchema },
};
