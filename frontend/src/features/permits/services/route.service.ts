import type { ApprovedRoute, Bundle } from '@otn/domain';
import { AppError } from '@/api/failure';
import { routePath } from '@/features/offline/paths';
import { readText, sizeOf } from '@/lib/files';
import { store } from '@/store';
import { getBundle } from '../api/permits.api';
import { detailsReceived } from '../permits.slice';

export const routeOf = ({ routePoints, conditions, maneuvers, roads }: Bundle): ApprovedRoute => ({
  routePoints,
  conditions,
  maneuvers,
  roads,
});

/** A revision's route: from the device if it is there, or else from the server. */
export async function loadApprovedRoute(id: string, revision: number): Promise<ApprovedRoute> {
  const path = routePath(id, revision);
  if (await sizeOf(path)) return JSON.parse(await readText(path)) as ApprovedRoute;
  const bundle = await getBundle(id);
  store.dispatch(detailsReceived(bundle));
  if (bundle.permit.revision !== revision) throw new AppError('revisionReplaced');
  return routeOf(bundle);
}
