import { deflateRawSync, inflateRawSync } from 'node:zlib';
import Database from 'better-sqlite3';

/** One kind of item that a stage of the build leaves for a later one. */
export type Topic<Item> = string & { readonly item?: Item };

export interface Chunk {
  topic: string;
  key: number;
  /** From an `Outbox`, a JSON array that is deflated unless it is short. */
  data: string | Uint8Array;
}

/** Below this, deflating costs more than it saves. */
const SHORT_CHARS = 1000;

/** A new SQLite file that is written once. If that is cut off, it is thrown away whole. */
export function createDatabase(file: string) {
  const db = new Database(file);
  db.pragma('journal_mode = memory');
  db.pragma('synchronous = off');
  return db;
}

/** Collects what one job has for the spool. */
export class Outbox {
  private readonly topics = new Map<string, Map<number, string[]>>();

  put<Item>(topic: Topic<Item>, keys: Iterable<number>, item: NoInfer<Item>) {
    const json = JSON.stringify(item);
    const byKey = this.topics.get(topic) ?? new Map<number, string[]>();
    this.topics.set(topic, byKey);
    for (const key of keys) if (!byKey.get(key)?.push(json)) byKey.set(key, [json]);
  }

  chunks(): Chunk[] {
    return [...this.topics].flatMap(([topic, byKey]) =>
      [...byKey].map(([key, items]) => {
        const json = `[${items.join()}]`;
        if (json.length < SHORT_CHARS) return { topic, key, data: json };
        // Copied, or the thread would send zlib's whole buffer along.
        return { topic, key, data: new Uint8Array(deflateRawSync(json, { level: 1 })) };
      }),
    );
  }
}

function* itemsOf<Item>(chunks: Iterable<Chunk>): Generator<Item> {
  for (const { data } of chunks) {
    yield* JSON.parse(typeof data === 'string' ? data : inflateRawSync(data).toString());
  }
}

/**
 * Sorts items by key on disk, so that no stage holds more than one key's worth. One thread
 * appends while others read.
 */
export class Spool {
  private readonly db: Database.Database;
  private readonly select: Database.Statement<[string, number, number], Chunk>;
  private readonly selectAmong: Database.Statement<[string, string], Chunk>;

  constructor(
    readonly file: string,
    { create = false } = {},
  ) {
    this.db = new Database(file, { fileMustExist: !create });
    this.db.pragma('synchronous = off');
    if (create) {
      this.db.exec(`pragma journal_mode = wal;
        create table chunks (topic text, key integer, data);
        create index by_key on chunks (topic, key)`);
    }
    this.select = this.db.prepare(
      'select * from chunks where topic = ? and key between ? and ? order by key, rowid',
    );
    this.selectAmong = this.db.prepare(
      'select data from json_each(?) wanted cross join chunks where topic = ? and chunks.key = wanted.value',
    );
  }

  append(chunks: Chunk[]) {
    const insert = this.db.prepare('insert into chunks values (:topic, :key, :data)');
    this.db.transaction(() => chunks.forEach((chunk) => insert.run(chunk)))();
  }

  keys(topic: string, fromKey = -Infinity, toKey = Infinity): number[] {
    return this.db
      .prepare<[string, number, number], number>(
        'select distinct key from chunks where topic = ? and key between ? and ? order by key',
      )
      .pluck()
      .all(topic, fromKey, toKey);
  }

  /** Those of one key or of all: in order of key, then of arrival. One reading at a time. */
  chunks(topic: string, key?: number) {
    return this.select.iterate(topic, key ?? -Infinity, key ?? Infinity);
  }

  read<Item>(topic: Topic<Item>, key?: number) {
    return itemsOf<Item>(this.chunks(topic, key));
  }

  readAmong<Item>(topic: Topic<Item>, keys: number[]) {
    return [...itemsOf<Item>(this.selectAmong.all(JSON.stringify(keys), topic))];
  }

  close() {
    this.db.close();
  }
}

export function withSpool<Result>(file: string, use: (spool: Spool) => Result): Result {
  const spool = new Spool(file);
  try {
    return use(spool);
  } finally {
    spool.close();
  }
}
