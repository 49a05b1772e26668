export * from './rule-list';
