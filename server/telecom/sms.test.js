import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { createInterface } from 'node:readline';
import { test } from 'node:test';
import { createKannelGateway } from '../src/adapters/kannel.js';
import { startDeployment } from './support/deployment.js';

const CARRIER_PORT = 10_000;

const deployment = await startDeployment();

/** Kannel writes `sender recipient ucs-2 text`, where the text is URL-encoded UTF-16BE. */
function parseCarrierLine(line) {
  const [, recipient, , encodedText] = line.split(' ');
  const bytes = Buffer.from(unescape(encodedText.replaceAll('+', ' ')), 'latin1');
  return { recipient, text: new TextDecoder('utf-16be').decode(bytes) };
}

test(
  'the code that arrives through Kannel signs the user in',
  { timeout: 60_000 },
  async (context) => {
    const carrierSocket = connect(CARRIER_PORT, '127.0.0.1');
    context.after(() => carrierSocket.destroy());
    const linePromise = once(createInterface(carrierSocket), 'line');
    const sendRequest = deployment.createSender();
    const phone = '010-0345-6789';

    await sendRequest('POST', '/auth/code', { phone });

    const { recipient, text } = parseCarrierLine(...(await linePromise));
    assert.equal(recipient, '+821003456789');
    assert.match(text, /^\[나란히\] 인증번호 \d{6}\n5분 안에 입력해 주세요\.$/);
    const { account } = await sendRequest('POST', '/auth/verify', {
      phone,
      code: /\d{6}/.exec(text)[0],
    });
    assert.equal(account.phone, '01003456789');
  },
);

test('send rejects when KANNEL_PASSWORD is wrong', async () => {
  const gateway = createKannelGateway({
    ...deployment.dependencies.config.kannel,
    password: 'typo',
  });

  await assert.rejects(gateway.send('01003456789', '인증번호'), /status 403/);
});
