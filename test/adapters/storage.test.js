import { File, Paths } from 'expo-file-system';
import { createStorage } from '@/adapters/storage';

// jest-expo backs expo-file-system with the library's own in-memory native module.
const storage = createStorage();

test('returns null for a missing file', () => {
  expect(storage.readText('missing.json')).toBeNull();
});

test('replaces the text of a file in a new directory', () => {
  storage.writeText('accounts/1/outbox.json', 'first');

  storage.writeText('accounts/1/outbox.json', '둘째');

  expect(storage.readText('accounts/1/outbox.json')).toBe('둘째');
});

test('moves an imported file out of the cache', async () => {
  const source = new File(Paths.cache, 'photo.jpg');
  source.writeSync('bytes');

  await storage.importFile('accounts/2/photo.jpg', source.uri);

  expect([source.exists, storage.readText('accounts/2/photo.jpg')]).toEqual([false, 'bytes']);
});

test('removes a directory with its files', async () => {
  storage.writeText('accounts/3/drafts.json', 'text');

  await storage.removeDirectory('accounts/3');

  expect(storage.readText('accounts/3/drafts.json')).toBeNull();
});

test('reads the temporary file of a write that was interrupted before its rename', () => {
  storage.writeText('accounts/4/outbox.json.tmp', 'unsent entries');

  expect(storage.readText('accounts/4/outbox.json')).toBe('unsent entries');
});
