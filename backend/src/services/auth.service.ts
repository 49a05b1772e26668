import { hash, verify } from '@node-rs/argon2';
import { PERMIT_ID_ALPHABET, type Credentials, type SignIn, type Tokens } from '@otn/domain';
import { and, eq, isNull, like } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { failedAttempts, users } from '../db/schema/accounts';
import { ApiError } from '../errors';
import { audit } from './audit.service';
import { guess, refuseIfLocked, type Lockout } from './lockout.service';
import { randomText } from './random-text';
import { endSessionsOf, startSession, userColumns, type Caller } from './session.service';

/** 80 bits, in four groups that can be read out over the phone. */
export const generatePassword = () =>
  Array.from({ length: 4 }, () => randomText(PERMIT_ID_ALPHABET.toLowerCase(), 4)).join('-');

/** Hashing uses Node's four I/O threads. A rush of sign-ins must leave some to files and routes. */
const inTurn = pLimit(2);

/** Argon2id. Normalised, since keyboards differ in how they compose an "ü". */
export const hashPassword = (password: string) => inTurn(() => hash(password.normalize()));

export const hasEmail = (email: string) => and(eq(users.email, email), isNull(users.removedAt));

/** The tight limit is per address, so that a stranger cannot lock a driver out with ten tries. */
const passwordLockout = (email: string, address: string): Lockout => ({
  minutes: 15,
  allowed: {
    [`password ${email} ${address}`]: 10,
    [`password ${email} anywhere`]: 100,
    [`passwords from ${address}`]: 200,
  },
});

/** Runs `proceed` with the credentials' user, or throws `refusal`. */
async function withPassword<Result>(
  context: Context,
  { email, password, address }: Credentials & { address: string },
  refusal: ApiError,
  proceed: (tx: Context, user: SignIn['user']) => Promise<Result>,
) {
  const lockout = passwordLockout(email, address);
  await refuseIfLocked(context, lockout);
  const [account] = await context.db.select().from(users).where(hasEmail(email));
  // An unknown e-mail address takes as long as a wrong password.
  const isRight = account
    ? await inTurn(() => verify(account.passwordHash, password.normalize()))
    : await hashPassword(password).then(() => false);

  return guess(context, lockout, async (tx) => {
    if (account && isRight) {
      // The password may have been reset while the hash was being worked out.
      const [user] = await tx.db
        .select(userColumns)
        .from(users)
        .where(and(hasEmail(email), eq(users.passwordHash, account.passwordHash)))
        .for('no key update');
      if (user) return proceed(tx, user);
    }
    await audit(tx, { id: account?.id, address }, 'signInFailed', { email });
    return refusal;
  });
}

export function signIn(context: Context, credentials: Credentials, address: string) {
  const refusal = new ApiError(401, 'credentials', 'The e-mail address or password is wrong.');
  return withPassword(context, { ...credentials, address }, refusal, async (tx, user) => {
    await audit(tx, { id: user.id, address }, 'signedIn');
    return { ...(await startSession(tx, user.id)), user };
  });
}

/** Also ends the user's sessions and lifts their lockout. */
export async function setPassword(
  db: Db,
  user: { id: string; email: string },
  passwordHash: string,
) {
  await db.update(users).set({ passwordHash }).where(eq(users.id, user.id));
  await endSessionsOf(db, user.id);
  const email = user.email.replaceAll('_', '\\_');
  await db.delete(failedAttempts).where(like(failedAttempts.key, `password ${email} %`));
}

export async function changePassword(
  context: Context,
  caller: Caller,
  change: { currentPassword: string; newPassword: string },
): Promise<Tokens> {
  const passwordHash = await hashPassword(change.newPassword);
  const refusal = new ApiError(422, 'wrongPassword', 'The current password is wrong.');
  const credentials = { ...caller, password: change.currentPassword };
  return withPassword(context, credentials, refusal, async (tx) => {
    await setPassword(tx.db, caller, passwordHash);
    await audit(tx, caller, 'passwordChanged');
    return startSession(tx, caller.id);
  });
}
