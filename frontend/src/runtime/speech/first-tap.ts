import { observable } from '@/lib/observable';

/** Only a browser keeps silent until it has been touched. */
export const needsTap = observable(false);
