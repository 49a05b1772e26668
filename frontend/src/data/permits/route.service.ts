import { approvedRouteSchema, type ApprovedRoute, type Bundle } from '@otn/domain';
import { getBundle } from '@/api/permits.api';
import { routePath } from '@/data/files/paths';
import { AppError } from '@/lib/failure';
import { readText, sizeOf } from '@/lib/files';
import { store } from '@/store';
import { copyDropped } from '@/store/slices/offline.slice';
import { detailsReceived } from '@/store/slices/permits.slice';

export const routeOf = (bundle: Bundle): ApprovedRoute => approvedRouteSchema.parse(bundle);

async function readStoredRoute(permitId: string, revision: number) {
  const path = routePath(permitId, revision);
  const json = (await sizeOf(path)) ? await readText(path) : '';
  try {
    return JSON.parse(json) as ApprovedRoute;
  } catch {
    // Without its tick the copy is downloaded again.
    store.dispatch(copyDropped({ permitId, revision }));
    return undefined;
  }
}

/** A revision's route: from the device if it is whole there, or else from the server. */
export async function loadApprovedRoute(id: string, revision: number): Promise<ApprovedRoute> {
  const stored = await readStoredRoute(id, revision);
  if (stored) return stored;
  const bundle = await getBundle(id);
  store.dispatch(detailsReceived(bundle));
  if (bundle.permit.revision !== revision) throw new AppError('revisionReplaced');
  return routeOf(bundle);
}
