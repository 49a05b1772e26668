import { createHash, randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';
import type { CoverSheet } from '@otn/domain';
import type { Context } from '../context';
import type { documents } from '../db/schema/permits';
import { SOFTWARE } from '../software';
import { writePaper } from './papers.service';
import type { Caller } from './session.service';
import { storeUpload } from './upload';

interface Release {
  revision: number;
  cover: CoverSheet;
  /** That of the permit's conditions, if it has any. */
  language?: string;
  /** `Transferred` as JSON. */
  transferred: Uint8Array;
  pdf: typeof documents.$inferSelect;
  releasedAt: Date;
}

async function sha256Of({ files }: Context, fileKey: string) {
  const hash = createHash('sha256');
  for await (const chunk of await files.read(fileKey)) hash.update(chunk);
  return hash.digest('hex');
}

/** Writes and stores the record of a release, and gives the document's row to insert with it. */
export async function storeTransferRecord(
  context: Context,
  caller: Caller,
  { revision, cover, language, transferred, pdf, releasedAt }: Release,
): Promise<typeof documents.$inferInsert> {
  const { permitId } = pdf;
  const { name, id, dataAt, roadsFile } = context.region;
  const { fileName, bytes } = await writePaper('transferRecord', {
    permitId,
    revision,
    cover,
    pdf: { fileName: pdf.fileName, sha256: await sha256Of(context, pdf.fileKey) },
    released: { name: caller.name || caller.email, at: releasedAt.toISOString() },
    software: SOFTWARE,
    map: { name, id, dataAt, builtAt: (await stat(roadsFile)).mtime.toISOString() },
    transferred,
    // It is read at a check, where the permit's language is spoken.
    language: language ?? caller.language,
  });
  return {
    ...(await storeUpload(context.files, [bytes], { pdfOnly: true })),
    id: randomUUID(),
    permitId,
    kind: 'transferRecord',
    fileName,
    revision,
    addedAt: releasedAt,
  };
}
