import { LOST_AFTER_MS } from '@otn/domain';
import { lt, sql } from 'drizzle-orm';
import { DAY_MS, fromNow } from '../clock';
import type { Context } from '../context';
import { auditEvents, failedAttempts, sessions } from '../db/schema/accounts';
import { changes, shareCodes } from '../db/schema/permits';
import { sightings } from '../db/schema/trips';

/** Drops what has run out. Any number of processes may do so at once. */
export async function keepHouse({ db, clock, config }: Context) {
  const daysAgo = (days: number) => fromNow(clock, -days * DAY_MS);
  await db.delete(sessions).where(lt(sessions.expiresAt, clock.now()));
  await db.delete(failedAttempts).where(lt(failedAttempts.expiresAt, clock.now()));
  await db.delete(sightings).where(lt(sightings.at, fromNow(clock, -LOST_AFTER_MS)));
  await db.delete(changes).where(lt(changes.at, daysAgo(30)));
  // Until then a late driver is told that the code has expired, not that it is wrong.
  await db.delete(shareCodes).where(lt(shareCodes.expiresAt, daysAgo(90)));
  await db.delete(auditEvents).where(lt(auditEvents.at, daysAgo(400)));
  if (config.databaseUrl) return;
  // The embedded database has no background processes that would do this.
  await db.execute(sql`vacuum analyze`);
  await db.execute(sql`checkpoint`);
}
