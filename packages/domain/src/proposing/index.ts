export * from './confirming';
export { type Proposal, proposeFromWords, REPEATABLE } from './propose';
