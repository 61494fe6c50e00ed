// The error bodies follow https://firebase.google.com/docs/cloud-messaging/error-codes.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFcmChannel } from '../../src/adapters/push/fcm.js';
import { generateSigningKeys, verifyJwt } from '../support/jwt.js';
import { startMockServer } from '../support/mockServer.js';

const { privateKey, publicKey } = generateSigningKeys('rsa');
const data = { id: 'notification-1', type: 'applicationSent', targetId: 'application-1' };
const TOKEN_RESPONSE = { status: 200, body: { access_token: 'access-1', expires_in: 3600 } };
const SUCCESS_RESPONSE = { status: 200, body: { name: 'projects/naranhi/messages/1' } };

function buildErrorResponse(status, errorCode, violatedField) {
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  if (violatedField) {
    const fieldViolations = [{ field: violatedField }];
    details.push({ '@type': 'type.googleapis.com/google.rpc.BadRequest', fieldViolations });
  }
  return { status, body: { error: { code: status, message: errorCode, details } } };
}

/** One mock stands in for both Google's token endpoint and FCM. */
async function startFcmMock(context, response) {
  const { host, requests } = await startMockServer(context, ({ url }) =>
    url === '/token' ? TOKEN_RESPONSE : response,
  );
  const url = `http://${host}`;
  const channel = createFcmChannel(
    { url, projectId: 'naranhi', email: 'push@naranhi.example', key: privateKey },
    (requestUrl, options) => fetch(url + new URL(requestUrl).pathname, options),
  );
  const sendPush = () => channel.send('device-1', { title: '제목', body: '내용', data });
  return { sendPush, requests };
}

test('requests an access token with an assertion signed by the service account', async (context) => {
  const { sendPush, requests } = await startFcmMock(context, SUCCESS_RESPONSE);

  await sendPush();

  const { claims } = verifyJwt(new URLSearchParams(requests[0].body).get('assertion'), publicKey);
  assert.equal(claims.iss, 'push@naranhi.example');
  assert.equal(claims.scope, 'https://www.googleapis.com/auth/firebase.messaging');
});

test('posts an HTTP v1 message with the access token', async (context) => {
  const { sendPush, requests } = await startFcmMock(context, SUCCESS_RESPONSE);

  assert.equal(await sendPush(), 'sent');

  const { url, headers, body } = requests[1];
  assert.equal(url, '/v1/projects/naranhi/messages:send');
  assert.equal(headers.authorization, 'Bearer access-1');
  assert.deepEqual(JSON.parse(body).message, {
    token: 'device-1',
    notification: { title: '제목', body: '내용' },
    data,
    android: { priority: 'HIGH', notification: { tag: 'notification-1' } },
  });
});

for (const [description, response] of Object.entries({
  'an unregistered token': buildErrorResponse(404, 'UNREGISTERED'),
  'a malformed token': buildErrorResponse(400, 'INVALID_ARGUMENT'),
  'a violation on the token': buildErrorResponse(400, 'INVALID_ARGUMENT', 'message.token'),
})) {
  test(`resolves to invalidToken for ${description}`, async (context) => {
    const { sendPush } = await startFcmMock(context, response);

    assert.equal(await sendPush(), 'invalidToken');
  });
}

for (const [description, response] of Object.entries({
  'an invalid payload': buildErrorResponse(400, 'INVALID_ARGUMENT', 'message.data[0].value'),
  "another project's key": buildErrorResponse(403, 'SENDER_ID_MISMATCH'),
  'an outage': buildErrorResponse(503, 'UNAVAILABLE'),
})) {
  test(`rejects, so that the token is kept, for ${description}`, async (context) => {
    const { sendPush } = await startFcmMock(context, response);

    await assert.rejects(sendPush(), { status: response.status });
  });
}
