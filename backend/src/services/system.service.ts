import type { SystemInfo } from '@otn/domain';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';

export async function checkHealth({ db }: Context) {
  await db.execute(sql`select 1`);
  return { status: 'ok' };
}

export async function systemInfo({ db, config, region }: Context): Promise<SystemInfo> {
  const { rows } = await db.execute<{ flushes: boolean }>(
    sql`select current_setting('fsync') = 'on' and current_setting('synchronous_commit') <> 'off' as flushes`,
  );
  return {
    database: config.databaseUrl ? 'postgres' : 'embedded',
    durableWrites: rows[0]!.flushes,
    region: region.name,
  };
}
