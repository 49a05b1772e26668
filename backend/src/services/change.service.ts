import { EventEmitter, once } from 'node:events';
import type { PushMessage } from '@otn/domain';
import { and, gt, inArray, max } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { holdLock } from '../db/locks';
import { changes } from '../db/schema/permits';
import type { Caller } from './session.service';

const WAIT_MS = 25_000;
const WATCH_INTERVAL_MS = 500;

/**
 * Do this last in a transaction. The lock makes entries appear in the order of their numbers, so
 * that a reader's cursor never passes one that is still to come.
 * @param audiences IDs of companies and of share holders
 */
export async function announceChange(tx: Context, permitId: string, audiences: string[]) {
  await holdLock(tx.db, 'changes');
  const at = tx.clock.now();
  await tx.db.insert(changes).values(audiences.map((audience) => ({ audience, permitId, at })));
}

async function newestSeq(db: Db) {
  const [row] = await db.select({ seq: max(changes.seq) }).from(changes);
  return row?.seq ?? 0;
}

type Change = typeof changes.$inferSelect;

const answerWith = (entries: Change[], cursor: number) => ({
  cursor: String(entries.reduce((newest, { seq }) => Math.max(newest, seq), cursor)),
  messages: [...new Set(entries.map(({ permitId }) => permitId))].map((permitId): PushMessage => ({
    type: 'permitChanged',
    permitId,
  })),
});

/** Answers long polls. One query watches the feed for all of them, whichever process wrote it. */
export function openChangeFeed({ db }: Context) {
  const wakeUps = new EventEmitter().setMaxListeners(0);
  let seen: number | undefined;
  let isLooking = false;

  async function look() {
    if (isLooking || seen === undefined || wakeUps.eventNames().length === 0) return;
    isLooking = true;
    // While the database is away the polls run out, and their next request reports it.
    const fresh = await db
      .select()
      .from(changes)
      .where(gt(changes.seq, seen))
      .orderBy(changes.seq)
      .catch(() => []);
    seen = fresh.at(-1)?.seq ?? seen;
    for (const { audience } of fresh) wakeUps.emit(audience, fresh);
    isLooking = false;
  }
  const timer = setInterval(look, WATCH_INTERVAL_MS).unref();

  return {
    async poll(caller: Caller, cursor?: number) {
      if (cursor === undefined || seen === undefined || cursor > seen) {
        const newest = await newestSeq(db);
        seen ??= newest;
        // A cursor from the future was issued before a backup was restored.
        if (cursor === undefined || cursor > newest) return answerWith([], newest);
      }

      const audiences = [caller.companyId!, caller.id];
      const waiting = new AbortController();
      const deadline = setTimeout(() => waiting.abort(), WAIT_MS);
      // Listening starts before reading, so that nothing falls between the two.
      const woken = Promise.race(
        audiences.map((audience) => once(wakeUps, audience, { signal: waiting.signal })),
      ).catch(() => []);
      try {
        const missed = await db
          .select()
          .from(changes)
          .where(and(inArray(changes.audience, audiences), gt(changes.seq, cursor)));
        if (missed.length > 0) return answerWith(missed, cursor);
        const [fresh = []] = (await woken) as [Change[]?];
        const mine = fresh.filter(
          ({ seq, audience }) => seq > cursor && audiences.includes(audience),
        );
        return answerWith(mine, cursor);
      } finally {
        clearTimeout(deadline);
        waiting.abort();
      }
    },
    close() {
      clearInterval(timer);
      for (const audience of wakeUps.eventNames()) wakeUps.emit(audience);
    },
  };
}
