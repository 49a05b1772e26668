import {
  corridorInfoSchema,
  numberedRouteSchema,
  partSummarySchema,
  type Bundle,
} from '@otn/domain';
import { bodyOf } from '@/api/answers';
import { getBundle, permitPath } from '@/api/permits.api';
import { transfer } from '@/api/transfer';
import { tidyPermit } from '@/data/files/cleanup.service';
import { fetchFile } from '@/data/files/fetch-file.service';
import { keepDocument } from '@/data/files/keep-document';
import { corridorFile, documentFile, routePath, userFolder } from '@/data/files/paths';
import { AppError, failureOf } from '@/lib/failure';
import { readText, sizeOf, writeText } from '@/lib/files';
import { saved, store } from '@/store';
import { copyCompleted, copyWanted } from '@/store/slices/offline.slice';
import { detailsReceived } from '@/store/slices/permits.slice';
import { selectRunningTrip } from '@/store/slices/trip.slice';
import { transferChanged, type Transfer } from '@/store/slices/transfers.slice';
import { holdsParts, selectIsOfflineReady, selectOfflineCopy } from './selectors';

/** The server cuts a revision's map when it is first asked for. */
const CORRIDOR_BUILD_MS = 5 * 60_000;

async function storeRoute(bundle: Bundle) {
  const path = routePath(bundle.permit.id, bundle.permit.revision, bundle.partId);
  const json = JSON.stringify(numberedRouteSchema.parse(bundle));
  await writeText(path, json);
  if ((await readText(path)) !== json) throw new AppError('damagedDownload');
}

/** Stores the route of every part, all of one revision, unless the device has them already. */
async function storeRoutes(permitId: string) {
  const first = await getBundle(permitId);
  store.dispatch(detailsReceived(first));
  const { permit, parts, documents } = first;
  const { revision } = permit;
  const copy = selectOfflineCopy(store.getState(), permitId, revision);
  if (!holdsParts(copy, parts)) {
    // The files of a copy must not change under the trip that runs on them.
    const isDriven = selectRunningTrip(store.getState())?.permitId === permitId;
    if (copy && isDriven) throw new AppError('tripRunning');
    for (const { id } of parts) {
      const bundle = id === first.partId ? first : await getBundle(permitId, id);
      if (bundle.permit.revision !== revision) throw new AppError('revisionReplaced');
      await storeRoute(bundle);
    }
  }
  const paths = parts.map(({ id }) => routePath(permitId, revision, id));
  const routes = await Promise.all(
    paths.map(async (path) => ({ path, sizeBytes: (await sizeOf(path)) ?? 0 })),
  );
  return { revision, parts: partSummarySchema.array().parse(parts), documents, routes };
}

const sizeOfAll = (files: { sizeBytes: number }[]) =>
  files.reduce((sum, file) => sum + file.sizeBytes, 0);

/** New files go beside the old copy, which stays in force until all of them are checked. */
async function download(permitId: string, report: (transfer: Transfer) => void) {
  report({ phase: 'preparing' });
  const { revision, parts, documents, routes } = await storeRoutes(permitId);
  const answer = await transfer({
    url: `${permitPath(permitId)}/corridor/info`,
    params: { revision },
    silenceMs: CORRIDOR_BUILD_MS,
  });
  const info = bodyOf(corridorInfoSchema, answer);
  const corridor = corridorFile(permitId, revision, info);
  const remoteFiles = [...documents.map(documentFile), corridor];
  const totalBytes = sizeOfAll([...routes, ...remoteFiles]);

  let finishedBytes = sizeOfAll(routes);
  for (const file of remoteFiles) {
    const show = (bytes: number) =>
      report({ phase: 'loading', doneBytes: finishedBytes + bytes, totalBytes });
    show(0);
    await fetchFile(file, show);
    finishedBytes += file.sizeBytes;
  }
  return {
    revision,
    parts,
    corridorPath: corridor.path,
    uncovered: info.uncovered,
    documentIds: documents.map(({ id }) => id),
    files: Object.fromEntries(
      [...routes, ...remoteFiles].map((file) => [file.path, file.sizeBytes]),
    ),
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
    // What the driver sent during the download is not in its list, and must not be tidied away.
    const held = selectOfflineCopy(store.getState(), permitId)?.files ?? {};
    store.dispatch(copyCompleted({ permitId, copy }));
    for (const document of store.getState().permits.details[permitId]?.documents ?? []) {
      if (documentFile(document).path in held) keepDocument(document);
    }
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
