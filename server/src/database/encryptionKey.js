import { createCipher } from '../cipher.js';
import { ConfigError } from '../environment.js';

/** Records the key's fingerprint on the first start, and refuses any other key afterwards. */
export async function verifyEncryptionKey(database, encryptionKey) {
  const fingerprint = createCipher(encryptionKey).hashText('fingerprint');
  await database.execute(
    'INSERT INTO encryption_key (fingerprint) VALUES ($1) ON CONFLICT DO NOTHING',
    [fingerprint],
  );
  const storedKey = await database.queryRow('SELECT fingerprint FROM encryption_key');
  if (!storedKey.fingerprint.equals(fingerprint)) {
    throw new ConfigError(['ENCRYPTION_KEY must be the key that this database was written with']);
  }
}
