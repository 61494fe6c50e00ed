import { randomUUID } from 'node:crypto';
import { open, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const FILE_NAME_PREFIX = 'naranhi-recording-';

/**
 * Calls `callback(fileDescriptor)` with a seekable file that holds `bytes`. The file is unlinked
 * before it is written, so the system frees the audio when the descriptor closes, also in a crash.
 */
export async function runWithTemporaryFile(bytes, callback) {
  const path = join(tmpdir(), FILE_NAME_PREFIX + randomUUID());
  const file = await open(path, 'wx+', 0o600);
  try {
    await rm(path, { force: true });
    await file.write(bytes, { position: 0 });
    return await callback(file.fd);
  } finally {
    await file.close();
  }
}

/**
 * Removes the files of a process that crashed before it unlinked them. A live process is not
 * affected, because it uses only descriptors. Another system user's files fail and are skipped.
 */
export async function removeLeftoverFiles() {
  const fileNames = (await readdir(tmpdir())).filter((name) => name.startsWith(FILE_NAME_PREFIX));
  await Promise.allSettled(fileNames.map((name) => rm(join(tmpdir(), name))));
}
