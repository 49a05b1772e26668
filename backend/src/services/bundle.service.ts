import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { REVISION_FORMAT, type Bundle } from '@otn/domain';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context';
import { detailsOf, findPermit } from './permit.service';
import { approvedRoute } from './revision.service';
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
      const route = await approvedRoute(context, permit, details.partId);
      const bundle: Bundle = { format: REVISION_FORMAT, ...details, ...route };
      const plain = Buffer.from(JSON.stringify(bundle));
      return compressed ? promisify(gzip)(plain) : plain;
    },
  });
}
