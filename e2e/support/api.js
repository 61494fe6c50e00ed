import { randomUUID } from 'node:crypto';
import { createRequestSender } from '../../server/dev/requestSender.js';
import { buildCardFields } from '../../server/dev/fixtures/cards.js';
import { API_URL } from './urls.js';

export const sendDevRequest = createRequestSender(`${API_URL}/dev`);

/** Creates an account. `sendRequest(method, path, body)` calls the API as that user. */
export async function createUser(role = 'family', phone) {
  const credentials = await sendDevRequest('POST', '/accounts', { role, phone });
  return { ...credentials, sendRequest: createRequestSender(API_URL, credentials.token) };
}

export function createCard(user, overrides) {
  return user.sendRequest('PUT', `/cards/${randomUUID()}`, buildCardFields(overrides));
}
