import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCipher } from '../../src/cipher.js';

const cipher = createCipher(Buffer.alloc(32, 1));

test('decrypts an encrypted value', () => {
  assert.deepEqual(cipher.decryptJson(cipher.encryptJson({ name: '김순자' })), { name: '김순자' });
});

test('encrypts equal values to different ciphertexts', () => {
  assert.notDeepEqual(cipher.encryptJson('value'), cipher.encryptJson('value'));
});

test('rejects a modified ciphertext', () => {
  const encrypted = cipher.encryptJson('value');
  encrypted[encrypted.length - 1] ^= 1;

  assert.throws(() => cipher.decryptJson(encrypted), /unable to authenticate/);
});
