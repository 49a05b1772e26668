import { promisify } from 'node:util';
import { constants, crc32, deflateRaw, deflateRawSync } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context';
import type { HeldPermit } from './permit-mapper';
import { detailsOf, findPermit } from './permit.service';
import { revisionFile } from './revision.service';
import type { Caller } from './session.service';

/** A revision's JSON without its closing brace, as it is and as an unfinished deflate stream. */
interface Opening {
  plain: Buffer;
  deflated: Buffer;
  crc: number;
}

/** RFC 1952: magic number, deflate, no flags, no time, unknown system. */
const GZIP_HEADER = Buffer.from([0x1f, 0x8b, 8, 0, 0, 0, 0, 0, 0, 0xff]);

const openings = new LRUCache<string, Opening, { context: Context; permit: HeldPermit }>({
  maxSize: 96 * 2 ** 20,
  sizeCalculation: ({ plain, deflated }) => plain.length + deflated.length,
  ignoreFetchAbort: true,
  async fetchMethod(_key, _stale, { context: { context, permit } }) {
    const plain = (await revisionFile(context, permit)).subarray(0, -1);
    const deflated = await promisify(deflateRaw)(plain, { finishFlush: constants.Z_SYNC_FLUSH });
    return { plain, deflated, crc: crc32(plain) };
  },
});

/**
 * A `Bundle` as JSON, in pieces. The route is large and immutable, so it is read and compressed
 * once. Each request adds only the small part that changes and that depends on the caller.
 */
export async function bundlePieces(context: Context, caller: Caller, id: string, gzip: boolean) {
  const permit = await findPermit(context, caller, id);
  const details = await detailsOf(context, caller, permit);
  const { plain, deflated, crc } = await openings.forceFetch(`${permit.id} ${permit.revision}`, {
    context: { context, permit },
  });
  const rest = Buffer.from(`,${JSON.stringify(details).slice(1)}`);
  if (!gzip) return [plain, rest];

  const trailer = Buffer.alloc(8);
  trailer.writeUInt32LE(crc32(rest, crc), 0);
  trailer.writeUInt32LE(plain.length + rest.length, 4);
  return [GZIP_HEADER, deflated, deflateRawSync(rest), trailer];
}
