import type { StructureCount } from '@otn/domain';
import { and, asc, eq, gt, inArray, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { structures } from '../db/schema/structures';
import type { KnownStructure } from '../geo/roads';
import type { Caller } from './session.service';
import type { StructureLookup } from './structure-lookup';

type Source = (typeof structures.$inferSelect)['source'];

/** Other requests get the database between two statements. */
const ROWS_AT_ONCE = 250;

const ofCompany = ({ companyId }: Caller) => eq(structures.companyId, companyId!);
const ofRegister = (caller: Caller) => and(ofCompany(caller), eq(structures.source, 'register'));

/** A company's structures. Of two with one number, the one that a person placed comes first. */
export const structureLookup = ({ db }: Context, caller: Caller): StructureLookup => ({
  async structuresNumbered(numbers) {
    const rows = await db
      .select({ number: structures.number, place: structures.place })
      .from(structures)
      .where(and(ofCompany(caller), inArray(structures.number, numbers)))
      .orderBy(asc(structures.source));
    return rows.map(({ number, place }) => ({ number, ...place }));
  },
});

async function store({ db }: Context, caller: Caller, source: Source, all: KnownStructure[]) {
  const rows = [...new Map(all.map((each) => [each.number, each])).values()].map(
    ({ number, ...place }) => ({ companyId: caller.companyId!, number, source, place }),
  );
  for (let first = 0; first < rows.length; first += ROWS_AT_ONCE) {
    await db
      .insert(structures)
      .values(rows.slice(first, first + ROWS_AT_ONCE))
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

/**
 * Puts a register in place of the company's last one. One transaction would hold the embedded
 * database for seconds, so the old one goes last: a failure leaves some of it, and loses nothing.
 */
export async function replaceRegister(
  context: Context,
  caller: Caller,
  register: KnownStructure[],
) {
  const { db } = context;
  const imported = await store(context, caller, 'register', register);
  const kept = new Set(register.map(({ number }) => number));
  for (let after: string | undefined = ''; after !== undefined;) {
    const rows: { number: string }[] = await db
      .select({ number: structures.number })
      .from(structures)
      .where(and(ofRegister(caller), gt(structures.number, after)))
      .orderBy(structures.number)
      .limit(ROWS_AT_ONCE);
    const gone = rows.map(({ number }) => number).filter((number) => !kept.has(number));
    await db.delete(structures).where(and(ofRegister(caller), inArray(structures.number, gone)));
    after = rows.at(-1)?.number;
  }
  return imported;
}

export async function countStructures({ db }: Context, caller: Caller): Promise<StructureCount> {
  const register = await db.$count(structures, ofRegister(caller));
  return { register, placed: (await db.$count(structures, ofCompany(caller))) - register };
}
