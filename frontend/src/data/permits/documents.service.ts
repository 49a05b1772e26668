import {
  isProtected,
  LIMITS,
  type DocumentKind,
  type DocumentMark,
  type PermitDocument,
} from '@otn/domain';
import { randomUUID } from 'expo-crypto';
import { api } from '@/api/client';
import { permitPath } from '@/api/permits.api';
import { fetchFile } from '@/data/files/fetch-file.service';
import { documentFile } from '@/data/files/paths';
import { discardEdit, queueEdit } from '@/data/outbox/queue.service';
import { AppError } from '@/lib/failure';
import { importFile, md5Of, removeFile, sizeOf, uriOf } from '@/lib/files';
import { store } from '@/store';
import { selectUpload } from '@/store/slices/outbox.slice';
import { requireDetails } from './edits.service';
import { refreshPermit } from './refresh.service';

export interface PickedFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

/** Keeps a copy on the device at once, and sends it when it can. */
export async function addDocument(permitId: string, kind: DocumentKind, picked: PickedFile) {
  const { permit, documents } = requireDetails(permitId);
  const uploads = documents.filter((each) => each.kind !== 'transferRecord');
  if (uploads.length >= LIMITS.documents) throw new AppError('tooMany');
  const id = randomUUID();
  const document: PermitDocument = {
    id,
    permitId,
    kind,
    fileName: picked.fileName,
    mimeType: picked.mimeType,
    remoteRef: '',
    sizeBytes: 0,
    md5: '',
    protected: isProtected({ kind }, permit, Date.now()),
    superseded: false,
    personal: permit.shared,
    addedAt: new Date().toISOString(),
  };
  const { path } = documentFile(document);
  await importFile(picked.uri, path);
  const sizeBytes = (await sizeOf(path)) ?? 0;
  if (sizeBytes === 0 || sizeBytes > LIMITS.documentBytes) {
    await removeFile(path);
    throw new AppError(sizeBytes === 0 ? 'emptyFile' : 'tooLarge');
  }
  const md5 = await md5Of(path);
  await queueEdit({ kind: 'addDocument', permitId, document: { ...document, sizeBytes, md5 } });
}

/** @param confirmName what the user typed, which the server checks too */
export async function removeDocument(document: PermitDocument, confirmName: string) {
  const { permitId, id: documentId, fileName } = document;
  const upload = selectUpload(store.getState(), documentId);
  const isLocked = isProtected(document, requireDetails(permitId).permit, Date.now());
  if (!upload && isLocked) throw new AppError('protected');
  if (upload) discardEdit(upload.id);
  // An upload without an answer may have arrived all the same, so what can be deleted still is.
  if (isLocked || upload?.refusal) return;
  await queueEdit({ kind: 'removeDocument', permitId, documentId, fileName, confirmName });
}

/** It needs a connection: who sees a paper must not wait in an outbox. */
export async function markDocument({ permitId, id }: PermitDocument, mark: DocumentMark) {
  await api.patch(`${permitPath(permitId)}/documents/${id}`, mark);
  await refreshPermit(permitId);
}

/** A URI on the device, after fetching the file if it is not there yet. */
export async function openDocument(document: PermitDocument): Promise<string> {
  const file = documentFile(document);
  if ((await sizeOf(file.path)) !== file.sizeBytes) await fetchFile(file);
  return uriOf(file.path, document.mimeType);
}
