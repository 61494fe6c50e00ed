import { hash } from 'node:crypto';
import pg from 'pg';

const { builtins } = pg.types;
pg.types.setTypeParser(builtins.DATE, (text) => text);
pg.types.setTypeParser(builtins.INT8, Number);

function memoize(computeValue) {
  const valuesByKey = new Map();
  return (key) => {
    if (!valuesByKey.has(key)) valuesByKey.set(key, computeValue(key));
    return valuesByKey.get(key);
  };
}

const toCamelCase = memoize((name) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase()));
const getStatementName = memoize((sql) => hash('sha1', sql));

function convertRows({ fields, rows }) {
  const keys = fields.map(({ name }) => toCamelCase(name));
  return rows.map((values) => {
    const row = {};
    for (let index = 0; index < keys.length; index += 1) row[keys[index]] = values[index];
    return row;
  });
}

/** Wraps a pool or a client so that result rows have camelCase keys. */
function createQueryable(connection) {
  /** Planned on every call, because the best plan for a list depends on its filter values. */
  async function query(sql, values) {
    const result = await connection.query({ text: sql, values, rowMode: 'array' });
    return { rows: result.rows ? convertRows(result) : [], rowCount: result.rowCount };
  }

  /** Returns the first row, or null. Prepared once per connection, so `sql` must be constant. */
  async function queryRow(sql, values) {
    const statement = { name: getStatementName(sql), text: sql, values, rowMode: 'array' };
    return convertRows(await connection.query(statement))[0] ?? null;
  }

  return { query, queryRow };
}

export function createDatabase({ databaseUrl }, logger) {
  const pool = new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });

  // Without these listeners, a dropped connection would terminate the process.
  const logConnectionError = (error) => logger.warn({ err: error }, 'Database connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  /** Commits if `callback(transaction)` resolves, and rolls back if it rejects. */
  async function runTransaction(callback) {
    const client = await pool.connect();
    try {
      await client.query('BEGIN');
      const result = await callback(createQueryable(client));
      await client.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch(logConnectionError);
      throw error;
    } finally {
      client.release();
    }
  }

  return { ...createQueryable(pool), runTransaction, pool, close: () => pool.end() };
}
