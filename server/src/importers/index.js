import { importCenters } from './centers.js';
import { importContacts } from './contacts.js';
import { importEvaluations } from './evaluations.js';
import { readCsv, readWorkbook } from './files.js';
import { importRoads } from './roads.js';

const IMPORTERS = {
  centers: { readSheets: readWorkbook, importSheets: importCenters },
  evaluations: { readSheets: readCsv, importSheets: importEvaluations, defaultEncoding: 'cp949' },
  contacts: { readSheets: readCsv, importSheets: importContacts, defaultEncoding: 'utf-8' },
  roads: { readSheets: readCsv, importSheets: importRoads, defaultEncoding: 'utf-8' },
};

/**
 * Imports the file at `path` in one transaction, and returns the number of imported rows.
 * `reporter` has `reportProgress(message)` and `reportSkippedRow({ sheetName, rowNumber, reason })`.
 */
export async function importFile(database, { kind, path, encoding, reporter }) {
  const { readSheets, importSheets, defaultEncoding } = IMPORTERS[kind];
  reporter.reportProgress(`Reading ${path}`);
  const sheets = await readSheets(path, encoding ?? defaultEncoding);

  const rowCount = await database.runTransaction(async (transaction) => {
    // Concurrent imports would lock the same centers in different orders.
    await transaction.query("SELECT pg_advisory_xact_lock(hashtext('import'))");
    return importSheets({ transaction, sheets, reporter });
  });
  // The search's choice of index depends on current statistics.
  await database.query('VACUUM ANALYZE centers, roads');
  return rowCount;
}
