import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';
import { ApiError } from '../errors';
import type { FileStore } from '../storage/file-store';

interface StoredFile {
  fileKey: string;
  sizeBytes: number;
  mimeType: string;
  md5: string;
  /** Offered as a download under this name. */
  fileName?: string;
}

/** Streams a stored file, or the one range asked for, so that a download can pick up again. */
export async function sendStoredFile(reply: FastifyReply, files: FileStore, file: StoredFile) {
  const etag = `"${file.md5}"`;
  const { range: wanted, 'if-range': ifRange = etag } = reply.request.headers;
  const ranges = wanted && ifRange === etag ? parseRange(file.sizeBytes, wanted) : undefined;
  if (ranges === -1) {
    reply.header('content-range', `bytes */${file.sizeBytes}`);
    throw new ApiError(416, 'invalid', 'The range lies outside the file.');
  }
  const range = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
  const content = await files.read(file.fileKey, range);

  if (range) {
    reply
      .status(206)
      .header('content-range', `bytes ${range.start}-${range.end}/${file.sizeBytes}`);
  }
  if (file.fileName) reply.header('content-disposition', contentDisposition(file.fileName));
  return reply
    .type(file.mimeType)
    .header('etag', etag)
    .header('accept-ranges', 'bytes')
    .header('content-length', range ? range.end - range.start + 1 : file.sizeBytes)
    .send(content);
}
