import { ImportFileError } from './errors.js';

const BATCH_SIZE = 5000;

/** Runs `sql` for each batch of `records`, with the batch as a JSON array in `$1`. */
export async function writeRecords({ transaction, reporter }, records, sql) {
  if (records.length === 0) throw new ImportFileError('The file has no valid rows.');

  for (let startIndex = 0; startIndex < records.length; startIndex += BATCH_SIZE) {
    const batch = records.slice(startIndex, startIndex + BATCH_SIZE);
    await transaction.query(sql, [JSON.stringify(batch)]);
    reporter.reportProgress(`Wrote ${startIndex + batch.length} of ${records.length} records`);
  }
}
