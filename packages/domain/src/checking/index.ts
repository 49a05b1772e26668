export * from './confirmations';
export * from './confirming';
export * from './new-version';
