import type { Contact } from '@otn/domain';
import { useMutation } from '@tanstack/react-query';
import { removeContact, saveContact } from '@/data/permits';

/** Saves a contact in the place of `before`, or removes that one when given null. */
export const useChangeContact = (
  permitId: string,
  before: Contact | null,
  listeners: { onSuccess(): void; onError(): void },
) =>
  useMutation({
    mutationFn: (contact: Contact | null) =>
      contact ? saveContact(permitId, contact, before) : removeContact(permitId, before!.id),
    ...listeners,
  });
