import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { CASING, type Database, type Db } from './database';

export function openPostgres(connectionString: string): Database {
  const pool = new pg.Pool({
    connectionString,
    max: 10,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
  });
  // A lost connection fails its query and is replaced. Unheard, the event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  const on = (client: pg.Pool | pg.PoolClient) => drizzle({ client, casing: CASING }) as Db;
  const db = on(pool);
  // Drizzle's own version never gives the connection back if `begin` fails, so that outages would
  // drain the pool.
  db.transaction = async (work, options) => {
    const client = await pool.connect();
    return on(client)
      .transaction(work, options)
      .finally(() => client.release());
  };
  return { db, close: () => pool.end() };
}
