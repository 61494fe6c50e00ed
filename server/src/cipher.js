import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const FORMAT_VERSION = 1;
const IV_LENGTH = 12;
const TAG_LENGTH = 16;
const TAG_OFFSET = 1 + IV_LENGTH;
const CIPHERTEXT_OFFSET = TAG_OFFSET + TAG_LENGTH;

function deriveKey(masterKey, purpose) {
  return Buffer.from(hkdfSync('sha256', masterKey, '', purpose, 32));
}

/** An encrypted value is: format version (1 byte), IV, authentication tag, ciphertext. */
export function createCipher(masterKey) {
  const encryptionKey = deriveKey(masterKey, 'encryption');
  const hashKey = deriveKey(masterKey, 'hash');

  function encryptBuffer(plaintext) {
    const iv = randomBytes(IV_LENGTH);
    const cipher = createCipheriv(ALGORITHM, encryptionKey, iv);
    const chunks = [cipher.update(plaintext), cipher.final()];
    return Buffer.concat([Buffer.of(FORMAT_VERSION), iv, cipher.getAuthTag(), ...chunks]);
  }

  function decryptBuffer(encrypted) {
    const iv = encrypted.subarray(1, TAG_OFFSET);
    const decipher = createDecipheriv(ALGORITHM, encryptionKey, iv, { authTagLength: TAG_LENGTH });
    decipher.setAuthTag(encrypted.subarray(TAG_OFFSET, CIPHERTEXT_OFFSET));
    return Buffer.concat([
      decipher.update(encrypted.subarray(CIPHERTEXT_OFFSET)),
      decipher.final(),
    ]);
  }

  return {
    encryptBuffer,
    decryptBuffer,
    encryptJson: (value) => encryptBuffer(Buffer.from(JSON.stringify(value))),
    decryptJson: (encrypted) => JSON.parse(decryptBuffer(encrypted).toString()),
    /** Keyed, so that a value from a small space, such as a six-digit code, cannot be enumerated. */
    hashText: (text) => createHmac('sha256', hashKey).update(text).digest(),
  };
}
