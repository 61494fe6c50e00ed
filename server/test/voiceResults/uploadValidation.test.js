import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { connect } from 'node:net';
import { PassThrough } from 'node:stream';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { MAX_VOICE_PART_BYTES } from '@naranhi/domain';
import { buildVoiceUpload } from '../../dev/fixtures/voice.js';
import { startTestServer } from '../support/testServer.js';
import { createVoiceResult, putVoiceResult } from '../support/voice.js';

const server = await startTestServer();

for (const [fieldName, value, errorCode] of [
  ['hasVoiceConsent', undefined, 'consent_required'],
  ['hasVoiceConsent', 'false', 'consent_required'],
  ['ambientAudio', undefined, 'required'],
  ['descriptionAudio', 'text', 'required'],
  ['cardId', 'mother', 'invalid_format'],
  ['language', 'fr', 'invalid_format'],
  ['speechFactors', 'cold', 'invalid_format'],
]) {
  test(`refuses ${fieldName}=${value} with ${errorCode}`, async () => {
    const response = await putVoiceResult(await server.createClient(), { [fieldName]: value });

    assert.equal(response.statusCode, 400);
    assert.deepEqual(response.json().fieldErrors, { [fieldName]: errorCode });
  });
}

test('refuses a part of over 5 MB', async () => {
  const descriptionAudio = Buffer.alloc(MAX_VOICE_PART_BYTES + 1);

  const response = await putVoiceResult(await server.createClient(), { descriptionAudio });

  assert.equal(response.json().code, 'payload_too_large');
});

test('refuses a fourth file', async () => {
  const extraFiles = { readingAudio: Buffer.from('audio'), otherAudio: Buffer.from('audio') };

  const response = await putVoiceResult(await server.createClient(), extraFiles);

  assert.equal(response.statusCode, 413);
});

test('refuses an oversized body by its Content-Length, without reading it', async () => {
  const client = await server.createClient();
  const endlessBody = new PassThrough();

  const response = await client.put(`/voice-results/${randomUUID()}`, endlessBody, {
    'content-type': 'multipart/form-data; boundary=x',
    'content-length': '200000000',
  });

  assert.equal(response.statusCode, 413);
});

// A raw socket, because fetch may close the connection when a response precedes the end of its body.
test('reads a refused body to its end, so that the connection stays usable', async () => {
  const { token } = await server.createClient();
  const audio = Buffer.alloc(MAX_VOICE_PART_BYTES + 1);
  const upload = new Response(buildVoiceUpload({ ambientAudio: audio, descriptionAudio: audio }));
  const body = Buffer.from(await upload.arrayBuffer());
  await server.app.listen({ host: '127.0.0.1', port: 0 });
  const socket = connect(server.app.server.address().port, '127.0.0.1');

  socket.write(`PUT /voice-results/${randomUUID()} HTTP/1.1\r\nHost: localhost\r\n`);
  socket.write(`Authorization: Bearer ${token}\r\nContent-Length: ${body.length}\r\n`);
  socket.write(`Content-Type: ${upload.headers.get('content-type')}\r\n\r\n`);
  socket.write(body);
  socket.write('GET /health HTTP/1.1\r\nHost: localhost\r\nConnection: close\r\n\r\n');

  assert.deepEqual((await text(socket)).match(/(?<=HTTP\/1\.1 )\d+/g), ['413', '200']);
});

for (const contentType of [
  'application/json',
  'multipart/form-data',
  'multipart/form-data; boundary=x',
]) {
  test(`refuses a JSON body that is sent as ${contentType}`, async () => {
    const client = await server.createClient();

    const response = await client.put(`/voice-results/${randomUUID()}`, '{}', {
      'content-type': contentType,
    });

    assert.equal(response.json().code, 'bad_request');
  });
}

test('allows each user 20 uploads an hour', async () => {
  const client = await server.createClient();
  for (let index = 0; index < 20; index += 1) await createVoiceResult(client);

  assert.equal((await putVoiceResult(client)).statusCode, 429);
  assert.equal((await putVoiceResult(await server.createClient())).statusCode, 200);
});
