import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';

/** Returns the rows of `data/<fileName>` as objects keyed by column name. */
export function readBundledCsv(fileName) {
  return parse(readFileSync(new URL(`../data/${fileName}`, import.meta.url)), { columns: true });
}
