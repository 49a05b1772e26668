import { LIMITS, type Contact, type PermitDetails, type VehicleProfile } from '@otn/domain';
import { queueEdit } from '@/data/outbox/queue.service';
import { AppError } from '@/lib/failure';
import { store } from '@/store';
import { selectPermitDetails } from './selectors';

export function requireDetails(permitId: string): PermitDetails {
  const details = selectPermitDetails(store.getState(), permitId);
  if (!details) throw new AppError('notFound');
  return details;
}

// Each edit resolves once it is stored on the device. `base` is the value that the form was
// opened with: pass it, so that a change which arrived while the user typed is seen as a conflict.

export const saveNotes = (
  permitId: string,
  value: string,
  base = requireDetails(permitId).permit.notes,
) => queueEdit({ kind: 'notes', permitId, value, base });

export function saveVehicleEdit(
  permitId: string,
  partId: string,
  change: Record<'value' | 'base', VehicleProfile | null>,
) {
  const approved = selectPermitDetails(store.getState(), permitId, partId)?.vehicleProfile;
  return queueEdit({ kind: 'vehicleEdit', permitId, partId, approved, ...change });
}

const storedContact = (permitId: string, contactId: string) =>
  requireDetails(permitId).contacts.find(({ id }) => id === contactId) ?? null;

export async function saveContact(
  permitId: string,
  value: Contact,
  base = storedContact(permitId, value.id),
) {
  const isFull = requireDetails(permitId).contacts.length >= LIMITS.contacts;
  if (!base && isFull) throw new AppError('tooMany');
  await queueEdit({ kind: 'contact', permitId, contactId: value.id, value, base });
}

export const removeContact = (permitId: string, contactId: string) =>
  queueEdit({
    kind: 'contact',
    permitId,
    contactId,
    value: null,
    base: storedContact(permitId, contactId),
  });
