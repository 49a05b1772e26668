export * from './documents.service';
export * from './edits.service';
export * from './refresh.service';
export * from './route.service';
export * from './selectors';
