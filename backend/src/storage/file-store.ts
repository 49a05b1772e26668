import type { Readable } from 'node:stream';

/** Both ends included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Files under keys that the server chooses, such as `documents/<uuid>`. */
export interface FileStore {
  /** Stores the whole file durably, or nothing. */
  put(key: string, content: Readable | Uint8Array): Promise<void>;
  read(key: string, range?: ByteRange): Promise<Readable>;
  /** Null if there is no such file. */
  size(key: string): Promise<number | null>;
  remove(key: string): Promise<void>;
  list(folder: string): AsyncIterable<{ key: string; storedAt: Date }>;
}
