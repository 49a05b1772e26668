import { randomUUID } from 'node:crypto';
import type { NewSavedVehicle, SavedVehicle } from '@otn/domain';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { savedVehicles } from '../db/schema/vehicles';
import { ApiError, notFound } from '../errors';
import type { Caller } from './session.service';

const MOST_VEHICLES = 500;

const columns = { id: savedVehicles.id, name: savedVehicles.name, vehicle: savedVehicles.vehicle };

const ownedBy = (caller: Caller) => eq(savedVehicles.companyId, caller.companyId!);

export const listVehicles = ({ db }: Context, caller: Caller): Promise<SavedVehicle[]> =>
  db
    .select(columns)
    .from(savedVehicles)
    .where(ownedBy(caller))
    .orderBy(sql`lower(${savedVehicles.name})`);

export async function saveVehicle({ db }: Context, caller: Caller, fields: NewSavedVehicle) {
  if ((await db.$count(savedVehicles, ownedBy(caller))) >= MOST_VEHICLES) {
    const message = `A company keeps at most ${MOST_VEHICLES} vehicles.`;
    throw new ApiError(422, 'tooManyVehicles', message, { limit: MOST_VEHICLES });
  }
  const [saved] = await db
    .insert(savedVehicles)
    .values({ ...fields, id: randomUUID(), companyId: caller.companyId! })
    .onConflictDoNothing()
    .returning(columns);
  if (!saved) throw new ApiError(409, 'nameTaken', 'Another vehicle has this name.');
  return saved;
}

export async function deleteVehicle({ db }: Context, caller: Caller, id: string) {
  const [deleted] = await db
    .delete(savedVehicles)
    .where(and(ownedBy(caller), eq(savedVehicles.id, id)))
    .returning({ id: savedVehicles.id });
  if (!deleted) throw notFound('vehicle');
}
