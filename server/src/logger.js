import pino from 'pino';

/**
 * Logs hold no personal data. A request is logged by its route pattern, because a URL can carry an
 * address; an error is logged without its other properties, because a PostgreSQL `detail` quotes
 * the row.
 */
export function createLogger({ logLevel }, destination) {
  const serializers = {
    req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
    err: (error) => ({ type: error.name, code: error.code, stack: error.stack }),
  };
  return pino({ level: logLevel, serializers }, destination);
}
