import type { StructureCount } from '@otn/domain';
import { and, asc, eq, inArray, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { structures } from '../db/schema/structures';
import type { KnownStructure } from '../geo/roads';
import type { Caller } from './session.service';
import { inTransaction } from './transaction';

type Source = (typeof structures.$inferSelect)['source'];

const ROWS_PER_INSERT = 2_000;

const ofCompany = ({ companyId }: Caller) => eq(structures.companyId, companyId!);
const ofRegister = (caller: Caller) => and(ofCompany(caller), eq(structures.source, 'register'));

/**
 * A company's structures. Of two with one number, the one that a person placed comes first.
 * @param numbers gives only these
 */
export async function knownStructures(
  { db }: Context,
  caller: Caller,
  numbers?: string[],
): Promise<KnownStructure[]> {
  const rows = await db
    .select({ number: structures.number, place: structures.place })
    .from(structures)
    .where(and(ofCompany(caller), numbers && inArray(structures.number, numbers)))
    .orderBy(asc(structures.source));
  return rows.map(({ number, place }) => ({ number, ...place }));
}

async function store({ db }: Context, caller: Caller, source: Source, all: KnownStructure[]) {
  const rows = [...new Map(all.map((each) => [each.number, each])).values()].map(
    ({ number, ...place }) => ({ companyId: caller.companyId!, number, source, place }),
  );
  for (let first = 0; first < rows.length; first += ROWS_PER_INSERT) {
    await db
      .insert(structures)
      .values(rows.slice(first, first + ROWS_PER_INSERT))
      .onConflictDoUpdate({
        target: [structures.companyId, structures.number, structures.source],
        set: { place: sql`excluded.place` },
      });
  }
  return rows.length;
}

/** Keeps the places of a released permit's numbered structures for the company's later permits. */
export const rememberStructures = (context: Context, caller: Caller, placed: KnownStructure[]) =>
  store(context, caller, 'placed', placed);

/** Puts a register in place of the company's last one. */
export const replaceRegister = (context: Context, caller: Caller, register: KnownStructure[]) =>
  inTransaction(context, async (tx) => {
    await tx.db.delete(structures).where(ofRegister(caller));
    return store(tx, caller, 'register', register);
  });

export async function countStructures({ db }: Context, caller: Caller): Promise<StructureCount> {
  const register = await db.$count(structures, ofRegister(caller));
  return { register, placed: (await db.$count(structures, ofCompany(caller))) - register };
}
