import { NotFoundError } from '../../src/errors.js';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

/** The /dev routes bypass sign-in, so they answer only this machine, even when HOST is set. */
export default async function registerLoopbackGuard(app) {
  app.addHook('onRequest', async (request) => {
    if (!LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress))
      throw new NotFoundError('Route');
  });
}
