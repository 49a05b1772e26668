import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { sql } from 'drizzle-orm';
import type { Db } from '../db/database';

/** Of no use after a restore. Schemas before 0.2 had the region's search entries in `places`. */
const NOT_KEPT = ['places', 'changes', 'schema_versions'];
/** Those that others refer to are loaded first. */
const REFERENCED = ['companies', 'users', 'permits', 'trips'];
const INSERT_CHARS = 4_000_000;

export type Table = { name: string; columns: { name: string; type: string }[] };

/** Asked of the database, not of the code, since a backup may be of an older schema. */
export async function listTables(db: Db): Promise<Table[]> {
  const { rows } = await db.execute<Table>(sql`
    select relname::text as name,
      json_agg(json_build_object('name', attname, 'type', format_type(atttypid, atttypmod))
        order by attname) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relkind = 'r' and relnamespace = current_schema()::regnamespace
      and attnum > 0 and not attisdropped
    group by relname order by relname`);
  const rank = ({ name }: Table) => [...REFERENCED, name].indexOf(name);
  return rows.filter(({ name }) => !NOT_KEPT.includes(name)).sort((a, b) => rank(a) - rank(b));
}

const list = (parts: Parameters<typeof sql.join>[0]) => sql.join(parts, sql`, `);

/** One line for each row: a JSON array of its values in PostgreSQL's text form. */
export async function* dumpRows(tx: Db, { name, columns }: Table) {
  const values = list(columns.map((column) => sql`${sql.identifier(column.name)}::text`));
  await tx.execute(sql`declare dump cursor for
    select json_build_array(${values})::text as line from ${sql.identifier(name)}`);
  // One draft can be many megabytes.
  const fetchMore = sql.raw(`fetch ${name === 'drafts' ? 5 : 1000} from dump`);
  for (;;) {
    const { rows } = await tx.execute<{ line: string }>(fetchMore);
    if (rows.length === 0) break;
    yield rows.map(({ line }) => `${line}\n`).join('');
  }
  await tx.execute(sql`close dump`);
}

export async function loadRows(tx: Db, { name, columns }: Table, input: Readable) {
  const names = list(columns.map((column) => sql.identifier(column.name)));
  const values = list(columns.map(({ type }, index) => sql.raw(`(line ->> ${index})::${type}`)));
  const insert = (lines: string) =>
    tx.execute(sql`insert into ${sql.identifier(name)} (${names})
      select ${values} from json_array_elements(${`[${lines}]`}::text::json) as line`);

  let batch = '';
  for await (const line of createInterface({ input })) {
    batch += batch ? `,${line}` : line;
    if (batch.length < INSERT_CHARS) continue;
    await insert(batch);
    batch = '';
  }
  await insert(batch);
}
