import { timestamp } from 'drizzle-orm/pg-core';

/** Milliseconds, like a JavaScript date, so that a value read can be compared with again. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });
