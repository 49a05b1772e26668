import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

type Result<Row> = { rows: Row[] };

interface Rows extends PgQueryResultHKT {
  type: Result<this['row']>;
}

/**
 * The database, or a transaction on it. The embedded database has one connection: inside a
 * transaction, use only the transaction, and wait for nothing slow.
 */
export type Db = PgDatabase<Rows>;

export interface Database {
  db: Db;
  close(): Promise<void>;
}

export const CASING = 'snake_case';
