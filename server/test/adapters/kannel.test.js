import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createKannelGateway } from '../../src/adapters/kannel.js';
import { startMockServer } from '../support/mockServer.js';

async function sendMessage(context, status) {
  const { host, requests } = await startMockServer(context, () => ({ status }));
  const gateway = createKannelGateway({
    url: `http://${host}/cgi-bin/sendsms`,
    user: 'naranhi',
    password: 'secret',
    senderNumber: '15880000',
  });
  await gateway.send('01023456789', '인증번호 123456');
  return requests[0];
}

test('addresses the message in E.164', async (context) => {
  const { headers } = await sendMessage(context, 202);

  assert.equal(headers['x-kannel-to'], '+821023456789');
});

test('sends the text in the body and nothing in the URL', async (context) => {
  const { url, body } = await sendMessage(context, 202);

  assert.deepEqual({ url, body }, { url: '/cgi-bin/sendsms', body: '인증번호 123456' });
});

test('rejects when Kannel refuses the message', async (context) => {
  await assert.rejects(sendMessage(context, 403), /status 403/);
});
