export * from './components/OfflineCard';
export type { OfflineCopy } from './offline.slice';
export * from './selectors';
export { downloadForOffline } from './services/download.service';
export { dropOlderRevisions } from './services/cleanup.service';
