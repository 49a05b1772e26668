import { observable } from '@/lib/observable';

/** A browser's page was out of view during guidance, and the driver has not yet taken note. */
export const wasAway = observable(false);
