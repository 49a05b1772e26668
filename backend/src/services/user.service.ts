import { randomUUID } from 'node:crypto';
import type { IssuedAccount, NewUser, User } from '@otn/domain';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { holdLock } from '../db/locks';
import { users } from '../db/schema/accounts';
import { ApiError, notFound } from '../errors';
import { audit, type Actor } from './audit.service';
import { generatePassword, hasEmail, hashPassword, setPassword } from './auth.service';
import { endSessionsOf, userColumns, type Caller } from './session.service';
import { inTransaction } from './transaction';

type Accounts = Pick<Context, 'db' | 'clock'>;

const emailTaken = () => new ApiError(409, 'emailTaken', 'This e-mail address has an account.');

const worksFor = (companyId: string | null) =>
  and(eq(users.companyId, companyId ?? ''), isNull(users.removedAt));

const colleague = (caller: Caller, id: string) => and(worksFor(caller.companyId), eq(users.id, id));

export async function createUser(
  context: Accounts,
  actor: Actor,
  fields: Omit<User, 'id' | 'language'>,
  password = generatePassword(),
): Promise<IssuedAccount> {
  const [user] = await context.db
    .insert(users)
    .values({ ...fields, id: randomUUID(), passwordHash: await hashPassword(password) })
    .onConflictDoNothing()
    .returning(userColumns);
  if (!user) throw emailTaken();
  await audit(context, actor, 'userCreated', { userId: user.id, ...fields });
  return { user, password };
}

export const listUsers = ({ db }: Context, caller: Caller): Promise<User[]> =>
  db.select(userColumns).from(users).where(worksFor(caller.companyId)).orderBy(users.email);

const dispatchesFor = (companyId: string | null) =>
  and(worksFor(companyId), eq(users.role, 'dispatcher'));

export const listDispatchers = ({ db }: Context, companyId: string): Promise<User[]> =>
  db.select(userColumns).from(users).where(dispatchesFor(companyId)).orderBy(users.email);

export async function setLanguage({ db }: Context, caller: Caller, language: string) {
  const [user] = await db
    .update(users)
    .set({ language })
    .where(eq(users.id, caller.id))
    .returning(userColumns);
  return user!;
}

/** Refuses a change that would leave the company without a dispatcher. */
async function updateColleague(
  tx: Context,
  caller: Caller,
  id: string,
  change: Partial<typeof users.$inferInsert>,
) {
  await holdLock(tx.db, `users of ${caller.companyId}`);
  const [user] = await tx.db
    .update(users)
    .set({ id, ...change })
    .where(colleague(caller, id))
    .returning(userColumns);
  if (!user) throw notFound('user');
  if ((await tx.db.$count(users, dispatchesFor(caller.companyId))) === 0) {
    throw new ApiError(409, 'lastDispatcher', 'A company needs at least one dispatcher.');
  }
  return user;
}

export const changeUser = (
  context: Context,
  caller: Caller,
  id: string,
  change: Partial<NewUser>,
) =>
  inTransaction(context, async (tx) => {
    const [owner] = change.email
      ? await tx.db.select().from(users).where(hasEmail(change.email))
      : [];
    if (owner && owner.id !== id) throw emailTaken();
    const user = await updateColleague(tx, caller, id, change);
    await audit(tx, caller, 'userChanged', { userId: id, ...change });
    return user;
  });

export const removeUser = (context: Context, caller: Caller, id: string) =>
  inTransaction(context, async (tx) => {
    await updateColleague(tx, caller, id, { removedAt: tx.clock.now() });
    await endSessionsOf(tx.db, id);
    await audit(tx, caller, 'userRemoved', { userId: id });
  });

async function resetPassword(context: Accounts, actor: Actor, which: SQL | undefined) {
  const password = generatePassword();
  const passwordHash = await hashPassword(password);
  return inTransaction(context, async (tx): Promise<IssuedAccount> => {
    const [user] = await tx.db.select(userColumns).from(users).where(which);
    if (!user) throw notFound('user');
    await setPassword(tx.db, user, passwordHash);
    await audit(tx, actor, 'passwordReset', { userId: user.id });
    return { user, password };
  });
}

export const resetColleaguePassword = (context: Context, caller: Caller, id: string) =>
  resetPassword(context, caller, colleague(caller, id));

export const resetDispatcherPassword = (
  context: Context,
  operator: Actor,
  companyId: string,
  id: string,
) => resetPassword(context, operator, and(dispatchesFor(companyId), eq(users.id, id)));

export const resetPasswordByEmail = (context: Accounts, email: string) =>
  resetPassword(context, {}, hasEmail(email));
