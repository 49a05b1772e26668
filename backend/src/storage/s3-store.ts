import type { Readable } from 'node:stream';
import {
  CreateBucketCommand,
  DeleteObjectCommand,
  GetObjectCommand,
  HeadBucketCommand,
  HeadObjectCommand,
  NotFound,
  paginateListObjectsV2,
  S3Client,
} from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import type { Config } from '../config';
import { ApiError, unavailable } from '../errors';
import type { FileStore } from './file-store';

function fail(error: unknown): never {
  throw error instanceof ApiError ? error : unavailable('file store', error);
}

const nullIfMissing = (error: unknown) => (error instanceof NotFound ? null : fail(error));

export async function openS3Store(settings: NonNullable<Config['s3']>): Promise<FileStore> {
  const { endpoint, region, bucket: Bucket, accessKeyId, secretAccessKey } = settings;
  const client = new S3Client({
    // With all of these given, the SDK has no reason to ask an instance metadata service.
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    defaultsMode: 'standard',
    forcePathStyle: true,
    // Not every S3-compatible server knows Amazon's newer checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 5_000,
      socketTimeout: 180_000,
      // A slow download to a cab holds its socket, and must not make others wait.
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });

  const hasBucket = () => client.send(new HeadBucketCommand({ Bucket })).catch(nullIfMissing);
  if (!(await hasBucket())) {
    // Another API process may create it at the same moment.
    await client
      .send(new CreateBucketCommand({ Bucket }))
      .catch(async (error: unknown) => (await hasBucket()) ?? fail(error));
  }

  return {
    async put(Key, Body) {
      await new Upload({ client, params: { Bucket, Key, Body }, queueSize: 2 }).done().catch(fail);
    },
    async read(Key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      const { Body } = await client.send(new GetObjectCommand({ Bucket, Key, Range })).catch(fail);
      return Body as Readable;
    },
    async size(Key) {
      const head = await client.send(new HeadObjectCommand({ Bucket, Key })).catch(nullIfMissing);
      return head?.ContentLength ?? null;
    },
    async remove(Key) {
      await client.send(new DeleteObjectCommand({ Bucket, Key })).catch(fail);
    },
    async *list(folder) {
      for await (const page of paginateListObjectsV2(
        { client },
        { Bucket, Prefix: `${folder}/` },
      )) {
        for (const { Key, LastModified } of page.Contents ?? []) {
          yield { key: Key!, storedAt: LastModified! };
        }
      }
    },
  };
}
