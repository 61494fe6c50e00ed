import { AxiosError } from 'axios';
import { httpClient } from '@/services/apiClient';

export function buildList(items, extraProperties) {
  return { items, nextCursor: null, ...extraProperties };
}

/** Returns a handler that responds with an API error. */
export function respondWithError(status, code, fieldErrors = {}) {
  return () => {
    throw new AxiosError(code, 'ERR_BAD_RESPONSE', null, null, {
      status,
      data: { code, fieldErrors },
    });
  };
}

/** A handler for a request that does not reach the server. */
export function failWithNetworkError() {
  throw new AxiosError('Network Error', 'ERR_NETWORK');
}

/**
 * Replaces the axios transport. `handlers` maps `'GET /cards'` to a response body, or to a function
 * of `{ body, params }`. A request without a handler fails as a network error.
 */
export function mockApi(initialHandlers) {
  const handlers = { 'GET /notifications': buildList([], { unreadCount: 0 }), ...initialHandlers };
  const requests = [];

  httpClient.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { route, body, params: config.params, config };
    requests.push(request);

    const routePattern = route.replace(/[0-9a-f]{8}-[0-9a-f-]{27}/g, ':id');
    const handler = handlers[route] ?? handlers[routePattern] ?? failWithNetworkError;
    const data = typeof handler === 'function' ? await handler(request) : handler;
    return { status: 200, headers: {}, config, data };
  };

  return {
    handlers,
    listRequests: (routePrefix) => requests.filter(({ route }) => route.startsWith(routePrefix)),
  };
}
