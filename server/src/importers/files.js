import { readFile } from 'node:fs/promises';
import { normalizeText } from '@naranhi/domain';
import { parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import readExcelFile from 'read-excel-file/node';
import { ImportFileError } from './errors.js';

/** @typedef {{ name?: string, rows: string[][] }} Sheet */

function readBytes(path) {
  return readFile(path).catch((error) => {
    throw new ImportFileError(`Cannot read ${path} (${error.code}).`);
  });
}

function formatCell(value) {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  return normalizeText(String(value ?? '').replace(/\s+/g, ' '));
}

/** @returns {Promise<Sheet[]>} */
export async function readWorkbook(path) {
  const sheets = await readExcelFile(await readBytes(path)).catch((error) => {
    throw new ImportFileError(`The file is not a valid .xlsx workbook: ${error.message}`);
  });
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map((cells) => cells.map(formatCell)),
  }));
}

/** @returns {Promise<Sheet[]>} */
export async function readCsv(path, encoding) {
  if (!iconv.encodingExists(encoding)) throw new ImportFileError(`Unknown encoding "${encoding}".`);

  const text = iconv.decode(await readBytes(path), encoding);
  if (text.includes('\ufffd') || text.includes('\0')) {
    throw new ImportFileError(
      `The file is not ${encoding} text. Pass its encoding with --encoding (utf-8, cp949, utf-16).`,
    );
  }
  try {
    const rows = parse(text, { relax_column_count: true, record_delimiter: ['\r\n', '\n', '\r'] });
    return [{ rows: rows.map((cells) => cells.map(formatCell)) }];
  } catch (error) {
    throw new ImportFileError(`The file is not valid comma-separated text: ${error.message}`);
  }
}
