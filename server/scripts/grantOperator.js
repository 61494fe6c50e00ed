// Grants the operator role to an existing account: npm run grant:operator -- PHONE
import { formatPhone, parseMobilePhone } from '@naranhi/domain';
import { systemClock } from '../src/clock.js';
import { exitOnConnectionError } from '../src/database/connectionError.js';
import { createDatabase } from '../src/database/pool.js';
import { createLogger } from '../src/logger.js';
import { logOperatorAction } from '../src/modules/operatorActions/repository.js';

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

/** Creates no account, so that a mistyped number cannot make a future user an operator. */
async function grantOperatorRole(transaction, phone) {
  const user = await transaction.queryRow(
    "UPDATE users SET role = 'operator' WHERE phone = $1 RETURNING id",
    [phone],
  );
  if (!user) return false;

  await logOperatorAction(transaction, {
    operatorId: null,
    action: 'grantOperator',
    targetId: user.id,
    createdAt: systemClock.now(),
  });
  return true;
}

const phone = parseMobilePhone(process.argv.slice(2).join(' '));
const databaseUrl = process.env.DATABASE_URL;
if (!phone) exitWithError('Usage: npm run grant:operator -- PHONE (a Korean mobile number)');
if (!databaseUrl) exitWithError('DATABASE_URL is not set.');

const database = createDatabase({ databaseUrl }, createLogger({ logLevel: 'warn' }));
await database.query('SELECT 1').catch(exitOnConnectionError);
const isGranted = await database.runTransaction((transaction) =>
  grantOperatorRole(transaction, phone),
);
await database.close();

if (!isGranted) exitWithError(`${formatPhone(phone)} has no account. Sign in with it first.`);
console.log(`${formatPhone(phone)} is now an operator.`);
