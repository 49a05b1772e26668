import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context';
import { detailsOf, findPermit } from './permit.service';
import { routeJson } from './revision.service';
import type { Caller } from './session.service';

const written = new LRUCache<string, Buffer, () => Promise<Buffer>>({
  maxSize: 96 * 2 ** 20,
  sizeCalculation: (bytes, key) => bytes.length + key.length,
  ignoreFetchAbort: true,
  fetchMethod: (_key, _stale, { context: write }) => write(),
});

/**
 * A `Bundle` as JSON. The details name the revision and the part, and so the large route too:
 * callers who see the same details get the same bytes, which are written and compressed once.
 */
export async function bundleBytes(
  context: Context,
  caller: Caller,
  id: string,
  { part, compressed }: { part?: string; compressed: boolean },
) {
  const permit = await findPermit(context, caller, id);
  const details = await detailsOf(context, caller, permit, part);
  return written.forceFetch(JSON.stringify([compressed, details]), {
    async context() {
      const plain = await routeJson(context, permit, details.partId, details);
      return compressed ? promisify(gzip)(plain) : plain;
    },
  });
}
