import { dayIn, type IssuedAccount } from '@otn/domain';
import { and, eq, isNull } from 'drizzle-orm';
import { DAY_MS, fromNow } from '../clock';
import type { Context } from '../context';
import { holdLock } from '../db/locks';
import { serverValues, users } from '../db/schema/accounts';
import { createCompany } from '../services/company.service';
import { rememberOnce } from '../services/server-values';
import { userColumns } from '../services/session.service';
import { inTransaction } from '../services/transaction';
import { createUser } from '../services/user.service';
import { DEMO_COMPANY, seedDemoPermit } from './demo-permit';

const DEMO_DISPATCHER = 'demo-dispatcher';

/** @returns the accounts with their generated passwords, at the first start only */
export const createFirstAccounts = (context: Context) =>
  inTransaction(context, async (tx): Promise<IssuedAccount[]> => {
    await holdLock(tx.db, 'first start');
    if ((await tx.db.$count(users)) > 0) return [];

    const subscriptionEnd = dayIn('UTC', fromNow(tx.clock, 365 * DAY_MS).getTime());
    const demo = await createCompany(tx, {}, { name: DEMO_COMPANY, subscriptionEnd });
    const create = (role: IssuedAccount['user']['role'], name: string, companyId: string | null) =>
      createUser(tx, {}, { email: `${role}@demo.example`, name, role, companyId });
    const operator = await create('operator', 'Operator', null);
    const dispatcher = await create('dispatcher', 'Demo Dispatcher', demo.id);
    await rememberOnce(tx.db, DEMO_DISPATCHER, dispatcher.user.id);
    return [operator, dispatcher, await create('driver', 'Demo Driver', demo.id)];
  });

/** Gives the demo company one permit in each region that is loaded, while its dispatcher exists. */
export const createRegionDemo = (context: Context) =>
  inTransaction(context, async (tx) => {
    if (!(await rememberOnce(tx.db, `demo-permit ${tx.region.name}`, tx.region.id))) return;
    const [dispatcher] = await tx.db
      .select(userColumns)
      .from(users)
      .innerJoin(serverValues, eq(serverValues.value, users.id))
      .where(and(eq(serverValues.name, DEMO_DISPATCHER), isNull(users.removedAt)));
    if (dispatcher) await seedDemoPermit(tx, dispatcher);
  });
