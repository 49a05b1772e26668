import { randomBytes, randomUUID } from 'node:crypto';
import type { Subscription, Tokens, User } from '@otn/domain';
import { and, eq, gt, isNull, lte } from 'drizzle-orm';
import { jwtVerify, SignJWT } from 'jose';
import { DAY_MS, fromNow, MINUTE_MS } from '../clock';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { companies, serverValues, sessions, users } from '../db/schema/accounts';
import { ApiError } from '../errors';
import { audit } from './audit.service';
import { rememberOnce } from './server-values';
import { subscriptionOf } from './subscription';

const ACCESS_TOKEN_MS = 15 * MINUTE_MS;
const IDLE_SESSION_MS = 90 * DAY_MS;

export interface Caller extends User {
  subscription: Subscription;
  address: string;
}

export const userColumns = {
  id: users.id,
  email: users.email,
  name: users.name,
  companyId: users.companyId,
  language: users.language,
  role: users.role,
};

type Claims = { sessionId: string; generation: number };

const signedOut = () => new ApiError(401, 'unauthorized', 'Sign in again.');

/** Generated at the first start, and shared by all API processes through the database. */
export async function loadSigningKey(db: Db): Promise<Uint8Array> {
  const name = 'signing-key';
  await rememberOnce(db, name, randomBytes(32).toString('base64'));
  const [secret] = await db.select().from(serverValues).where(eq(serverValues.name, name));
  return Buffer.from(secret!.value, 'base64');
}

async function tokensFor({ signingKey, clock }: Context, claims: Claims): Promise<Tokens> {
  const token = (audience: string) =>
    new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).setAudience(audience);
  return {
    accessToken: await token('access')
      .setExpirationTime(fromNow(clock, ACCESS_TOKEN_MS))
      .sign(signingKey),
    refreshToken: await token('refresh').sign(signingKey),
  };
}

async function claimsOf(context: Context, token: string, audience: 'access' | 'refresh') {
  const options = { audience, algorithms: ['HS256'], currentDate: context.clock.now() };
  const verified = await jwtVerify<Claims>(token, context.signingKey, options).catch(() => null);
  if (!verified) throw signedOut();
  return verified.payload;
}

export async function startSession(context: Context, userId: string): Promise<Tokens> {
  const id = randomUUID();
  const expiresAt = fromNow(context.clock, IDLE_SESSION_MS);
  await context.db.insert(sessions).values({ id, userId, expiresAt });
  return tokensFor(context, { sessionId: id, generation: 0 });
}

/**
 * A refresh token stays good until its successor is used, so an answer lost in a dead spot signs
 * nobody out. After that it can only be a copy, and using it ends the session.
 */
export async function refreshSession(context: Context, refreshToken: string, address: string) {
  const { sessionId, generation } = await claimsOf(context, refreshToken, 'refresh');
  const isLive = and(eq(sessions.id, sessionId), gt(sessions.expiresAt, context.clock.now()));
  const [session] = await context.db
    .update(sessions)
    .set({ generation, expiresAt: fromNow(context.clock, IDLE_SESSION_MS) })
    .where(and(isLive, lte(sessions.generation, generation)))
    .returning();
  if (session) return tokensFor(context, { sessionId, generation: generation + 1 });

  const [copied] = await context.db.delete(sessions).where(isLive).returning();
  if (copied) await audit(context, { id: copied.userId, address }, 'refreshTokenReused');
  throw signedOut();
}

export async function endSession(context: Context, refreshToken: string, address: string) {
  const { sessionId } = await claimsOf(context, refreshToken, 'refresh');
  const [ended] = await context.db.delete(sessions).where(eq(sessions.id, sessionId)).returning();
  if (ended) await audit(context, { id: ended.userId, address }, 'signedOut');
}

export async function endSessionsOf(db: Db, userId: string) {
  await db.delete(sessions).where(eq(sessions.userId, userId));
}

/** Read for every request, so that a revoked session or a lapsed subscription counts at once. */
export async function callerOf(context: Context, token: string, address: string): Promise<Caller> {
  const { sessionId } = await claimsOf(context, token, 'access');
  const [row] = await context.db
    .select({ user: userColumns, subscriptionEnd: companies.subscriptionEnd })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(companies, eq(companies.id, users.companyId))
    .where(and(eq(sessions.id, sessionId), isNull(users.removedAt)));
  if (!row) throw signedOut();
  return { ...row.user, address, subscription: subscriptionOf(row.subscriptionEnd, context.clock) };
}
