import type { PermitDocument } from '@otn/domain';
import { store } from '@/store';
import { documentKept } from '@/store/slices/offline.slice';
import { documentFile } from './paths';

/** Makes a document whose file is on the device part of its permit's offline copy. */
export function keepDocument(document: PermitDocument) {
  const { path, sizeBytes } = documentFile(document);
  store.dispatch(documentKept({ permitId: document.permitId, id: document.id, path, sizeBytes }));
}
