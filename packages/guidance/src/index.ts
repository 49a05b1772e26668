export type { GuidanceEvent } from './events';
