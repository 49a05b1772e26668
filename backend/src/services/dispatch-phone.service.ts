import { LIMITS, type Contact } from '@otn/domain';
import { and, eq, gt, isNull, ne, or } from 'drizzle-orm';
import type { Context } from '../context';
import { companies } from '../db/schema/accounts';
import { permits } from '../db/schema/permits';
import { audit } from './audit.service';
import { getCompany } from './company.service';
import { updatePermit } from './permit.service';
import type { Caller } from './session.service';
import { inTransaction } from './transaction';

const CONTACT_ID = 'company-dispatch';

/** A permit's contacts with the company's own number, so that a driver has somebody to call. */
export function withDispatcher(
  contacts: readonly Contact[],
  { name, dispatchPhone }: { name: string; dispatchPhone: string | null },
): Contact[] {
  const others = contacts.filter(({ id }) => id !== CONTACT_ID);
  const isNeeded =
    others.length < LIMITS.contacts && others.every((c) => c.phone !== dispatchPhone);
  if (!dispatchPhone || !isNeeded) return others;
  return [...others, { id: CONTACT_ID, role: 'Dispatcher', label: name, phone: dispatchPhone }];
}

/** The number also reaches every permit that can still be driven. */
export const setDispatchPhone = (context: Context, caller: Caller, dispatchPhone: string | null) =>
  inTransaction(context, async (tx) => {
    const id = caller.companyId!;
    await tx.db.update(companies).set({ dispatchPhone }).where(eq(companies.id, id));
    const company = await getCompany(tx, id);
    const current = await tx.db
      .select({ id: permits.id, contacts: permits.contacts })
      .from(permits)
      .where(
        and(
          eq(permits.companyId, id),
          ne(permits.status, 'withdrawn'),
          or(isNull(permits.expiresAt), gt(permits.expiresAt, tx.clock.now())),
        ),
      )
      .orderBy(permits.id)
      .for('update');
    for (const permit of current) {
      await updatePermit(tx, permit.id, { contacts: withDispatcher(permit.contacts, company) });
    }
    await audit(tx, caller, 'companyChanged', { id, dispatchPhone });
    return company;
  });
