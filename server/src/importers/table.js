import { ImportFileError, ImportRowError } from './errors.js';

const MAX_TITLE_ROW_COUNT = 20;

function foldColumnName(name) {
  return name.replace(/[\s_]/g, '').toLowerCase();
}

/** Returns the row, near the top of any sheet, that holds every name in `columnNames`. */
function findHeader(sheets, columnNames) {
  const candidates = sheets.flatMap((sheet) =>
    sheet.rows.slice(0, MAX_TITLE_ROW_COUNT + 1).map((cells, rowIndex) => {
      const names = cells.map(foldColumnName);
      const missingNames = columnNames.filter((name) => !names.includes(foldColumnName(name)));
      return { sheet, rowIndex, names, missingNames };
    }),
  );
  const [header = { missingNames: columnNames }] = candidates.sort(
    (first, second) => first.missingNames.length - second.missingNames.length,
  );
  if (header.missingNames.length > 0) {
    const isEveryColumnMissing = header.missingNames.length === columnNames.length;
    const hint = isEveryColumnMissing ? ' A CSV file must be comma-separated.' : '';
    throw new ImportFileError(`Missing columns: ${header.missingNames.join(', ')}.${hint}`);
  }
  return header;
}

function findColumnIndex(header, columnName) {
  const name = foldColumnName(columnName);
  if (header.names.indexOf(name) !== header.names.lastIndexOf(name)) {
    throw new ImportFileError(`Duplicate column: ${columnName}.`);
  }
  return header.names.indexOf(name);
}

/**
 * Finds the table that has `columns` (`{ key: columnName }`), and returns `parseRow(row)` for each
 * row that is not blank. A row whose parser throws an ImportRowError is reported and omitted.
 */
export async function parseTable({ sheets, reporter }, columns, parseRow) {
  const header = findHeader(sheets, Object.values(columns));
  const indexes = Object.entries(columns).map(([key, name]) => [
    key,
    findColumnIndex(header, name),
  ]);

  const records = [];
  for (const [rowIndex, cells] of header.sheet.rows.entries()) {
    if (rowIndex <= header.rowIndex || !cells.some(Boolean)) continue;
    try {
      if (cells.slice(header.names.length).some(Boolean)) {
        throw new ImportRowError(
          `has ${cells.length} cells, but the header has ${header.names.length}`,
        );
      }
      const row = Object.fromEntries(indexes.map(([key, index]) => [key, cells[index] ?? '']));
      records.push(await parseRow(row));
    } catch (error) {
      if (!(error instanceof ImportRowError)) throw error;
      reporter.reportSkippedRow({
        sheetName: header.sheet.name,
        rowNumber: rowIndex + 1,
        reason: error.message,
      });
    }
  }
  return records;
}
