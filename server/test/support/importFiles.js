import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { importFile } from '../../src/importers/index.js';

export function createRecordingReporter() {
  const skippedRows = [];
  return { skippedRows, reportProgress() {}, reportSkippedRow: (row) => skippedRows.push(row) };
}

/** Calls `callback(path)` with a temporary file that holds `content`. */
export async function runWithTemporaryFile(content, callback) {
  const directory = await mkdtemp(join(tmpdir(), 'naranhi-import-'));
  try {
    const path = join(directory, 'input');
    await writeFile(path, content);
    return await callback(path);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Imports `content` as a file of `kind`. Returns `{ rowCount, skippedRows }`. */
export function importContent(database, { kind, content, encoding }) {
  return runWithTemporaryFile(content, async (path) => {
    const reporter = createRecordingReporter();
    const rowCount = await importFile(database, { kind, path, encoding, reporter });
    return { rowCount, skippedRows: reporter.skippedRows };
  });
}
