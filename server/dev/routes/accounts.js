import { createSignedInUser } from '../fixtures/users.js';

/** Lets flow tests start from a new account of any role. */
export default async function registerDevAccountRoutes(app) {
  app.post('/accounts', { config: { isPublic: true } }, async (request) =>
    createSignedInUser(app.dependencies, request.body),
  );
}
