import { sendRequest } from './apiClient';

/** @returns {import('./apiClient').ApiResponse<'listArticles'>} */
export function listArticles(params) {
  return sendRequest({ url: '/articles', params });
}

/** @returns {import('./apiClient').ApiResponse<'listOperatorArticles'>} */
export function listOperatorArticles(params) {
  return sendRequest({ url: '/operator/articles', params });
}

/** @returns {import('./apiClient').ApiResponse<'getArticle'>} */
export function getArticle(articleId) {
  return sendRequest({ url: `/articles/${articleId}` });
}

/** @returns {import('./apiClient').ApiResponse<'saveArticle'>} */
export function saveArticle(articleId, fields) {
  return sendRequest({ method: 'PUT', url: `/articles/${articleId}`, data: fields });
}
