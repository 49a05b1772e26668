import {
  confirmsName,
  isProtected,
  LIMITS,
  type DocumentKind,
  type PermitDocument,
} from '@otn/domain';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { documents } from '../db/schema/permits';
import { ApiError, forbidden, notFound, tooMany } from '../errors';
import { openWholePdf } from '../importers';
import { audit } from './audit.service';
import { toDocument, type HeldPermit } from './permit-mapper';
import { storePermitPdf } from './permit-pdf';
import {
  documentsVisibleTo,
  findPermit,
  requireOwner,
  updatePermit,
  withPermit,
} from './permit.service';
import { requireStorage } from './quota.service';
import type { Caller } from './session.service';
import { storeUpload, type Content } from './upload';

interface DocumentAddress {
  id: string;
  documentId: string;
}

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

/** Call it after the transaction. A failure only leaves a file that nothing points to. */
export async function removeFileIfUnused({ db, files }: Context, fileKey: string) {
  await db
    .$count(documents, eq(documents.fileKey, fileKey))
    .then((uses) => (uses === 0 ? files.remove(fileKey) : undefined))
    .catch(() => {});
}

/** The same upload again is answered like the first. Nothing ever replaces a stored document. */
export async function addDocument(
  context: Context,
  caller: Caller,
  { id, documentId }: DocumentAddress,
  { kind, fileName }: { kind: DocumentKind; fileName: string },
  content: Content,
): Promise<PermitDocument> {
  const { shared } = await findPermit(context, caller, id);
  const isPermitPdf = kind === 'permit';
  if (isPermitPdf && (shared || caller.role !== 'dispatcher')) {
    throw forbidden("Only the owner's dispatcher may add a permit PDF.");
  }
  const upload = isPermitPdf
    ? (await storePermitPdf(context.files, content, openWholePdf)).upload
    : await storeUpload(context.files, content, { pdfOnly: false });

  return withPermit(context, caller, id, async (tx, permit) => {
    const earlier = await visibleDocument(tx, caller, permit, documentId);
    if (earlier?.md5 === upload.md5) return toDocument(earlier, permit, tx.clock.now());
    if ((await tx.db.$count(documents, documentsVisibleTo(caller, permit))) >= LIMITS.documents) {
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
        personalTo: shared ? caller.id : null,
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
      const message = 'Permit and exemption documents stay until the permit has expired.';
      throw new ApiError(409, 'protected', message);
    }
    if (!confirmsName(confirmName, row.fileName)) {
      throw new ApiError(422, 'confirmName', "Confirm with the document's name.");
    }
    await tx.db
      .delete(documents)
      .where(and(eq(documents.permitId, permit.id), eq(documents.id, documentId)));
    await audit(tx, caller, 'documentDeleted', { permitId: permit.id, fileName: row.fileName });
    await updatePermit(tx, permit.id);
    return row.fileKey;
  });
  await removeFileIfUnused(context, fileKey);
}
