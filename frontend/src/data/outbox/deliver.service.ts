import { carriedEdit, permitDetailsSchema, type PermitDetails } from '@otn/domain';
import { assertTaken, bodyOf } from '@/api/answers';
import { api, failureOf } from '@/api/client';
import { getDetails, permitPath } from '@/api/permits.api';
import { upload } from '@/api/transfer';
import { documentFile } from '@/data/files/paths';
import { uriOf } from '@/lib/files';
import type { OutboxItem } from '@/store/slices/outbox.slice';

/** What an item changes. Items with the same target are sent in their order. */
export function targetOf(item: OutboxItem): string {
  const permit = permitPath(item.permitId);
  switch (item.kind) {
    case 'trip':
      // The server merges a trip's records in any order.
      return item.id;
    case 'notes':
      return `${permit}/notes`;
    case 'vehicleEdit':
      return `${permit}/vehicle-edit?part=${item.partId}`;
    case 'contact':
      return `${permit}/contacts/${item.contactId}`;
    case 'addDocument':
      return `${permit}/documents/${item.document.id}`;
    case 'removeDocument':
      return `${permit}/documents/${item.documentId}`;
  }
}

const putEdit = async (url: string, value: unknown, base: unknown) =>
  bodyOf(permitDetailsSchema, await api.put(url, { value, base }));

/** Sends an item, which is safe to do twice. Gives the permit as it then stands, if it changed. */
export async function deliver(item: OutboxItem): Promise<PermitDetails | undefined> {
  const url = targetOf(item);
  switch (item.kind) {
    case 'trip':
      assertTaken(await api.post('/trips', item.record));
      return undefined;
    case 'addDocument': {
      const { kind, fileName, mimeType } = item.document;
      const uri = await uriOf(documentFile(item.document).path, mimeType);
      await upload({ method: 'put', url, params: { kind, fileName }, uri, mimeType });
      return getDetails(item.permitId);
    }
    case 'removeDocument':
      await api.delete(url, { params: { confirmName: item.confirmName } }).catch((error) => {
        if (failureOf(error).status !== 404) throw error;
      });
      return getDetails(item.permitId);
    case 'vehicleEdit': {
      // A revision may have come while the edit was waiting.
      const { parts } = await getDetails(item.permitId);
      const approved = parts.find(({ id }) => id === item.partId)?.vehicleProfile;
      return putEdit(url, carriedEdit(item.value, item.approved, approved), item.base);
    }
    default:
      return putEdit(url, item.value, item.base);
  }
}
