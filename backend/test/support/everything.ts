import { createHash } from 'node:crypto';
import type { httpClient } from './process';
import { ok } from './samples';

/** All that a dispatcher can read and that does not depend on the time, to compare servers by. */
export async function everythingSeenBy(office: ReturnType<typeof httpClient>) {
  const seen: Record<string, unknown> = {
    users: ok(await office.get('/company/users')),
    vehicles: ok(await office.get('/vehicles')),
  };
  const hashOf = async (path: string) =>
    createHash('md5')
      .update((await office.get(path)).rawPayload)
      .digest('hex');
  for (const { id } of ok(await office.get('/permits'))) {
    const { permit, documents, ...bundle } = ok(await office.get(`/permits/${id}/bundle`));
    seen[id] = {
      ...bundle,
      permit: { ...permit, status: undefined },
      draft: ok(await office.get(`/permits/${id}/draft`)),
      revisions: ok(await office.get(`/permits/${id}/revisions`)),
      holders: ok(await office.get(`/permits/${id}/sharing`)).holders,
      files: await Promise.all(
        documents.map((file) => hashOf(`/permits/${id}/documents/${file.id}`)),
      ),
    };
  }
  for (const { id } of ok(await office.get('/trips')))
    seen[id] = ok(await office.get(`/trips/${id}`));
  return seen;
}
