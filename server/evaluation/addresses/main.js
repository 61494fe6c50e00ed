// Measures the address lookup on labelled addresses, without and then with imported roads.
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { estimateDistanceMeters } from '@naranhi/domain';
import { parse } from 'csv-parse/sync';
import { importFile } from '../../src/importers/index.js';
import { createLogger } from '../../src/logger.js';
import { locateAddress, searchAddresses } from '../../src/modules/addresses/service.js';
import { createRecordingReporter } from '../../test/support/importFiles.js';
import { createTemporaryDatabase } from '../../test/support/temporaryDatabase.js';

const QUERY_BUILDERS = {
  'road address': (row) => row.road_address,
  'lot address': (row) => row.lot_address,
  'road, no spaces': (row) => row.road_address.replaceAll(' ', ''),
  'lot, no spaces': (row) => row.lot_address.replaceAll(' ', ''),
  'road, no province': (row) => row.road_address.replace(/^\S+ /, ''),
  'road, unit and postal code': (row) =>
    row.road_address && `${row.road_address}, 다동 101호 (우)12345`,
};

function formatShare(count, totalCount) {
  return `${((100 * count) / totalCount).toFixed(2)}%`;
}

async function evaluateQuery(database, query, row) {
  const candidates = await searchAddresses(database, query);
  // Throws if a card would refuse a candidate.
  for (const candidate of candidates) await locateAddress({ database }, candidate);

  const regionCodes = new Set(candidates.map(({ regionCode }) => regionCode));
  if (regionCodes.size === 0) return { outcome: 'notFound' };
  if (!regionCodes.has(row.expected_region_code)) return { outcome: 'wrong' };
  if (regionCodes.size > 1) return { outcome: 'amongChoices' };

  const expectedPoint = { lat: Number(row.expected_lat), lng: Number(row.expected_lng) };
  return {
    outcome: 'correct',
    errorKm: estimateDistanceMeters(candidates[0], expectedPoint) / 1000,
  };
}

async function evaluateRows(database, rows, buildQuery) {
  const results = [];
  for (const row of rows.filter(buildQuery)) {
    results.push(await evaluateQuery(database, buildQuery(row), row));
  }
  const errorsKm = results
    .flatMap(({ errorKm }) => errorKm ?? [])
    .sort((first, second) => first - second);
  const getErrorKm = (fraction) =>
    Number(errorsKm[Math.floor(fraction * errorsKm.length)]?.toFixed(2));
  const shares = ['correct', 'amongChoices', 'wrong', 'notFound'].map((outcome) => [
    outcome,
    formatShare(results.filter((result) => result.outcome === outcome).length, results.length),
  ]);
  return {
    count: results.length,
    ...Object.fromEntries(shares),
    medianKm: getErrorKm(0.5),
    p90Km: getErrorKm(0.9),
  };
}

async function printEvaluation(title, database, rows) {
  const summaries = {};
  for (const [name, buildQuery] of Object.entries(QUERY_BUILDERS)) {
    summaries[name] = await evaluateRows(database, rows, buildQuery);
  }
  console.log(title);
  console.table(summaries);
}

const [addressesPath, roadsPath] = process.argv
  .slice(2)
  .map((path) => resolve(process.env.INIT_CWD ?? '.', path));
if (!addressesPath) {
  console.error('Usage: npm run evaluate:addresses -- ADDRESSES_CSV [ROADS_CSV]');
  process.exit(2);
}

const rows = parse(await readFile(addressesPath), { columns: true, bom: true });
const { database, removeDatabase } = await createTemporaryDatabase(
  createLogger({ logLevel: 'error' }),
);
try {
  await printEvaluation('Bundled regions only', database, rows);
  if (roadsPath) {
    await importFile(database, {
      kind: 'roads',
      path: roadsPath,
      reporter: createRecordingReporter(),
    });
    await printEvaluation('With roads', database, rows);
  }
} finally {
  await removeDatabase();
}
