import { and, gt, inArray, sql } from 'drizzle-orm';
import { fromNow, MINUTE_MS } from '../clock';
import type { Context } from '../context';
import { holdLock } from '../db/locks';
import { failedAttempts } from '../db/schema/accounts';
import { ApiError } from '../errors';
import { inTransaction } from './transaction';

export interface Lockout {
  minutes: number;
  /** The failures allowed under each key. A count lapses `minutes` after its last failure. */
  allowed: Record<string, number>;
}

export async function refuseIfLocked({ db, clock }: Context, { allowed }: Lockout) {
  const now = clock.now();
  const counts = await db
    .select()
    .from(failedAttempts)
    .where(
      and(inArray(failedAttempts.key, Object.keys(allowed)), gt(failedAttempts.expiresAt, now)),
    );
  const waitsMs = counts
    .filter(({ key, count }) => count >= allowed[key]!)
    .map(({ expiresAt }) => expiresAt.getTime() - now.getTime());
  if (waitsMs.length === 0) return;
  const retryAfterS = Math.ceil(Math.max(...waitsMs) / 1000);
  throw new ApiError(429, 'locked', 'Too many wrong attempts. Try again later.', { retryAfterS });
}

async function countFailure({ db, clock }: Context, { allowed, minutes }: Lockout) {
  const expiresAt = fromNow(clock, minutes * MINUTE_MS);
  const isRunning = gt(failedAttempts.expiresAt, clock.now());
  await db
    .insert(failedAttempts)
    .values(Object.keys(allowed).map((key) => ({ key, count: 1, expiresAt })))
    .onConflictDoUpdate({
      target: failedAttempts.key,
      set: {
        count: sql`case when ${isRunning} then ${failedAttempts.count} + 1 else 1 end`,
        expiresAt,
      },
    });
}

/**
 * Judges one guess, which counts as wrong if `judge` returns (not throws) an error. Guesses under
 * one key take turns, so sending many at once gets no more of them answered.
 */
export async function guess<Result>(
  context: Context,
  lockout: Lockout,
  judge: (tx: Context) => Promise<Result | ApiError>,
): Promise<Result> {
  const verdict = await inTransaction(context, async (tx) => {
    for (const key of Object.keys(lockout.allowed).sort()) await holdLock(tx.db, key);
    await refuseIfLocked(tx, lockout);
    const result = await judge(tx);
    if (result instanceof ApiError) await countFailure(tx, lockout);
    return result;
  });
  if (verdict instanceof ApiError) throw verdict;
  return verdict;
}
