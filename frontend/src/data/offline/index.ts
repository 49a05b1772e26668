export type { OfflineCopy } from '@/store/slices/offline.slice';
export * from './selectors';
export { downloadForOffline } from './download.service';
export { dropOlderRevisions } from '@/data/files/cleanup.service';
