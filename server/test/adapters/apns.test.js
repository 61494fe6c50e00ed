// The responses follow Apple's "Handling notification responses from APNs".
import assert from 'node:assert/strict';
import { createSecureServer } from 'node:http2';
import { test } from 'node:test';
import { generate as generateCertificate } from 'selfsigned';
import { createApnsChannel } from '../../src/adapters/push/apns.js';
import { generateSigningKeys, verifyJwt } from '../support/jwt.js';
import { startMockServer } from '../support/mockServer.js';

const IP_ADDRESS_NAME_TYPE = 7;

const { privateKey, publicKey } = generateSigningKeys('ec');
const { cert, private: tlsKey } = await generateCertificate(null, {
  algorithm: 'sha256',
  extensions: [
    { name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: '127.0.0.1' }] },
  ],
});
const data = { id: 'notification-1', type: 'matchAccepted', targetId: 'match-1' };

async function sendPush(context, status, reason) {
  const { host, requests } = await startMockServer(
    context,
    () => ({ status, body: reason && { reason } }),
    createSecureServer({ cert, key: tlsKey }),
  );
  const credentials = { key: privateKey, keyId: 'KEY1234567', teamId: 'TEAM123456' };
  const channel = createApnsChannel(
    { url: `https://${host}`, topic: 'kr.naranhi.app', ...credentials },
    { ca: cert },
  );
  context.after(channel.close);
  const outcome = await channel.send('a1b2c3', { title: '제목', body: '내용', data });
  return { outcome, request: requests[0] };
}

test('posts an alert to the device path over HTTP/2', async (context) => {
  const { outcome, request } = await sendPush(context, 200);

  assert.equal(outcome, 'sent');
  assert.equal(request.url, '/3/device/a1b2c3');
  assert.equal(request.headers['apns-topic'], 'kr.naranhi.app');
  assert.equal(request.headers['apns-push-type'], 'alert');
  assert.deepEqual(JSON.parse(request.body), {
    aps: { alert: { title: '제목', body: '내용' }, sound: 'default' },
    body: data,
  });
});

test('authenticates with an ES256 provider token', async (context) => {
  const { request } = await sendPush(context, 200);

  const { header, claims } = verifyJwt(request.headers.authorization.split(' ')[1], publicKey);
  assert.deepEqual([header.alg, header.kid, claims.iss], ['ES256', 'KEY1234567', 'TEAM123456']);
});

for (const [reason, status] of Object.entries({ BadDeviceToken: 400, Unregistered: 410 })) {
  test(`resolves to invalidToken for ${reason}`, async (context) => {
    assert.equal((await sendPush(context, status, reason)).outcome, 'invalidToken');
  });
}

for (const [reason, status] of Object.entries({
  InvalidProviderToken: 403,
  TooManyRequests: 429,
  ServiceUnavailable: 503,
})) {
  test(`rejects, so that the token is kept, for ${reason}`, async (context) => {
    await assert.rejects(sendPush(context, status, reason), new RegExp(reason));
  });
}
