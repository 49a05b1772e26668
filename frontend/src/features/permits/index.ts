export * from './components/StatusBadge';
export * from './hooks/use-approved-route';
export * from './hooks/use-permit-details';
