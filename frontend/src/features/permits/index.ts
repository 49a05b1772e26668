export { permitPath } from './api/permits.api';
export * from './components/StatusBadge';
export * from './hooks/use-approved-route';
export * from './hooks/use-permit-details';
export * from './selectors';
export * from './services/documents.service';
export * from './services/edits.service';
export * from './services/refresh.service';
export * from './services/route.service';
