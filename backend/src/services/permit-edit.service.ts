import { isDeepStrictEqual } from 'node:util';
import { LIMITS, type Contact, type VehicleProfile } from '@otn/domain';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { holders } from '../db/schema/permits';
import { ApiError, tooMany } from '../errors';
import { requirePart, type HeldPermit } from './permit-mapper';
import { permitDetails, requireOwner, updatePermit, withPermit } from './permit.service';
import type { Caller } from './session.service';

interface Field<Value> {
  /** The route part that it belongs to, if any. */
  part?: string;
  read(permit: HeldPermit): Value;
  write(tx: Context, permit: HeldPermit, value: Value): Promise<unknown>;
}

/** Sending an edit twice changes nothing, and one made on an outdated value is a conflict. */
export const applyEdit = <Value>(
  context: Context,
  caller: Caller,
  id: string,
  field: Field<Value>,
  { value, base }: { value: Value; base: Value },
) =>
  withPermit(context, caller, id, async (tx, permit) => {
    const current = field.read(permit);
    if (!isDeepStrictEqual(current, value)) {
      if (!isDeepStrictEqual(current, base)) {
        throw new ApiError(409, 'conflict', 'Somebody else changed this first.', { current });
      }
      await field.write(tx, permit, value);
    }
    return permitDetails(tx, caller, id, field.part);
  });

export const notesField = (caller: Caller): Field<string> => ({
  read: (permit) => permit.notes,
  async write(tx, { id, shared }, notes) {
    if (!shared) return updatePermit(tx, id, { notes });
    await tx.db
      .update(holders)
      .set({ notes })
      .where(and(eq(holders.permitId, id), eq(holders.userId, caller.id)));
    return updatePermit(tx, id);
  },
});

export const vehicleEditField = (part?: string): Field<VehicleProfile | null> => ({
  part,
  read: (permit) => requirePart(requireOwner(permit).parts, part).vehicleEdit,
  write(tx, { id, parts }, vehicleEdit) {
    const edited = requirePart(parts, part);
    return updatePermit(tx, id, {
      parts: parts.map((each) => (each === edited ? { ...each, vehicleEdit } : each)),
    });
  },
});

export const contactField = (contactId: string): Field<Contact | null> => ({
  read: (permit) => requireOwner(permit).contacts.find(({ id }) => id === contactId) ?? null,
  write(tx, permit, contact) {
    if (contact && contact.id !== contactId) {
      throw new ApiError(400, 'invalid', "The contact's ID differs from the one in the address.");
    }
    const byId = new Map(permit.contacts.map((stored) => [stored.id, stored]));
    if (contact) byId.set(contactId, contact);
    else byId.delete(contactId);
    if (byId.size > LIMITS.contacts) throw tooMany(LIMITS.contacts, 'contacts');
    return updatePermit(tx, permit.id, { contacts: [...byId.values()] });
  },
});
