import assert from 'node:assert/strict';
import { test } from 'node:test';
import { generatePhone } from '../../dev/fixtures/users.js';
import { startTestServer } from '../support/testServer.js';

/** Requests one code per `X-Forwarded-For` value, from 127.0.0.1, with a limit of one per address. */
async function requestCodes(context, proxyAddress, forwardedValues) {
  const environment = { TRUST_PROXY: proxyAddress, SIGN_IN_CODES_PER_IP_HOUR: 1 };
  const { anonymousClient } = await startTestServer({ context, environment });
  const statusCodes = [];
  for (const value of forwardedValues) {
    const headers = { 'x-forwarded-for': value };
    const response = await anonymousClient.post('/auth/code', { phone: generatePhone() }, headers);
    statusCodes.push(response.statusCode);
  }
  return statusCodes;
}

test('limits by the address that the trusted proxy appended', async (context) => {
  const values = ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.1'];

  assert.deepEqual(await requestCodes(context, '127.0.0.1', values), [200, 200, 429]);
});

test('ignores X-Forwarded-For from a peer that is not the proxy', async (context) => {
  const values = ['192.0.2.1', '192.0.2.2'];

  assert.deepEqual(await requestCodes(context, '198.51.100.0/24', values), [200, 429]);
});
