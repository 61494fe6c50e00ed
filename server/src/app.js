import { fileURLToPath } from 'node:url';
import autoload from '@fastify/autoload';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import Fastify, { LogController } from 'fastify';
import { createCipher } from './cipher.js';
import { createLogger } from './logger.js';
import authentication from './plugins/authentication.js';
import errorHandling from './plugins/errorHandling.js';
import openApi from './plugins/openApi.js';
import rateLimits from './plugins/rateLimits.js';
import validation from './plugins/validation.js';

// Long enough for the largest upload on a slow mobile connection.
const REQUEST_TIMEOUT_MS = 600_000;

// The API serves no HTML, and helmet rebuilds each enabled header on every request.
const HELMET_OPTIONS = {
  contentSecurityPolicy: false,
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xPoweredBy: false,
  xXssProtection: false,
};

/** A phone's HTTP cache is unencrypted and outlives a sign-out, so no response may enter it. */
async function forbidCaching(_request, reply) {
  reply.header('cache-control', 'no-store');
}

/**
 * Builds the app without listening. Services and jobs receive `app.dependencies`.
 * Each `modules/<resource>/routes.js` is registered automatically.
 */
export function buildApp({ config, logger = createLogger(config), ...adapters }) {
  const app = Fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustProxy,
    requestTimeout: REQUEST_TIMEOUT_MS,
  });
  const cipher = createCipher(config.encryptionKey);
  app.decorate('dependencies', { config, logger, cipher, ...adapters });

  app.addHook('onRequest', forbidCaching);
  app.register(helmet, HELMET_OPTIONS);
  app.register(multipart);
  app.register(validation);
  app.register(errorHandling);
  app.register(openApi);
  app.register(rateLimits);
  app.register(authentication);
  app.register(autoload, {
    dir: fileURLToPath(new URL('modules', import.meta.url)),
    matchFilter: (path) => path.endsWith('/routes.js'),
    dirNameRoutePrefix: false,
  });
  return app;
}
