import {
  SHARE_CODE,
  normaliseShareCode,
  type Permit,
  type Redemption,
  type ShareCode,
  type Sharing,
} from '@otn/domain';
import { and, desc, eq, gt, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import { fromNow, HOUR_MS } from '../clock';
import type { Context } from '../context';
import { companies, users } from '../db/schema/accounts';
import { holders, permits, shareCodes } from '../db/schema/permits';
import { ApiError, forbidden, notFound, tooMany } from '../errors';
import { audit } from './audit.service';
import { announceChange } from './change.service';
import { guess } from './lockout.service';
import { toPermit } from './permit-mapper';
import { findOwnPermit, findPermit, lockPermit, requireOwner, withPermit } from './permit.service';
import { randomText } from './random-text';
import { notReleased } from './revision.service';
import type { Caller } from './session.service';

/** Each working code makes a guess likelier to hit. */
const MAX_LIVE_CODES = 100;
const REUSED_WHILE_HOURS = 4;
/** A dispatcher can create users at will, so a company's guesses at one permit are capped too. */
const WRONG_ATTEMPTS_PER_COMPANY = 50;

const isCode = (permitId: string, code: string) =>
  and(eq(shareCodes.permitId, permitId), eq(shareCodes.code, normaliseShareCode(code)));

const isLive = ({ clock }: Context) =>
  and(gt(shareCodes.expiresAt, clock.now()), gt(shareCodes.usesLeft, 0));

const isHolding = (permitId: string, userId: string) =>
  and(eq(holders.permitId, permitId), eq(holders.userId, userId));

const toShareCode = ({ code, expiresAt, usesLeft }: typeof shareCodes.$inferSelect): ShareCode => ({
  code,
  expiresAt: expiresAt.toISOString(),
  usesLeft,
});

async function liveCodes(context: Context, permitId: string, which?: SQL) {
  const rows = await context.db
    .select()
    .from(shareCodes)
    .where(and(eq(shareCodes.permitId, permitId), isLive(context), which))
    .orderBy(desc(shareCodes.createdAt));
  return rows.map(toShareCode);
}

export async function liveCode(context: Context, caller: Caller, id: string, code: string) {
  const codes = await liveCodes(context, (await findOwnPermit(context, caller, id)).id);
  const found = codes.find((live) => live.code === normaliseShareCode(code));
  if (!found) throw notFound('share code');
  return found;
}

const withdrawn = () => new ApiError(409, 'withdrawn', 'A withdrawn permit cannot be shared.');

/** @param reuse gives the caller's last code instead, while that works for some hours more */
export const createCode = (context: Context, caller: Caller, id: string, reuse = false) =>
  withPermit(context, caller, id, async (tx, permit) => {
    if (requireOwner(permit).revision === 0) throw notReleased();
    if (permit.status === 'withdrawn') throw withdrawn();
    const lasts = gt(shareCodes.expiresAt, fromNow(tx.clock, REUSED_WHILE_HOURS * HOUR_MS));
    const [own] = reuse
      ? await liveCodes(tx, permit.id, and(eq(shareCodes.createdBy, caller.id), lasts))
      : [];
    if (own) return own;
    if ((await liveCodes(tx, permit.id)).length >= MAX_LIVE_CODES) {
      throw tooMany(MAX_LIVE_CODES, 'working share codes');
    }
    await audit(tx, caller, 'codeCreated', { permitId: permit.id });
    for (;;) {
      const [row] = await tx.db
        .insert(shareCodes)
        .values({
          permitId: permit.id,
          code: randomText('0123456789', SHARE_CODE.digits),
          createdBy: caller.id,
          createdAt: tx.clock.now(),
          expiresAt: fromNow(tx.clock, SHARE_CODE.validHours * HOUR_MS),
          usesLeft: SHARE_CODE.uses,
        })
        .onConflictDoNothing()
        .returning();
      if (row) return toShareCode(row);
    }
  });

/** Takes one use of the code. A wrong guess is returned, so that it counts towards the lockout. */
async function takeUse(tx: Context, caller: Caller, { code, permitId }: Redemption) {
  const permit = await lockPermit(tx, permitId);
  if (!permit) return new ApiError(404, 'unknownPermit', 'No permit has this ID.');
  const [known] = await tx.db.select().from(shareCodes).where(isCode(permitId, code));
  if (!known) return new ApiError(422, 'wrongCode', 'This code is wrong.');
  if (permit.status === 'withdrawn') throw withdrawn();

  const [before] = await tx.db.select().from(holders).where(isHolding(permitId, caller.id));
  // Whoever has been revoked needs a new code to come back.
  const isBarred = before?.revokedAt && before.revokedAt >= known.createdAt;
  const [used] = await tx.db
    .update(shareCodes)
    .set({ usesLeft: sql`${shareCodes.usesLeft} - 1` })
    .where(and(isCode(permitId, code), isLive(tx)))
    .returning();
  if (!used || isBarred) {
    throw new ApiError(410, 'expiredCode', 'This code has expired or is used up.');
  }
}

export function redeemCode(context: Context, caller: Caller, redemption: Redemption) {
  const { permitId } = redemption;
  const lockout = {
    minutes: SHARE_CODE.lockMinutes,
    allowed: {
      [`redeem ${caller.id}`]: SHARE_CODE.wrongAttempts,
      [`redeem ${caller.companyId} ${permitId}`]: WRONG_ATTEMPTS_PER_COMPANY,
    },
  };
  return guess<Permit>(context, lockout, async (tx) => {
    const wrong = await takeUse(tx, caller, redemption);
    await audit(tx, caller, wrong ? 'redeemFailed' : 'codeRedeemed', { permitId });
    if (wrong) return wrong;

    const isOwn = and(eq(permits.id, permitId), eq(permits.companyId, caller.companyId!));
    if ((await tx.db.$count(permits, isOwn)) === 0) {
      const since = tx.clock.now();
      await tx.db
        .insert(holders)
        .values({ permitId, userId: caller.id, since })
        .onConflictDoUpdate({
          target: [holders.permitId, holders.userId],
          set: { since, revokedAt: null },
          setWhere: isNotNull(holders.revokedAt),
        });
      await announceChange(tx, permitId, [caller.id]);
    }
    return toPermit(await findPermit(tx, caller, permitId), tx.clock.now());
  });
}

export async function sharingOf(context: Context, caller: Caller, id: string): Promise<Sharing> {
  const permit = await findOwnPermit(context, caller, id);
  const rows = await context.db
    .select({
      userId: users.id,
      name: users.name,
      email: users.email,
      companyName: companies.name,
      since: holders.since,
    })
    .from(holders)
    .innerJoin(users, eq(users.id, holders.userId))
    .innerJoin(companies, eq(companies.id, users.companyId))
    .where(and(eq(holders.permitId, permit.id), isNull(holders.revokedAt), isNull(users.removedAt)))
    .orderBy(holders.since);
  return {
    codes: await liveCodes(context, permit.id),
    holders: rows.map((row) => ({ ...row, since: row.since.toISOString() })),
  };
}

export const revokeCode = (context: Context, caller: Caller, id: string, code: string) =>
  withPermit(context, caller, id, async (tx, permit) => {
    const [row] = await tx.db
      .update(shareCodes)
      .set({ usesLeft: 0 })
      .where(isCode(requireOwner(permit).id, code))
      .returning();
    if (!row) throw notFound('share code');
    if (caller.role !== 'dispatcher' && row.createdBy !== caller.id) {
      throw forbidden("Only a dispatcher may revoke somebody else's code.");
    }
    await audit(tx, caller, 'codeRevoked', { permitId: permit.id });
  });

export const revokeHolder = (context: Context, caller: Caller, id: string, userId: string) =>
  withPermit(context, caller, id, async (tx, permit) => {
    const [row] = await tx.db
      .update(holders)
      .set({ revokedAt: tx.clock.now() })
      .where(isHolding(requireOwner(permit).id, userId))
      .returning();
    if (!row) throw notFound('holder');
    await audit(tx, caller, 'holderRevoked', { permitId: permit.id, userId });
    await announceChange(tx, permit.id, [userId]);
  });
