export * from './pictograms';
export * from './rule-list';
export * from './rule-text';
