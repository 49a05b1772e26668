import { bundleSchema, type CorridorInfo } from '@otn/domain';
import { getBundle, permitPath } from '@/api/permits.api';
import { transfer } from '@/api/transfer';
import { tidyPermit } from '@/data/files/cleanup.service';
import { fetchFile } from '@/data/files/fetch-file.service';
import { corridorFile, documentFile, routePath, userFolder } from '@/data/files/paths';
import { routeOf } from '@/data/permits/route.service';
import { AppError, failureOf } from '@/lib/failure';
import { readText, sizeOf, writeText } from '@/lib/files';
import { saved, store } from '@/store';
import { copyCompleted, copyWanted } from '@/store/slices/offline.slice';
import { detailsReceived } from '@/store/slices/permits.slice';
import { transferChanged, type Transfer } from '@/store/slices/transfers.slice';
import { selectIsOfflineReady, selectOfflineCopy } from './selectors';

/** The server cuts a revision's map when it is first asked for. */
const CORRIDOR_BUILD_MS = 5 * 60_000;

async function storeRoute(permitId: string) {
  const parsed = bundleSchema.safeParse(await getBundle(permitId));
  if (!parsed.success) throw new AppError('damagedDownload');
  const bundle = parsed.data;
  store.dispatch(detailsReceived(bundle));
  const { revision } = bundle.permit;
  const path = routePath(permitId, revision);
  if (!selectOfflineCopy(store.getState(), permitId, revision)) {
    const json = JSON.stringify(routeOf(bundle));
    await writeText(path, json);
    if ((await readText(path)) !== json) throw new AppError('damagedDownload');
  }
  return { revision, documents: bundle.documents, path, sizeBytes: (await sizeOf(path)) ?? 0 };
}

/** New files go beside the old copy, which stays in force until all of them are checked. */
async function download(permitId: string, report: (transfer: Transfer) => void) {
  report({ phase: 'preparing' });
  const { revision, documents, ...route } = await storeRoute(permitId);
  const info = await transfer<CorridorInfo>({
    url: `${permitPath(permitId)}/corridor/info`,
    params: { revision },
    silenceMs: CORRIDOR_BUILD_MS,
  });
  const corridor = corridorFile(permitId, revision, info);
  const remoteFiles = [...documents.map(documentFile), corridor];
  const totalBytes = remoteFiles.reduce((sum, file) => sum + file.sizeBytes, route.sizeBytes);

  let finishedBytes = route.sizeBytes;
  for (const file of remoteFiles) {
    const show = (bytes: number) =>
      report({ phase: 'loading', doneBytes: finishedBytes + bytes, totalBytes });
    show(0);
    await fetchFile(file, show);
    finishedBytes += file.sizeBytes;
  }
  return {
    revision,
    corridorPath: corridor.path,
    uncovered: info.uncovered,
    documentIds: documents.map(({ id }) => id),
    files: Object.fromEntries([route, ...remoteFiles].map((file) => [file.path, file.sizeBytes])),
  };
}

/** Never rejects: its progress and its failure are in `state.transfers`. */
export async function downloadForOffline(permitId: string): Promise<void> {
  const phase = store.getState().transfers[permitId]?.phase;
  if (phase === 'preparing' || phase === 'loading') return;
  const folder = userFolder();
  const isSameUser = () => userFolder() === folder;
  const report = (transfer?: Transfer) =>
    isSameUser() && store.dispatch(transferChanged({ permitId, transfer }));
  function reportOrStop(transfer: Transfer) {
    if (!isSameUser() || !store.getState().offline.copies[permitId])
      throw new AppError('cancelled');
    report(transfer);
  }

  store.dispatch(copyWanted(permitId));
  try {
    const copy = await download(permitId, reportOrStop);
    reportOrStop({ phase: 'preparing' });
    store.dispatch(copyCompleted({ permitId, copy }));
    await saved();
    await tidyPermit(permitId);
    report();
  } catch (error) {
    const { code } = failureOf(error);
    report(code === 'cancelled' ? undefined : { phase: 'failed', code });
  }
}

/** Finishes broken downloads, and fetches new revisions and documents of the kept permits. */
export async function updateOfflineCopies() {
  for (const permitId of Object.keys(store.getState().offline.copies)) {
    const state = store.getState();
    const isWanted = permitId in state.offline.copies;
    if (isWanted && !selectIsOfflineReady(state, permitId)) await downloadForOffline(permitId);
  }
}
