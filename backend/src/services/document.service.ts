import {
  confirmsName,
  DOCUMENT_MARKS,
  isProtected,
  LIMITS,
  type DocumentKind,
  type DocumentMark,
  type PermitDocument,
} from '@otn/domain';
import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../context';
import { documents } from '../db/schema/permits';
import { ApiError, forbidden, notFound, tooMany } from '../errors';
import { openWholePdf } from '../importers';
import { audit } from './audit.service';
import { toDocument, type HeldPermit } from './permit-mapper';
import { readOrDiscard } from './permit-pdf';
import {
  documentsVisibleTo,
  findPermit,
  isOwnersDispatcher,
  requireOwner,
  updatePermit,
  withPermit,
} from './permit.service';
import { requireStorage } from './quota.service';
import { findRevision } from './revision.service';
import type { Caller } from './session.service';
import { storeUpload, type Content } from './upload';

interface DocumentAddress {
  id: string;
  documentId: string;
}

interface NewDocument {
  kind: Exclude<DocumentKind, 'transferRecord'>;
  fileName: string;
  /** Of a certificate. */
  revision?: number;
}

const isDocument = (permitId: string, id: string) =>
  and(eq(documents.permitId, permitId), eq(documents.id, id));

async function visibleDocument({ db }: Context, caller: Caller, permit: HeldPermit, id: string) {
  const [row] = await db
    .select()
    .from(documents)
    .where(and(documentsVisibleTo(caller, permit), eq(documents.id, id)));
  return row;
}

export async function findDocument(context: Context, caller: Caller, address: DocumentAddress) {
  const permit = await findPermit(context, caller, address.id);
  const row = await visibleDocument(context, caller, permit, address.documentId);
  if (!row) throw notFound('document');
  return row;
}

/** Call it after the transaction. A file that a failure leaves behind is swept later. */
export async function removeFileIfUnused({ db, files }: Context, fileKey: string) {
  await db
    .$count(documents, eq(documents.fileKey, fileKey))
    .then((uses) => (uses === 0 ? files.remove(fileKey) : undefined))
    .catch((error: unknown) => console.warn(`Could not remove ${fileKey}:`, error));
}

/** The same upload again is answered like the first. Nothing ever replaces a stored document. */
export async function addDocument(
  context: Context,
  caller: Caller,
  { id, documentId }: DocumentAddress,
  { kind, fileName, revision }: NewDocument,
  content: Content,
): Promise<PermitDocument> {
  const held = await findPermit(context, caller, id);
  const isPermitPdf = kind === 'permit';
  if ((isPermitPdf || kind === 'certificate') && !isOwnersDispatcher(caller, held)) {
    throw forbidden("Only the owner's dispatcher may add a permit PDF or a certificate.");
  }
  if (revision !== undefined) await findRevision(context, held, revision);
  const upload = await storeUpload(context.files, content, { pdfOnly: isPermitPdf });
  if (isPermitPdf) await readOrDiscard(context.files, upload, openWholePdf);

  return withPermit(context, caller, id, async (tx, permit) => {
    const earlier = await visibleDocument(tx, caller, permit, documentId);
    if (earlier?.md5 === upload.md5) return toDocument(earlier, permit, tx.clock.now());
    const isUpload = and(documentsVisibleTo(caller, permit), ne(documents.kind, 'transferRecord'));
    if ((await tx.db.$count(documents, isUpload)) >= LIMITS.documents) {
      throw tooMany(LIMITS.documents, 'documents');
    }
    await requireStorage(tx, caller.companyId!, upload.sizeBytes);
    const [row] = await tx.db
      .insert(documents)
      .values({
        ...upload,
        id: documentId,
        permitId: permit.id,
        kind,
        fileName,
        revision,
        personalTo: permit.shared ? caller.id : null,
        pending: isPermitPdf,
        addedAt: tx.clock.now(),
      })
      .onConflictDoNothing()
      .returning();
    if (!row) throw new ApiError(409, 'idTaken', 'Another document has this ID.');
    await updatePermit(tx, permit.id);
    return toDocument(row, permit, tx.clock.now());
  }).then(
    async (document) => (await removeFileIfUnused(context, upload.fileKey), document),
    async (error) => {
      // After any other error the commit may still go through, and would need its file.
      if (error instanceof ApiError) await removeFileIfUnused(context, upload.fileKey);
      throw error;
    },
  );
}

/** Shares an own file with other companies, or sets aside a protected paper. Both can be undone. */
export const markDocument = (
  context: Context,
  caller: Caller,
  { id, documentId }: DocumentAddress,
  mark: DocumentMark,
) =>
  withPermit(context, caller, id, async (tx, permit) => {
    const row = await visibleDocument(tx, caller, permit, documentId);
    if (!row) throw notFound('document');
    if (row.personalTo === null) {
      requireOwner(permit);
      if ('superseded' in mark && caller.role !== 'dispatcher') {
        throw forbidden('Only a dispatcher may mark a document as superseded.');
      }
    }
    const allowed = DOCUMENT_MARKS[row.kind];
    if (!allowed || !(allowed in mark)) {
      throw new ApiError(400, 'invalid', 'This kind of document does not take this mark.');
    }
    await tx.db.update(documents).set(mark).where(isDocument(permit.id, documentId));
    await audit(tx, caller, 'documentMarked', { permitId: permit.id, documentId, ...mark });
    await updatePermit(tx, permit.id);
    return toDocument({ ...row, ...mark }, permit, tx.clock.now());
  });

export async function deleteDocument(
  context: Context,
  caller: Caller,
  { id, documentId }: DocumentAddress,
  confirmName: string,
) {
  const fileKey = await withPermit(context, caller, id, async (tx, permit) => {
    const row = await visibleDocument(tx, caller, permit, documentId);
    if (!row) throw notFound('document');
    if (row.personalTo === null) requireOwner(permit);
    if (isProtected(row, permit.cover, tx.clock.now().getTime())) {
      const message = 'Only own files can be deleted before the permit has expired.';
      throw new ApiError(409, 'protected', message);
    }
    if (!confirmsName(confirmName, row.fileName)) {
      throw new ApiError(422, 'confirmName', "Confirm with the document's name.");
    }
    await tx.db.delete(documents).where(isDocument(permit.id, documentId));
    await audit(tx, caller, 'documentDeleted', { permitId: permit.id, fileName: row.fileName });
    await updatePermit(tx, permit.id);
    return row.fileKey;
  });
  await removeFileIfUnused(context, fileKey);
}
