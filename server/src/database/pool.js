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
  /** Prepared once per connection, so `sql` must come from a bounded set. */
  function runStatement(sql, values) {
    return connection.query({ name: getStatementName(sql), text: sql, values, rowMode: 'array' });
  }

  return {
    queryRows: async (sql, values) => convertRows(await runStatement(sql, values)),
    /** Returns the first row, or null. */
    queryRow: async (sql, values) => convertRows(await runStatement(sql, values))[0] ?? null,
    /** Returns the number of rows that `sql` changed or selected. */
    execute: async (sql, values) => (await runStatement(sql, values)).rowCount,

    /** Planned on every call: for one-off SQL, and where the best plan depends on `values`. */
    async query(sql, values) {
      const result = await connection.query({ text: sql, values, rowMode: 'array' });
      return { rows: result.rows ? convertRows(result) : [], rowCount: result.rowCount };
    },
  };
}

export function createDatabase({ databaseUrl }, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    // An idle connection stays open, because a new one must load the catalog and prepare each
    // statement again. TCP keepalive stops a firewall from dropping it silently.
    idleTimeoutMillis: 0,
    keepAlive: true,
    keepAliveInitialDelayMillis: 60_000,
  });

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
      client.release();
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch(logConnectionError);
      // A migration can invalidate a prepared statement, so its connection must not be reused.
      client.release(error instanceof pg.DatabaseError);
      throw error;
    }
  }

  return { ...createQueryable(pool), runTransaction, pool, close: () => pool.end() };
}
