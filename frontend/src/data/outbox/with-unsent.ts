import { carriedEdit, type PermitDetails } from '@otn/domain';
import type { QueuedEdit } from '@/store/slices/outbox.slice';

type Editable = Pick<PermitDetails, 'permit' | 'parts' | 'contacts' | 'documents'>;

/** The list with the item of this ID replaced, added or, for null, taken out. */
function put<Item extends { id: string }>(items: Item[], id: string, value: Item | null): Item[] {
  if (!value) return items.filter((item) => item.id !== id);
  const isNew = items.every((item) => item.id !== id);
  return isNew ? [...items, value] : items.map((item) => (item.id === id ? value : item));
}

function apply(details: Editable, edit: QueuedEdit): Editable {
  switch (edit.kind) {
    case 'notes':
      return { ...details, permit: { ...details.permit, notes: edit.value } };
    case 'vehicleEdit': {
      const parts = details.parts.map((part) =>
        part.id === edit.partId
          ? { ...part, vehicleEdit: carriedEdit(edit.value, edit.approved, part.vehicleProfile) }
          : part,
      );
      return { ...details, parts };
    }
    case 'contact':
      return { ...details, contacts: put(details.contacts, edit.contactId, edit.value) };
    case 'addDocument':
      return { ...details, documents: put(details.documents, edit.document.id, edit.document) };
    case 'removeDocument':
      if (edit.refusal) return details;
      return { ...details, documents: put(details.documents, edit.documentId, null) };
  }
}

export const withUnsent = (details: Editable, edits: QueuedEdit[]): Editable =>
  edits.filter((edit) => edit.permitId === details.permit.id).reduce(apply, details);
