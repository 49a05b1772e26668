import { randomUUID } from 'node:crypto';
import { validityAt, type Draft, type ReadingDoubt, type ReadingProgress } from '@otn/domain';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { documents, drafts, permits } from '../db/schema/permits';
import { notFound } from '../errors';
import { importPermitPdf } from '../importers';
import { readWhole } from '../storage/read-whole';
import { findDocument } from './document.service';
import { createDraft } from './draft.service';
import { toPermit } from './permit-mapper';
import { readOrDiscard } from './permit-pdf';
import { findOwnPermit } from './permit.service';
import { requireStorage } from './quota.service';
import type { Caller } from './session.service';
import { structureLookup } from './structure.service';
import { storeUpload, type Content } from './upload';

type Report = (progress: ReadingProgress) => void;

/** Another version of a permit differs only in what follows the first underscore. */
async function isNumberTaken({ db }: Context, caller: Caller, number: string, exceptId: string) {
  const isSame = sql`split_part(${permits.cover}->>'number', '_', 1) = ${number.split('_')[0]}`;
  const others = and(eq(permits.companyId, caller.companyId!), ne(permits.id, exceptId), isSame);
  return number !== '' && (await db.$count(permits, others)) > 0;
}

/**
 * All that a permit's PDF states, as a draft in which nothing is confirmed. It stores nothing.
 * @param permitId the permit that this is a new version of
 */
export async function readPermit(
  context: Context,
  caller: Caller,
  bytes: Uint8Array,
  report: Report = () => undefined,
  permitId = '',
) {
  const { roadsFile, placesFile } = context.region;
  const helpers = { ...structureLookup(context, caller), onProgress: report };
  const draft = await importPermitPdf({ bytes, roadsFile, placesFile }, helpers);
  const { cover, checks } = draft;
  const doubts: ReadingDoubt[] = checks.find(({ kind }) => kind === 'cover')!.doubts;
  if (validityAt(cover, context.clock.now().getTime()) === 'expired') doubts.push('expired');
  if (await isNumberTaken(context, caller, cover.number, permitId)) doubts.push('numberExists');
  return draft;
}

const withPdf = (draft: Draft, permitDocumentId: string, fileName: string): Draft => ({
  ...draft,
  cover: { ...draft.cover, title: draft.cover.title || fileName.replace(/\.pdf$/i, '') },
  permitDocumentId,
});

/** An upload whose answer was lost is sent again, and must not make a second draft. */
async function untouchedDraftOf(
  { db, clock }: Context,
  caller: Caller,
  file: { md5: string; fileName: string },
) {
  const [row] = await db
    .select({ permit: permits })
    .from(permits)
    .innerJoin(drafts, and(eq(drafts.permitId, permits.id), eq(drafts.version, 1)))
    .innerJoin(
      documents,
      and(eq(documents.permitId, permits.id), eq(documents.id, permits.permitDocumentId)),
    )
    .where(
      and(
        eq(permits.companyId, caller.companyId!),
        eq(permits.status, 'draft'),
        eq(documents.md5, file.md5),
        eq(documents.fileName, file.fileName),
      ),
    )
    .limit(1);
  return row && toPermit({ ...row.permit, shared: false }, clock.now());
}

export async function createDraftFromPdf(
  context: Context,
  caller: Caller,
  fileName: string,
  content: Content,
  report: Report,
) {
  const { files, clock } = context;
  const upload = await storeUpload(files, content, { pdfOnly: true });
  async function takeEarlier() {
    const earlier = await untouchedDraftOf(context, caller, { md5: upload.md5, fileName });
    if (earlier) await files.remove(upload.fileKey);
    return earlier;
  }

  const earlier = await takeEarlier();
  if (earlier) return earlier;
  const read = await readOrDiscard(files, upload, async (bytes) => {
    await requireStorage(context, caller.companyId!, bytes.length);
    return readPermit(context, caller, bytes, report);
  });
  const id = randomUUID();
  const pdf = { ...upload, id, kind: 'permit', fileName, addedAt: clock.now() } as const;
  // The first upload may have been under way until now.
  return (
    (await takeEarlier()) ??
    createDraft(context, caller, withPdf(read, id, fileName), { files: [pdf] })
  );
}

/** Reads a PDF that was added to a permit, for the editor to compare with its draft. */
export async function readStoredPermit(
  context: Context,
  caller: Caller,
  address: { id: string; documentId: string },
  report: Report,
) {
  const permit = await findOwnPermit(context, caller, address.id);
  const { id, kind, fileKey, fileName } = await findDocument(context, caller, address);
  if (kind !== 'permit') throw notFound('permit PDF');
  const bytes = await readWhole(context.files, fileKey);
  return withPdf(await readPermit(context, caller, bytes, report, permit.id), id, fileName);
}
