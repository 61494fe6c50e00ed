import rateLimit from '@fastify/rate-limit';
import fastifyPlugin from 'fastify-plugin';
import { ApiError } from '../errors.js';

const HOUR_MS = 3_600_000;

/** Counters are in PostgreSQL, so that every server process enforces the same limit. */
async function incrementCounter({ database, cipher, clock }, key, windowMs) {
  const now = clock.now();
  const counter = await database.queryRow(
    `INSERT INTO rate_limit_counters AS counter (key_hash, request_count, expires_at)
     VALUES ($1, 1, $3)
     ON CONFLICT (key_hash) DO UPDATE SET
       request_count = CASE WHEN counter.expires_at > $2 THEN counter.request_count + 1 ELSE 1 END,
       expires_at = CASE WHEN counter.expires_at > $2 THEN counter.expires_at ELSE $3 END
     RETURNING request_count, expires_at`,
    [cipher.hashText(key), now, new Date(now.getTime() + windowMs)],
  );
  return { current: counter.requestCount, ttl: counter.expiresAt - now };
}

/** The store interface of @fastify/rate-limit. */
function defineStore(dependencies) {
  return class PostgresStore {
    constructor({ name }) {
      this.name = name;
    }

    child(options) {
      return new PostgresStore(options);
    }

    incr(key, callback, windowMs) {
      incrementCounter(dependencies, `${this.name}:${key}`, windowMs).then(
        (counter) => callback(null, counter),
        callback,
      );
    }
  };
}

export default fastifyPlugin(async function registerRateLimits(app) {
  await app.register(rateLimit, { global: false, store: defineStore(app.dependencies) });

  /**
   * Returns a hook that allows `options.max` requests an hour for the limit `options.name`, counted
   * per `options.keyGenerator(request)` or, by default, per IP address.
   */
  app.decorate('createHourlyLimit', (options) => {
    const countRequest = app.createRateLimit({ ...options, timeWindow: HOUR_MS });
    return async function enforceHourlyLimit(request, reply) {
      const { isExceeded, ttlInSeconds } = await countRequest(request);
      if (!isExceeded) return;
      reply.header('retry-after', ttlInSeconds);
      throw new ApiError(
        429,
        'rate_limited',
        `${options.name} is limited to ${options.max} an hour`,
      );
    };
  });
});
