import { randomUUID } from 'node:crypto';
import type { Company } from '@otn/domain';
import { eq } from 'drizzle-orm';
import type { Clock } from '../clock';
import type { Context } from '../context';
import { companies } from '../db/schema/accounts';
import { notFound } from '../errors';
import { audit, type Actor } from './audit.service';
import { subscriptionOf } from './subscription';
import { inTransaction } from './transaction';
import { createUser } from './user.service';

type CompanyRow = typeof companies.$inferSelect;
type CompanyFields = Pick<CompanyRow, 'name' | 'subscriptionEnd'> & { storageGb?: number };

function toCompany(row: CompanyRow | undefined, clock: Clock): Company {
  if (!row) throw notFound('company');
  return { ...row, subscriptionStatus: subscriptionOf(row.subscriptionEnd, clock).status };
}

export async function getCompany({ db, clock }: Context, id: string) {
  const [row] = await db.select().from(companies).where(eq(companies.id, id));
  return toCompany(row, clock);
}

export async function listCompanies({ db, clock }: Context) {
  const rows = await db.select().from(companies).orderBy(companies.name, companies.id);
  return rows.map((row) => toCompany(row, clock));
}

export async function createCompany(context: Context, actor: Actor, fields: CompanyFields) {
  const [row] = await context.db
    .insert(companies)
    .values({ id: randomUUID(), ...fields })
    .returning();
  await audit(context, actor, 'companyCreated', row);
  return toCompany(row, context.clock);
}

export const createCompanyWithDispatcher = (
  context: Context,
  actor: Actor,
  { dispatcherEmail: email, ...fields }: CompanyFields & { dispatcherEmail: string },
) =>
  inTransaction(context, async (tx) => {
    const company = await createCompany(tx, actor, fields);
    const dispatcher = { email, name: '', role: 'dispatcher', companyId: company.id } as const;
    return { company, account: await createUser(tx, actor, dispatcher) };
  });

export const changeCompany = (context: Context, actor: Actor, id: string, fields: CompanyFields) =>
  inTransaction(context, async (tx) => {
    const [row] = await tx.db.update(companies).set(fields).where(eq(companies.id, id)).returning();
    const company = toCompany(row, tx.clock);
    await audit(tx, actor, 'companyChanged', row);
    return company;
  });
