import {
  isNewerFormat,
  numberedRouteSchema,
  REVISION_FORMAT,
  type ApprovedRoute,
} from '@otn/domain';
import { getBundle } from '@/api/permits.api';
import { routePath } from '@/data/files/paths';
import { AppError } from '@/lib/failure';
import { readText, sizeOf } from '@/lib/files';
import { store } from '@/store';
import { copyDropped } from '@/store/slices/offline.slice';
import { detailsReceived } from '@/store/slices/permits.slice';

function parseStored(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

async function readStoredRoute(permitId: string, revision: number, partId: string) {
  const path = routePath(permitId, revision, partId);
  const stored = (await sizeOf(path)) ? parseStored(await readText(path)) : undefined;
  if (isNewerFormat(stored, REVISION_FORMAT)) throw new AppError('newerFormat');
  const { data } = numberedRouteSchema.safeParse(stored);
  const copy = store
    .getState()
    .offline.copies[permitId]?.find((each) => each.revision === revision);
  // Without its tick the copy is downloaded again.
  if (!data && copy && path in copy.files) store.dispatch(copyDropped({ permitId, revision }));
  return data;
}

/** A part's route in a revision: from the device if it is whole there, or else from the server. */
export async function loadApprovedRoute(
  id: string,
  revision: number,
  partId: string,
): Promise<ApprovedRoute> {
  const stored = await readStoredRoute(id, revision, partId);
  if (stored) return stored;
  const bundle = await getBundle(id, partId);
  store.dispatch(detailsReceived(bundle));
  if (bundle.permit.revision !== revision) throw new AppError('revisionReplaced');
  return numberedRouteSchema.parse(bundle);
}
