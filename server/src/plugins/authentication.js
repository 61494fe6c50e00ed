import DataLoader from 'dataloader';
import fastifyPlugin from 'fastify-plugin';
import { ApiError } from '../errors.js';
import { findUsersByTokens } from '../modules/auth/service.js';

/**
 * Every route requires a Bearer token and receives `request.user`. A route's `config` can declare
 * `isPublic: true`, or `roles` to admit only those roles.
 */
export default fastifyPlugin(async function registerAuthentication(app) {
  app.decorateRequest('user', null);

  // Requests that arrive together share one query. Nothing is cached, so a sign-out applies at once.
  const userLoader = new DataLoader((tokens) => findUsersByTokens(app.dependencies, tokens), {
    cache: false,
    batchScheduleFn: setImmediate,
  });

  // preParsing refuses a request before its body is read, and after every onRequest hook.
  app.addHook('preParsing', async (request) => {
    const { isPublic, roles } = request.routeOptions.config;
    if (isPublic || request.is404) return;

    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const user = token && (await userLoader.load(token));
    if (!user) throw new ApiError(401, 'unauthorized', 'The Bearer token is missing or invalid');
    if (roles && !roles.includes(user.role)) {
      throw new ApiError(403, 'forbidden', `The operation requires role ${roles.join(' or ')}`);
    }
    request.user = user;
  });
});
