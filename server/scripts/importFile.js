import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { exitOnConnectionError } from '../src/database/connectionError.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { createDatabase } from '../src/database/pool.js';
import { ImportFileError } from '../src/importers/errors.js';
import { importFile } from '../src/importers/index.js';
import { createLogger } from '../src/logger.js';

const [kind, ...commandArguments] = process.argv.slice(2);
// npm runs a script in server/, and sets INIT_CWD to the directory where the command was typed.
const { DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/naranhi', INIT_CWD = '.' } = process.env;

function exitWithUsage(problem) {
  const encodingOption = kind === 'centers' ? '' : ' [--encoding NAME]';
  console.error(`${problem}\nUsage: npm run import:${kind} -- FILE${encodingOption}`);
  process.exit(2);
}

function parseCommandLine() {
  try {
    const options = kind === 'centers' ? {} : { encoding: { type: 'string' } };
    return parseArgs({ args: commandArguments, options, allowPositionals: true });
  } catch (error) {
    return exitWithUsage(error.message);
  }
}

const { values, positionals } = parseCommandLine();
if (positionals.length !== 1) exitWithUsage(`Expected one FILE, got ${positionals.length}.`);

let skippedRowCount = 0;
const reporter = {
  reportProgress: console.log,
  reportSkippedRow({ sheetName, rowNumber, reason }) {
    skippedRowCount += 1;
    console.log(`Skipped row ${rowNumber}${sheetName ? ` of ${sheetName}` : ''}: ${reason}`);
  },
};

const logger = createLogger({ logLevel: 'warn' });
const database = createDatabase({ databaseUrl: DATABASE_URL }, logger);
await database.query('SELECT').catch(exitOnConnectionError);
try {
  await migrateDatabase(database, logger);
  const path = resolve(INIT_CWD, positionals[0]);
  const rowCount = await importFile(database, { kind, path, encoding: values.encoding, reporter });
  console.log(`Imported ${rowCount} rows, skipped ${skippedRowCount}.`);
} catch (error) {
  if (!(error instanceof ImportFileError)) throw error;
  console.error(`Nothing was imported. ${error.message}`);
  process.exitCode = 1;
} finally {
  await database.close();
}
