import { createHash, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { LIMITS } from '@otn/domain';
import { fileTypeFromBuffer } from 'file-type';
import { ApiError, tooLarge } from '../errors';
import type { FileStore } from '../storage/file-store';

const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/heic', 'image/heif'];
export const PDF_TYPE = 'application/pdf';
/** Readers accept a PDF whose header is anywhere in its first kilobyte. */
const HEAD_BYTES = 1024;

export type Content = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

export interface StoredUpload {
  fileKey: string;
  mimeType: string;
  sizeBytes: number;
  md5: string;
}

async function typeOf(head: Buffer, pdfOnly: boolean) {
  const { mime = '' } = (await fileTypeFromBuffer(head).catch(() => undefined)) ?? {};
  if (!pdfOnly && IMAGE_TYPES.includes(mime)) return mime;
  if (mime === PDF_TYPE || (!mime && head.includes('%PDF-'))) return PDF_TYPE;
  throw pdfOnly
    ? new ApiError(422, 'notPdf', 'This file is not a PDF.')
    : new ApiError(422, 'fileType', 'A document is a PDF, JPEG, PNG, WebP or HEIC file.');
}

/** Streams a document into the store. Its type is told by its content, never by its name. */
export async function storeUpload(
  files: FileStore,
  content: Content,
  { pdfOnly }: { pdfOnly: boolean },
): Promise<StoredUpload> {
  const fileKey = `documents/${randomUUID()}`;
  const md5 = createHash('md5');
  let head = Buffer.alloc(0);
  let mimeType = '';
  let sizeBytes = 0;

  async function* checked() {
    for await (const chunk of content) {
      sizeBytes += chunk.length;
      if (sizeBytes > LIMITS.documentBytes) throw tooLarge(LIMITS.documentBytes);
      if (!mimeType) {
        head = Buffer.concat([head, chunk], Math.min(sizeBytes, HEAD_BYTES));
        if (head.length === HEAD_BYTES) mimeType = await typeOf(head, pdfOnly);
      }
      md5.update(chunk);
      yield chunk;
    }
    mimeType ||= await typeOf(head, pdfOnly);
  }

  await files.put(fileKey, Readable.from(checked(), { objectMode: false }));
  return { fileKey, mimeType, sizeBytes, md5: md5.digest('hex') };
}
