export * from './confirming';
export { type Proposal, proposeFromWords, REPEATABLE } from './propose';
export * from './typed-times';
