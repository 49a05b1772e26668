import { createHash, randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';
import type { Draft } from '@otn/domain';
import manifest from '../../../package.json' with { type: 'json' };
import type { Context } from '../context';
import type { documents } from '../db/schema/permits';
import { transferRecordPdf, type TransferRecord } from '../papers/transfer-record';
import type writeInThread from '../papers/transfer-record.task';
import { runTask } from '../workers/pool';
import type { ApprovedPart } from './revision.service';
import type { Caller } from './session.service';
import { storeUpload } from './upload';

/** A record of two or three pages is written sooner than a thread has started. */
const SHORT_RECORD = { conditions: 15, chars: 3000 };

interface Release {
  revision: number;
  draft: Draft;
  parts: ApprovedPart[];
  pdf: typeof documents.$inferSelect;
  releasedAt: Date;
}

async function sha256Of({ files }: Context, fileKey: string) {
  const hash = createHash('sha256');
  for await (const chunk of await files.read(fileKey)) hash.update(chunk);
  return hash.digest('hex');
}

function write(record: TransferRecord) {
  const conditions = record.parts.flatMap((part) => part.conditions);
  const chars = conditions.reduce((sum, { text }) => sum + text.length, 0);
  return conditions.length <= SHORT_RECORD.conditions && chars <= SHORT_RECORD.chars
    ? transferRecordPdf(record)
    : runTask<typeof writeInThread>('papers/transfer-record.task', record);
}

/** Writes and stores the record of a release, and gives the document's row to insert with it. */
export async function storeTransferRecord(
  context: Context,
  caller: Caller,
  { revision, draft, parts, pdf, releasedAt }: Release,
): Promise<typeof documents.$inferInsert> {
  const { permitId } = pdf;
  const { name, id, roadsFile } = context.region;
  const { fileName, bytes } = await write({
    permitId,
    revision,
    cover: draft.cover,
    pdf: { fileName: pdf.fileName, sha256: await sha256Of(context, pdf.fileKey) },
    released: { name: caller.name || caller.email, at: releasedAt.toISOString() },
    software: `Oversize Transport Navigation ${manifest.version}`,
    map: { name, id, builtAt: (await stat(roadsFile)).mtime.toISOString() },
    parts: parts.map(({ route, ...summary }) => ({ ...summary, conditions: route.conditions })),
    confirmations: draft.confirmations,
    // It is read at a check, where the permit's language is spoken.
    language: draft.conditions[0]?.language ?? caller.language,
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
