export * from './components/PartChoice';
export * from './components/StatusBadge';
export * from './hooks/use-approved-route';
export * from './hooks/use-permit-details';
export * from './hooks/use-part-words';
